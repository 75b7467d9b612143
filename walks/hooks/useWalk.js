import { useMemo } from 'react';
import { useRecord } from '../../common/hooks/useRecords';
import useProgress from '../../hills/hooks/useProgress';
import { getHill } from '../../hills/services/hillTable';
import { walks } from '../services/collections';
import { getWalkSummits } from '../services/walkSummits';

/** The walk, or null, with its summits and the hills that are still on offer. */
export default function useWalk({ walkId }) {
  const walk = useRecord({ collection: walks, id: walkId });
  const progress = useProgress();
  return useMemo(() => {
    const summits = walk ? getWalkSummits(progress, walk) : [];
    const offeredHills = (walk?.offeredHillIds ?? [])
      .filter((hillId) => !summits.some((summit) => summit.hillId === hillId))
      .map(getHill)
      .filter(Boolean);
    return { walk, summits, offeredHills };
  }, [progress, walk]);
}
