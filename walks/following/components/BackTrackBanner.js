import useFormatters from '../../../common/hooks/useFormatters';
import RecordBanner from '../../recording/components/RecordBanner';
import { getTurnDeg } from '../services/backTrack';
import { describeDirection } from '../services/spokenText';

const TURNS = [
  { maxDeg: -135, icon: 'arrow-down', text: 'Turn round' },
  { maxDeg: -45, icon: 'arrow-back', text: 'Turn left' },
  { maxDeg: 45, icon: 'arrow-up', text: 'Keep going' },
  { maxDeg: 135, icon: 'arrow-forward', text: 'Turn right' },
  { maxDeg: 180, icon: 'arrow-down', text: 'Turn round' },
];

function describeTurn({ bearingDeg, headingDeg }) {
  const direction = describeDirection(bearingDeg);
  if (headingDeg === null) {
    return { icon: 'compass', title: `Head ${direction}` };
  }
  const turnDeg = getTurnDeg(bearingDeg, headingDeg);
  const { icon, text } = TURNS.find(({ maxDeg }) => turnDeg <= maxDeg);
  return { icon, title: `${text}, to the ${direction}` };
}

function describePath({ isOffPath, isUnrecorded, offPathM }, formatDistance) {
  if (isOffPath) {
    return { tone: 'warning', message: `Your outward path is ${formatDistance(offPathM)} away.` };
  }
  return isUnrecorded
    ? {
        tone: 'warning',
        message: 'No track was recorded here, so this is a straight line. Check the ground.',
      }
    : { message: 'You are on your outward path.' };
}

export default function BackTrackBanner({ guidance }) {
  const { formatDistance } = useFormatters();
  if (guidance.hasArrived) {
    return <RecordBanner tone="success" icon="checkmark" title="Back at the start" />;
  }
  return <RecordBanner {...describeTurn(guidance)} {...describePath(guidance, formatDistance)} />;
}
