import { useRecord } from '../../common/hooks/useRecords';
import { ENTITLEMENT_ID, entitlementCache } from '../services/entitlementCache';
import { isActionAllowed } from '../services/permissions';

export default function usePermission({ action, existingCount }) {
  const entitlement = useRecord({ collection: entitlementCache, id: ENTITLEMENT_ID });
  return { isAllowed: isActionAllowed({ action, entitlement, existingCount }) };
}
