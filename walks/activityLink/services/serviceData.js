import { ascents } from '../../../hills/services/collections';
import { TRACK_FIELDS, walks } from '../../services/collections';
import { activityImports, heldSummits } from './collections';
import { getOwnName } from './ownContent';

// An undefined field takes the collection's default.
const CLEARED_FIELDS = Object.fromEntries(
  [...TRACK_FIELDS, 'externalActivityId', 'offeredHillIds'].map((name) => [name, undefined]),
);

export const clearSummitTime = (summit) => ({ ...summit, reachedAt: null });

/** Reduces an imported walk to its name, its date, its summits and whatever the walker added. */
export function clearServiceData(transaction, walk, walkAscents) {
  transaction.put(walks, {
    ...walk,
    ...CLEARED_FIELDS,
    source: 'manual',
    sharedSummits: walk.sharedSummits.map(clearSummitTime),
  });
  walkAscents.forEach((ascent) =>
    transaction.put(ascents, { ...clearSummitTime(ascent), source: 'manual' }),
  );
}

/** A before-commit hook. A held summit keeps the service's time only while its walk has that track. */
export function clearHeldSummitTimes(transaction, database) {
  const isLosingServiceTrack = ({ walkId }) =>
    database.get(walks, walkId)?.externalActivityId &&
    transaction.get(walks, walkId)?.externalActivityId === null;
  database
    .list(heldSummits)
    .filter(isLosingServiceTrack)
    .forEach(({ id }) => transaction.update(heldSummits, id, { reachedAt: null }));
}

const isImportRemoval = ({ collection, previous, next }) =>
  collection === activityImports &&
  Boolean(previous?.activityId) &&
  !previous.isDuplicate &&
  !next?.activityId;

/**
 * A before-commit hook. An offline edit overrides the server's changes to a walk, so the phone
 * repeats the removal when the import's own removal arrives. Sync pulls imports after walks.
 */
export function clearRemovedImports(transaction, progress) {
  for (const { previous: activityImport } of transaction.getChanges().filter(isImportRemoval)) {
    const walk = transaction.get(walks, activityImport.walkId);
    if (!walk) {
      continue;
    }
    const name = getOwnName(walk, activityImport);
    if (walk.externalActivityId === activityImport.activityId) {
      clearServiceData(transaction, { ...walk, name }, progress.getWalkAscents(walk.id));
    } else if (name !== walk.name && walk.externalActivityId === null) {
      transaction.update(walks, walk.id, { name });
    }
  }
}
