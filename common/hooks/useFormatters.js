import { useMemo } from 'react';
import { createUnitFormatters } from '../format/units';
import { getPreference, unitsPreference } from '../storage/preferences';
import { useDatabaseValue } from './useRecords';

export default function useFormatters() {
  const units = useDatabaseValue((database) => getPreference(database, unitsPreference));
  return useMemo(() => createUnitFormatters(units), [units]);
}
