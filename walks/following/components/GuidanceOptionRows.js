import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../common/components/ListRow';
import SwitchRow from '../../../common/components/SwitchRow';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';
import { describeGhost } from '../../ghosts/services/ghosts';
import useRecording from '../../recording/hooks/useRecording';
import useFollowing from '../hooks/useFollowing';
import useSetBackTracking from '../hooks/useSetBackTracking';

function CourseRows({ route, course, ghost }) {
  const navigation = useNavigation();
  const { following } = useRuntime().services;
  const reversing = useAsyncAction({
    action: (isReversed) => following.selectRoute({ routeId: route.id, isReversed }),
  });
  return (
    <>
      {route.type !== 'outAndBack' && (
        <SwitchRow
          icon="swap-vertical-outline"
          title="Walk it in reverse"
          value={course.isReversed}
          onChange={reversing.run}
        />
      )}
      <ListRow
        icon="stopwatch-outline"
        title="Ghost"
        subtitle={ghost ? describeGhost(ghost) : 'Race an earlier time'}
        onPress={() =>
          navigation.push('GhostPicker', { routeId: route.id, isReversed: course.isReversed })
        }
      />
    </>
  );
}

export default function GuidanceOptionRows() {
  const navigation = useNavigation();
  const { route, course, ghost, backTrack } = useFollowing();
  const { pointCount } = useRecording();
  const setBackTracking = useSetBackTracking();
  return (
    <>
      <ListRow
        icon="trail-sign-outline"
        title={route ? 'Route' : 'Follow a route'}
        subtitle={route?.name ?? 'See what is left, or race a ghost'}
        onPress={() => navigation.push('RoutePicker')}
      />
      {route && <CourseRows route={route} course={course} ghost={ghost} />}
      {pointCount > 1 && (
        <ListRow
          icon="arrow-undo-outline"
          title={backTrack ? 'Stop back-track' : 'Back-track'}
          subtitle={!backTrack && 'Return to the start the way you came'}
          onPress={() => setBackTracking(!backTrack)}
        />
      )}
    </>
  );
}
