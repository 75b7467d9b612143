// Usage: node dev/backend/runServer.mjs NAME
// Runs dev/servers/NAME.js, alone or as a child of servers.mjs.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import * as esbuild from 'esbuild';
import { getAdminEnvironment, getStack } from './stack.mjs';

// Node cannot resolve the app's extensionless imports, so the server is bundled first.
async function importServer(name) {
  const outfile = path.resolve(`node_modules/.cache/fellmark/${name}-${process.pid}.mjs`);
  const entryPoints = [`dev/servers/${name}.js`];
  await esbuild.build({
    entryPoints,
    outfile,
    format: 'esm',
    platform: 'node',
    bundle: true,
    packages: 'external',
  });
  await esbuild.stop();
  try {
    return (await import(pathToFileURL(outfile))).default;
  } finally {
    await rm(outfile);
  }
}

const stack = getStack();
Object.assign(process.env, getAdminEnvironment(stack));
['disconnect', 'SIGINT', 'SIGTERM'].forEach((event) => process.on(event, () => process.exit()));

const serverName = process.argv[2];
const server = await importServer(serverName);
const context = { ...stack, port: stack.getPort(server.port), url: stack.getUrl(server.port) };
await server.start?.(context);
const settings = (await server.getSettings?.(context)) ?? {};

if (process.send) {
  process.on('message', async () => {
    await server.onEmulatorsReady?.(context);
    process.send({});
  });
  process.send({ settings });
} else {
  console.log(`${serverName}: ${context.url}, settings: ${Object.keys(settings).join(', ')}`);
}
