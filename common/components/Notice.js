import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: 'link', background: colors.infoTint },
  success: { icon: 'checkmark-circle', color: 'success', background: colors.successTint },
  warning: { icon: 'warning', color: 'warning', background: colors.warningTint },
  danger: {
    icon: 'alert-circle',
    color: 'dangerText',
    background: colors.dangerTint,
    role: 'alert',
  },
};

/** An inline message. Renders nothing without `message`. `action` holds a link button's props. */
export default function Notice({ tone = 'info', icon, title, message, action }) {
  if (!message) {
    return null;
  }
  const look = TONES[tone];
  return (
    <View role={look.role} style={[styles.notice, { backgroundColor: look.background }]}>
      <Icon name={icon ?? look.icon} color={look.color} />
      <Column fill gap={2}>
        {Boolean(title) && <AppText variant="strong">{title}</AppText>}
        <AppText>{message}</AppText>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.gap, borderRadius: radii.button },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
