import { createTestUser, firestore, waitUntil } from './backend';
import { resumeDueJobs } from '../../../functions/activityLink/jobs';
import { listRecords, transactRecords } from '../../../functions/common/syncedRecords';
import { createAthlete, listJobs, runCommand, waitUntilIdle } from '../../support/activityService';

/** A test account, and an athlete on the stand-in service whom it has not connected yet. */
export async function createWalker({ history, emailVerified } = {}) {
  const [user, athleteId] = await Promise.all([
    createTestUser({ emailVerified }),
    createAthlete(history),
  ]);
  const { uid } = user;
  const callOperation = (operation, input) =>
    user.cloud.call('activityLink', { operation, ...input });
  const runAthleteCommand = (name, input) => runCommand(name, { athleteId, ...input });

  async function requestConsent(options) {
    const { url } = await callOperation('startLink', { returnUrl: 'fellmark://consent' });
    return runAthleteCommand('submitConsent', { url, ...options });
  }

  /** Resolves to the result of `request` once the jobs that it causes have finished. */
  async function waitForJobs(request) {
    const result = await request;
    await waitUntilIdle(athleteId);
    return result;
  }

  return {
    ...user,
    athleteId,
    callOperation,
    runAthleteCommand,
    requestConsent,
    waitForJobs,
    connect: async (options) => callOperation('finishLink', await requestConsent(options)),
    disconnect: () => waitForJobs(callOperation('disconnect')),
    runScan: ({ isCatchUp = false } = {}) => waitForJobs(callOperation('startScan', { isCatchUp })),
    createActivity: (fields) =>
      waitForJobs(runAthleteCommand('createActivity', { hikeId: 'helvellyn', ...fields })),
    updateActivity: ({ id }, fields) =>
      waitForJobs(runCommand('updateActivity', { activityId: id, ...fields })),
    deleteActivity: ({ id }) => waitForJobs(runCommand('deleteActivity', { activityId: id })),
    getAthlete: () => runAthleteCommand('getAthlete'),
    getLink: async () => (await firestore.doc(`activityLinks/${uid}`).get()).data(),
    getTokens: async () => (await firestore.doc(`activityTokens/${uid}`).get()).data(),
    listRecords: (collection) => listRecords(uid, collection),
    countBlobChunks: async () => (await firestore.collection(`users/${uid}/blobChunks`).get()).size,
    putRecord: (collection, record) =>
      transactRecords(uid, (transaction) => transaction.put(collection, record)),
    removeRecord: (collection, id) =>
      transactRecords(uid, (transaction) => transaction.remove(collection, id)),
  };
}

export async function createLinkedWalker({ untickedScopes, ...options } = {}) {
  const walker = await createWalker(options);
  await walker.connect({ untickedScopes });
  return walker;
}

/** Resolves to the athlete's only job once it is scheduled for later. */
export const waitForPostponedJob = ({ athleteId }) =>
  waitUntil(async () => {
    const jobs = await listJobs(athleteId);
    return jobs.length === 1 && jobs[0].get('runAt') > Date.now() && jobs[0];
  });

/** Makes a postponed job due, as the passing of time would, and runs the schedule. */
export async function resumePostponedJob(walker, job) {
  if ((await walker.getLink())?.scan) {
    await firestore.doc(`activityLinks/${walker.uid}`).update({ 'scan.resumesAt': 1 });
  }
  await job.ref.update({ runAt: 1 });
  await walker.waitForJobs(resumeDueJobs());
}
