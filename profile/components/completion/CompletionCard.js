import { StyleSheet, View } from 'react-native';
import useSession from '../../../account/hooks/useSession';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import { formatPartialDate, toDeviceDay } from '../../../common/format/dates';
import { formatNumber } from '../../../common/format/text';
import { colors, spacing } from '../../../common/theme';
import { getHill, getHillList } from '../../../hills/services/hillTable';
import { formatRank } from '../../services/completionRanks';
import BadgeArt from '../badges/BadgeArt';
import RoundMap from './RoundMap';

const MAX_LARGE_NAME_LENGTH = 12;

function Fact({ label, value }) {
  if (!value) {
    return null;
  }
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

/** Square and opaque, because `ref` is captured as the shared image. */
export default function CompletionCard({ ref, badge, timeTaken, standing }) {
  const { displayName } = useSession();
  const list = getHillList(badge.listId);
  // With no dates, the final hill is unknown.
  const finalHill = badge.earnedOn ? getHill(badge.hillId) : null;
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <Row gap={spacing.gap} style={styles.block}>
        <Column fill gap={2}>
          <AppText variant="label" color="warning">
            {displayName} completed the
          </AppText>
          <AppText
            variant={list.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'figure'}
            role="heading"
          >
            {list.name}
          </AppText>
          <AppText color="muted">All {formatNumber(list.hillCount)} hills</AppText>
        </Column>
        <BadgeArt isEarned kind="completion" emblem="trophy" size={72} />
      </Row>
      <RoundMap list={list} finalHill={finalHill} />
      <Row wrap gap={spacing.gap} style={styles.block}>
        <Fact
          label={badge.earnedOn ? 'Completed' : 'Recorded'}
          value={formatPartialDate(badge.earnedOn ?? toDeviceDay(badge.earnedAt))}
        />
        <Fact label="Time taken" value={timeTaken} />
        <Fact label="Final hill" value={finalHill?.name} />
      </Row>
      <Column gap={0} style={[styles.block, styles.rank]}>
        <AppText variant={standing ? 'figure' : 'strong'} color="warning">
          {standing ? formatRank(standing) : 'Rank pending'}
        </AppText>
        <AppText color="muted">among Fellmark’s walkers</AppText>
        <AppText color="muted" style={styles.credit}>
          Hills: DoBIH · Coast © OpenStreetMap contributors
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card },
  block: { paddingHorizontal: spacing.page, paddingVertical: spacing.gap },
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  rank: { borderTopWidth: 1, borderTopColor: colors.outline },
  credit: { marginTop: spacing.xs, fontSize: 10, lineHeight: 14 },
});
