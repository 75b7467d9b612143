import useLineReports from '../../hooks/useLineReports';
import ReportPinsLayer from './ReportPinsLayer';

export default function LineReportsLayer({ points }) {
  const { reports, now } = useLineReports({ points });
  return <ReportPinsLayer reports={reports} now={now} />;
}
