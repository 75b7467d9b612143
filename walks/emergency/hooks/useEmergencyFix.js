import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useNow from '../../../common/hooks/useNow';
import useWatchedPosition from '../../../common/hooks/useWatchedPosition';
import useRecording from '../../recording/hooks/useRecording';
import { createTimedFix, selectBestFix } from '../services/fixTiming';

/** The best known position and its age. Both are null until there is a fix. */
export default function useEmergencyFix() {
  const { position, permission, requestPermission } = useWatchedPosition({
    isEnabled: useIsFocused(),
  });
  const recording = useRecording();
  const now = useNow({ intervalMs: 1000 });
  const [watchedFix, setWatchedFix] = useState(null);

  useEffect(() => {
    // iOS marks an invalid fix with a negative accuracy.
    if (position && !(position.accuracyM < 0)) {
      const receivedAt = Date.now();
      setWatchedFix((previous) => createTimedFix(position, receivedAt, previous));
    }
  }, [position]);

  const recordedFix = recording.position && {
    position: recording.position,
    fixedAt: recording.positionReceivedAt,
  };
  const fix = selectBestFix({ recordedFix, watchedFix });
  return {
    position: fix?.position ?? null,
    ageMs: fix ? Math.max(now - fix.fixedAt, 0) : null,
    permission,
    requestPermission,
  };
}
