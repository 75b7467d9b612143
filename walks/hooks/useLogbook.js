import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useDatabaseValue } from '../../common/hooks/useRecords';
import { ascents } from '../../hills/services/collections';
import { walks } from '../services/collections';
import { buildLogbookEntries, groupByYear, searchLogbook } from '../services/logbook';

const NO_RECORDS = [];

/** Keeps its last value while the screen is hidden, so that saves elsewhere do not rebuild it. */
function useRecordsWhileFocused({ collection }) {
  const isFocused = useIsFocused();
  const records = useDatabaseValue((database) => (isFocused ? database.list(collection) : null));
  const [lastRecords, setLastRecords] = useState(records ?? NO_RECORDS);
  if (records && records !== lastRecords) {
    setLastRecords(records);
  }
  return records ?? lastRecords;
}

export default function useLogbook({ query }) {
  const walkRecords = useRecordsWhileFocused({ collection: walks });
  const ascentRecords = useRecordsWhileFocused({ collection: ascents });
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(
    () => buildLogbookEntries({ walks: walkRecords, ascents: ascentRecords }),
    [walkRecords, ascentRecords],
  );
  const years = useMemo(
    () => groupByYear(searchLogbook(entries, deferredQuery)),
    [entries, deferredQuery],
  );
  return { years, isEmpty: entries.length === 0 };
}
