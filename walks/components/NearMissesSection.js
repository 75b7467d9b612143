import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Section from '../../common/components/Section';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import HillRow from '../../hills/components/HillRow';
import useCompletionCheck from '../../hills/hooks/useCompletionCheck';
import { needsRockClimb } from '../../hills/services/climbingTops';
import { setWalkHillTicked } from '../services/walkEdits';

export default function NearMissesSection({ walk, hills }) {
  const { database, drivers, services } = useRuntime();
  const { showToast } = useFeedback();
  const confirmCompletions = useCompletionCheck();
  const setTicked = (hillId, isTicked) =>
    setWalkHillTicked({ database, progress: services.progress, walkId: walk.id, hillId, isTicked });

  const untick = useAsyncAction({ action: (hill) => setTicked(hill.id, false) });
  const tick = useAsyncAction({
    async action(hill) {
      if (await confirmCompletions([hill.id])) {
        await setTicked(hill.id, true);
        drivers.haptics.signalSuccess();
        showToast({
          message: `${hill.name} bagged`,
          action: { label: 'Undo', onPress: () => untick.run(hill) },
        });
      }
    },
  });

  if (hills.length === 0) {
    return null;
  }
  return (
    <Section title="Near misses">
      <AppText color="muted">You passed close to these tops. Tick any that you reached.</AppText>
      <Card isList>
        {hills.map((hill) => (
          <HillRow
            key={hill.id}
            hill={hill}
            showsArea={false}
            detail={needsRockClimb(hill.id) && 'Rock climb'}
            isChecked={false}
            onChange={() => tick.run(hill)}
          />
        ))}
      </Card>
    </Section>
  );
}
