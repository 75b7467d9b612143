import { useState } from 'react';
import useSession from '../account/hooks/useSession';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import ChipGroup from '../common/components/ChipGroup';
import Column from '../common/components/Column';
import Screen from '../common/components/Screen';
import TextField from '../common/components/TextField';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useDiscardGuard from '../common/hooks/useDiscardGuard';
import useRuntime from '../common/hooks/useRuntime';
import { CATEGORY_STYLES } from './components/reports/categoryStyles';
import FieldError from './components/reports/FieldError';
import PhotoField from './components/reports/PhotoField';
import PositionField from './components/reports/PositionField';
import useReportPosition from './hooks/useReportPosition';
import { CATEGORY_LABELS, MAX_NOTE_LENGTH } from './services/reports/collections';
import { submitReport } from './services/reports/reportActions';
import { getDraftErrors } from './services/reports/reportDraft';

const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
  icon: CATEGORY_STYLES[value].icon,
}));

export default function NewReportScreen({ route, navigation }) {
  const { database, drivers } = useRuntime();
  const { displayName } = useSession();
  const position = useReportPosition(route.params ?? {});
  const [photo, setPhoto] = useState(null);
  const [category, setCategory] = useState(null);
  const [note, setNote] = useState('');
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const { allowLeaving } = useDiscardGuard({ hasChanges: Boolean(photo || note) });

  const draft = { photo, category, note, point: position.location };
  const draftErrors = getDraftErrors(draft);
  const errors = hasAttemptedSubmit ? draftErrors : { note: draftErrors.note };

  const sendAction = useAsyncAction({
    showsErrorInline: true,
    async action() {
      setHasAttemptedSubmit(true);
      if (Object.keys(draftErrors).length === 0) {
        const id = drivers.random.createUuid();
        await submitReport(database, { ...draft, id, hillId: position.location.hillId });
        allowLeaving();
        navigation.replace('ReportDetail', { reportId: id });
      }
    },
  });

  const footer = (
    <>
      {/* An invalid field may be scrolled out of sight, so the first error is shown here. */}
      <FieldError message={sendAction.errorMessage ?? Object.values(errors)[0]} />
      <Button
        icon="paper-plane"
        label="Send report"
        isBusy={sendAction.isBusy}
        onPress={sendAction.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <PhotoField photo={photo} error={errors.photo} onChange={setPhoto} />
      <Column gap={0}>
        <AppText variant="label" color="muted">
          What did you find?
        </AppText>
        <ChipGroup
          label="What did you find?"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
        <FieldError message={errors.category} />
      </Column>
      <TextField
        multiline
        label="Note (optional)"
        placeholder="How bad is it, and is there a way round?"
        value={note}
        onChangeText={setNote}
        hint={`${note.length} of ${MAX_NOTE_LENGTH}`}
        error={errors.note}
      />
      <PositionField position={position} category={category} />
      <AppText variant="caption" color="muted">
        Anyone can see the photo, note and position for 7 days, under the name {displayName}.
      </AppText>
    </Screen>
  );
}
