import SignInNotice from '../../../account/components/SignInNotice';
import useJobState from '../../../account/sync/hooks/useJobState';
import Notice from '../../../common/components/Notice';
import useIsOnline from '../../../common/hooks/useIsOnline';
import { reportJobs } from '../../services/reports/reportJobs';

function getQueuedMessage({ isWaitingForSignIn, isOnline }) {
  if (isWaitingForSignIn) {
    return 'Saved on this phone, and waiting for you to sign in.';
  }
  return isOnline
    ? 'Saved on this phone, and sending now.'
    : 'Saved on this phone. It will be sent when you have signal.';
}

export default function SyncStateNotice({ report }) {
  const isOnline = useIsOnline();
  const { state, errorMessage, isWaitingForSignIn, retry } = useJobState({
    kind: reportJobs,
    id: report.id,
  });

  if (state === 'failed') {
    // Deleting removes this phone's own copy at once, so a job with no copy is a deletion.
    const message = report.syncState
      ? 'This report was not sent. It is still on this phone.'
      : 'This report was not deleted, so others can still see it.';
    return (
      <Notice
        tone="danger"
        title="Failed"
        message={`${message} ${errorMessage}`}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (state === 'queued') {
    return (
      <>
        <Notice
          tone="warning"
          icon="time"
          title="Queued"
          message={getQueuedMessage({ isWaitingForSignIn, isOnline })}
        />
        <SignInNotice purpose="send this report" />
      </>
    );
  }
  return <Notice tone="success" title="Sent" message="Other walkers see a report for 7 days." />;
}
