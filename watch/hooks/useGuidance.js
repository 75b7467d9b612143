import { useSyncExternalStore } from 'react';
import useRuntime from '../../common/hooks/useRuntime';

/** Null unless back-track is on. */
export default function useGuidance() {
  const { backTrackGuide } = useRuntime().services;
  return useSyncExternalStore(backTrackGuide.subscribe, backTrackGuide.getGuidance);
}
