import { useSyncExternalStore } from 'react';
import useRuntime from './useRuntime';

export default function useIsOnline() {
  const { network } = useRuntime().drivers;
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
