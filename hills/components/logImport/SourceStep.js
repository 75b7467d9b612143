import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import TextField from '../../../common/components/TextField';
import WizardStep from '../../../common/components/WizardStep';
import PastImportsSection from './PastImportsSection';

export default function SourceStep({ wizard, ...stepProps }) {
  const { openFile, openPastedText, pastedText, setPastedText } = wizard;
  return (
    <WizardStep
      {...stepProps}
      title="Where is your log?"
      hint="Use an export from another bagging site or app, or your own spreadsheet saved as CSV. You check everything before it is added."
    >
      <Button
        icon="document-text-outline"
        label="Choose a CSV or TSV file"
        isBusy={openFile.isBusy}
        onPress={openFile.run}
      />
      <Notice tone="danger" message={openFile.errorMessage} />
      <TextField
        multiline
        label="Or paste hills, one to a line"
        placeholder={'Ben Nevis, 3/5/2019\nHelvellyn, 2021'}
        value={pastedText}
        onChangeText={setPastedText}
        error={openPastedText.errorMessage}
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        label="Use pasted text"
        disabled={pastedText.trim() === ''}
        onPress={openPastedText.run}
      />
      <PastImportsSection />
    </WizardStep>
  );
}
