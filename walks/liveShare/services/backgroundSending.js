import { createSerialQueue } from '../../../common/async';
import { getServerTime, hasUnsentChange, liveShares } from './collections';

// After `expiresAt` the page shows only "ended", so the ending is not worth waking the app for.
const hasUnsentEnding = (share) =>
  share.status !== 'on' && hasUnsentChange(share) && getServerTime(share) < share.expiresAt;

/** The system suspends the app once a walk ends, so an unsent ending needs a background task. */
export function createBackgroundSending({ backgroundTask, database, network, sender, onError }) {
  const enqueue = createSerialQueue();

  /** Call after each change to a share. Never rejects. */
  const updateRegistration = () =>
    enqueue(() =>
      backgroundTask.setRegistered(database.list(liveShares).some(hasUnsentEnding)),
    ).catch(onError);

  return {
    updateRegistration,
    async runTask() {
      // A suspended app gets no network events, and the cloud driver refuses requests while offline.
      await network.refreshState();
      await sender.sendNow();
      await updateRegistration();
    },
  };
}
