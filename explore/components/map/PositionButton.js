import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useFormatters from '../../../common/hooks/useFormatters';
import useNow from '../../../common/hooks/useNow';
import useRuntime from '../../../common/hooks/useRuntime';
import { formatAge, MINUTE_MS } from '../../../common/format/dates';
import { joinDetails } from '../../../common/format/text';
import { formatGridReference } from '../../../common/geo/gridReference';
import { colors, floatingShadow, radii, spacing } from '../../../common/theme';
import MapButton from '../../../map/components/MapButton';

function PositionReadout({ position }) {
  const { formatDistance } = useFormatters();
  const ageMs = useNow({ intervalMs: MINUTE_MS / 4 }) - position.t;
  const gridReference = formatGridReference(position);
  return (
    gridReference && (
      <Column accessible gap={0} style={styles.readout}>
        <AppText variant="label" color="overlayText">
          {gridReference}
        </AppText>
        <AppText variant="caption" color="overlayMuted">
          {joinDetails(
            ageMs > MINUTE_MS ? formatAge(ageMs) : 'You',
            position.accuracyM && `±${formatDistance(position.accuracyM)}`,
          )}
        </AppText>
      </Column>
    )
  );
}

/** Follows the walker's position, and shows its grid reference. */
export default function PositionButton({
  position,
  requestPermission,
  isFollowing,
  onChangeFollowing,
  style,
}) {
  const { location } = useRuntime().drivers;
  const { showToast } = useFeedback();
  const startFollowing = useAsyncAction({
    async action() {
      if ((await requestPermission()) === 'granted') {
        onChangeFollowing(true);
      } else {
        showToast({
          message: 'Location is off for Fellmark.',
          isError: true,
          action: { label: 'Settings', onPress: location.openSettings },
        });
      }
    },
  });
  return (
    <Column gap={spacing.sm} style={[styles.container, style]}>
      <MapButton
        icon="locate"
        label={isFollowing ? 'Stop following my position' : 'Show my position'}
        isActive={isFollowing}
        isBusy={isFollowing && !position}
        onPress={isFollowing ? () => onChangeFollowing(false) : startFollowing.run}
      />
      {position && <PositionReadout position={position} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  readout: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 5,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
});
