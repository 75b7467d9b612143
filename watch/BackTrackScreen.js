import useRuntime from '../common/hooks/useRuntime';
import useRecording from '../walks/recording/hooks/useRecording';
import GuidanceFace from './components/GuidanceFace';
import StatusFace from './components/StatusFace';
import useGuidance from './hooks/useGuidance';

export default function BackTrackScreen() {
  const { setBackTracking } = useRuntime().services.backTrackGuide;
  const hasTrack = useRecording().pointCount > 0;
  const guidance = useGuidance();
  const stopBackTrack = () => setBackTracking(false);

  if (!guidance) {
    return (
      <StatusFace
        icon="arrow-undo"
        title="Back-track"
        message={hasTrack ? 'Retrace your own path to the start' : 'Ready once there is a GPS fix'}
        actions={[{ label: 'Guide me', disabled: !hasTrack, onPress: () => setBackTracking(true) }]}
      />
    );
  }
  if (guidance.hasArrived) {
    return (
      <StatusFace
        icon="flag"
        color="success"
        title="At the start"
        message="Your walk began here"
        actions={[{ label: 'Done', onPress: stopBackTrack }]}
      />
    );
  }
  return <GuidanceFace guidance={guidance} onStop={stopBackTrack} />;
}
