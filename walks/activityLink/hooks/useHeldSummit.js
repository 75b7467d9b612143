import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import { useRecords } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import useCompletionCheck from '../../../hills/hooks/useCompletionCheck';
import useProgress from '../../../hills/hooks/useProgress';
import { getHill } from '../../../hills/services/hillTable';
import { walks } from '../../services/collections';
import { heldSummits } from '../services/collections';
import { listOpenHeldSummits, resolveHeldSummits } from '../services/heldSummits';

/** The next hill to confirm, if any, with its summits on one walk or, without `walkId`, on all. */
export default function useHeldSummit({ walkId }) {
  const { database } = useRuntime();
  const { showToast } = useFeedback();
  const confirmCompletions = useCompletionCheck();
  const progress = useProgress();
  useRecords({ collection: heldSummits });
  useRecords({ collection: walks });

  const openSummits = listOpenHeldSummits({ database, progress }).filter(
    (summit) => !walkId || summit.walkId === walkId,
  );
  const hill = openSummits.map(({ hillId }) => getHill(hillId)).find(Boolean);
  const summits = openSummits.filter(({ hillId }) => hillId === hill?.id);

  const tick = useAsyncAction({
    async action() {
      if (await confirmCompletions([hill.id])) {
        await resolveHeldSummits({ database, progress, summits, isReached: true });
        showToast({ message: `${hill.name} bagged` });
      }
    },
  });

  const decline = useAsyncAction({
    async action() {
      await resolveHeldSummits({ database, progress, summits, isReached: false });
      showToast({ message: `${hill.name} left unticked` });
    },
  });

  return { hill, summits, tick, decline };
}
