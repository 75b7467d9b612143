import { useMemo } from 'react';
import { selectActiveListIds } from '../services/nextHill';
import useFollowedLists from './useFollowedLists';
import useProgress from './useProgress';

export default function useActiveListIds() {
  const progress = useProgress();
  const { followedIds } = useFollowedLists();
  return useMemo(() => selectActiveListIds(followedIds, progress), [followedIds, progress]);
}
