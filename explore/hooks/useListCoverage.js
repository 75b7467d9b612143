import { useMemo } from 'react';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import { createListCoverage } from '../services/regionHills';

export default function useListCoverage() {
  const activeListIds = useActiveListIds();
  return useMemo(() => createListCoverage(activeListIds), [activeListIds]);
}
