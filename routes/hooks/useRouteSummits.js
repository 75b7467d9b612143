import { useMemo } from 'react';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import useProgress from '../../hills/hooks/useProgress';
import { getHill, isOnAnyList } from '../../hills/services/hillTable';

/** Splits a route's hills into those on the walker's lists and other tops, unless all are others. */
export default function useRouteSummits({ hillIds }) {
  const activeListIds = useActiveListIds();
  const progress = useProgress();
  return useMemo(() => {
    const hills = hillIds?.map(getHill).filter(Boolean) ?? [];
    const listed = hills.filter((hill) => isOnAnyList(hill, activeListIds));
    const summits = listed.length > 0 ? listed : hills;
    return {
      summits,
      otherTops: hills.filter((hill) => !summits.includes(hill)),
      newCount: summits.filter((hill) => !progress.isBagged(hill.id)).length,
    };
  }, [hillIds, activeListIds, progress]);
}
