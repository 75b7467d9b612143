// A stack is the app, the emulators and the stand-in servers. Each listens on its base port plus
// the stack's offset, so `npm run dev` and `npm test` can run together.
export const BASE_PORTS = {
  app: 8081,
  web: 8700,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 4404,
  functions: 5001,
  hub: 4400,
  logging: 4401,
  eventarc: 4402,
  tasks: 4403,
};

export function getStackAddresses({ host = '127.0.0.1', portOffset = 0 }) {
  // The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project.
  const projectId = portOffset === 0 ? 'demo-fellmark' : `demo-fellmark-${portOffset}`;
  const getPort = (basePort) => basePort + portOffset;
  const getUrl = (basePort) => `http://${host}:${getPort(basePort)}`;
  return {
    host,
    projectId,
    getPort,
    getUrl,
    firebaseSettings: { projectId, apiKey: 'emulator', appId: 'emulator' },
    // Browsers allow passkeys on `localhost`, but not on an IP address.
    appUrl: `http://localhost:${getPort(BASE_PORTS.app)}`,
    webUrl: getUrl(BASE_PORTS.web),
    authUrl: getUrl(BASE_PORTS.auth),
    functionsUrl: `${getUrl(BASE_PORTS.functions)}/${projectId}/europe-west2`,
  };
}
