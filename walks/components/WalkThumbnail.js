import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import Icon from '../../common/components/Icon';
import { getBoundingBox, getRuler } from '../../common/geo/distance';
import { colors, radii } from '../../common/theme';
import { decodeOutline } from '../services/trackOutline';

const SIZE = 48;
const DRAWING_SIZE = 34;

function projectOutline(outline) {
  const points = decodeOutline(outline);
  const [west, south, east, north] = getBoundingBox(points);
  const { kx, ky } = getRuler(south);
  const scale = DRAWING_SIZE / Math.max((east - west) * kx, (north - south) * ky, 1);
  return points
    .flatMap(({ lat, lon }) => [
      SIZE / 2 + (lon - (west + east) / 2) * kx * scale,
      SIZE / 2 - (lat - (south + north) / 2) * ky * scale,
    ])
    .map((coordinate) => coordinate.toFixed(1))
    .join(' ');
}

/** The shape of a walk's track, or `icon` for an entry that has none. */
export default function WalkThumbnail({ outline, icon = 'footsteps-outline' }) {
  return (
    <View aria-hidden style={[styles.tile, Boolean(outline) && styles.tracked]}>
      {outline ? (
        <Svg width={SIZE} height={SIZE}>
          <Polyline
            points={projectOutline(outline)}
            fill="none"
            stroke={colors.link}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name={icon} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  tracked: { backgroundColor: colors.infoTint },
});
