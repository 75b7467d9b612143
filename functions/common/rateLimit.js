import { createHash } from 'node:crypto';
import { firestore } from './admin';
import { createRefusal } from './refusal';

const DEFAULT_MESSAGE = 'Too many tries. Please wait a while and try again.';

/**
 * Counts one use by `key`, and throws resource-exhausted past `limit` uses in `windowMs`. A window
 * starts at its first use. The key, which may be an address, is stored only as a hash.
 */
export async function enforceRateLimit({ name, key, limit, windowMs, message = DEFAULT_MESSAGE }) {
  const keyHash = createHash('sha256').update(key).digest('hex');
  const reference = firestore.doc(`rateLimits/${name}.${keyHash}`);
  const retryAfterMs = await firestore.runTransaction(async (transaction) => {
    const usage = (await transaction.get(reference)).data();
    const remainingMs = usage ? usage.expiresAt.toMillis() - Date.now() : 0;
    if (remainingMs <= 0) {
      transaction.set(reference, { count: 1, expiresAt: new Date(Date.now() + windowMs) });
    } else if (usage.count < limit) {
      transaction.update(reference, { count: usage.count + 1 });
    } else {
      return remainingMs;
    }
    return 0;
  });
  if (retryAfterMs > 0) {
    throw createRefusal('resource-exhausted', message, { retryAfterMs });
  }
}
