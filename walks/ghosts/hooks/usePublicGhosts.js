import { useEffect, useState } from 'react';
import useSession from '../../../account/hooks/useSession';
import useIsOnline from '../../../common/hooks/useIsOnline';
import { useRecord } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import useIsScreenActive from '../../../conditions/hooks/useIsScreenActive';
import useBlockedAuthorIds from '../../../routes/sharing/hooks/useBlockedAuthorIds';
import { cachedLeaderboards } from '../services/collections';
import { listPublicGhosts } from '../services/ghosts';
import { createLeaderboardQuery, storeLeaderboard } from '../services/publicEfforts';

/** Other walkers' ghosts, from the phone's copy. `status` is offline, loading, current or failed. */
export default function usePublicGhosts({ course }) {
  const { database, drivers, reportError } = useRuntime();
  const { cloud } = drivers;
  const { lineId } = course;
  const uid = useSession().user?.uid;
  const blockedIds = useBlockedAuthorIds();
  const isReachable = useIsOnline() && Boolean(cloud);
  const isWatching = useIsScreenActive() && isReachable;
  const publicEfforts = useRecord({ collection: cachedLeaderboards, id: lineId })?.efforts ?? [];
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    function handleError(error) {
      reportError(error);
      setStatus('failed');
    }
    setStatus('loading');
    return cloud.watchQuery(
      createLeaderboardQuery(course),
      (documents) =>
        storeLeaderboard(database, course, documents).then(() => setStatus('current'), handleError),
      handleError,
    );
  }, [cloud, course, database, isWatching, reportError]);

  return {
    ghosts: listPublicGhosts({ publicEfforts, lineId, uid, blockedIds }),
    status: isReachable ? status : 'offline',
  };
}
