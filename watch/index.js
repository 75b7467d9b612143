import { registerRootComponent } from 'expo';
import compass from '../drivers/compass';
import files from '../drivers/files';
import keepAwake from '../drivers/keepAwake';
import createLocationDriver from '../drivers/location';
import random from '../drivers/random';
import watchHaptics from '../drivers/watchHaptics';
import createWatchLinkDriver from '../drivers/watchLink';
import { createWatchRuntime } from './services/watchRuntime';
import WatchApp from './WatchApp';

// Built at module level, because the location task runs with no screen mounted.
const runtime = createWatchRuntime({
  drivers: {
    compass,
    files,
    haptics: watchHaptics,
    keepAwake,
    location: createLocationDriver(),
    random,
    watchLink: createWatchLinkDriver(),
  },
});

registerRootComponent(() => <WatchApp runtime={runtime} />);
