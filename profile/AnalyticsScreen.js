import usePermission from '../account/hooks/usePermission';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import Screen from '../common/components/Screen';
import AnalyticsOffer from './components/analytics/AnalyticsOffer';
import ListTrendSection from './components/analytics/ListTrendSection';
import MonthSections from './components/analytics/MonthSections';
import PaceSection from './components/analytics/PaceSection';
import RecordsSection from './components/analytics/RecordsSection';
import YearSection from './components/analytics/YearSection';
import useLogFigures from './hooks/useLogFigures';
import { computeAnalyticsFigures } from './services/screenFigures';

function AnalyticsSections({ onLogWalk }) {
  const figures = useLogFigures({ compute: computeAnalyticsFigures });
  if (figures.history.dateGroups.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="Nothing to chart yet"
        message="Log or import some walks, and your progress, pace and records appear here."
      >
        <Button label="Log a walk" onPress={onLogWalk} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListTrendSection />
      {figures.monthTotals.length > 0 && <MonthSections figures={figures} />}
      {figures.yearTotals.length > 0 && <YearSection yearTotals={figures.yearTotals} />}
      <PaceSection />
      <RecordsSection figures={figures} />
    </>
  );
}

export default function AnalyticsScreen({ navigation }) {
  const { isAllowed } = usePermission({ action: 'viewAnalytics' });
  if (!isAllowed) {
    return (
      <Screen
        footer={<Button label="See Premium" onPress={() => navigation.navigate('Upgrade')} />}
      >
        <AnalyticsOffer />
      </Screen>
    );
  }
  return (
    <Screen>
      <AnalyticsSections onLogWalk={() => navigation.navigate('ManualLog')} />
    </Screen>
  );
}
