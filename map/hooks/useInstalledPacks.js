import { useSyncExternalStore } from 'react';
import useRuntime from '../../common/hooks/useRuntime';

export default function useInstalledPacks() {
  const { regions } = useRuntime().services;
  return useSyncExternalStore(regions.subscribe, regions.listInstalled);
}
