import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import { colors, spacing } from '../../common/theme';
import CitationChips from './CitationChips';

/** Choices are shown disabled unless `onChoose` is given. */
export default function AnswerCard({
  message: { answer, notes, choices, citations, isEmergency },
  onChoose,
}) {
  const headlineCount = isEmergency ? 2 : 1;
  const lines = answer.split('\n');
  return (
    <Card style={[styles.card, isEmergency && styles.emergency]}>
      <Column gap={6}>
        {lines.map((line, index) => (
          <AppText key={index} selectable variant={index < headlineCount ? 'strong' : 'body'}>
            {line}
          </AppText>
        ))}
        {notes.length > 0 && (
          <AppText variant="caption" color="muted">
            {notes.join(' ')}
          </AppText>
        )}
      </Column>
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
