import { useMemo } from 'react';
import { LINE_REPORT_RADIUS_M, selectLineReports } from '../services/reports/reportQueries';
import useNearbyReports from './useNearbyReports';

/** The reports beside a line, in walking order. */
export default function useLineReports({ points }) {
  const nearby = useNearbyReports({ points, radiusM: LINE_REPORT_RADIUS_M });
  const reports = useMemo(
    () => selectLineReports(nearby.reports, points),
    [nearby.reports, points],
  );
  return { ...nearby, reports };
}
