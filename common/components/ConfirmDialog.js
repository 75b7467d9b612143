import { ScrollView, StyleSheet, View } from 'react-native';
import useBackButton from '../hooks/useBackButton';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) {
  useBackButton({ onPress: () => onAnswer(false) });
  return (
    <View
      aria-modal
      role="alertdialog"
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <AppText variant="section">{title}</AppText>
          <AppText color="muted">{message}</AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.section },
});
