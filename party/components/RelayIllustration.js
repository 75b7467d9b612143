import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';
import { colors, radii } from '../../common/theme';

const WALKERS = [
  { x: 64, y: 74, color: colors.primary },
  { x: 140, y: 50, color: '#7C3AED' },
  { x: 218, y: 62, color: '#C2410C' },
  { x: 292, y: 28, color: '#0E7490' },
];
const RIDGE_PATH = 'M0 96 64 78 100 72 140 54 180 74 218 66 252 54 292 32 330 58 360 68V110H0Z';

/** Four walkers along a ridge, each linked to the next. */
export default function RelayIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 360 110" preserveAspectRatio="xMidYMid slice">
        <Path d={RIDGE_PATH} fill={colors.raised} />
        <Polyline
          points={WALKERS.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.link}
          strokeWidth={2}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
        {WALKERS.map(({ x, y, color }) => (
          <G key={color}>
            <Circle cx={x} cy={y} r={20} fill={colors.link} opacity={0.14} />
            <Circle cx={x} cy={y} r={9} fill={color} stroke={colors.text} strokeWidth={2} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 110,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.infoTint,
  },
});
