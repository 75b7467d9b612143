import { CancelledError } from '../../../common/async';

const MAX_SERVER_ERROR_COUNT = 3;

// When a weak signal stops the token's refresh, the Functions SDK sends the call with no token.
const isTemporary = (error) =>
  error.kind === 'offline' || error.code === 'unauthenticated' || error instanceof CancelledError;

/**
 * Returns `isFinalFailure(item, error)`. With no signal a write stays queued; a refusal, or a third
 * server error, fails it. `item` is the stored record or job, so an edit or a retry resets its count.
 */
export function createFailurePolicy() {
  const serverErrorCounts = new WeakMap();
  return function isFinalFailure(item, error) {
    if (isTemporary(error)) {
      return false;
    }
    serverErrorCounts.set(item, (serverErrorCounts.get(item) ?? 0) + 1);
    return error.kind === 'refused' || serverErrorCounts.get(item) >= MAX_SERVER_ERROR_COUNT;
  };
}
