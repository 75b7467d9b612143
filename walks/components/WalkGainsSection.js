import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';
import { formatTally } from '../../hills/components/ListProgressSummary';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import useProgress from '../../hills/hooks/useProgress';
import { getPercentage } from '../../hills/services/progress';
import { getWalkGains } from '../services/walkGains';

const COLLAPSED_LIST_COUNT = 3;

const describeTally = ({ hillCount }, baggedCount) =>
  `Took you to ${formatTally({ baggedCount, hillCount })} · ${getPercentage(baggedCount, hillCount)}%`;

export default function WalkGainsSection({ summits }) {
  const navigation = useNavigation();
  const progress = useProgress();
  const preferredListIds = useActiveListIds();
  const [isExpanded, setIsExpanded] = useState(false);
  const gains = useMemo(
    () => getWalkGains({ progress, summits, preferredListIds }),
    [progress, summits, preferredListIds],
  );
  if (gains.length === 0) {
    return null;
  }
  const action = gains.length > COLLAPSED_LIST_COUNT && {
    label: isExpanded ? 'Fewer' : `All ${gains.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleGains = isExpanded ? gains : gains.slice(0, COLLAPSED_LIST_COUNT);
  return (
    <Section title="For your lists" action={action}>
      <Card isList>
        {visibleGains.map(({ list, gainedCount, baggedCount }) => (
          <ListRow
            key={list.id}
            title={list.name}
            subtitle={describeTally(list, baggedCount)}
            trailing={
              <AppText variant="strong" color="bagged">
                +{gainedCount}
              </AppText>
            }
            onPress={() => navigation.push('ListDetail', { listId: list.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
