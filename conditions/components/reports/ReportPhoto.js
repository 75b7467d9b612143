import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import useOnlineQuery from '../../../account/hooks/useOnlineQuery';
import LoadingState from '../../../common/components/LoadingState';
import Notice from '../../../common/components/Notice';
import useIsOnline from '../../../common/hooks/useIsOnline';
import useRuntime from '../../../common/hooks/useRuntime';
import { colors, radii } from '../../../common/theme';

export default function ReportPhoto({ reportId }) {
  const { reportStorage } = useRuntime().services;
  const isOnline = useIsOnline();
  const load = useCallback(() => reportStorage.getPhotoUri(reportId), [reportStorage, reportId]);
  const { data: uri, errorMessage, reload } = useOnlineQuery({ load });

  if (errorMessage) {
    return isOnline ? (
      <Notice
        icon="image-outline"
        title="The photo did not load"
        message={errorMessage}
        action={{ label: 'Try again', onPress: reload }}
      />
    ) : (
      <Notice icon="image-outline" message="The photo will load when you have signal." />
    );
  }
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          accessible
          aria-label="Photo of the conditions"
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LoadingState message="Loading the photo…" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
