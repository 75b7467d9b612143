import { StyleSheet, View } from 'react-native';
import { clampValue } from '../numbers';
import { colors } from '../theme';

/** `fraction` runs from 0 to 1. `marks` are percentages at which the bar is notched. */
export default function ProgressBar({ fraction, label, color = 'primary', marks = [] }) {
  const percentage = clampValue(fraction, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
      {marks.map((mark) => (
        <View key={mark} style={[styles.mark, { left: `${mark}%` }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.outline },
  fill: { height: '100%' },
  mark: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.card },
});
