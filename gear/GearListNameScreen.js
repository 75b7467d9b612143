import useValidatedField from '../account/hooks/useValidatedField';
import Button from '../common/components/Button';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import TextField from '../common/components/TextField';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useDiscardGuard from '../common/hooks/useDiscardGuard';
import useRuntime from '../common/hooks/useRuntime';
import useGearLists from './hooks/useGearLists';
import { gearListNameSchema, gearLists, MAX_LIST_NAME_LENGTH } from './services/collections';

/** Renames the list `gearListId`, or else creates one, for `walkId` if that is given. */
export default function GearListNameScreen({ route, navigation }) {
  const { gearListId, walkId } = route.params ?? {};
  const { database } = useRuntime();
  const { checkListLimit, addList } = useGearLists();
  const initialValue = database.get(gearLists, gearListId)?.name ?? '';
  const field = useValidatedField({ schema: gearListNameSchema, initialValue });
  const { allowLeaving } = useDiscardGuard({ hasChanges: field.value !== initialValue });

  const save = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const name = field.validate();
      if (name && gearListId) {
        await database.update(gearLists, gearListId, { name });
        allowLeaving();
        navigation.goBack();
      } else if (name && checkListLimit()) {
        const gearList = await addList({ name, walkId });
        allowLeaving();
        navigation.replace('GearList', { gearListId: gearList.id });
      }
    },
  });

  return (
    <Screen
      footer={
        <Button
          label={gearListId ? 'Save' : 'Create list'}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      }
    >
      <ScreenHeader title={gearListId && 'Rename list'} />
      <TextField
        autoFocus
        label="List name"
        placeholder="Winter day pack"
        maxLength={MAX_LIST_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
        {...field.inputProps}
      />
      <Notice tone="danger" message={save.errorMessage} />
    </Screen>
  );
}
