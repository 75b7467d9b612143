import { toBase64 } from '@exodus/bytes/base64.js';
import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import Icon from '../../../common/components/Icon';
import Row from '../../../common/components/Row';
import Touchable from '../../../common/components/Touchable';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';
import { colors, radii, spacing } from '../../../common/theme';
import FieldError from './FieldError';

export default function PhotoField({ photo, error, onChange }) {
  const { photos } = useRuntime().drivers;
  const source = useMemo(
    () => photo && { uri: `data:image/jpeg;base64,${toBase64(photo)}` },
    [photo],
  );
  const { run, isBusy, errorMessage } = useAsyncAction({
    showsErrorInline: true,
    async action(getPhoto) {
      const bytes = await getPhoto();
      if (bytes) {
        onChange(bytes);
      }
    },
  });
  const takePhoto = () => run(() => photos.takePhoto());
  const pickPhoto = () => run(async () => (await photos.pickPhotos({ maxCount: 1 }))[0]);

  return (
    <Column gap={spacing.xs}>
      {source ? (
        <Image accessible aria-label="Your photo" source={source} style={styles.photo} />
      ) : (
        <Touchable
          disabled={isBusy}
          onPress={takePhoto}
          style={[styles.photo, styles.placeholder, Boolean(error) && styles.invalid]}
        >
          <Icon name="camera" size={36} color="link" />
          <AppText variant="strong">Take a photo</AppText>
        </Touchable>
      )}
      <FieldError message={errorMessage ?? error} />
      <Row gap={0}>
        {source && (
          <Button
            grow
            variant="link"
            icon="camera-outline"
            label="Retake"
            disabled={isBusy}
            onPress={takePhoto}
          />
        )}
        <Button
          grow
          variant="link"
          icon="images-outline"
          label={source ? 'Gallery' : 'Choose from gallery'}
          disabled={isBusy}
          onPress={pickPhoto}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { height: 150, borderRadius: radii.card, backgroundColor: colors.card },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger },
});
