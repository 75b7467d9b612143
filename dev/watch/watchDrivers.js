import random from '../../drivers/random';
import { createDevSetting } from '../devSetting';
import browserFiles from '../drivers/browserFiles';
import { createSimulatedLocation } from '../drivers/simulatedLocation';
import { createSimulatedWatchLink } from '../drivers/simulatedWatchLink';

export const phoneInRange = createDevSetting('watch.phoneInRange', true);
/** Null stands for a watch with no compass. */
export const compassHeading = createDevSetting('watch.compassHeading', null);
export const lastVibration = createDevSetting('watch.lastVibration', 'none');

// The watch shares the phone's origin, so its files go in a subdirectory.
const toWatchPath = (path) => `watch/${path}`;

const files = {
  ...Object.fromEntries(
    Object.entries(browserFiles).map(([name, method]) => [
      name,
      (path, ...otherArguments) => method(toWatchPath(path), ...otherArguments),
    ]),
  ),
  move: (...paths) => browserFiles.move(...paths.map(toWatchPath)),
};

export function createWatchDrivers() {
  return {
    files,
    random,
    location: createSimulatedLocation({ name: 'watch' }),
    watchLink: createSimulatedWatchLink({ isInRange: phoneInRange.get }),
    compass: {
      watchHeading(listener) {
        listener(compassHeading.get());
        return compassHeading.subscribe(listener);
      },
    },
    haptics: {
      signalSelection: () => lastVibration.set('selection'),
      signalSuccess: () => lastVibration.set('success'),
      signalWarning: () => lastVibration.set('warning'),
    },
    keepAwake: { acquireLock: () => () => {} },
  };
}
