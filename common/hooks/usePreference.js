import { getPreference, setPreference } from '../storage/preferences';
import useAsyncAction from './useAsyncAction';
import { useDatabaseValue } from './useRecords';
import useRuntime from './useRuntime';

/** Like useState, but stored. */
export default function usePreference({ preference }) {
  const { database } = useRuntime();
  const value = useDatabaseValue(() => getPreference(database, preference));
  const { run: setValue } = useAsyncAction({
    action: (update) => setPreference(database, preference, update),
    allowsOverlap: true,
  });
  return [value, setValue];
}
