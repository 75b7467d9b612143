import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import ListRow from '../../../common/components/ListRow';
import Row from '../../../common/components/Row';
import { spacing } from '../../../common/theme';
import { formatStopwatch } from '../../recording/services/liveStatus';

/** One effort in a list that is sorted fastest first. */
export default function TimeRow({ rank, splits, ...rowProps }) {
  const leading = (
    <AppText
      variant="label"
      color={rank === 1 ? 'warning' : 'muted'}
      align="center"
      style={styles.rank}
    >
      {rank}
    </AppText>
  );
  const trailing = (
    <Row gap={spacing.xs}>
      <AppText variant="strong" style={styles.time}>
        {formatStopwatch(splits.at(-1))}
      </AppText>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Row>
  );
  return <ListRow leading={leading} trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({
  rank: { minWidth: 20 },
  time: { fontVariant: ['tabular-nums'] },
});
