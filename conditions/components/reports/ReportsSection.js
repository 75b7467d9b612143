import AppText from '../../../common/components/AppText';
import Section from '../../../common/components/Section';
import useIsOnline from '../../../common/hooks/useIsOnline';
import ReportList from './ReportList';

/** Says that there are no reports only once the server has confirmed it. */
export default function ReportsSection({ title, action, reports, isLive, now }) {
  const isOnline = useIsOnline();
  return (
    <Section title={title} action={action}>
      {reports.length > 0 ? (
        <ReportList reports={reports} now={now} />
      ) : (
        <AppText color="muted">
          {isLive
            ? 'Nobody has reported anything here in the last 7 days.'
            : 'No reports for here are saved on this phone.'}
        </AppText>
      )}
      {!isOnline && (
        <AppText variant="caption" color="muted">
          You are offline, so there may be newer reports.
        </AppText>
      )}
    </Section>
  );
}
