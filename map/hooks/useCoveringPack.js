import { useSyncExternalStore } from 'react';
import useRuntime from '../../common/hooks/useRuntime';

/** The installed pack that is drawn at `point`, or null. */
export default function useCoveringPack({ point }) {
  const { regions } = useRuntime().services;
  return useSyncExternalStore(
    regions.subscribe,
    () => (point && regions.findCovering(point).at(-1)) ?? null,
  );
}
