import { useEffect } from 'react';
import { HOUR_MS } from '../../common/format/dates';
import useIsAppActive from '../../common/hooks/useIsAppActive';
import useIsOnline from '../../common/hooks/useIsOnline';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { routes } from '../../routes/services/collections';
import { prefetchRouteConditions } from './services/prefetch';

// Defers the prefetch past start-up, and batches a burst of synced routes into one request.
const PREFETCH_DELAY_MS = 3000;

/** Draws nothing. Prefetches when routes change, the signal returns or the app is opened. */
export default function RouteConditionsPrefetcher() {
  const { services, reportError } = useRuntime();
  const { forecastClient, reportFeed } = services;
  const savedRoutes = useRecords({ collection: routes });
  const isOnline = useIsOnline();
  const isEnabled = useIsAppActive() && isOnline && savedRoutes.length > 0;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const runPrefetch = () =>
      prefetchRouteConditions({ savedRoutes, forecastClient, reportFeed }).catch(reportError);
    const delayTimer = setTimeout(runPrefetch, PREFETCH_DELAY_MS);
    const repeatTimer = setInterval(runPrefetch, HOUR_MS);
    return () => {
      clearTimeout(delayTimer);
      clearInterval(repeatTimer);
    };
  }, [isEnabled, savedRoutes, forecastClient, reportFeed, reportError]);

  return null;
}
