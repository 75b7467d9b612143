import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import createAuthDriver, { initializePhoneAuth } from './drivers/auth';
import createBackgroundTaskDriver from './drivers/backgroundTask';
import battery from './drivers/battery';
import bundledMapContext from './drivers/bundledMapContext';
import createBundledMaps from './drivers/bundledMaps';
import clipboard from './drivers/clipboard';
import createCloudDriver from './drivers/cloud';
import consent from './drivers/consent';
import documents from './drivers/documents';
import files from './drivers/files';
import { getFirebaseApp } from './drivers/firebaseApp';
import haptics from './drivers/haptics';
import createLocationDriver from './drivers/location';
import map from './drivers/map';
import createNetworkDriver from './drivers/network';
import createNotificationsDriver from './drivers/notifications';
import passkeys from './drivers/passkeys';
import photos from './drivers/photos';
import radio from './drivers/radio';
import random from './drivers/random';
import speech from './drivers/speech';
import telephony from './drivers/telephony';
import uncaughtErrors from './drivers/uncaughtErrors';
import viewCapture from './drivers/viewCapture';
import createWatchLinkDriver from './drivers/watchLink';
import App from './shell/App';
import createRuntime from './shell/createRuntime';

// App hides the splash screen once the log is open.
preventAutoHideAsync().catch(console.warn);

const config = Constants.expoConfig.extra;
const firebaseApp = config.firebase ? getFirebaseApp(config.firebase) : null;
const network = createNetworkDriver();

// Built at module level, because the location and background tasks run with no screen mounted.
const runtime = createRuntime({
  config,
  drivers: {
    auth: firebaseApp && createAuthDriver(initializePhoneAuth(firebaseApp, files)),
    backgroundTask: createBackgroundTaskDriver(),
    battery,
    // A store adapter goes here: see BillingDriver in account/services/billing.js.
    billing: null,
    bundledMaps: createBundledMaps({ context: bundledMapContext }),
    clipboard,
    cloud: firebaseApp && createCloudDriver({ app: firebaseApp, network }),
    consent,
    documents,
    files,
    haptics,
    location: createLocationDriver(),
    map,
    network,
    notifications: createNotificationsDriver(),
    passkeys,
    photos,
    radio,
    random,
    speech,
    telephony,
    uncaughtErrors,
    viewCapture,
    watchLink: createWatchLinkDriver(),
  },
});

registerRootComponent(() => <App runtime={runtime} />);
