import NearbyReportsLayer from '../../conditions/components/reports/NearbyReportsLayer';
import useRecording from '../../walks/recording/hooks/useRecording';

export default function RecordingReportsLayer() {
  return <NearbyReportsLayer center={useRecording().position} />;
}
