import { useMemo } from 'react';
import { selectMainListIds } from '../services/nextHill';
import useFollowedLists from './useFollowedLists';
import useProgress from './useProgress';

export default function useMainListIds() {
  const progress = useProgress();
  const { followedIds } = useFollowedLists();
  return useMemo(() => selectMainListIds(followedIds, progress), [followedIds, progress]);
}
