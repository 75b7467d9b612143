import useSession from '../account/hooks/useSession';
import Button from '../common/components/Button';
import Card from '../common/components/Card';
import EmptyState from '../common/components/EmptyState';
import ListRow from '../common/components/ListRow';
import Screen from '../common/components/Screen';
import { MINUTE_MS } from '../common/format/dates';
import useNow from '../common/hooks/useNow';
import BlockedAuthorsSection from './components/reports/BlockedAuthorsSection';
import ReportList from './components/reports/ReportList';
import useIsModerator from './hooks/useIsModerator';
import useReports from './hooks/useReports';
import { isOwnReport } from './services/reports/reportQueries';

export default function YourReportsScreen({ navigation }) {
  const { user } = useSession();
  const isModerator = useIsModerator();
  const now = useNow({ intervalMs: MINUTE_MS });
  const reports = useReports().filter((report) => isOwnReport(report, user));
  return (
    <Screen
      footer={
        <Button
          icon="camera"
          label="Report conditions"
          onPress={() => navigation.push('NewReport')}
        />
      }
    >
      {isModerator && (
        <Card isList>
          <ListRow
            icon="flag-outline"
            title="Flagged reports"
            subtitle="You are a moderator"
            onPress={() => navigation.push('FlaggedReports')}
          />
        </Card>
      )}
      {reports.length > 0 ? (
        <ReportList reports={reports} now={now} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title="No reports from you this week"
          message="Found snow, a flood or a missing bridge? A photo tells the next walker. You do not need signal to write one."
        />
      )}
      <BlockedAuthorsSection />
    </Screen>
  );
}
