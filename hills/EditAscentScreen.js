import { useState } from 'react';
import Card from '../common/components/Card';
import IconButton from '../common/components/IconButton';
import NotFoundScreen from '../common/components/NotFoundScreen';
import ScreenHeader from '../common/components/ScreenHeader';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useFeedback from '../common/hooks/useFeedback';
import useRuntime from '../common/hooks/useRuntime';
import AscentForm from './components/AscentForm';
import HillRow from './components/HillRow';
import { ascents } from './services/collections';
import { getHill } from './services/hillTable';

export default function EditAscentScreen({ route, navigation }) {
  const { database } = useRuntime();
  const { showToast } = useFeedback();
  const [ascent] = useState(() => database.get(ascents, route.params.ascentId));
  const hill = getHill(ascent?.hillId);

  const restore = useAsyncAction({ action: () => database.put(ascents, ascent) });
  const remove = useAsyncAction({
    async action(allowLeaving) {
      await database.remove(ascents, ascent.id);
      showToast({ message: 'Ascent deleted', action: { label: 'Undo', onPress: restore.run } });
      allowLeaving();
      navigation.goBack();
    },
  });

  if (!hill) {
    return <NotFoundScreen itemName="ascent" />;
  }
  const saveAscent = (fields) =>
    database.put(ascents, { ...(database.get(ascents, ascent.id) ?? ascent), ...fields });
  return (
    <AscentForm
      initialDate={ascent.date}
      initialNotes={ascent.notes}
      saveLabel="Save"
      onSave={saveAscent}
      onSaved={navigation.goBack}
    >
      {({ allowLeaving }) => (
        <Card isList>
          <ScreenHeader>
            <IconButton
              icon="trash-outline"
              label="Delete ascent"
              color="dangerText"
              onPress={() => remove.run(allowLeaving)}
            />
          </ScreenHeader>
          <HillRow hill={hill} onPress={() => navigation.push('HillDetail', { hillId: hill.id })} />
        </Card>
      )}
    </AscentForm>
  );
}
