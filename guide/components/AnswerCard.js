import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import { colors, spacing } from '../../common/theme';
import CitationChips from './CitationChips';

const GRID_REFERENCE_PATTERN = /\b([A-Z]{1,2}) (\d{3}) (\d{3})\b/g;

function AnswerLines({ lines, variant }) {
  return lines.map((line, index) => (
    <AppText key={index} selectable variant={variant}>
      {line.replace(GRID_REFERENCE_PATTERN, '$1\u00a0$2\u00a0$3')}
    </AppText>
  ));
}

/** Choices are shown disabled unless `onChoose` is given. */
export default function AnswerCard({
  message: { answer, notes, choices, citations, isEmergency },
  onChoose,
}) {
  const navigation = useNavigation();
  // An emergency's headline is the number to call and the grid reference.
  const headlineCount = isEmergency ? 2 : 1;
  const lines = answer.split('\n');
  return (
    <Card style={[styles.card, isEmergency && styles.emergency]}>
      <AnswerLines lines={lines.slice(0, headlineCount)} variant="strong" />
      {isEmergency && (
        <Button icon="call" label="Open Emergency" onPress={() => navigation.push('Emergency')} />
      )}
      <AnswerLines lines={lines.slice(headlineCount)} />
      {notes.length > 0 && (
        <AppText variant="caption" color="muted">
          {notes.join(' ')}
        </AppText>
      )}
      {choices.map((label, index) => (
        <Button
          key={index}
          variant="secondary"
          label={label}
          disabled={!onChoose}
          onPress={() => onChoose(label)}
        />
      ))}
      {citations.length > 0 && <CitationChips citations={citations} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginRight: spacing.page, borderTopLeftRadius: spacing.xs },
  emergency: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});
