import { useMemo } from 'react';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import { formatNumber } from '../../common/format/text';
import useProgress from '../hooks/useProgress';
import { previewListGains } from '../services/milestones';
import { getPercentage } from '../services/progress';
import { formatTally } from './ListProgressSummary';

const MAX_LIST_COUNT = 5;

/** What bagging these hills would do for the lists that it advances most. */
export default function ListGainsCard({ hillIds }) {
  const progress = useProgress();
  const gains = useMemo(
    () =>
      previewListGains(progress, hillIds)
        .sort((a, b) => b.gainedCount / b.list.hillCount - a.gainedCount / a.list.hillCount)
        .slice(0, MAX_LIST_COUNT),
    [progress, hillIds],
  );
  if (gains.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {gains.map(({ list: { id, name, hillCount }, gainedCount, baggedCount }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`Will be ${formatTally({ baggedCount, hillCount })} · ${getPercentage(baggedCount, hillCount)}%`}
          trailing={
            <AppText variant="strong" color="bagged">
              +{formatNumber(gainedCount)}
            </AppText>
          }
        />
      ))}
    </Card>
  );
}
