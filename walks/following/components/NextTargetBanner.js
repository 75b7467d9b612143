import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Row from '../../../common/components/Row';
import { getDistanceM } from '../../../common/geo/distance';
import useFormatters from '../../../common/hooks/useFormatters';
import { radii, spacing } from '../../../common/theme';
import { getHill } from '../../../hills/services/hillTable';
import RecordBanner from '../../recording/components/RecordBanner';
import useRecording from '../../recording/hooks/useRecording';
import { BANNER_INSET_COLOR } from '../followingColors';

const SUMMIT_BANNER_RADIUS_M = 250;

/** The summit's own banner is showing, which leaves a small phone no room for the chip. */
const isNearLatestSummit = ({ summits, position }) =>
  summits.length > 0 &&
  getDistanceM(position, getHill(summits.at(-1).hillId)) <= SUMMIT_BANNER_RADIUS_M;

function LaterTargetChip({ name, distance }) {
  return (
    <Row accessible gap={6} style={styles.chip}>
      <AppText variant="caption" color="overlayMuted">
        Then
      </AppText>
      <AppText variant="label" color="overlayText" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="overlayMuted">
        {distance}
      </AppText>
    </Row>
  );
}

export default function NextTargetBanner({ targets: [next, later] }) {
  const { formatDistance, formatHeight } = useFormatters();
  const isChipVisible = !isNearLatestSummit(useRecording());
  return (
    <RecordBanner
      icon={next.hillId ? 'triangle' : 'flag'}
      title={`${next.name} in ${formatDistance(next.distanceM)}`}
      message={next.ascentM >= 1 && `${formatHeight(next.ascentM)} of ascent`}
    >
      {later && isChipVisible && (
        <LaterTargetChip name={later.name} distance={formatDistance(later.distanceM)} />
      )}
    </RecordBanner>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: BANNER_INSET_COLOR,
  },
  name: { flexShrink: 1 },
});
