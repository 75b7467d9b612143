import { useSyncExternalStore } from 'react';
import useRuntime from './useRuntime';

/** Re-renders when `read(database)` returns another value. It must not build a new object. */
export function useDatabaseValue(read) {
  const { database } = useRuntime();
  return useSyncExternalStore(database.subscribe, () => read(database));
}

export function useRecord({ collection, id }) {
  return useDatabaseValue((database) => database.get(collection, id));
}

/** A collection's live records. The array keeps its identity until the collection changes. */
export function useRecords({ collection }) {
  return useDatabaseValue((database) => database.list(collection));
}
