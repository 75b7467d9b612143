import { useSyncExternalStore } from 'react';
import { useDatabaseValue } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import { getJob } from '../services/outbox';

/** The state of the newest outbox job for `kind` and `id`; null if there is none. */
export default function useJobState({ kind, id }) {
  const { services, reportError } = useRuntime();
  const { sync } = services;
  const job = useDatabaseValue((database) => getJob(database, kind, id));
  const state = job?.state ?? null;
  const uid = useSyncExternalStore(sync.subscribe, sync.getUid);
  return {
    state,
    errorMessage: job?.errorMessage ?? null,
    isWaitingForSignIn: state === 'queued' && uid === null,
    retry: () => sync.retryJob(kind, id).catch(reportError),
  };
}
