import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import Icon from '../../../common/components/Icon';
import Row from '../../../common/components/Row';
import { colors, floatingShadow, radii, spacing } from '../../../common/theme';

const TONES = {
  info: { background: colors.primary, iconColor: 'text' },
  success: { background: colors.bagged, iconColor: 'overlayText' },
  warning: { background: colors.warning, iconColor: 'overlayText', role: 'alert' },
  danger: { background: colors.danger, iconColor: 'text', role: 'alert' },
};

/** A white card over the recording map. `tone` is info, success, warning or danger. */
export default function RecordBanner({ icon, title, message, tone = 'info', children }) {
  const { background, iconColor, role } = TONES[tone];
  return (
    <View role={role} style={styles.banner}>
      <Row gap={spacing.gap}>
        <View style={[styles.icon, { backgroundColor: background }]}>
          <Icon name={icon} color={iconColor} />
        </View>
        <Column fill gap={0}>
          <AppText variant="strong" color="overlayText">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="caption" color="overlayMuted">
              {message}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
  icon: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
});
