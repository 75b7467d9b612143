import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../common/theme';
import { buildDonutSlices, DONUT } from '../services/donut';

const RING_PROPS = {
  cx: DONUT.center,
  cy: DONUT.center,
  r: DONUT.radius,
  strokeWidth: DONUT.strokeWidth,
  fill: 'none',
};

/** Children sit in the middle of the ring. */
export default function WeightDonut({ categories, size, children }) {
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${DONUT.size} ${DONUT.size}`}>
        <Circle {...RING_PROPS} stroke={colors.raised} />
        {buildDonutSlices(categories).map(({ id, color, dashArray, dashOffset }) => (
          <Circle
            key={id}
            {...RING_PROPS}
            stroke={color}
            strokeDasharray={dashArray}
            strokeDashoffset={dashOffset}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
