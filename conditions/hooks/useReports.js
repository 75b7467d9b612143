import { useMemo } from 'react';
import { outboxJobs } from '../../account/sync/services/outbox';
import usePreference from '../../common/hooks/usePreference';
import { useRecords } from '../../common/hooks/useRecords';
import {
  blockedAuthorsPreference,
  cachedReports,
  flaggedReportIdsPreference,
  ownReports,
} from '../services/reports/collections';
import { mergeReports } from '../services/reports/reportQueries';

/** Every report on this phone that the walker may see, expired ones included. */
export default function useReports() {
  const own = useRecords({ collection: ownReports });
  const cached = useRecords({ collection: cachedReports });
  const jobs = useRecords({ collection: outboxJobs });
  const [blockedAuthors] = usePreference({ preference: blockedAuthorsPreference });
  const [flaggedIds] = usePreference({ preference: flaggedReportIdsPreference });
  return useMemo(
    () => mergeReports({ own, cached, jobs, blockedAuthors, flaggedIds }),
    [own, cached, jobs, blockedAuthors, flaggedIds],
  );
}
