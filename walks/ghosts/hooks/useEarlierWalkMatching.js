import { useEffect } from 'react';
import { CancelledError } from '../../../common/async';
import useRuntime from '../../../common/hooks/useRuntime';
import { matchEarlierWalks } from '../services/matchedEfforts';

/** While a route's times are on screen, finds those of walks that were stored before the route. */
export default function useEarlierWalkMatching({ route }) {
  const { database, reportError } = useRuntime();
  useEffect(() => {
    const controller = new AbortController();
    matchEarlierWalks({ database, route, signal: controller.signal }).catch((error) => {
      if (!(error instanceof CancelledError)) {
        reportError(error);
      }
    });
    return () => controller.abort();
  }, [database, reportError, route]);
}
