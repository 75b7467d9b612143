import { createSerialQueue } from '../../../common/async';
import { hasUnsentUrgentChange, liveShares } from './collections';

/** The fallback for when the keep-alive has ended or could not start. The system may delay it. */
export function createBackgroundSending({ backgroundTask, database, network, sender, onError }) {
  const enqueue = createSerialQueue();

  /** Call after each change to a share. Never rejects. */
  const updateRegistration = () =>
    enqueue(() =>
      backgroundTask.setRegistered(database.list(liveShares).some(hasUnsentUrgentChange)),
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
