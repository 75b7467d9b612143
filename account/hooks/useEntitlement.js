import { useDatabaseValue } from '../../common/hooks/useRecords';
import { getCachedEntitlement } from '../services/entitlementCache';
import { hasPremium } from '../services/permissions';

export default function useEntitlement() {
  const entitlement = useDatabaseValue(getCachedEntitlement);
  return { entitlement, isPremium: hasPremium(entitlement) };
}
