import { useCallback, useEffect, useMemo } from 'react';
import { sumBy } from '../../../common/arrays';
import useRuntime from '../../../common/hooks/useRuntime';
import useSlicedMemo from '../../../common/hooks/useSlicedMemo';
import useForecasts from '../../../conditions/hooks/useForecasts';
import useMainListIds from '../../../hills/hooks/useMainListIds';
import useProgress from '../../../hills/hooks/useProgress';
import { findCandidates, findFairDate, rankDestinations } from '../services/destinations';
import { isFairOrBetter } from '../services/rating';

const NO_CANDIDATES = { hills: [], groups: [] };

/**
 * The walker's remaining hills near `origin`, ranked by their weather on `date`. If none is fair,
 * `fairerDate` is the first of `dates` on which one is.
 */
export default function useDestinations({ origin, maxDistanceM, date, dates, now }) {
  const { services, reportError } = useRuntime();
  const progress = useProgress();
  const listIds = useMainListIds();
  const { value: candidates, isPending } = useSlicedMemo({
    createSteps: useCallback(
      () => findCandidates({ origin, maxDistanceM, listIds, isBagged: progress.isBagged }),
      [origin, maxDistanceM, listIds, progress],
    ),
    initialValue: NO_CANDIDATES,
  });
  const { hills, groups } = candidates;
  const { forecasts, ...request } = useForecasts({ hillIds: groups.map(([hill]) => hill.id) });
  const hasFailed = Boolean(request.errorMessage);

  // With no answer from the server, any cached forecast in a group can stand for it.
  useEffect(() => {
    if (hasFailed) {
      services.forecastCache.load(hills.map((hill) => hill.id)).catch(reportError);
    }
  }, [services, reportError, hills, hasFailed]);

  const destinations = useMemo(
    () => rankDestinations({ groups, origin, forecasts, date, now }),
    [groups, origin, forecasts, date, now],
  );
  const rankedCount = sumBy(destinations, ({ neighbours }) => neighbours.length + 1);
  return {
    ...request,
    isFindingHills: isPending,
    destinations,
    listIds,
    fairerDate: destinations.some(isFairOrBetter)
      ? undefined
      : findFairDate({ dates, groups, forecasts, now }),
    hillCount: hills.length,
    unrankedCount: hills.length - rankedCount,
  };
}
