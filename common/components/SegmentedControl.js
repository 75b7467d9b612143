import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** One choice among two to four short `options` of `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="label" align="center" color={isSelected ? 'text' : 'muted'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button + 2, backgroundColor: colors.raised },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button + 2,
    borderWidth: 3,
    borderColor: colors.raised,
  },
  half: { flexBasis: 0 },
  selected: { backgroundColor: colors.primary },
});
