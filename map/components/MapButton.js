import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import Touchable from '../../common/components/Touchable';
import { colors, floatingShadow, spacing, TOUCH_TARGET_SIZE } from '../../common/theme';

/** A round white button over the map or, with `showsLabel`, the screen's main action. */
export default function MapButton({
  icon,
  label,
  color = 'overlayText',
  isActive,
  isBusy,
  showsLabel,
  style,
  ...touchableProps
}) {
  const isFilled = showsLabel || isActive;
  const contentColor = isFilled ? 'text' : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, isFilled && styles.filled, showsLabel && styles.pill, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        <Icon name={icon} size={22} color={contentColor} />
      )}
      {showsLabel && <AppText variant="strong">{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
  filled: { backgroundColor: colors.primary },
  pill: { paddingHorizontal: spacing.page },
});
