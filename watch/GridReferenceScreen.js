import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { formatAge, MINUTE_MS } from '../common/format/dates';
import { joinDetails } from '../common/format/text';
import { formatGridReference, getGridLabel } from '../common/geo/gridReference';
import useFormatters from '../common/hooks/useFormatters';
import useNow from '../common/hooks/useNow';
import useRuntime from '../common/hooks/useRuntime';
import useWatchedPosition from '../common/hooks/useWatchedPosition';
import useRecording from '../walks/recording/hooks/useRecording';
import { isSignalLost } from '../walks/recording/services/liveStatus';
import Face from './components/Face';
import FaceText from './components/FaceText';
import StatusFace from './components/StatusFace';

/** Two lines: the grid square and its figures or, outside the grids, latitude and longitude. */
function describePosition(position) {
  const reference = formatGridReference(position);
  if (!reference) {
    return { label: 'Lat, long', lines: [position.lat.toFixed(4), position.lon.toFixed(4)] };
  }
  const [square, ...figures] = reference.split(' ');
  return { label: getGridLabel(position), lines: [square, figures.join(' ')] };
}

function PositionFace({ position }) {
  const { formatDistance, formatHeight } = useFormatters();
  const now = useNow({ intervalMs: 1000 });
  const { label, lines } = useMemo(() => describePosition(position), [position]);
  const isStale = isSignalLost({ positionReceivedAt: position.t }, now);
  const accuracy = position.accuracyM && `±${formatDistance(position.accuracyM)}`;
  return (
    <Face>
      <FaceText variant="caption" color="muted">
        {label}
      </FaceText>
      <FaceText variant="figure" numberOfLines={2} style={styles.reference}>
        {lines.join('\n')}
      </FaceText>
      <FaceText variant="strong">Height {formatHeight(position.eleM)}</FaceText>
      <FaceText variant="caption" color={isStale ? 'warning' : 'muted'}>
        {isStale
          ? `Fix ${formatAge(Math.max(now - position.t, MINUTE_MS))}`
          : joinDetails('GPS', accuracy)}
      </FaceText>
    </Face>
  );
}

export default function GridReferenceScreen() {
  const { location } = useRuntime().drivers;
  const { position: watchedPosition, permission, requestPermission } = useWatchedPosition();
  const recording = useRecording();
  const [position] = [watchedPosition, recording.position]
    .filter(Boolean)
    .sort((a, b) => b.t - a.t);

  if (position) {
    return <PositionFace position={position} />;
  }
  if (permission === null || permission === 'granted') {
    return <StatusFace icon="locate" title="Finding GPS" message="Move into the open" />;
  }
  const action =
    permission === 'denied'
      ? { label: 'Settings', onPress: location.openSettings }
      : { label: 'Allow', onPress: requestPermission };
  return (
    <StatusFace
      icon="locate"
      title="Grid reference"
      message="Allow location to see where you are"
      actions={[action]}
    />
  );
}

const styles = StyleSheet.create({
  reference: { fontSize: 34, lineHeight: 38 },
});
