import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import * as v from 'valibot';
import Button from '../../common/components/Button';
import Sheet from '../../common/components/Sheet';
import TextField from '../../common/components/TextField';
import { UserFacingError } from '../../common/errors';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import { routeNameSchema } from '../services/collections';

export default function RouteNameSheet({ title, initialName, onSubmit, onClose }) {
  const [name, setName] = useState(initialName);
  const { run, isBusy, errorMessage } = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const result = v.safeParse(routeNameSchema, name);
      if (!result.success) {
        throw new UserFacingError(result.issues[0].message);
      }
      await onSubmit(result.output);
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label="Route name"
        Input={BottomSheetTextInput}
        value={name}
        error={errorMessage}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={() => run()}
      />
      <Button label="Save route" isBusy={isBusy} onPress={run} />
    </Sheet>
  );
}
