import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import Icon from './Icon';
import { getBoundingBox, getRuler } from '../geo/distance';
import { colors, radii } from '../theme';

const SIZE = 48;
const DRAWING_SIZE = 34;

function projectPoints(points) {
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

/** The shape of a track or route, or `icon` when there are no `points`. */
export default function LineThumbnail({ points, color = colors.link, icon }) {
  return (
    <View aria-hidden style={[styles.tile, Boolean(points) && styles.tracked]}>
      {points ? (
        <Svg width={SIZE} height={SIZE}>
          <Polyline
            points={projectPoints(points)}
            fill="none"
            stroke={color}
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
