import { firestore, getServerUrl, waitUntil } from './backend';
import { ACTIVITY_SERVICE_PORT, createCommandRunner } from '../../dev/servers/activityLink/control';

export const HELVELLYN_ID = '2515';
export const CATSTYE_CAM_ID = '2518';
export const HELVELLYN_BLOCK = '▲ Helvellyn, Catstye Cam · Wainwrights 2/214 (0%) · Fellmark';

export const runCommand = createCommandRunner(getServerUrl(ACTIVITY_SERVICE_PORT));

/** Resolves to the id of an athlete who shares no activities or rate limit with another test. */
export const createAthlete = (history = []) =>
  runCommand('createAthlete', { name: 'Athlete C', history, hasIsolatedQuota: true });

export async function listJobs(athleteId) {
  return (await firestore.collection('activityJobs').where('athleteId', '==', athleteId).get())
    .docs;
}

/** Resolves once the athlete has no jobs, due or postponed. */
export const waitUntilIdle = (athleteId) =>
  waitUntil(async () => (await listJobs(athleteId)).length === 0);
