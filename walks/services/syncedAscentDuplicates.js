// A track shares a summit that is already logged for its day, but it cannot see an entry on another
// phone until the two sync. This hook then gives the result that one phone would have given.
import { syncWriters } from '../../account/sync/services/collections';
import { isEditByWriter } from '../../account/sync/services/documents';
import { groupBy } from '../../common/arrays';
import { isFullDate } from '../../common/format/dates';
import { defineCollection, idSchema } from '../../common/storage/defineCollection';
import { isLive } from '../../common/storage/transaction';
import { ascents, MAX_NOTES_LENGTH } from '../../hills/services/collections';
import { walks } from './collections';
import { joinNotes } from './mergeWalks';
import { getSummitKey } from './walkSummits';

/** By tracked ascent id, the duplicates that await their walk, which syncs after its ascents. */
export const pendingAscentMerges = defineCollection({
  name: 'pendingAscentMerges',
  isSynced: false,
  fields: { loggedAscentId: idSchema },
});

const isTracked = (ascent) => ascent.walkId !== null && ascent.source !== 'manual';

const isReceivedRecord = ({ previous, next }) =>
  !previous && isLive(next) && next.syncState === 'sent';

/**
 * An entry made on a phone that could see the tracked ascent is a deliberate repeat. A track that
 * could see the entry has no ascent of its own.
 */
const isDuplicate = ({ own, received }) =>
  isTracked(received) ? !isTracked(own) : isTracked(own) && own.revision === 0;

/** The ascents that this phone has written. */
function listOwnAscents(database) {
  const [writer] = database.list(syncWriters);
  const isOwnEdit = (editId) => isEditByWriter(editId, writer?.id);
  return database
    .list(ascents)
    .filter(({ revision, editIds }) => revision === 0 || editIds?.some(isOwnEdit));
}

function queueMerges(transaction, database, receivedAscents) {
  const ownAscentsByKey = groupBy(listOwnAscents(database), getSummitKey);
  for (const received of receivedAscents.filter(({ date }) => isFullDate(date))) {
    const sameDayAscents = ownAscentsByKey.get(getSummitKey(received)) ?? [];
    for (const duplicate of sameDayAscents.filter((own) => isDuplicate({ own, received }))) {
      const [tracked, logged] = isTracked(received) ? [received, duplicate] : [duplicate, received];
      transaction.put(pendingAscentMerges, { id: tracked.id, loggedAscentId: logged.id });
    }
  }
}

/** The walk keeps the summit, and takes the ascent back if `logged` is deleted. */
function shareSummit(transaction, { walk, tracked, logged }) {
  const notes = joinNotes(logged.notes, tracked.notes);
  if (getSummitKey(tracked) !== getSummitKey(logged) || notes.length > MAX_NOTES_LENGTH) {
    return;
  }
  if (notes !== logged.notes) {
    transaction.update(ascents, logged.id, { notes });
  }
  transaction.update(walks, walk.id, { sharedSummits: [...walk.sharedSummits, tracked] });
  transaction.remove(ascents, tracked.id);
}

function applyMerge(transaction, { id, loggedAscentId }) {
  const tracked = transaction.get(ascents, id);
  const logged = transaction.get(ascents, loggedAscentId);
  if (tracked?.walkId && logged) {
    const walk = transaction.get(walks, tracked.walkId);
    if (!walk) {
      return;
    }
    shareSummit(transaction, { walk, tracked, logged });
  }
  transaction.remove(pendingAscentMerges, id);
}

const listChanges = (transaction, collection) =>
  transaction.getChanges().filter((change) => change.collection === collection);

/** A before-commit hook. */
export function mergeSyncedAscents(transaction, database) {
  const receivedAscents = listChanges(transaction, ascents)
    .filter(isReceivedRecord)
    .map(({ next }) => next);
  if (receivedAscents.length > 0) {
    queueMerges(transaction, database, receivedAscents);
    listChanges(transaction, pendingAscentMerges).forEach(({ next }) =>
      applyMerge(transaction, next),
    );
  }
  if (listChanges(transaction, walks).some(isReceivedRecord)) {
    database.list(pendingAscentMerges).forEach((merge) => applyMerge(transaction, merge));
  }
}
