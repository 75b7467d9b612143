import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { CancelledError } from '../../common/async';
import { getUserMessage } from '../../common/errors';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { getPaceByGradient } from '../services/pace';
import { measureNewTracks, trackPaces } from '../services/trackPaces';

/** Measures unread tracks while the screen is focused. `progress` is null when none is being read. */
export default function usePaceByGradient() {
  const { database, reportError } = useRuntime();
  const paces = useRecords({ collection: trackPaces });
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      setErrorMessage(null);
      measureNewTracks(database, { signal: controller.signal, onProgress: setProgress })
        .catch((error) => {
          if (!(error instanceof CancelledError)) {
            reportError(error);
            setErrorMessage(getUserMessage(error));
          }
        })
        .finally(() => setProgress(null));
      return () => controller.abort();
    }, [database, reportError]),
  );

  return { bands: useMemo(() => getPaceByGradient(paces), [paces]), progress, errorMessage };
}
