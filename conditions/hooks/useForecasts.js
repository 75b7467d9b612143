import { useEffect, useState, useSyncExternalStore } from 'react';
import { getUserMessage } from '../../common/errors';
import { MINUTE_MS } from '../../common/format/dates';
import useIsOnline from '../../common/hooks/useIsOnline';
import useRuntime from '../../common/hooks/useRuntime';
import useIsScreenActive from './useIsScreenActive';

const REFRESH_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** Cached forecasts by hill id. Those of `hillIds` are kept fresh while the screen is in use. */
export default function useForecasts({ hillIds }) {
  const { services, reportError } = useRuntime();
  const { forecastCache, forecastClient } = services;
  const forecasts = useSyncExternalStore(forecastCache.subscribe, forecastCache.getLoaded);
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(null);
  const joinedIds = hillIds.join();
  const requestKey = `${joinedIds}:${isOnline}:${retryCount}`;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let isCurrent = true;
    async function refreshForecasts() {
      let errorMessage = null;
      try {
        await forecastClient.refresh(joinedIds ? joinedIds.split(',') : []);
      } catch (error) {
        reportError(error);
        errorMessage = isOnline ? getUserMessage(error) : 'You are offline.';
      }
      if (isCurrent) {
        setResult({ requestKey, errorMessage });
      }
    }
    refreshForecasts();
    const timer = setInterval(refreshForecasts, REFRESH_CHECK_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [forecastClient, reportError, joinedIds, requestKey, isOnline, isActive]);

  const isLoading = result?.requestKey !== requestKey;
  return {
    forecasts,
    isLoading,
    errorMessage: isLoading ? null : result.errorMessage,
    retryAction: isOnline
      ? { label: 'Try again', onPress: () => setRetryCount(retryCount + 1) }
      : null,
  };
}
