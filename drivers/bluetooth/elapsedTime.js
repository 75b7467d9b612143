/** A clock that is set back counts as time passing, so it cannot postpone a retry. */
export const hasElapsed = (durationMs, since) => Math.abs(Date.now() - since) >= durationMs;
