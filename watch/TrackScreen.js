import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../common/components/Icon';
import Row from '../common/components/Row';
import Touchable from '../common/components/Touchable';
import { formatCompassPoint, METRES_PER_MILE } from '../common/format/units';
import { getBearingDeg, getDistanceM } from '../common/geo/distance';
import useFormatters from '../common/hooks/useFormatters';
import { colors, radii, TOUCH_TARGET_SIZE } from '../common/theme';
import useRecording from '../walks/recording/hooks/useRecording';
import Face from './components/Face';
import FaceText from './components/FaceText';
import StatusFace from './components/StatusFace';
import TrackPlot from './components/TrackPlot';
import useGuidance from './hooks/useGuidance';
import useWatchProgress from './hooks/useWatchProgress';
import { findNearbyHills } from './services/watchProgress';

/** The distance across the face at each zoom level. */
const WIDTHS_M_BY_UNIT = {
  km: [2000, 500, 10_000],
  mi: [1, 0.3, 6].map((miles) => miles * METRES_PER_MILE),
};

function HillLabel({ hill, position }) {
  const { formatDistance } = useFormatters();
  // A name may start with its massif, as in "Liathach - Mullach an Rathain".
  const topName = hill.name.split(' - ').at(-1);
  const direction = formatCompassPoint(getBearingDeg(position, hill));
  return (
    <View style={styles.hillLabel}>
      <FaceText variant="label" adjustsFontSizeToFit={false}>
        {topName}
      </FaceText>
      <FaceText variant="caption" color="muted">
        {formatDistance(getDistanceM(position, hill))} {direction}
      </FaceText>
    </View>
  );
}

export default function TrackScreen() {
  const { position, pointCount, summits } = useRecording();
  const { units, formatDistance } = useFormatters();
  const { activeListIds, isBagged } = useWatchProgress();
  const guidance = useGuidance();
  const [zoomIndex, setZoomIndex] = useState(0);

  if (pointCount === 0) {
    return (
      <StatusFace
        icon="locate"
        title="Finding GPS"
        message="Your track starts at the first GPS fix"
      />
    );
  }
  const widthsM = WIDTHS_M_BY_UNIT[units.distance];
  const radiusM = widthsM[zoomIndex] / 2;
  const widthText = formatDistance(widthsM[zoomIndex]);
  const hills = findNearbyHills(position, { activeListIds, maxDistanceM: radiusM });
  const isReached = (hillId) => summits.some((summit) => summit.hillId === hillId);

  return (
    <>
      <Face>
        <TrackPlot
          position={position}
          radiusM={radiusM}
          hills={hills}
          isBagged={(hillId) => isBagged(hillId) || isReached(hillId)}
          returnPath={guidance?.path}
        />
        {hills.length > 0 && <HillLabel hill={hills[0]} position={position} />}
      </Face>
      <Touchable
        aria-label={`Zoom: ${widthText} across`}
        onPress={() => setZoomIndex((zoomIndex + 1) % widthsM.length)}
        style={styles.zoomButton}
      >
        <Row gap={3} style={styles.zoomChip}>
          <Icon name="search" size={13} />
          <FaceText variant="label">{widthText}</FaceText>
        </Row>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  hillLabel: {
    position: 'absolute',
    top: '9%',
    maxWidth: 124,
    paddingHorizontal: 4,
    borderRadius: radii.button,
    backgroundColor: colors.scrim,
  },
  zoomButton: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: TOUCH_TARGET_SIZE,
    paddingBottom: 8,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  zoomChip: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: colors.outline,
  },
});
