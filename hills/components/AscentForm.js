import { useState } from 'react';
import Button from '../../common/components/Button';
import Notice from '../../common/components/Notice';
import PastDateField, { toDateText } from '../../common/components/PastDateField';
import Screen from '../../common/components/Screen';
import TextField from '../../common/components/TextField';
import { parsePastDate } from '../../common/format/parseDate';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useDiscardGuard from '../../common/hooks/useDiscardGuard';
import { MAX_NOTES_LENGTH } from '../services/collections';

/** A screen for a date and notes. `onSaved` follows an `onSave({ date, notes })` that is truthy. */
export default function AscentForm({
  initialDate,
  initialNotes,
  saveLabel,
  onSave,
  onSaved,
  children,
}) {
  const [dateText, setDateText] = useState(toDateText(initialDate));
  const [notes, setNotes] = useState(initialNotes);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { date, error: dateError } = parsePastDate(dateText);
  const { allowLeaving } = useDiscardGuard({
    hasChanges: date !== initialDate || notes !== initialNotes,
  });

  const save = useAsyncAction({
    showsErrorInline: true,
    async action() {
      setWasSubmitted(true);
      if (!dateError && (await onSave({ date, notes: notes.trim() }))) {
        allowLeaving();
        onSaved();
      }
    },
  });

  const footer = (
    <>
      <Notice tone="danger" message={save.errorMessage} />
      <Button label={saveLabel} isBusy={save.isBusy} onPress={save.run} />
    </>
  );
  return (
    <Screen footer={footer}>
      {children({ allowLeaving })}
      <PastDateField text={dateText} onChangeText={setDateText} error={wasSubmitted && dateError} />
      <TextField
        multiline
        label="Notes"
        value={notes}
        onChangeText={setNotes}
        maxLength={MAX_NOTES_LENGTH}
      />
    </Screen>
  );
}
