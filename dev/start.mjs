// `npm run dev`: the stand-in servers, the emulators, and Expo for a browser or a dev client.
import { BASE_PORTS } from './backend/addresses.mjs';
import { startEmulators } from './backend/emulators.mjs';
import { assertPortIsFree, runPackageCommand, runWithCleanup } from './backend/processes.mjs';
import { listServerNames, startServer } from './backend/servers.mjs';
import { getStack } from './backend/stack.mjs';

const stack = getStack();
const appPort = stack.getPort(BASE_PORTS.app);

async function tryStartEmulators(servers) {
  console.log('Starting the Firebase emulators…');
  try {
    await startEmulators(stack, servers);
    return true;
  } catch (error) {
    console.warn(`The emulators did not start. ${error.message}`);
    console.warn('Fellmark will run signed out. Lists, maps, routes and recording still work.');
    return false;
  }
}

function runExpo({ hasEmulators }) {
  const isLoopback = stack.host === '127.0.0.1';
  const expoArguments = ['start', 'dev', '--web', '--dev-client', '--port', String(appPort)];
  return runPackageCommand('expo', [...expoArguments, isLoopback ? '--localhost' : '--lan'], {
    env: {
      EXPO_PUBLIC_EMULATORS: hasEmulators ? 'on' : 'off',
      REACT_NATIVE_PACKAGER_HOSTNAME: isLoopback ? undefined : stack.host,
    },
  });
}

await runWithCleanup(async () => {
  await assertPortIsFree({ host: 'localhost', port: appPort });
  const servers = await Promise.all(listServerNames().map((name) => startServer(name)));
  const hasEmulators = await tryStartEmulators(servers);
  console.log(`Fellmark is starting at ${stack.appUrl}`);
  return runExpo({ hasEmulators });
});
