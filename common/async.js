const DEFAULT_SLICE_DURATION_MS = 40;

export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its abort signal.');
    this.name = 'CancelledError';
  }
}

export const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Keeps long work responsive: `if (timeSlicer.isYieldDue()) await timeSlicer.yieldToEventLoop()`.
 * Yielding throws CancelledError once `signal` is aborted.
 */
export function createTimeSlicer({ signal, sliceDurationMs = DEFAULT_SLICE_DURATION_MS } = {}) {
  let sliceStartedAt = Date.now();
  return {
    isYieldDue: () => Date.now() - sliceStartedAt >= sliceDurationMs,
    async yieldToEventLoop() {
      await sleep(0);
      if (signal?.aborted) {
        throw new CancelledError();
      }
      sliceStartedAt = Date.now();
    },
  };
}

/** Returns `enqueue(task)`, which runs async tasks one at a time, in order. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(() => task());
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
