import { useSyncExternalStore } from 'react';
import useNow from '../../../common/hooks/useNow';
import { useRecords } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import { findCurrentShare, getServerTime, isObsolete, liveShares } from '../services/collections';
import { describeShareStatus } from '../services/statusText';

/**
 * `share` is the current share or null, and `now` is on the server's clock. `statuses` describes
 * the current share, then any whose switch-off is unsent.
 */
export default function useLiveShare() {
  const { liveShare } = useRuntime().services;
  const shares = useRecords({ collection: liveShares });
  const deliveries = useSyncExternalStore(liveShare.subscribeToDeliveries, liveShare.getDeliveries);
  const phoneTime = useNow({ intervalMs: 5000 });

  const currentShare = findCurrentShare(shares, phoneTime);
  const stoppingShare = shares.find(
    (share) => share.status === 'off' && !isObsolete(share, phoneTime),
  );
  return {
    share: currentShare,
    now: currentShare ? getServerTime(currentShare, phoneTime) : phoneTime,
    statuses: [currentShare, stoppingShare].filter(Boolean).map((share) =>
      describeShareStatus({
        share,
        delivery: deliveries[share.id],
        now: getServerTime(share, phoneTime),
      }),
    ),
  };
}
