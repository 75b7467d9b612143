import useFormatters from '../../../common/hooks/useFormatters';
import RecordBanner from '../../recording/components/RecordBanner';
import useRecording from '../../recording/hooks/useRecording';
import useFollowing from '../hooks/useFollowing';
import useFollowRoute from '../hooks/useFollowRoute';
import { describeDirection } from '../services/spokenText';
import BackTrackBanner from './BackTrackBanner';
import BannerButton from './BannerButton';
import NextTargetBanner from './NextTargetBanner';
import SelectedRouteBanner from './SelectedRouteBanner';

function RejoinBanner({ rejoin: { distanceM, bearingDeg }, ...bannerProps }) {
  const { formatDistance } = useFormatters();
  const message = `It is ${formatDistance(distanceM)} ${describeDirection(bearingDeg)}, in a straight line.`;
  return <RecordBanner {...bannerProps} message={message} />;
}

function WrongWayBanner({ route, course }) {
  const followRoute = useFollowRoute();
  return (
    <RecordBanner tone="warning" icon="swap-vertical" title="You are going the other way">
      <BannerButton
        label="Follow the route this way"
        onPress={() => followRoute({ routeId: route.id, isReversed: !course.isReversed })}
      />
    </RecordBanner>
  );
}

function ProgressBanner({ route, course, progress: { status, rejoin, targets } }) {
  switch (status) {
    case 'approaching':
      return <RejoinBanner icon="navigate" title="Head for the route" rejoin={rejoin} />;
    case 'offRoute':
      return <RejoinBanner tone="danger" icon="warning" title="Off route" rejoin={rejoin} />;
    case 'wrongWay':
      return <WrongWayBanner route={route} course={course} />;
    case 'finished':
      return (
        <RecordBanner
          tone="success"
          icon="flag"
          title="Route complete"
          message="Press Finish to save your walk."
        />
      );
    default:
      return <NextTargetBanner targets={targets} />;
  }
}

export default function GuidanceBanner() {
  const { status } = useRecording();
  const { route, course, ghost, progress, backTrack } = useFollowing();
  if (status === 'idle') {
    return route && <SelectedRouteBanner route={route} course={course} ghost={ghost} />;
  }
  if (backTrack) {
    return <BackTrackBanner guidance={backTrack} />;
  }
  // The track does not grow during a pause, so directions from it would be stale.
  return (
    progress &&
    status === 'recording' && <ProgressBanner route={route} course={course} progress={progress} />
  );
}
