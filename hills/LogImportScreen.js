import useDiscardGuard from '../common/hooks/useDiscardGuard';
import ColumnsStep from './components/logImport/ColumnsStep';
import ListStep from './components/logImport/ListStep';
import ReviewStep from './components/logImport/ReviewStep';
import SourceStep from './components/logImport/SourceStep';
import useLogImport, { IMPORT_STEPS } from './hooks/useLogImport';

const STEP_COMPONENTS = {
  source: SourceStep,
  columns: ColumnsStep,
  list: ListStep,
  review: ReviewStep,
};

export default function LogImportScreen({ navigation }) {
  const wizard = useLogImport();
  const { allowLeaving } = useDiscardGuard({
    hasChanges: wizard.step !== 'source' || wizard.pastedText !== '',
  });
  const Step = STEP_COMPONENTS[wizard.step];

  function closeWizard() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Step
      wizard={wizard}
      stepNumber={IMPORT_STEPS.indexOf(wizard.step) + 1}
      stepCount={IMPORT_STEPS.length}
      onImported={closeWizard}
    />
  );
}
