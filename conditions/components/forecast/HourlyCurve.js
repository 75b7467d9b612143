import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { createChartScale } from './chartScale';
import ForecastText from './ForecastText';
import { usePalette } from './palette';

export const HOUR_WIDTH = 44;
export const CURVE_HEIGHT = 64;
const LABEL_OFFSET = 22;

function buildPath(points) {
  return points
    .map(({ x, y, isKnown }, index) =>
      isKnown ? `${points[index - 1]?.isKnown ? 'L' : 'M'}${x} ${y}` : '',
    )
    .join('');
}

/** A labelled line, broken at nulls. It is icy below `threshold`, which is dashed if it is in range. */
export default function HourlyCurve({ values, threshold, minSpan, formatValue }) {
  const palette = usePalette();
  const width = values.length * HOUR_WIDTH;
  const getY = createChartScale(values, { top: LABEL_OFFSET, bottom: CURVE_HEIGHT - 6, minSpan });
  const points = values.map((value, index) => ({
    value,
    isKnown: value !== null,
    x: (index + 0.5) * HOUR_WIDTH,
    y: value === null ? CURVE_HEIGHT - LABEL_OFFSET : getY(value),
  }));
  const knownPoints = points.filter((point) => point.isKnown);

  return (
    <View style={styles.curve}>
      {knownPoints.length > 0 && (
        <Svg width={width} height={CURVE_HEIGHT}>
          <Line
            x2={width}
            y1={getY(threshold)}
            y2={getY(threshold)}
            stroke={palette.ice}
            strokeOpacity={0.45}
            strokeDasharray="3 4"
          />
          <Path d={buildPath(points)} fill="none" stroke={palette.darkCloud} strokeWidth={1.5} />
          {knownPoints.map(({ x, y, value }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={3.5}
              fill={value < threshold ? palette.ice : palette.mild}
            />
          ))}
        </Svg>
      )}
      {points.map(({ x, y, value }) => (
        <ForecastText
          key={x}
          isInChart
          style={[styles.label, { left: x - HOUR_WIDTH / 2, top: y - LABEL_OFFSET }]}
        >
          {formatValue(value)}
        </ForecastText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { height: CURVE_HEIGHT },
  label: { position: 'absolute', width: HOUR_WIDTH, fontSize: 13 },
});
