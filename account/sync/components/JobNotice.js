import Notice from '../../../common/components/Notice';
import useJobState from '../hooks/useJobState';

const TONES_BY_STATE = { queued: 'warning', sent: 'success', failed: 'danger' };

/** Shows `messages[state]`, if there is one, for an outbox job that is queued, sent or failed. */
export default function JobNotice({ kind, id, messages }) {
  const job = useJobState({ kind, id });
  // A finished withdrawal, or a write made on another phone, has no job.
  const state = job.state ?? 'sent';
  const action = state === 'failed' ? { label: 'Try again', onPress: job.retry } : null;
  return <Notice tone={TONES_BY_STATE[state]} message={messages[state]} action={action} />;
}
