import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { startProcess } from './processes.mjs';

export function listServerNames() {
  return readdirSync('dev/servers')
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => path.basename(fileName, '.js'));
}

/** Starts dev/servers/NAME.js in its own process. Resolves once it is listening. */
export async function startServer(name, output = 'inherit') {
  const { child, exited } = startProcess(process.execPath, ['dev/backend/runServer.mjs', name], {
    stdio: ['ignore', output, output, 'ipc'],
  });

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
    if (!message) {
      throw new Error(`dev/servers/${name}.js exited with code=${child.exitCode}.`);
    }
    return message;
  }

  const { settings } = await receiveMessage();
  return {
    child,
    settings,
    notifyEmulatorsReady() {
      child.send({});
      return receiveMessage();
    },
  };
}
