import { randomUUID } from 'node:crypto';
import { WEBHOOK_SECRET } from './control';

const MAX_ATTEMPT_COUNT = 3;

/** Returns `sendEvent(fields)`. It has no 2 s timeout, because an emulator's cold start is longer. */
export function createEventSender(callbackUrl) {
  let isSubscribed = false;

  async function validateSubscription() {
    const challenge = randomUUID();
    const query = new URLSearchParams({
      'hub.mode': 'subscribe',
      'hub.verify_token': WEBHOOK_SECRET,
      'hub.challenge': challenge,
    });
    const response = await fetch(`${callbackUrl}?${query}`);
    if (!response.ok || (await response.json())['hub.challenge'] !== challenge) {
      throw new Error(`The webhook did not echo hub.challenge, status=${response.status}.`);
    }
    isSubscribed = true;
  }

  return async function sendEvent(fields) {
    if (!isSubscribed) {
      await validateSubscription();
    }
    const eventTime = Math.floor(Date.now() / 1000);
    const request = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ subscription_id: 1, event_time: eventTime, updates: {}, ...fields }),
    };
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
      if ((await fetch(callbackUrl, request)).status === 200) {
        return;
      }
    }
    throw new Error(`The webhook refused an event ${MAX_ATTEMPT_COUNT} times.`);
  };
}
