import { useEffect, useState } from 'react';
import { getUserMessage } from '../../common/errors';
import useIsOnline from '../../common/hooks/useIsOnline';
import useRuntime from '../../common/hooks/useRuntime';
import { loadTrackView } from '../services/trackView';

const NO_RESULT = { track: null, errorMessage: null };

/** `track` is null while it loads, after an error, and for a walk that has none. */
export default function useWalkTrack({ walk }) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [result, setResult] = useState(NO_RESULT);
  const trackBlobId = walk?.trackBlobId;
  const currentResult = result.trackBlobId === trackBlobId ? result : NO_RESULT;
  const needsLoading = Boolean(trackBlobId) && !currentResult.track;

  useEffect(() => {
    if (!needsLoading) {
      return undefined;
    }
    let isCurrent = true;
    const publishResult = (fields) =>
      isCurrent && setResult({ ...NO_RESULT, trackBlobId, ...fields });
    loadTrackView(runtime, { trackBlobId }).then(
      (track) => publishResult({ track }),
      (error) => {
        runtime.reportError(error);
        publishResult({ errorMessage: getUserMessage(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, trackBlobId, needsLoading, isOnline]);

  return currentResult;
}
