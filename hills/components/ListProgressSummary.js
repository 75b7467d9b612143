import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import Icon from '../../common/components/Icon';
import ProgressBar from '../../common/components/ProgressBar';
import Row from '../../common/components/Row';
import { formatNumber } from '../../common/format/text';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import useProgress from '../hooks/useProgress';
import { badges } from '../services/collections';
import {
  COMPLETION_THRESHOLD,
  getMilestoneBadge,
  getNextMilestone,
  MILESTONE_THRESHOLDS,
} from '../services/milestones';

export const formatTally = ({ baggedCount, hillCount }) =>
  `${formatNumber(baggedCount)} of ${formatNumber(hillCount)}`;

function describeNextMilestone(milestone) {
  const goal =
    milestone.threshold === COMPLETION_THRESHOLD
      ? 'complete the list'
      : `the ${milestone.threshold}% badge`;
  return `${formatNumber(milestone.remainingCount)} more to ${goal}`;
}

export default function ListProgressSummary({ list, showsName }) {
  const { database } = useRuntime();
  const listProgress = useProgress().getListProgress(list.id);
  useRecords({ collection: badges });
  const isCompleted = Boolean(getMilestoneBadge(database, list.id, COMPLETION_THRESHOLD));
  const nextMilestone = isCompleted ? null : getNextMilestone(database, listProgress);

  return (
    <Column gap={10}>
      <Row spread>
        <Column fill gap={0}>
          {showsName && <AppText variant="section">{list.name}</AppText>}
          <AppText variant={showsName ? 'body' : 'title'} color={showsName ? 'muted' : 'text'}>
            {formatTally(listProgress)}
          </AppText>
        </Column>
        <AppText variant="figure" color={listProgress.baggedCount > 0 ? 'bagged' : 'muted'}>
          {listProgress.percentage}%
        </AppText>
      </Row>
      <ProgressBar
        label={`${list.name} progress`}
        color="bagged"
        fraction={listProgress.baggedCount / list.hillCount}
        marks={MILESTONE_THRESHOLDS}
      />
      <Row gap={6}>
        <Icon
          name={nextMilestone ? 'ribbon-outline' : 'trophy'}
          size={15}
          color={nextMilestone ? 'muted' : 'warning'}
        />
        <AppText variant="caption" color="muted" style={styles.caption}>
          {nextMilestone ? describeNextMilestone(nextMilestone) : 'Completed'}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
