import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../../common/components/AppText';
import { colors } from '../../../common/theme';
import { describeGap } from '../services/gapText';

const HEIGHT = 110;
// The same as the elevation profile's, so that distances line up in the two charts.
const INSET = 8;
const MIN_RANGE_S = 30;

function buildPaths(rows, { width, minGapS, maxGapS }) {
  const formatPoint = (alongM, gapS) =>
    [
      INSET + (alongM / rows.at(-1).toM) * (width - 2 * INSET),
      INSET + ((gapS - minGapS) / (maxGapS - minGapS)) * (HEIGHT - 2 * INSET),
    ]
      .map((coordinate) => coordinate.toFixed(1))
      .join(' ');
  const buildSteps = (sign) =>
    rows
      .filter(({ differenceS }) => Math.sign(differenceS) === sign)
      .map(
        ({ fromM, toM, gapS, differenceS }) =>
          `M${formatPoint(fromM, gapS - differenceS)}L${formatPoint(toM, gapS)}`,
      )
      .join('');
  const [levelStart, levelEnd] = [formatPoint(0, 0), formatPoint(rows.at(-1).toM, 0)];
  const curve = rows.map(({ toM, gapS }) => formatPoint(toM, gapS));
  return {
    level: `M${levelStart}L${levelEnd}`,
    area: `M${[levelStart, ...curve, levelEnd].join('L')}z`,
    strokes: [
      { color: colors.muted, path: buildSteps(0) },
      { color: colors.success, path: buildSteps(-1) },
      { color: colors.dangerText, path: buildSteps(1) },
    ].filter(({ path }) => path),
  };
}

/** The gap along the route. It rises in green where time was gained, and falls in red where lost. */
export default function GapChart({ rows }) {
  const [width, setWidth] = useState(0);
  const gapsS = [0, ...rows.map((row) => row.gapS)];
  const minGapS = Math.min(...gapsS);
  const maxGapS = Math.max(...gapsS, minGapS + MIN_RANGE_S);
  const paths = useMemo(
    () => buildPaths(rows, { width, minGapS, maxGapS }),
    [rows, width, minGapS, maxGapS],
  );
  return (
    <View
      accessible
      role="img"
      aria-label="Chart of the gap along the route. The splits give its figures."
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText variant="caption" color="muted">
        {describeGap(minGapS)}
      </AppText>
      <View style={styles.plot}>
        <Svg width={width} height={HEIGHT} style={styles.drawing}>
          <Path d={paths.area} fill={colors.raised} />
          <Path d={paths.level} stroke={colors.muted} strokeDasharray="3 4" />
          {paths.strokes.map(({ color, path }) => (
            <Path key={color} d={path} stroke={color} strokeWidth={2.5} strokeLinecap="round" />
          ))}
        </Svg>
      </View>
      <AppText variant="caption" color="muted">
        {describeGap(maxGapS)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  drawing: { position: 'absolute' },
});
