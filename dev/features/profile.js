import { getToday } from '../../common/format/dates';
import viewCapture from '../../drivers/viewCapture';
import { ascents } from '../../hills/services/collections';
import { getListHillIds } from '../../hills/services/hillTable';
import { getDayAtIndex, getDayIndex } from '../../profile/services/calendar';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';

const DAYS_BETWEEN_HILLS = 9;

/** Logs every hill of a list, the last of them on `completedOn`. */
function completeList(database, { listId, completedOn }) {
  return database.transact((transaction) =>
    getListHillIds(listId).forEach((hillId, index) => {
      const date = getDayAtIndex(getDayIndex(completedOn) - index * DAYS_BETWEEN_HILLS);
      transaction.put(ascents, { id: `round.${listId}.${hillId}`, hillId, date, source: 'manual' });
    }),
  );
}

function PanelSection({ runtime }) {
  return (
    <PanelCard title="Profile">
      <PanelButton
        label="Complete the Welsh 3000s"
        action={() =>
          completeList(runtime.database, { listId: 'welsh-3000s', completedOn: getToday() })
        }
      />
    </PanelCard>
  );
}

export default {
  PanelSection,
  // react-native-view-shot also captures in a browser, so the real driver needs no stand-in.
  createDrivers: () => ({ viewCapture }),
  createTestApi: ({ database }) => ({ completeList: (round) => completeList(database, round) }),
};
