import StatRow from '../../../common/components/StatRow';
import { formatNumber } from '../../../common/format/text';
import { METRES_PER_FOOT, METRES_PER_MILE, UNKNOWN_VALUE } from '../../../common/format/units';
import { formatGridReference } from '../../../common/geo/gridReference';
import useFormatters from '../../../common/hooks/useFormatters';
import useNow from '../../../common/hooks/useNow';
import { formatStopwatch, getElapsedS } from '../services/liveStatus';

export default function LiveFigures({ state }) {
  const { units, formatHeight } = useFormatters();
  const now = useNow({ intervalMs: 1000 });
  const { position } = state;
  const distance = state.distanceM / (units.distance === 'mi' ? METRES_PER_MILE : 1000);
  const ascent = state.ascentM / (units.height === 'ft' ? METRES_PER_FOOT : 1);
  return (
    <>
      <StatRow
        isLarge
        stats={[
          { label: `Distance, ${units.distance}`, value: formatNumber(distance, 2) },
          { label: `Ascent, ${units.height}`, value: formatNumber(ascent) },
          { label: 'Time', value: formatStopwatch(getElapsedS(state, now)) },
        ]}
      />
      <StatRow
        stats={[
          {
            label: 'Grid reference',
            value: (position && formatGridReference(position)) ?? UNKNOWN_VALUE,
          },
          { label: 'Height', value: formatHeight(position?.eleM) },
          { label: 'Summits', value: formatNumber(state.summits.length) },
        ]}
      />
    </>
  );
}
