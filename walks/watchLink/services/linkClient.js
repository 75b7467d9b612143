import { decodeMessage, encodeMessage, parseBody, WatchLinkError } from './protocol';

const REPLY_TIMEOUT_MS = 4000;
const MAX_ATTEMPT_COUNT = 3;

/** Returns `sendRequest(type, body)`, which resolves to the reply or rejects with WatchLinkError. */
export function createLinkClient({ link, createId }) {
  /** Resolves to the reply message, or to null after the timeout. */
  function attemptRequest(request) {
    let timer;
    let unsubscribe;
    return new Promise((resolve, reject) => {
      timer = setTimeout(() => resolve(null), REPLY_TIMEOUT_MS);
      unsubscribe = link.subscribe((text) => {
        const message = decodeMessage(text);
        if (message?.requestId === request.requestId) {
          resolve(message);
        }
      });
      link
        .send(encodeMessage(request))
        .catch((cause) => reject(new WatchLinkError('unreachable', { cause })));
    }).finally(() => {
      clearTimeout(timer);
      unsubscribe();
    });
  }

  return async function sendRequest(type, body) {
    // Attempts share an id, so that a slow reply to an earlier one still counts.
    const request = { requestId: createId(), type, body };
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const message = await attemptRequest(request);
      if (message) {
        return parseBody(message, { type, direction: 'reply' });
      }
    }
    throw new WatchLinkError('unreachable');
  };
}
