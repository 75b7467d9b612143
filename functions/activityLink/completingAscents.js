import { removeDuplicates, splitIntoChunks } from '../../common/arrays';
import { isLive } from '../../common/storage/transaction';
import { ascents, badges } from '../../hills/services/collections';
import { getHillListIds, getListHillIds } from '../../hills/services/hillTable';
import { COMPLETION_THRESHOLD, getMilestoneId } from '../../hills/services/milestones';
import { selectCompletingAscents } from '../../walks/activityLink/services/heldSummits';

// Firestore's limit for an `in` filter.
const HILL_IDS_PER_QUERY = 30;

async function listUnbaggedHillIds(transaction, hillIds) {
  const results = await Promise.all(
    splitIntoChunks(hillIds, HILL_IDS_PER_QUERY).map((chunk) =>
      transaction.list(ascents, [['hillId', 'in', chunk]]),
    ),
  );
  const baggedHillIds = new Set(results.flat().map(({ hillId }) => hillId));
  return hillIds.filter((hillId) => !baggedHillIds.has(hillId));
}

/** Stops at the first query that finds a remaining hill, so it does not read the whole log. */
async function wouldCompleteList(transaction, listId, newHillIds) {
  if (isLive(await transaction.getStored(badges, getMilestoneId(listId, COMPLETION_THRESHOLD)))) {
    return false;
  }
  const otherHillIds = getListHillIds(listId).filter((hillId) => !newHillIds.includes(hillId));
  for (const chunk of splitIntoChunks(otherHillIds, HILL_IDS_PER_QUERY)) {
    if ((await listUnbaggedHillIds(transaction, chunk)).length > 0) {
      return false;
    }
  }
  return true;
}

/** Those of one walk's unsaved ascents that would complete a list for the first time. */
export async function findCompletingAscents(transaction, walkAscents) {
  const newHillIds = await listUnbaggedHillIds(
    transaction,
    walkAscents.map(({ hillId }) => hillId),
  );
  const listIds = removeDuplicates(newHillIds.flatMap((hillId) => getHillListIds(hillId)));
  const isCompleted = await Promise.all(
    listIds.map((listId) => wouldCompleteList(transaction, listId, newHillIds)),
  );
  return selectCompletingAscents(
    walkAscents.filter(({ hillId }) => newHillIds.includes(hillId)),
    listIds.filter((_, index) => isCompleted[index]),
  );
}
