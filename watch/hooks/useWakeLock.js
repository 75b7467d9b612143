import { useEffect } from 'react';
import useRuntime from '../../common/hooks/useRuntime';

/** Keeps the screen on while mounted and enabled. */
export default function useWakeLock({ isEnabled }) {
  const { keepAwake } = useRuntime().drivers;
  useEffect(() => (isEnabled ? keepAwake.acquireLock() : undefined), [keepAwake, isEnabled]);
}
