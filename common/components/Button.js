import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = { primary: 'text', secondary: 'text', danger: 'dangerText', link: 'link' };

/** `variant` is primary, secondary, danger or link. `grow` fills the width of a Row. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  grow,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        Boolean(icon) && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.dangerTint },
  link: { paddingHorizontal: spacing.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
