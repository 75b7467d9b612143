import { MINUTE_MS } from '../../common/format/dates';

// Measured on the track's clock, so an alert that was never seen does not cover the screen later.
const ALERT_DURATION_MS = 10 * MINUTE_MS;

/** True while the recording's latest summit is recent and its alert has not been dismissed. */
export function hasSummitAlert({ summits, metadata, position }) {
  return (
    summits.length > (metadata.dismissedSummitCount ?? 0) &&
    position.t - summits.at(-1).reachedAt < ALERT_DURATION_MS
  );
}

/** Vibrates from the location task, so the alert is felt with the screen off. */
export function createSummitAlerts({ recorder, haptics }) {
  recorder.subscribeToFixes(({ newSummits }) => newSummits.length > 0 && haptics.signalSuccess());
  return {
    dismissAlert() {
      const dismissedSummitCount = recorder.getState().summits.length;
      return recorder.setOptions({ metadata: { dismissedSummitCount } });
    },
  };
}
