import { StyleSheet } from 'react-native';
import AppText from '../common/components/AppText';
import BlobImage from '../common/components/BlobImage';
import IconButton from '../common/components/IconButton';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useFeedback from '../common/hooks/useFeedback';
import { useRecord } from '../common/hooks/useRecords';
import useRuntime from '../common/hooks/useRuntime';
import { walks } from './services/collections';
import { removeWalkPhoto } from './services/walkEdits';

export default function WalkPhotoScreen({ route, navigation }) {
  const { walkId, blobId } = route.params;
  const { database } = useRuntime();
  const { confirm } = useFeedback();
  const blobIds = useRecord({ collection: walks, id: walkId })?.photoBlobIds ?? [];
  const index = blobIds.indexOf(blobId);
  const showNeighbour = (step) =>
    navigation.setParams({ blobId: blobIds.at((index + step) % blobIds.length) });

  const remove = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Remove this photo?',
        message: 'Fellmark’s copy will be deleted. Your phone’s gallery is not changed.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeWalkPhoto({ database, walkId, blobId });
        navigation.goBack();
      }
    },
  });

  if (index < 0) {
    return <NotFoundScreen itemName="photo" />;
  }
  const footer = blobIds.length > 1 && (
    <Row spread>
      <IconButton icon="chevron-back" label="Previous photo" onPress={() => showNeighbour(-1)} />
      <AppText color="muted">{`${index + 1} of ${blobIds.length}`}</AppText>
      <IconButton icon="chevron-forward" label="Next photo" onPress={() => showNeighbour(1)} />
    </Row>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <ScreenHeader>
        <IconButton
          icon="trash-outline"
          label="Remove photo"
          color="dangerText"
          onPress={remove.run}
        />
      </ScreenHeader>
      <BlobImage
        blobId={blobId}
        label="Photo of the walk"
        resizeMode="contain"
        style={styles.photo}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: 'transparent' },
});
