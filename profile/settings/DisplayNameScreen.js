import useSession from '../../account/hooks/useSession';
import useValidatedField from '../../account/hooks/useValidatedField';
import { displayNamePreference, MAX_DISPLAY_NAME_LENGTH } from '../../account/services/session';
import Button from '../../common/components/Button';
import Notice from '../../common/components/Notice';
import Screen from '../../common/components/Screen';
import TextField from '../../common/components/TextField';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useDiscardGuard from '../../common/hooks/useDiscardGuard';
import useRuntime from '../../common/hooks/useRuntime';
import { setPreference } from '../../common/storage/preferences';

export default function DisplayNameScreen({ navigation }) {
  const { database } = useRuntime();
  const { displayName } = useSession();
  const nameField = useValidatedField({
    schema: displayNamePreference.schema,
    initialValue: displayName,
  });
  const { allowLeaving } = useDiscardGuard({ hasChanges: nameField.value !== displayName });

  const save = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const name = nameField.validate();
      if (name) {
        await setPreference(database, displayNamePreference, name);
        allowLeaving();
        navigation.goBack();
      }
    },
  });

  return (
    <Screen footer={<Button label="Save" isBusy={save.isBusy} onPress={save.run} />}>
      <TextField
        {...nameField.inputProps}
        autoFocus
        selectTextOnFocus
        label="Display name"
        hint="Other walkers see this in parties and on anything you share."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onSubmitEditing={() => save.run()}
      />
      <Notice tone="danger" message={save.errorMessage} />
    </Screen>
  );
}
