import { useNavigation } from '@react-navigation/native';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Notice from '../../../common/components/Notice';
import Section from '../../../common/components/Section';
import useWalkEffort from '../hooks/useWalkEffort';
import { compareSplits } from '../services/splits';
import EffortCard from './EffortCard';
import PublishEffortCard from './PublishEffortCard';
import { SplitHeadings, SplitRow } from './SplitRows';

const MAX_ROW_COUNT = 12;

export default function EffortSection({ walk }) {
  const navigation = useNavigation();
  const { effort, opponent } = useWalkEffort({ walkId: walk.id });
  if (!effort) {
    return (
      walk.routeId !== null && (
        <Notice
          icon="stopwatch-outline"
          title="No route time"
          message="A time needs a track of the whole route, from its start to its finish, with no short cut."
        />
      )
    );
  }
  const rows = compareSplits(effort, opponent, { maxRowCount: MAX_ROW_COUNT });
  const allSplitsAction = {
    label: 'Every 100 m',
    onPress: () => navigation.push('Splits', { walkId: walk.id }),
  };
  return (
    <>
      <Section title={effort.ghost ? 'Against the ghost' : 'Route time'}>
        <EffortCard effort={effort} opponent={opponent} />
        <PublishEffortCard effort={effort} />
      </Section>
      <Section title="Splits" action={rows.length < effort.splits.length && allSplitsAction}>
        <Card>
          <Column gap={0}>
            <SplitHeadings hasOpponent={opponent !== null} />
            {rows.map((row) => (
              <SplitRow key={row.toM} row={row} />
            ))}
          </Column>
        </Card>
      </Section>
    </>
  );
}
