import { isActionAllowed } from '../services/permissions';
import useEntitlement from './useEntitlement';

export default function usePermission({ action, existingCount }) {
  const { entitlement } = useEntitlement();
  return { isAllowed: isActionAllowed({ action, entitlement, existingCount }) };
}
