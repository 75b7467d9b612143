import { useSyncExternalStore } from 'react';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { pendingWalks } from '../../walks/watchLink/services/collections';

export default function useSyncState() {
  const { phoneSync } = useRuntime().services;
  return {
    ...useSyncExternalStore(phoneSync.subscribe, phoneSync.getState),
    pendingWalkCount: useRecords({ collection: pendingWalks }).length,
  };
}
