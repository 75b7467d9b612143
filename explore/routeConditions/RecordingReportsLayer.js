import { useIsFocused } from '@react-navigation/native';
import useWatchedPosition from '../../common/hooks/useWatchedPosition';
import NearbyReportsLayer from '../../conditions/components/reports/NearbyReportsLayer';
import useRecording from '../../walks/recording/hooks/useRecording';

export default function RecordingReportsLayer() {
  const recordedPosition = useRecording().position;
  // The recorder has no position before the start, which may be the last place with signal.
  const { position } = useWatchedPosition({ isEnabled: useIsFocused() && !recordedPosition });
  return <NearbyReportsLayer center={recordedPosition ?? position} />;
}
