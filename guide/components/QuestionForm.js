import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import Chip from '../../common/components/Chip';
import IconButton from '../../common/components/IconButton';
import Row from '../../common/components/Row';
import TextField from '../../common/components/TextField';
import { colors, radii, spacing } from '../../common/theme';
import { MAX_QUESTION_LENGTH } from '../services/collections';

export default function QuestionForm({ suggestions, onAsk, onSuggestion }) {
  const [text, setText] = useState('');
  const typedQuestion = text.trim();

  function submitQuestion() {
    if (typedQuestion) {
      // On a small phone the keyboard would cover most of the answer.
      Keyboard.dismiss();
      setText('');
      onAsk(typedQuestion);
    }
  }

  return (
    <>
      {suggestions.length > 0 && text === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map(({ question }) => (
            <Chip key={question} label={question} onPress={() => onSuggestion(question)} />
          ))}
        </ScrollView>
      )}
      <Row>
        <TextField
          fill
          isLabelHidden
          label="Your question"
          placeholder="Ask the guide"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          maxLength={MAX_QUESTION_LENGTH}
          autoCorrect={false}
          enterKeyHint="send"
        />
        <IconButton
          icon="arrow-up"
          label="Ask"
          disabled={!typedQuestion}
          onPress={submitQuestion}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexGrow: 0,
    marginHorizontal: -spacing.page,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
  send: { borderRadius: radii.button, backgroundColor: colors.primary },
});
