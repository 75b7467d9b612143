import { walks } from '../../services/collections';
import { stageWalkDeletion } from '../../services/walkEdits';
import { getWalkSummits } from '../../services/walkSummits';
import { summitOffers } from './collections';
import { hasOwnContent } from './ownContent';

/** The unanswered offers. A walk that has since gained a track, notes or photos needs no answer. */
export function listOpenOffers({ database, progress }) {
  return database.list(summitOffers).flatMap(({ id, reason }) => {
    const walk = database.get(walks, id);
    if (!walk || walk.trackBlobId || hasOwnContent(walk, progress.getWalkAscents(id))) {
      return [];
    }
    const hillIds = getWalkSummits(progress, walk).map((summit) => summit.hillId);
    return hillIds.length > 0 ? [{ walkId: id, reason, hillIds }] : [];
  });
}

export function keepOfferedSummits({ database, walkIds }) {
  return database.transact((transaction) =>
    walkIds.forEach((walkId) => transaction.remove(summitOffers, walkId)),
  );
}

/** Deletes the walks among `walkIds` whose offers are still open, with their ascents. */
export function removeOfferedSummits({ database, progress, walkIds }) {
  return database.transact((transaction) => {
    const openIds = new Set(listOpenOffers({ database, progress }).map((offer) => offer.walkId));
    for (const walkId of walkIds.filter((id) => openIds.has(id))) {
      stageWalkDeletion(transaction, { progress, walkId });
      transaction.remove(summitOffers, walkId);
    }
  });
}
