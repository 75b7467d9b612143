import { createEmitter } from '../../common/emitter';
import { createBackTrack } from '../../walks/following/services/backTrack';

/** Follows the recorder while back-track is on. The switch is journalled, so it survives a kill. */
export function createBackTrackGuide({ recorder, haptics }) {
  const emitter = createEmitter();
  let backTrack = null;
  let guidance = null;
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

  recorder.subscribe(({ metadata, pointCount, position }) => {
    if (metadata.isBackTracking && pointCount > 0) {
      backTrack ??= createBackTrack(recorder.getPoints());
      const newGuidance = backTrack.updatePosition(position);
      signalChanges(newGuidance);
      guidance = newGuidance;
    } else {
      backTrack = null;
      guidance = null;
      hasSignalledArrival = false;
    }
    emitter.emit();
  });

  return {
    subscribe: emitter.subscribe,
    /** @returns {?import('../../walks/following/services/backTrack').BackTrackGuidance} */
    getGuidance: () => guidance,
    setBackTracking: (isBackTracking) => recorder.setOptions({ metadata: { isBackTracking } }),
  };
}
