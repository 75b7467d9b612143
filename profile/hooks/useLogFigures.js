import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { getToday } from '../../common/format/dates';
import useRuntime from '../../common/hooks/useRuntime';
import { accountPreferences } from '../../common/storage/preferences';
import { ascents, badges } from '../../hills/services/collections';
import { walks } from '../../walks/services/collections';

const SOURCE_COLLECTIONS = [walks, ascents, badges, accountPreferences];

const readSources = (database) => [
  getToday(),
  ...SOURCE_COLLECTIONS.map((collection) => database.list(collection)),
];

/**
 * The result of the stable function `compute({ database, progress, today })`. It follows the log
 * only while the screen is focused, so a screen left open in another tab adds nothing to a save.
 */
export default function useLogFigures({ compute }) {
  const { database, services } = useRuntime();
  const [sources, setSources] = useState(() => readSources(database));

  useFocusEffect(
    useCallback(() => {
      function refreshSources() {
        const latest = readSources(database);
        setSources((current) => (shallowEqual(current, latest) ? current : latest));
      }
      refreshSources();
      return database.subscribe(refreshSources);
    }, [database]),
  );

  return useMemo(() => {
    const [today] = sources;
    return compute({ database, progress: services.progress, today });
  }, [compute, database, services, sources]);
}
