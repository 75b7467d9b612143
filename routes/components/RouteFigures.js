import StatRow from '../../common/components/StatRow';
import { formatDuration } from '../../common/format/units';
import useFormatters from '../../common/hooks/useFormatters';

/** Distance, ascent and time. Dashes without `figures`. */
export default function RouteFigures({ figures }) {
  const { formatDistance, formatHeight } = useFormatters();
  const { distanceM, ascentM, estMinutes } = figures ?? {};
  return (
    <StatRow
      stats={[
        { label: 'Distance', value: formatDistance(distanceM) },
        { label: 'Ascent', value: ascentM === null ? 'Unknown' : formatHeight(ascentM) },
        {
          label: ascentM === null ? 'Time, if level' : 'Time',
          value: formatDuration(estMinutes * 60),
        },
      ]}
    />
  );
}
