import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getRuler } from '../../common/geo/distance';
import useRuntime from '../../common/hooks/useRuntime';
import { colors } from '../../common/theme';
import SummitMark from '../../hills/components/SummitMark';
import { createLiveLine } from '../../walks/recording/services/liveLine';

const MARK_SIZE = 16;
/** Line widths are in hundredths of the plot's radius. */
const UNITS_PER_RADIUS = 100;

/** Metres east (x) and south (y) of `origin`. */
function projectPoint(origin, { lat, lon }) {
  const { kx, ky } = getRuler(origin.lat);
  return { x: Math.round((lon - origin.lon) * kx), y: Math.round((origin.lat - lat) * ky) };
}

function toPathData(origin, lines) {
  const toCommand = (point, index) => {
    const { x, y } = projectPoint(origin, point);
    return `${index === 0 ? 'M' : 'L'}${x} ${y}`;
  };
  return lines.flatMap((points) => points.map(toCommand)).join('');
}

/** The recorder's track, north up, out to `radiusM` from `position`. Needs at least one point. */
export default function TrackPlot({ position, radiusM, hills, isBagged, returnPath }) {
  const segments = useRuntime().services.recorder.getSegments();
  const [origin] = useState(() => segments[0]?.[0] ?? position);
  const [updateLiveLine] = useState(createLiveLine);
  const { settled, recent } = updateLiveLine(segments);
  const settledData = useMemo(() => toPathData(origin, settled), [origin, settled]);
  const returnData = useMemo(() => toPathData(origin, [returnPath ?? []]), [origin, returnPath]);

  const centre = projectPoint(origin, position);
  const [left, top, sizeM] = [centre.x - radiusM, centre.y - radiusM, 2 * radiusM];
  const unitM = radiusM / UNITS_PER_RADIUS;
  const lineProps = {
    fill: 'none',
    stroke: colors.link,
    strokeWidth: 3.5 * unitM,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };

  function getMarkPosition(hill) {
    const { x, y } = projectPoint(origin, hill);
    return { left: `${((x - left) / sizeM) * 100}%`, top: `${((y - top) / sizeM) * 100}%` };
  }

  return (
    <View role="img" aria-label="Your track and nearby summits" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${sizeM} ${sizeM}`}>
        <Path d={settledData} {...lineProps} />
        <Path d={toPathData(origin, recent)} {...lineProps} />
        <Path d={returnData} {...lineProps} stroke={colors.warning} />
        <Circle r={4 * unitM} fill={colors.page} stroke={colors.text} strokeWidth={2 * unitM} />
      </Svg>
      {hills.map((hill) => (
        <View key={hill.id} style={[styles.mark, getMarkPosition(hill)]}>
          <SummitMark isBagged={isBagged(hill.id)} size={MARK_SIZE} />
        </View>
      ))}
      <View style={styles.position} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', margin: -MARK_SIZE / 2 },
  position: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 14,
    height: 14,
    margin: -7,
    borderRadius: 7,
    borderWidth: 2.5,
    borderColor: colors.text,
    backgroundColor: colors.primary,
  },
});
