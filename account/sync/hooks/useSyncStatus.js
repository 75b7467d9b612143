import { useSyncExternalStore } from 'react';
import useRuntime from '../../../common/hooks/useRuntime';

/** @returns {import('../services/syncStatus').SyncStatus} */
export default function useSyncStatus() {
  const { sync } = useRuntime().services;
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}
