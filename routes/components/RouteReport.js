import Notice from '../../common/components/Notice';
import useHazards from '../hooks/useHazards';
import useRouteSummits from '../hooks/useRouteSummits';
import { getRoutePoints } from '../services/routeLine';
import HazardsCard from './HazardsCard';
import RouteProfileCard from './RouteProfileCard';
import RouteSummitsSection from './RouteSummitsSection';
import ScheduleSection from './ScheduleSection';

/** Everything about a saved or unsaved route below its figures. */
export default function RouteReport({ route, onScrub }) {
  const points = getRoutePoints(route);
  const hazards = useHazards({ points });
  const { summits, otherTops } = useRouteSummits(route);
  return (
    <>
      {hazards
        .filter(({ isSevere }) => isSevere)
        .map(({ kind, title, message }) => (
          <Notice key={kind} tone="danger" title={title} message={message} />
        ))}
      <RouteProfileCard route={route} points={points} summits={summits} onScrub={onScrub} />
      <HazardsCard hazards={hazards.filter(({ isSevere }) => !isSevere)} />
      <ScheduleSection route={route} points={points} summits={summits} />
      <RouteSummitsSection summits={summits} otherTops={otherTops} />
    </>
  );
}
