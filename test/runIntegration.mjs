// Usage: node test/runIntegration.mjs all | backend [JEST_ARGUMENT...] | e2e [PLAYWRIGHT_ARGUMENT...]
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { BASE_PORTS } from '../dev/backend/addresses.mjs';
import { startEmulators } from '../dev/backend/emulators.mjs';
import { assertPortIsFree, runPackageCommand, runWithCleanup } from '../dev/backend/processes.mjs';
import { listServerNames, startServer } from '../dev/backend/servers.mjs';
import { getAdminEnvironment, getStack } from '../dev/backend/stack.mjs';

const TEST_PORT_OFFSET = 10_000;
const SUITE_NAMES = ['all', 'backend', 'e2e'];
const WEB_BUNDLE_DIRECTORY = path.resolve('dev/dist');

const [suiteName, ...runnerArguments] = process.argv.slice(2);

process.env.FELLMARK_STACK_MODE = 'test';
process.env.FELLMARK_PORT_OFFSET = Number(process.env.FELLMARK_PORT_OFFSET ?? 0) + TEST_PORT_OFFSET;
delete process.env.FELLMARK_DEV_HOST;
const stack = getStack();
Object.assign(process.env, getAdminEnvironment(stack), { FELLMARK_APP_URL: stack.appUrl });

async function startBackend() {
  const servers = await Promise.all(listServerNames().map((name) => startServer(name)));
  await startEmulators(stack, servers);
}

async function serveApp() {
  const exitCode = await runPackageCommand('expo', ['export', 'dev', '-p', 'web']);
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code=${exitCode}.`);
  }
  const server = express()
    .use(express.static(WEB_BUNDLE_DIRECTORY, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root: WEB_BUNDLE_DIRECTORY }))
    .listen(stack.getPort(BASE_PORTS.app), stack.host);
  await once(server, 'listening');
}

const runBackendTests = () =>
  runPackageCommand('jest', [...runnerArguments, '--maxWorkers=2', '--selectProjects', 'backend']);
const runBrowserTests = () => runPackageCommand('playwright', ['test', ...runnerArguments]);

await runWithCleanup(async () => {
  if (!SUITE_NAMES.includes(suiteName)) {
    throw new Error(`Unknown suite=${suiteName}. Expected one of: ${SUITE_NAMES.join(', ')}.`);
  }
  const includesBackend = suiteName !== 'e2e';
  const includesBrowser = suiteName !== 'backend';
  await assertPortIsFree({ host: stack.host, port: stack.getPort(BASE_PORTS.firestore) });
  await Promise.all([startBackend(), includesBrowser && serveApp()]);
  const backendExitCode = includesBackend ? await runBackendTests() : 0;
  const browserExitCode = includesBrowser ? await runBrowserTests() : 0;
  return backendExitCode || browserExitCode;
});
