import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import BlobImage from '../../common/components/BlobImage';
import Button from '../../common/components/Button';
import Row from '../../common/components/Row';
import Section from '../../common/components/Section';
import Touchable from '../../common/components/Touchable';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import { radii, spacing } from '../../common/theme';
import { MAX_PHOTO_COUNT } from '../services/collections';
import { addWalkPhoto } from '../services/walkEdits';

export default function WalkPhotosSection({ walk }) {
  const navigation = useNavigation();
  const { database, drivers } = useRuntime();
  const freeCount = MAX_PHOTO_COUNT - walk.photoBlobIds.length;

  async function addPhotos(photos) {
    for (const bytes of photos.filter(Boolean)) {
      await addWalkPhoto({ database, walkId: walk.id, blobId: drivers.random.createUuid(), bytes });
    }
  }

  const pick = useAsyncAction({
    action: async () => addPhotos(await drivers.photos.pickPhotos({ maxCount: freeCount })),
  });
  const take = useAsyncAction({
    action: async () => addPhotos([await drivers.photos.takePhoto()]),
  });

  return (
    <Section title={freeCount > 0 ? 'Photos' : `Photos (the most is ${MAX_PHOTO_COUNT})`}>
      {walk.photoBlobIds.length > 0 && (
        <Row wrap gap={0} style={styles.grid}>
          {walk.photoBlobIds.map((blobId, index) => (
            <Touchable
              key={blobId}
              aria-label={`Open photo ${index + 1}`}
              style={styles.cell}
              onPress={() => navigation.navigate('WalkPhoto', { walkId: walk.id, blobId })}
            >
              <BlobImage blobId={blobId} label={`Photo ${index + 1}`} style={styles.photo} />
            </Touchable>
          ))}
        </Row>
      )}
      {freeCount > 0 && (
        <Row wrap>
          <Button
            grow
            variant="secondary"
            icon="images-outline"
            label="Add photos"
            isBusy={pick.isBusy}
            onPress={pick.run}
          />
          <Button
            grow
            variant="secondary"
            icon="camera-outline"
            label="Camera"
            isBusy={take.isBusy}
            onPress={take.run}
          />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radii.button },
});
