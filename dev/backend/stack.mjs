import { BASE_PORTS, getStackAddresses } from './addresses.mjs';

/** The stack that this process belongs to. Child processes inherit it through the environment. */
export function getStack() {
  const { FELLMARK_DEV_HOST, FELLMARK_PORT_OFFSET = 0, FELLMARK_STACK_MODE = 'dev' } = process.env;
  return {
    ...getStackAddresses({ host: FELLMARK_DEV_HOST, portOffset: Number(FELLMARK_PORT_OFFSET) }),
    mode: FELLMARK_STACK_MODE,
  };
}

/** The variables that point the Admin SDK at the stack's emulators. */
export function getAdminEnvironment({ host, projectId, getPort }) {
  return {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${host}:${getPort(BASE_PORTS.firestore)}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${getPort(BASE_PORTS.auth)}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
