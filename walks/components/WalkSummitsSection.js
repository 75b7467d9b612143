import { useNavigation } from '@react-navigation/native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Section from '../../common/components/Section';
import { formatClockTime, formatPartialDate } from '../../common/format/dates';
import { formatCount, joinDetails } from '../../common/format/text';
import HillRow from '../../hills/components/HillRow';
import { getHill } from '../../hills/services/hillTable';

const describeArrival = ({ date, reachedAt }, walk) =>
  joinDetails(
    date !== walk.date && formatPartialDate(date),
    reachedAt && formatClockTime(reachedAt),
  );

export default function WalkSummitsSection({ walk, summits }) {
  const navigation = useNavigation();
  if (summits.length === 0) {
    return (
      <Section title="Summits">
        <AppText color="muted">
          None on this walk. If you reached one, edit the walk to add it.
        </AppText>
      </Section>
    );
  }
  return (
    <Section title={formatCount(summits.length, 'summit')}>
      <Card isList>
        {summits.map((summit) => (
          <HillRow
            key={summit.hillId}
            hill={getHill(summit.hillId)}
            showsArea={!walk.trackBlobId}
            detail={describeArrival(summit, walk)}
            onPress={() => navigation.push('HillDetail', { hillId: summit.hillId })}
          />
        ))}
      </Card>
    </Section>
  );
}
