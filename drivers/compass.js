import { watchHeadingAsync } from 'expo-location';
import { subscribeListener } from './asyncSubscription';

// Calibration runs from 0 to 3. Below 2 the error can exceed 35 degrees.
const MIN_ACCURACY = 2;
const UNKNOWN_HEADING = -1;

function toHeadingDeg({ trueHeading, magHeading, accuracy }) {
  // Android adds the declination without wrapping, so a true heading can be slightly negative.
  const headingDeg = trueHeading === UNKNOWN_HEADING ? magHeading : (trueHeading + 360) % 360;
  return accuracy >= MIN_ACCURACY ? headingDeg : null;
}

export default {
  /**
   * `listener` receives degrees from true north, or null while the compass is unreliable. It is
   * never called on a device with no compass. Returns a function that unsubscribes.
   */
  watchHeading: (listener) =>
    subscribeListener(watchHeadingAsync, (heading) => listener(toHeadingDeg(heading))),
};
