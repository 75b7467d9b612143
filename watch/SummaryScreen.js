import { formatCount, joinDetails } from '../common/format/text';
import { formatDuration } from '../common/format/units';
import useBackButton from '../common/hooks/useBackButton';
import useFormatters from '../common/hooks/useFormatters';
import Face from './components/Face';
import FaceText from './components/FaceText';

export default function SummaryScreen({ recording, onClose }) {
  const { formatDistance, formatHeight } = useFormatters();
  const { distanceM, ascentM, durationS, summits } = recording;
  useBackButton({ onPress: onClose });
  return (
    <Face actions={[{ label: 'Done', onPress: onClose }]}>
      <FaceText variant="label" color="success">
        Walk saved
      </FaceText>
      <FaceText variant="figure">{formatDistance(distanceM)}</FaceText>
      <FaceText variant="label" color="muted">
        {joinDetails(`↑${formatHeight(ascentM)}`, formatDuration(durationS))}
      </FaceText>
      {summits.length > 0 && (
        <FaceText variant="strong">{formatCount(summits.length, 'summit')}</FaceText>
      )}
    </Face>
  );
}
