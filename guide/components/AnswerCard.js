import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import { preventWrapping } from '../../common/format/preventWrapping';
import { colors, spacing } from '../../common/theme';
import ChoiceList from './ChoiceList';
import CitationChips from './CitationChips';

// A grid reference, or a number with its unit.
const FIGURE_PATTERN = /\b[A-Z]{1,2} \d{3} \d{3}\b|\d (m|ft|km|mi|mph|h|min)\b/g;

const preventBreaksInFigures = (text) => text.replace(FIGURE_PATTERN, preventWrapping);

function AnswerLines({ lines, variant }) {
  return lines.map((line, index) => (
    <AppText key={index} selectable variant={variant}>
      {preventBreaksInFigures(line)}
    </AppText>
  ));
}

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
      {choices.length > 0 && <ChoiceList labels={choices} onChoose={onChoose} />}
      {citations.length > 0 && <CitationChips citations={citations} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginRight: spacing.page, borderTopLeftRadius: spacing.xs },
  emergency: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});
