import { spawn } from 'node:child_process';
import { createServer } from 'node:net';

const STOP_TIMEOUT_MS = 30_000;

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

const exitsByChild = new Map();
let isStopping = false;

/**
 * Spawns a process that `stopProcesses` ends. `exited` resolves to its exit code, and rejects if it
 * could not be spawned.
 */
export function startProcess(command, commandArguments, { env, ...options } = {}) {
  if (isStopping) {
    throw new Error(`Cannot start command=${command} during shutdown.`);
  }
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...env },
    ...options,
  });
  const exited = new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (exitCode) => resolve(exitCode ?? 1));
  }).finally(() => exitsByChild.delete(child));
  exitsByChild.set(child, exited);
  return { child, exited };
}

/** Runs a command from node_modules/.bin. Resolves to its exit code. */
export function runPackageCommand(name, commandArguments, options) {
  const scriptPath = `node_modules/.bin/${name}`;
  return startProcess(process.execPath, [scriptPath, ...commandArguments], options).exited;
}

export async function stopProcess(child) {
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  // A second signal would make the Firebase CLI skip its clean shutdown.
  if (!child.killed) {
    child.kill('SIGINT');
  }
  await Promise.allSettled([exitsByChild.get(child)]);
  clearTimeout(timer);
}

async function stopProcessesAndExit(exitCode) {
  if (!isStopping) {
    isStopping = true;
    await Promise.all([...exitsByChild.keys()].map(stopProcess));
    process.exit(exitCode);
  }
}

/** Runs `main`, which resolves to an exit code. However it ends, every child is stopped first. */
export async function runWithCleanup(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopProcessesAndExit(130));
  }
  try {
    await stopProcessesAndExit(await main());
  } catch (error) {
    if (!isStopping) {
      console.error(error.message);
    }
    await stopProcessesAndExit(1);
  }
}

export function assertPortIsFree({ host, port }) {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', ({ code }) =>
      reject(
        new Error(
          `Cannot listen on ${host}:${port} (${code}). Stop the process that uses it, or set FELLMARK_PORT_OFFSET=100 to move every port.`,
        ),
      ),
    );
    server.listen(port, host, () => server.close(resolve));
  });
}
