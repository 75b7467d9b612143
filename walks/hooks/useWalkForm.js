import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toDateText } from '../../common/components/PastDateField';
import { getToday } from '../../common/format/dates';
import { formatCount } from '../../common/format/text';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useDiscardGuard from '../../common/hooks/useDiscardGuard';
import useFeedback from '../../common/hooks/useFeedback';
import useFormatters from '../../common/hooks/useFormatters';
import useRuntime from '../../common/hooks/useRuntime';
import useCompletionCheck from '../../hills/hooks/useCompletionCheck';
import { saveWalk } from '../services/walkEdits';
import { parseWalkForm, toFigureTexts } from '../services/walkForm';

function toFormValues(walk, hillIds, units) {
  const { name, notes, date } = walk ?? { name: '', notes: '', date: getToday() };
  return { name, notes, hillIds, date: toDateText(date), ...toFigureTexts(walk ?? {}, units) };
}

/** The state of the form that logs a walk by hand or, given `walk`, edits it. */
export default function useWalkForm({ walk, initialHillIds }) {
  const navigation = useNavigation();
  const { database, drivers, services } = useRuntime();
  const { showToast } = useFeedback();
  const confirmCompletions = useCompletionCheck();
  // Fixed at opening, so that a change in Settings cannot reinterpret what has been typed.
  const [units] = useState(useFormatters().units);
  const [initialValues] = useState(() => toFormValues(walk, initialHillIds, units));
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const hasTrack = Boolean(walk?.trackBlobId);
  const { fields, errors, isValid } = parseWalkForm(values, { units, hasTrack });
  const { allowLeaving } = useDiscardGuard({
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
  });

  const save = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const { hillIds } = values;
      setWasSubmitted(true);
      if (!isValid || (hillIds.length > 1 && !(await confirmCompletions(hillIds)))) {
        return;
      }
      const walkId = walk?.id ?? drivers.random.createUuid();
      await saveWalk({ database, progress: services.progress, walkId, fields, hillIds });
      drivers.haptics.signalSuccess();
      const isNewLog = !walk && hillIds.length > 0;
      showToast({
        message: isNewLog ? `${formatCount(hillIds.length, 'summit')} logged` : 'Walk saved',
      });
      allowLeaving();
      navigation.goBack();
    },
  });

  return {
    values,
    units,
    hasTrack,
    date: fields.date,
    errors: wasSubmitted ? errors : {},
    setValue: (key, value) => setValues((current) => ({ ...current, [key]: value })),
    save,
  };
}
