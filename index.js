import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import clipboard from './drivers/clipboard';
import documents from './drivers/documents';
import files from './drivers/files';
import haptics from './drivers/haptics';
import createNetworkDriver from './drivers/network';
import random from './drivers/random';
import App from './shell/App';
import createRuntime from './shell/createRuntime';

// Built at module level, because the location task runs with no screen mounted.
const runtime = createRuntime({
  config: Constants.expoConfig.extra,
  drivers: { clipboard, documents, files, haptics, network: createNetworkDriver(), random },
});

registerRootComponent(() => <App runtime={runtime} />);
