import { CancelledError, createSerialQueue } from '../../common/async';
import { getUserMessage } from '../../common/errors';

/**
 * Tracks each region's unfinished download as `{ status, receivedBytes, errorMessage }`. One
 * region's operations run in order, so a deletion cannot interleave with a download.
 */
export function createTransfers({ onChange, onError }) {
  const statesById = new Map();
  const controllersById = new Map();
  const queuesById = new Map();

  function setState(regionId, state) {
    const receivedBytes = statesById.get(regionId)?.receivedBytes ?? 0;
    statesById.set(regionId, state && { receivedBytes, ...state });
    onChange();
  }

  function enqueue(regionId, task) {
    if (!queuesById.has(regionId)) {
      queuesById.set(regionId, createSerialQueue());
    }
    return queuesById.get(regionId)(task);
  }

  async function runTransfer(regionId, transfer, signal) {
    const onProgress = (receivedBytes) =>
      setState(regionId, { status: 'downloading', receivedBytes });
    try {
      setState(regionId, { status: 'downloading' });
      await transfer({ signal, onProgress });
      setState(regionId, null);
    } catch (error) {
      if (error instanceof CancelledError) {
        setState(regionId, { status: 'paused' });
      } else {
        onError(error);
        setState(regionId, { status: 'error', errorMessage: getUserMessage(error) });
      }
    }
  }

  const pause = (regionId) => controllersById.get(regionId)?.abort();

  return {
    getState: (regionId) => statesById.get(regionId),
    setState,
    pause,

    /** Runs `transfer({ signal, onProgress })`, in place of any that is running. */
    start(regionId, transfer) {
      pause(regionId);
      const controller = new AbortController();
      controllersById.set(regionId, controller);
      return enqueue(regionId, () => runTransfer(regionId, transfer, controller.signal));
    },

    discard(regionId, deleteFiles) {
      pause(regionId);
      return enqueue(regionId, () => {
        setState(regionId, null);
        return deleteFiles(regionId);
      });
    },
  };
}
