import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, floatingShadow, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export default function Toast({ toast, onHide }) {
  const { message, action, isError } = toast;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onHide,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error, { top: insets.top + spacing.xs }]}
    >
      <Row style={styles.content}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'dangerText' : 'success'}
        />
        <AppText style={styles.message}>{message}</AppText>
      </Row>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
    pointerEvents: 'box-none',
    ...floatingShadow,
  },
  error: { backgroundColor: colors.dangerTint },
  content: { flex: 1, paddingVertical: spacing.sm, pointerEvents: 'none' },
  message: { flexShrink: 1 },
});
