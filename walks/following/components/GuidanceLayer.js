import { memo, useMemo } from 'react';
import LineLayer from '../../../map/layers/LineLayer';
import PinLayer from '../../../map/layers/PinLayer';
import RouteLineLayer from '../../../routes/layers/RouteLineLayer';
import { colors } from '../../../common/theme';
import { GHOST_COLOR, RETURN_COLOR } from '../followingColors';
import useFollowing from '../hooks/useFollowing';

const createFinishPins = (points) => [
  { ...points.at(-1), id: 'finish', icon: 'flag', color: colors.overlayText },
];

// Memoised so that a fix does not send the map a whole line again.
const CourseLayer = memo(({ points }) => (
  <>
    <RouteLineLayer id="followed-route" points={points} />
    <PinLayer id="followed-route-finish" pins={createFinishPins(points)} />
  </>
));

const ReturnPathLayer = memo(({ path }) => (
  <>
    <LineLayer id="back-track" segments={[path]} color={RETURN_COLOR} width={6} />
    <PinLayer id="back-track-finish" pins={createFinishPins(path)} />
  </>
));

function GhostLayer({ name, position: { lat, lon } }) {
  const pins = useMemo(
    () => [{ id: 'ghost', lat, lon, label: name, icon: 'ghost', color: GHOST_COLOR }],
    [name, lat, lon],
  );
  return <PinLayer id="ghost" pins={pins} radius={13} />;
}

export default function GuidanceLayer() {
  const { course, ghost, race, backTrack } = useFollowing();
  return (
    <>
      {course && <CourseLayer points={course.line.points} />}
      {backTrack ? (
        <ReturnPathLayer path={backTrack.path} />
      ) : (
        race && <GhostLayer name={ghost.name} position={race.ghostPosition} />
      )}
    </>
  );
}
