import useReadOnlyIds from '../../account/hooks/useReadOnlyIds';
import useUpgradePrompt from '../../account/hooks/useUpgradePrompt';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { routes } from '../services/collections';

const ACTION = 'saveRoute';

export default function useSavedRoutes() {
  const { database, drivers } = useRuntime();
  const { checkPermission, showUpgradePrompt } = useUpgradePrompt();
  const savedRoutes = useRecords({ collection: routes });
  const readOnlyIds = useReadOnlyIds({ action: ACTION, records: savedRoutes });
  const isReadOnly = (route) => readOnlyIds.has(route.id) || route.syncError === 'limit';

  /** Whether this route, or a new one, may be written. Shows the upgrade prompt if not. */
  function checkCanSave(routeId) {
    const route = routeId && database.get(routes, routeId);
    if (!route) {
      return checkPermission({ action: ACTION, existingCount: database.list(routes).length });
    }
    if (isReadOnly(route)) {
      showUpgradePrompt(ACTION);
    }
    return !isReadOnly(route);
  }

  return {
    savedRoutes,
    isReadOnly,
    checkCanSave,
    /** Resolves to the new record, or to null at the free limit. */
    async addRoute(fields) {
      const record = { ...fields, id: drivers.random.createUuid(), createdAt: Date.now() };
      return checkCanSave() ? database.put(routes, record) : null;
    },
    /** Resolves to the changed record, or to null if it is read-only. */
    async updateRoute(routeId, fields) {
      return checkCanSave(routeId) ? database.update(routes, routeId, fields) : null;
    },
  };
}
