import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { defineHttpEndpoint, REGION } from '../common/endpoints';
import { defineOperations } from '../common/operations';
import { handleConsentCallback } from './consent';
import { resumeDueJobs } from './jobs';
import operations from './operations';
import { startDueCatchUps } from './scanState';
import { getSettings } from './strava/settings';
import { handleWebhook } from './webhook';

export const activityLink = defineOperations({ requiresAuth: true }, operations);

/** Where the service calls back: `/consent` and `/webhook/SECRET`. */
export const activityCallback = defineHttpEndpoint({}, (request, response) =>
  request.path.endsWith('/consent')
    ? handleConsentCallback(request, response)
    : handleWebhook(request, response),
);

export const activityWorker = onDocumentCreated(
  {
    document: 'activityJobs/{jobId}',
    region: REGION,
    timeoutSeconds: 540,
    memory: '1GiB',
    concurrency: 8,
    maxInstances: 10,
  },
  async (event) => {
    // Keeps the track analyser out of the webhook's cold start.
    const { runWorker } = await import('./worker');
    await runWorker(event.data.get('athleteId'));
  },
);

export const activitySchedule = onSchedule(
  // One minute past each quarter hour is included, which is just after the rate limits reset.
  { schedule: '1-59/5 * * * *', region: REGION },
  async () => {
    await resumeDueJobs();
    if (getSettings()) {
      await startDueCatchUps();
    }
  },
);
