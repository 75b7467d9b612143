import { getApps, initializeApp } from 'firebase/app';

/**
 * The one Firebase app, which the auth and cloud drivers share.
 * @param {{ projectId: string, apiKey: string, appId: string }} settings
 */
export const getFirebaseApp = (settings) => getApps()[0] ?? initializeApp(settings);
