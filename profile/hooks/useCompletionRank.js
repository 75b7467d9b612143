import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useOnlineQuery from '../../account/hooks/useOnlineQuery';
import useSession from '../../account/hooks/useSession';
import { useRecord } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { completionRanks, getRankingPath, refreshRank } from '../services/completionRanks';

/** `standing` is the last rank that the server gave, or null while it is pending. */
export default function useCompletionRank({ listId }) {
  const { database, drivers, services, reportError } = useRuntime();
  const { cloud } = drivers;
  const uid = useSession().user?.uid;
  const standing = useRecord({ collection: completionRanks, id: listId });

  const load = useCallback(async () => {
    if (!uid) {
      return { isUnconfirmed: false };
    }
    if (await refreshRank({ database, cloud, listId })) {
      return { isUnconfirmed: false };
    }
    await services.sync.syncNow();
    return { isUnconfirmed: !(await refreshRank({ database, cloud, listId })) };
  }, [uid, services, database, cloud, listId]);
  const { data, errorMessage, reload } = useOnlineQuery({ load });

  useFocusEffect(
    useCallback(
      () => (uid ? cloud.watchDocument(getRankingPath(listId), reload, reportError) : undefined),
      [uid, cloud, listId, reload, reportError],
    ),
  );

  return { standing, isUnconfirmed: Boolean(data?.isUnconfirmed), errorMessage, reload };
}
