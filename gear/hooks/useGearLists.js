import useReadOnlyIds from '../../account/hooks/useReadOnlyIds';
import useUpgradePrompt from '../../account/hooks/useUpgradePrompt';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { gearLists } from '../services/collections';
import { createGearList } from '../services/listEdits';

const action = gearLists.limitAction;

/** The lists, newest first. `checkListLimit` shows the upgrade prompt if no list may be added. */
export default function useGearLists() {
  const { database, drivers } = useRuntime();
  const { checkPermission } = useUpgradePrompt();
  const records = useRecords({ collection: gearLists });
  const readOnlyIds = useReadOnlyIds({ action, records });
  return {
    lists: [...records].sort((a, b) => b.createdAt - a.createdAt),
    isReadOnly: (gearList) => readOnlyIds.has(gearList.id) || gearList.syncError === 'limit',
    checkListLimit: () => checkPermission({ action, existingCount: records.length }),
    addList: (fields) => createGearList(database, { ...fields, id: drivers.random.createUuid() }),
  };
}
