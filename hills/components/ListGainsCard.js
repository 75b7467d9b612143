import { useMemo } from 'react';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';
import { formatNumber } from '../../common/format/text';
import useActiveListIds from '../hooks/useActiveListIds';
import useProgress from '../hooks/useProgress';
import { previewListGains } from '../services/milestones';
import { getPercentage } from '../services/progress';
import { formatTally } from './ListProgressSummary';

const MAX_LIST_COUNT = 5;

/** What bagging these hills would do for the walker's lists, then those it advances most. */
export default function ListGainsCard({ title, hillIds }) {
  const progress = useProgress();
  const activeListIds = useActiveListIds();
  const gains = useMemo(() => {
    const isActive = ({ list }) => activeListIds.includes(list.id);
    const getFraction = ({ list, gainedCount }) => gainedCount / list.hillCount;
    return previewListGains(progress, hillIds)
      .sort((a, b) => isActive(b) - isActive(a) || getFraction(b) - getFraction(a))
      .slice(0, MAX_LIST_COUNT);
  }, [progress, activeListIds, hillIds]);
  if (gains.length === 0) {
    return null;
  }
  const card = (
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
  return title ? <Section title={title}>{card}</Section> : card;
}
