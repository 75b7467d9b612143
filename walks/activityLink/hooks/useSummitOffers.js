import { removeDuplicates } from '../../../common/arrays';
import { formatCount } from '../../../common/format/text';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import { useRecords } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import useProgress from '../../../hills/hooks/useProgress';
import { walks } from '../../services/collections';
import { summitOffers } from '../services/collections';
import { keepOfferedSummits, listOpenOffers, removeOfferedSummits } from '../services/summitOffers';

/** The open offer of one walk, or without `walkId` every open offer. */
export default function useSummitOffers({ walkId }) {
  const { database } = useRuntime();
  const { confirm, showToast } = useFeedback();
  const progress = useProgress();
  useRecords({ collection: summitOffers });
  useRecords({ collection: walks });

  const offers = listOpenOffers({ database, progress }).filter(
    (offer) => !walkId || offer.walkId === walkId,
  );
  const walkIds = offers.map((offer) => offer.walkId);
  const hillIds = removeDuplicates(offers.flatMap((offer) => offer.hillIds));
  const summitsText = formatCount(hillIds.length, 'summit');

  const keep = useAsyncAction({
    async action() {
      await keepOfferedSummits({ database, walkIds });
      showToast({ message: `${summitsText} kept` });
    },
  });

  const remove = useAsyncAction({
    async action(onRemoved) {
      const isConfirmed = await confirm({
        title: `Remove ${summitsText}?`,
        message: `This deletes ${formatCount(walkIds.length, 'walk')} from your logbook. A hill stays ticked if you have another ascent of it. Badges you have earned stay.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeOfferedSummits({ database, progress, walkIds });
        showToast({ message: `${summitsText} removed` });
        onRemoved?.();
      }
    },
  });

  return { offers, hillIds, keep, remove };
}
