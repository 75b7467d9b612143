import { registerRootComponent } from 'expo';
import { createWatchRuntime } from '../../watch/services/watchRuntime';
import WatchApp from '../../watch/WatchApp';
import { createWatchDrivers } from './watchDrivers';
import WatchFrame from './WatchFrame';

const runtime = createWatchRuntime({ drivers: createWatchDrivers() });

globalThis.fellmark = { runtime, emitFixes: runtime.drivers.location.simulator.emitFixes };

registerRootComponent(() => (
  <WatchFrame runtime={runtime}>
    <WatchApp runtime={runtime} />
  </WatchFrame>
));
