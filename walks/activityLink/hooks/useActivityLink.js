import { useEffect, useState } from 'react';
import useSession from '../../../account/hooks/useSession';
import { getUserMessage } from '../../../common/errors';
import useIsOnline from '../../../common/hooks/useIsOnline';
import { useRecord } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import { activityLinkCache, LINK_CACHE_ID } from '../services/collections';

/** The last known ActivityLink, or null, kept current while mounted. */
export default function useActivityLink() {
  const { services, reportError } = useRuntime();
  const uid = useSession().user?.uid;
  const isOnline = useIsOnline();
  const cached = useRecord({ collection: activityLinkCache, id: LINK_CACHE_ID });
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    if (!uid || !isOnline || errorMessage) {
      return undefined;
    }
    return services.activityLink.watchLink(uid, (error) => {
      reportError(error);
      setErrorMessage(getUserMessage(error));
    });
  }, [uid, isOnline, errorMessage, services, reportError]);

  return {
    link: cached?.link ?? null,
    isLoading: Boolean(uid) && isOnline && !cached && !errorMessage,
    errorMessage,
    retry: () => setErrorMessage(null),
  };
}
