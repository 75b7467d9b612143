import { spawnSync } from 'node:child_process';
import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { bundleFunctions } from '../../scripts/bundleFunctions.mjs';
import { BASE_PORTS } from './addresses.mjs';
import { startProcess, stopProcess } from './processes.mjs';

const START_TIMEOUT_MS = 300_000;
const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

// Each stack has its own Firebase project directory, with its ports, settings, bundle and logs.
const getProjectDirectory = (stack) => path.resolve('build/backend', stack.projectId);

/** Bundles the functions and writes their settings. A running emulator reloads them. */
async function writeFunctionsSource(stack, servers) {
  const directory = path.join(getProjectDirectory(stack), 'functions');
  const settings = Object.assign(
    { WEB_URL: stack.webUrl, FUNCTIONS_URL: stack.functionsUrl },
    ...servers.map((server) => server.settings),
  );
  const lines = Object.entries(settings).map(
    ([name, value]) => `${name}=${JSON.stringify(String(value))}\n`,
  );
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, '.env.local'), lines.join(''));
  await bundleFunctions(path.join(directory, 'lib'));
  await copyFile('functions/package.json', path.join(directory, 'package.json'));
}

async function writeFirebaseConfig(stack) {
  const { firestore, functions } = JSON.parse(await readFile('firebase.json', 'utf8'));
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [
      name,
      { host: stack.host, port: stack.getPort(BASE_PORTS[name]) },
    ]),
  );
  emulators.firestore.websocketPort = stack.getPort(BASE_PORTS.firestoreWebSocket);
  const config = {
    firestore: { rules: path.resolve(firestore.rules) },
    functions: { source: 'functions', runtime: functions.runtime },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
  await writeFile(path.join(getProjectDirectory(stack), 'firebase.json'), JSON.stringify(config));
}

// The browser keeps its files between runs of `npm run dev`, so the emulators keep theirs too.
function getPersistenceArguments(stack) {
  if (stack.mode !== 'dev') {
    return [];
  }
  const hasData = existsSync(path.join(getProjectDirectory(stack), 'data'));
  return ['--export-on-exit=data', ...(hasData ? ['--import=data'] : [])];
}

function waitUntilReady({ child, exited }, logPath) {
  const log = createWriteStream(logPath);
  return new Promise((resolve, reject) => {
    const rejectWithReason = (reason) => reject(new Error(`${reason}\nSee ${logPath}`));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (line.includes('All emulators ready')) {
          resolve();
        } else if (/^Error:|Failed to load function definition/.test(line)) {
          rejectWithReason(line);
        }
      });
    }
    exited.then(
      (exitCode) => rejectWithReason(`The Firebase CLI exited with code=${exitCode}.`),
      () => reject(new Error('The Firebase CLI (`firebase`) is not on PATH.')),
    );
    sleep(START_TIMEOUT_MS, null, { ref: false }).then(() =>
      rejectWithReason(`The emulators were not ready after ${START_TIMEOUT_MS} ms.`),
    );
  });
}

/** Starts Auth, Firestore and Functions, with the settings of `servers`. Rejects with the reason. */
export async function startEmulators(stack, servers) {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java (`java`), which the Firestore emulator needs, is not on PATH.');
  }
  await writeFunctionsSource(stack, servers);
  await writeFirebaseConfig(stack);
  const directory = getProjectDirectory(stack);
  const cli = startProcess(
    'firebase',
    [
      'emulators:start',
      `--project=${stack.projectId}`,
      '--only=auth,firestore,functions',
      ...getPersistenceArguments(stack),
    ],
    {
      cwd: directory,
      // Outside the terminal's process group, so that Ctrl-C reaches it once, through stopProcess.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: { FUNCTIONS_DISCOVERY_TIMEOUT: '120', FORCE_COLOR: undefined },
    },
  );
  try {
    await waitUntilReady(cli, path.join(directory, 'emulators.log'));
  } catch (error) {
    await stopProcess(cli.child);
    throw error;
  }
  await Promise.all(servers.map((server) => server.notifyEmulatorsReady()));
}
