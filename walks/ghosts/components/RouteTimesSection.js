import { useNavigation } from '@react-navigation/native';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Section from '../../../common/components/Section';
import { formatPartialDate } from '../../../common/format/dates';
import { formatCount } from '../../../common/format/text';
import { useRecords } from '../../../common/hooks/useRecords';
import { getLineId } from '../../../routes/sharing/services/lineId';
import useEarlierWalkMatching from '../hooks/useEarlierWalkMatching';
import { effortPublications, efforts } from '../services/collections';
import { selectLineEfforts } from '../services/efforts';
import TimeRow from './TimeRow';

const MAX_ROW_COUNT = 5;

export default function RouteTimesSection({ route }) {
  const navigation = useNavigation();
  const allEfforts = useRecords({ collection: efforts });
  const publications = useRecords({ collection: effortPublications });
  useEarlierWalkMatching({ route });
  const lineId = getLineId(route.line);
  const lineEfforts = selectLineEfforts(allEfforts, lineId).slice(0, MAX_ROW_COUNT);
  const otherLineCount = allEfforts.filter(
    (effort) => effort.routeId === route.id && effort.lineId !== lineId,
  ).length;
  if (lineEfforts.length + otherLineCount === 0) {
    return null;
  }
  return (
    <Section title="Your best times">
      {lineEfforts.length > 0 && (
        <Card isList>
          {lineEfforts.map(({ id, date, splits, walkId }, index) => (
            <TimeRow
              key={id}
              rank={index + 1}
              title={formatPartialDate(date)}
              subtitle={publications.some((publication) => publication.id === id) && 'Public'}
              splits={splits}
              onPress={() => navigation.push('WalkDetail', { walkId })}
            />
          ))}
        </Card>
      )}
      {otherLineCount > 0 && (
        <AppText color="muted">
          Not ranked here: {formatCount(otherLineCount, 'time')} set in reverse or before the line
          was changed.
        </AppText>
      )}
    </Section>
  );
}
