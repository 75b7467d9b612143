import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Notice from '../../../common/components/Notice';
import ProgressBar from '../../../common/components/ProgressBar';
import Section from '../../../common/components/Section';
import { formatCount } from '../../../common/format/text';
import useFormatters from '../../../common/hooks/useFormatters';
import usePaceByGradient from '../../hooks/usePaceByGradient';
import BarRows from './BarRows';

function getCaption({ bands, progress }) {
  if (progress) {
    return `Reading ${formatCount(progress.totalCount - progress.doneCount, 'track')}…`;
  }
  return bands.length > 0
    ? 'Your speed on the move, from your tracks. Rests are left out.'
    : 'Record a walk, or import a track with times and heights, to see how fast you go up and down.';
}

export default function PaceSection() {
  const { formatSpeed } = useFormatters();
  const { bands, progress, errorMessage } = usePaceByGradient();
  const rows = bands.map(({ label, speedMps }) => ({
    label,
    value: speedMps,
    text: formatSpeed(speedMps),
  }));
  return (
    <Section title="Pace by gradient">
      <Card>
        {rows.length > 0 && <BarRows rows={rows.reverse()} labelWidth={104} />}
        {progress && (
          <ProgressBar label="Reading tracks" fraction={progress.doneCount / progress.totalCount} />
        )}
        <AppText variant="caption" color="muted">
          {getCaption({ bands, progress })}
        </AppText>
        <Notice tone="danger" message={errorMessage} />
      </Card>
    </Section>
  );
}
