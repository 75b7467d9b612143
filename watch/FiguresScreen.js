import { StyleSheet } from 'react-native';
import Icon from '../common/components/Icon';
import Row from '../common/components/Row';
import { formatClockTime } from '../common/format/dates';
import useFormatters from '../common/hooks/useFormatters';
import useNow from '../common/hooks/useNow';
import useRecording from '../walks/recording/hooks/useRecording';
import { formatStopwatch, getElapsedS } from '../walks/recording/services/liveStatus';
import Face from './components/Face';
import FaceText from './components/FaceText';
import { getRecordingWarning } from './services/statusText';

function FigureRow({ icon, label, value }) {
  return (
    <Row accessible role="group" aria-label={`${label} ${value}`} gap={4}>
      <Icon name={icon} size={17} color="link" />
      <FaceText variant="figure" style={styles.figure}>
        {value}
      </FaceText>
    </Row>
  );
}

export default function FiguresScreen({ actions }) {
  const recording = useRecording();
  const now = useNow({ intervalMs: 1000 });
  const { formatDistance, formatHeight } = useFormatters();
  const warning = getRecordingWarning(recording, now);
  // Resuming also restarts a GPS that failed to start.
  const isStopped = recording.status === 'paused' || recording.problem === 'location';
  const faceActions = isStopped
    ? [
        { label: 'Finish', color: 'outline', onPress: actions.confirmFinish },
        { label: 'Resume', onPress: actions.resumeWalk },
      ]
    : [{ label: 'Pause', color: 'outline', onPress: actions.pauseWalk }];

  return (
    <Face actions={faceActions}>
      <FaceText variant="label" color={warning ? 'warning' : 'muted'}>
        {warning ?? formatClockTime(now)}
      </FaceText>
      <FaceText variant="figure" style={styles.distance}>
        {formatDistance(recording.distanceM)}
      </FaceText>
      <FigureRow icon="trending-up" label="Ascent" value={formatHeight(recording.ascentM)} />
      <FigureRow
        icon="stopwatch"
        label="Time"
        value={formatStopwatch(getElapsedS(recording, now))}
      />
    </Face>
  );
}

const styles = StyleSheet.create({
  distance: { fontSize: 34, lineHeight: 38 },
  figure: { fontSize: 22, lineHeight: 26 },
});
