import useLineReports from '../../hooks/useLineReports';
import ReportsSection from './ReportsSection';

export default function LineReportsSection({ points }) {
  const lineReports = useLineReports({ points });
  return points.length > 1 && <ReportsSection title="Conditions on the way" {...lineReports} />;
}
