import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../common/components/Card';
import ElevationProfile from '../../common/components/ElevationProfile';
import Notice from '../../common/components/Notice';
import Row from '../../common/components/Row';
import { buildProfile } from '../../common/geo/profile';
import { spacing } from '../../common/theme';
import useProgress from '../../hills/hooks/useProgress';
import { GROUND_COLORS } from '../routeColors';
import { GROUND_LABELS } from '../services/ground';
import { findRouteSummits, getGroundShares, getGroundSpans } from '../services/routeSummary';
import { getCumulativeFigures } from '../services/timing';
import LegendItem from './LegendItem';

const formatShare = (share) => (share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`);

function describeProfile(points) {
  const { distancesM } = getCumulativeFigures(points);
  return {
    profile: buildProfile([points]),
    shares: getGroundShares(points),
    spans: getGroundSpans(points).map((span) => ({ ...span, color: GROUND_COLORS[span.ground] })),
    distancesByHillId: new Map(
      findRouteSummits(points).map(({ hillId, pointIndex }) => [hillId, distancesM[pointIndex]]),
    ),
  };
}

export default function RouteProfileCard({ route, points, summits, onScrub }) {
  const { isBagged } = useProgress();
  const { profile, shares, spans, distancesByHillId } = useMemo(
    () => describeProfile(points),
    [points],
  );
  if (route.ascentM === null) {
    return (
      <Notice
        tone="warning"
        title="Ascent unknown"
        message="The time leaves out climbing, so the walk will take longer. Download the region and edit the route to get its paths and heights."
      />
    );
  }
  const marks = summits
    .filter(({ id }) => distancesByHillId.has(id))
    .map(({ id, name }) => ({
      id,
      label: name,
      distanceM: distancesByHillId.get(id),
      isBagged: isBagged(id),
    }));
  return (
    <Card>
      <ElevationProfile profile={profile} marks={marks} spans={spans} onScrub={onScrub} />
      <Row wrap style={styles.legend}>
        {shares.map(({ ground, share }) => (
          <LegendItem
            key={ground}
            color={GROUND_COLORS[ground]}
            label={`${GROUND_LABELS[ground]} ${formatShare(share)}`}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.page, rowGap: spacing.xs },
});
