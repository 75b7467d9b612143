import AppText from '../../common/components/AppText';
import { formatCount, joinDetails } from '../../common/format/text';
import { formatDuration } from '../../common/format/units';
import usePaceFactor from '../hooks/usePaceFactor';
import useRouteSummits from '../hooks/useRouteSummits';
import { ROUTE_TYPE_LABELS } from '../services/collections';

/** "Loop · 8 summits, 5 new · 6 h 10 min at your pace". */
export default function RouteHeadline({ route, ...textProps }) {
  const paceFactor = usePaceFactor();
  const { summits, newCount } = useRouteSummits(route);
  const dayCount = route.dayBreaks.length + 1;
  return (
    <AppText color="muted" {...textProps}>
      {joinDetails(
        dayCount > 1 ? `${dayCount} days` : ROUTE_TYPE_LABELS[route.type],
        summits.length > 0 && `${formatCount(summits.length, 'summit')}, ${newCount}\u00a0new`,
        paceFactor && `${formatDuration(route.estMinutes * paceFactor * 60)} at your pace`,
      )}
    </AppText>
  );
}
