import AppText from '../../common/components/AppText';
import { formatPartialDate } from '../../common/format/dates';
import { joinDetails } from '../../common/format/text';
import { useRecord } from '../../common/hooks/useRecords';
import useProgress from '../../hills/hooks/useProgress';
import { walks } from '../../walks/services/collections';
import { getWalkTitle } from '../../walks/services/walkTitle';

/** Names the walk that a gear list belongs to. */
export default function GearWalkCaption({ gearList }) {
  const progress = useProgress();
  const walk = useRecord({ collection: walks, id: gearList.walkId });
  if (!walk) {
    return null;
  }
  return (
    <AppText variant="caption" color="muted">
      {joinDetails(
        getWalkTitle(walk, progress.getWalkAscents(walk.id)),
        formatPartialDate(walk.date),
      )}
    </AppText>
  );
}
