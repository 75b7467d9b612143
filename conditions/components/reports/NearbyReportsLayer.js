import { useMemo } from 'react';
import usePreference from '../../../common/hooks/usePreference';
import useNearbyReports from '../../hooks/useNearbyReports';
import { reportPinsPreference } from '../../services/reports/collections';
import ReportPinsLayer from './ReportPinsLayer';

// At most 25 cells, which one listener can cover.
const MAP_REPORT_RADIUS_M = 50_000;

export default function NearbyReportsLayer({ center }) {
  const [isShown] = usePreference({ preference: reportPinsPreference });
  const points = useMemo(() => (isShown && center ? [center] : []), [isShown, center]);
  const { reports, now } = useNearbyReports({ points, radiusM: MAP_REPORT_RADIUS_M });
  return isShown && <ReportPinsLayer reports={reports} now={now} />;
}
