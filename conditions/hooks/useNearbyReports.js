import { useEffect, useMemo, useState } from 'react';
import { MINUTE_MS } from '../../common/format/dates';
import useIsOnline from '../../common/hooks/useIsOnline';
import useNow from '../../common/hooks/useNow';
import useRuntime from '../../common/hooks/useRuntime';
import { listCellsNear } from '../services/reports/cells';
import { isReportExpired } from '../services/reports/collections';
import useIsScreenActive from './useIsScreenActive';
import useReports from './useReports';

/**
 * Listens for reports within `radiusM` of the memoised `points` while the screen is in use, and
 * returns every unexpired report on the phone. `isLive` says that the server has answered.
 */
export default function useNearbyReports({ points, radiusM }) {
  const { services, reportError } = useRuntime();
  const { reportFeed } = services;
  const isOnline = useIsOnline();
  const isListening = useIsScreenActive() && isOnline;
  const [isLive, setIsLive] = useState(false);
  const joinedCells = useMemo(() => listCellsNear(points, radiusM).join(), [points, radiusM]);

  useEffect(() => {
    if (!isListening || !joinedCells) {
      return undefined;
    }
    let isCurrent = true;
    const unsubscribe = reportFeed.watchCells(joinedCells.split(',').map(Number), {
      onUpdate: () => isCurrent && setIsLive(true),
      onError(error) {
        reportError(error);
        setIsLive(false);
      },
    });
    return () => {
      isCurrent = false;
      unsubscribe();
      setIsLive(false);
    };
  }, [reportFeed, reportError, isListening, joinedCells]);

  const allReports = useReports();
  const now = useNow({ intervalMs: MINUTE_MS });
  // Reports are newest first, so a count keeps the array's identity from one minute to the next.
  const currentCount = allReports.filter((report) => !isReportExpired(report, now)).length;
  const reports = useMemo(() => allReports.slice(0, currentCount), [allReports, currentCount]);
  return { reports, isLive, now };
}
