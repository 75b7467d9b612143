import { useMemo } from 'react';
import { getReadOnlyIds } from '../services/permissions';
import useEntitlement from './useEntitlement';

const NO_IDS = new Set();

export default function useReadOnlyIds({ action, records }) {
  const { entitlement, isPremium } = useEntitlement();
  return useMemo(
    () => (isPremium ? NO_IDS : getReadOnlyIds({ action, records, entitlement })),
    [action, records, entitlement, isPremium],
  );
}
