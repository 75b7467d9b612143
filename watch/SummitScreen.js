import Row from '../common/components/Row';
import useBackButton from '../common/hooks/useBackButton';
import useFormatters from '../common/hooks/useFormatters';
import useRuntime from '../common/hooks/useRuntime';
import SummitMark from '../hills/components/SummitMark';
import { getHill } from '../hills/services/hillTable';
import { describeLatestGain } from '../walks/recording/services/summitAlerts';
import Face from './components/Face';
import FaceText from './components/FaceText';
import useWatchProgress from './hooks/useWatchProgress';

const MAX_TITLE_LENGTH = 20;

export default function SummitScreen({ summits }) {
  const { dismissAlert } = useRuntime().services.summitAlerts;
  const { formatHeight } = useFormatters();
  const progress = useWatchProgress();
  const hill = getHill(summits.at(-1).hillId);
  const isLongName = hill.name.length > MAX_TITLE_LENGTH;
  const gain = describeLatestGain({ progress, activeListIds: progress.activeListIds, summits });
  useBackButton({ onPress: dismissAlert });

  return (
    <Face actions={[{ label: 'Walk on', onPress: dismissAlert }]}>
      <Row gap={5}>
        <SummitMark isBagged size={22} />
        <FaceText variant="strong">{formatHeight(hill.heightM)}</FaceText>
      </Row>
      <FaceText variant={isLongName ? 'label' : 'title'} numberOfLines={isLongName ? 3 : 2}>
        {hill.name}
      </FaceText>
      <FaceText role="alert" variant="caption" color="success">
        {gain ?? (progress.isBagged(hill.id) ? 'Climbed again' : 'Summit reached')}
      </FaceText>
    </Face>
  );
}
