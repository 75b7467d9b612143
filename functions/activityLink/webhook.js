import { hashText } from '../account/tokens';
import { enqueueJob } from './jobs';
import { parseEvent } from './strava/payloads';
import { getSettings } from './strava/settings';

/** Compares hashes, so that the time taken reveals nothing about the secret. */
function isWebhookSecret(value) {
  const settings = getSettings();
  return (
    settings !== null &&
    typeof value === 'string' &&
    hashText(value) === hashText(settings.webhookSecret)
  );
}

function answerHandshake({ query }, response) {
  if (query['hub.mode'] === 'subscribe' && isWebhookSecret(query['hub.verify_token'])) {
    response.json({ 'hub.challenge': query['hub.challenge'] });
  } else {
    response.sendStatus(403);
  }
}

function toJob({ athleteId, activityId, isCreation }) {
  return activityId
    ? { athleteId, kind: 'syncActivity', input: { activityId, writesDescription: isCreation } }
    : { athleteId, kind: 'verifyAccess' };
}

async function storeEvent(request, response) {
  const event = parseEvent(request.body);
  if (event) {
    await enqueueJob(toJob(event));
  }
  response.sendStatus(event ? 200 : 400);
}

/**
 * The service allows 2 s, so an event is only stored. Events are unsigned: the secret that ends the
 * path stops third parties from using up the rate limit, and the worker verifies each by API.
 */
export async function handleWebhook(request, response) {
  if (!isWebhookSecret(request.path.split('/').at(-1))) {
    response.sendStatus(404);
  } else if (request.method === 'GET') {
    answerHandshake(request, response);
  } else {
    await storeEvent(request, response);
  }
}
