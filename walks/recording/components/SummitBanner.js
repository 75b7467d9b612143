import { joinDetails } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import useFormatters from '../../../common/hooks/useFormatters';
import useActiveListIds from '../../../hills/hooks/useActiveListIds';
import useProgress from '../../../hills/hooks/useProgress';
import { getHill } from '../../../hills/services/hillTable';
import { describeLatestGain } from '../services/summitAlerts';
import RecordBanner from './RecordBanner';

const VISIBLE_RADIUS_M = 250;

/** Names the latest summit until the walker leaves it. */
export default function SummitBanner({ state: { summits, position } }) {
  const { formatHeight } = useFormatters();
  const progress = useProgress();
  const activeListIds = useActiveListIds();
  const hill = getHill(summits.at(-1)?.hillId);
  if (!hill || !position || getDistanceM(position, hill) > VISIBLE_RADIUS_M) {
    return null;
  }
  return (
    <RecordBanner
      tone="success"
      icon="checkmark"
      title={`${hill.name} bagged`}
      message={joinDetails(
        formatHeight(hill.heightM),
        describeLatestGain({ progress, activeListIds, summits }),
      )}
    />
  );
}
