import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import useIsOnline from '../hooks/useIsOnline';
import useRuntime from '../hooks/useRuntime';
import { colors } from '../theme';
import Icon from './Icon';

async function resolveBlobUri({ database, services }, blobId) {
  const isStored = (await database.blobs.has(blobId)) || (await services.sync.readBlob(blobId));
  return isStored ? database.blobs.getUri(blobId) : null;
}

/** A stored photo. One that has not reached this phone yet shows as a placeholder. */
export default function BlobImage({ blobId, label, resizeMode = 'cover', style }) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [image, setImage] = useState(null);
  const uri = image?.blobId === blobId ? image.uri : null;

  useEffect(() => {
    let isCurrent = true;
    resolveBlobUri(runtime, blobId).then(
      (resolvedUri) => isCurrent && setImage({ blobId, uri: resolvedUri }),
      runtime.reportError,
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, blobId, isOnline]);

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {uri ? (
        <Image alt="" source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" size={28} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
});
