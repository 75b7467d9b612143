import { createSerialQueue } from '../../../common/async';
import { MINUTE_MS } from '../../../common/format/dates';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Runs `task` on request, never twice at once, and again with exponential backoff if it rejects. */
export function createRetryLoop({ task, onChange, onError }) {
  const enqueue = createSerialQueue();
  const state = { error: null };
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let pendingRun = null;
  let timer = null;
  let timerDueAt = 0;
  let isStopped = false;

  function cancelTimer() {
    clearTimeout(timer);
    timer = null;
  }

  async function runTask() {
    pendingRun = null;
    cancelTimer();
    if (isStopped) {
      return;
    }
    try {
      await task();
      state.error = null;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      state.error = error;
      onError(error);
      schedule(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    onChange();
  }

  /** Resolves after a run that started after this call. Never rejects. */
  function run() {
    pendingRun ??= enqueue(runTask);
    return pendingRun;
  }

  /** Runs within `delayMs`. A run that is already due sooner stays due. */
  function schedule(delayMs) {
    const dueAt = performance.now() + delayMs;
    if (!isStopped && (timer === null || dueAt < timerDueAt)) {
      cancelTimer();
      timerDueAt = dueAt;
      timer = setTimeout(run, delayMs);
    }
  }

  return {
    state,
    run,
    schedule,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
