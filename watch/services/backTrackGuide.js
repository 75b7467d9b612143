import { createSerialQueue } from '../../common/async';
import { createEmitter } from '../../common/emitter';
import {
  createBackTrackUpdater,
  storeBackTracking,
} from '../../walks/following/services/backTrack';

/** Follows the recorder while back-track is on. The switch is journalled, so it survives a kill. */
export function createBackTrackGuide({ recorder, haptics, onError }) {
  const emitter = createEmitter();
  const enqueue = createSerialQueue();
  const updateGuidance = createBackTrackUpdater(recorder);
  let guidance = null;
  /** The recorder's state from which `guidance` was derived. */
  let sourceRecording = null;
  let hasSignalledArrival = false;

  function signalChanges({ isOffPath, hasArrived }) {
    if (isOffPath && !guidance?.isOffPath) {
      haptics.signalWarning();
    }
    if (hasArrived && !hasSignalledArrival) {
      hasSignalledArrival = true;
      haptics.signalSuccess();
    }
  }

  /** Resolves to the guidance once it reflects the recorder's current state. */
  const refreshGuidance = () =>
    enqueue(async () => {
      const recording = recorder.getState();
      if (recording === sourceRecording) {
        return guidance;
      }
      const newGuidance = await updateGuidance();
      if (newGuidance) {
        signalChanges(newGuidance);
      } else {
        hasSignalledArrival = false;
      }
      guidance = newGuidance;
      sourceRecording = recording;
      emitter.emit();
      return guidance;
    });

  recorder.subscribe(() => refreshGuidance().catch(onError));
  // The location task awaits fix listeners, so a vibration is sent before the task ends.
  recorder.subscribeToFixes(refreshGuidance);

  return {
    subscribe: emitter.subscribe,
    /** @returns {?import('../../walks/following/services/backTrack').BackTrackGuidance} */
    getGuidance: () => guidance,
    refreshGuidance,
    async setBackTracking(isBackTracking) {
      await storeBackTracking(recorder, isBackTracking);
      await refreshGuidance();
    },
  };
}
