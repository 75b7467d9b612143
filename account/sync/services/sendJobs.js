import { getUserMessage } from '../../../common/errors';
import { outboxJobs } from './outbox';

function listSendableJobs({ database, jobKinds, uid }) {
  const canSend = (kind) => kind && (uid !== null || !kind.requiresSignIn);
  return database
    .list(outboxJobs)
    .filter((job) => job.state === 'queued' && canSend(jobKinds.get(job.kindName)))
    .sort((first, second) => first.updatedAt - second.updatedAt);
}

const isReplaced = (store, job) => store.get(outboxJobs, job.id) !== job;

function finishJob(session, job, result) {
  const isHidden = !session.jobKinds.get(job.kindName).label;
  return session.transact((transaction) => {
    if (isReplaced(transaction, job)) {
      return;
    }
    if (isHidden || (job.isWithdrawal && result.state === 'sent')) {
      transaction.remove(outboxJobs, job.id);
    } else {
      transaction.update(outboxJobs, job.id, result);
    }
  });
}

async function sendJob(session, job) {
  const { cloud, database, uid } = session;
  const kind = session.jobKinds.get(job.kindName);
  const request = { id: job.subjectId, payload: job.payload, uid, cloud, database };
  try {
    await (job.isWithdrawal ? kind.withdraw(request) : kind.send(request));
  } catch (error) {
    if (!session.isFinalFailure(job, error)) {
      throw error;
    }
    return finishJob(session, job, { state: 'failed', errorMessage: getUserMessage(error) });
  }
  return finishJob(session, job, { state: 'sent', payload: null });
}

/** Sends the queued jobs, oldest first. */
export async function sendJobs(session) {
  for (const job of listSendableJobs(session)) {
    session.assertIsActive();
    if (!isReplaced(session.database, job)) {
      await sendJob(session, job);
    }
  }
}

/** Keeps each job's position in the queue. */
export function requeueJobs(transaction, jobs) {
  for (const job of jobs.filter((candidate) => candidate?.state === 'failed')) {
    transaction.putStored(outboxJobs, { ...job, state: 'queued', errorMessage: null });
  }
}
