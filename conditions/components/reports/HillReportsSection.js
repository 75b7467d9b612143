import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import useNearbyReports from '../../hooks/useNearbyReports';
import { HILL_REPORT_RADIUS_M, selectHillReports } from '../../services/reports/reportQueries';
import ReportsSection from './ReportsSection';

export default function HillReportsSection({ hill }) {
  const navigation = useNavigation();
  const points = useMemo(() => [hill], [hill]);
  const nearby = useNearbyReports({ points, radiusM: HILL_REPORT_RADIUS_M });
  return (
    <ReportsSection
      {...nearby}
      title="Conditions"
      reports={selectHillReports(nearby.reports, hill)}
      action={{
        icon: 'camera-outline',
        label: 'Add a report',
        onPress: () => navigation.push('NewReport', { hillId: hill.id }),
      }}
    />
  );
}
