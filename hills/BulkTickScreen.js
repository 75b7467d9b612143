import { useScreenResponse } from '../bridges/useScreenRequest';
import AppText from '../common/components/AppText';
import { formatCount, joinNames } from '../common/format/text';
import useFeedback from '../common/hooks/useFeedback';
import useRuntime from '../common/hooks/useRuntime';
import { forEachInSteps } from '../common/steps';
import AscentForm from './components/AscentForm';
import useCompletionCheck from './hooks/useCompletionCheck';
import { ascents } from './services/collections';
import { getHill } from './services/hillTable';

export default function BulkTickScreen() {
  const {
    params: { hillIds = [] },
    respond,
  } = useScreenResponse();
  const { database, drivers } = useRuntime();
  const { showToast } = useFeedback();
  const confirmCompletions = useCompletionCheck();
  const countText = formatCount(hillIds.length, 'summit');

  async function saveAscents({ date, notes }) {
    if (!(await confirmCompletions(hillIds))) {
      return false;
    }
    await database.transactInSlices((transaction) =>
      forEachInSteps(hillIds, (hillId, sequence) =>
        transaction.put(ascents, {
          id: drivers.random.createUuid(),
          hillId,
          date,
          notes,
          sequence,
          source: 'manual',
        }),
      ),
    );
    drivers.haptics.signalSuccess();
    showToast({ message: `Logged ${countText}` });
    return true;
  }

  return (
    <AscentForm
      initialDate={null}
      initialNotes=""
      saveLabel={`Save ${countText}`}
      onSave={saveAscents}
      onSaved={() => respond(true)}
    >
      {() => (
        <>
          <AppText variant="title">When did you climb them?</AppText>
          <AppText color="muted">
            {joinNames(
              hillIds.map((hillId) => getHill(hillId).name),
              6,
            )}
          </AppText>
        </>
      )}
    </AscentForm>
  );
}
