import { comparePartialDates } from '../../common/format/dates';
import { forEachInSteps } from '../../common/steps';
import { badges } from './collections';
import { getHillListIds, HILL_LISTS } from './hillTable';

export const COMPLETION_THRESHOLD = 100;
export const MILESTONE_THRESHOLDS = [25, 50, 75, COMPLETION_THRESHOLD];

export const isPremiumMilestone = (threshold) => threshold > 50;
export const getMilestoneId = (listId, threshold) => `milestone.${listId}.${threshold}`;
export const getRequiredHillCount = (hillCount, threshold) =>
  Math.ceil((hillCount * threshold) / 100);

export const getMilestoneBadge = (database, listId, threshold) =>
  database.get(badges, getMilestoneId(listId, threshold));

/** @returns {?{ threshold: number, remainingCount: number }} the lowest one not yet awarded */
export function getNextMilestone(database, { listId, baggedCount, hillCount, percentage }) {
  const threshold = MILESTONE_THRESHOLDS.find(
    (candidate) => candidate > percentage && !getMilestoneBadge(database, listId, candidate),
  );
  return threshold
    ? { threshold, remainingCount: getRequiredHillCount(hillCount, threshold) - baggedCount }
    : null;
}

/** What bagging these hills would add to each list, with the list's progress afterwards. */
export function previewListGains(progress, hillIds) {
  const gainsByListId = new Map();
  for (const hillId of new Set(hillIds)) {
    if (!progress.isBagged(hillId)) {
      getHillListIds(hillId).forEach((listId) =>
        gainsByListId.set(listId, (gainsByListId.get(listId) ?? 0) + 1),
      );
    }
  }
  return HILL_LISTS.filter((list) => gainsByListId.has(list.id)).map((list) => {
    const gainedCount = gainsByListId.get(list.id);
    const baggedCount = progress.getListProgress(list.id).baggedCount + gainedCount;
    return { list, gainedCount, baggedCount, isCompleting: baggedCount === list.hillCount };
  });
}

function* getEarliestDatesByListId(changedAscents) {
  const datesByListId = new Map();
  yield* forEachInSteps(changedAscents, ({ hillId, date }) => {
    for (const listId of getHillListIds(hillId)) {
      if (!datesByListId.has(listId) || comparePartialDates(date, datesByListId.get(listId)) < 0) {
        datesByListId.set(listId, date);
      }
    }
  });
  return datesByListId;
}

/** Awards milestones that have been reached, and corrects the dates of those an edit has moved. */
function* reconcileMilestones(transaction, { progress, added, removed }) {
  const earliestAdded = yield* getEarliestDatesByListId(added);
  const earliestRemoved = yield* getEarliestDatesByListId(removed);
  const isLoad = added.length + removed.length === 0;
  const affectedLists = HILL_LISTS.filter(
    ({ id }) => isLoad || earliestAdded.has(id) || earliestRemoved.has(id),
  );
  for (const list of affectedLists) {
    const { percentage } = progress.getListProgress(list.id);
    const compareWithBadge = (datesByListId, badge) =>
      datesByListId.has(list.id)
        ? comparePartialDates(datesByListId.get(list.id), badge.earnedOn)
        : 1;
    // A change after a badge's date cannot move it, so logging today's hill sorts nothing.
    const isOutdated = (badge) =>
      !badge ||
      compareWithBadge(earliestAdded, badge) < 0 ||
      compareWithBadge(earliestRemoved, badge) <= 0;
    const thresholds = MILESTONE_THRESHOLDS.filter(
      (threshold) =>
        threshold <= percentage && isOutdated(getMilestoneBadge(transaction, list.id, threshold)),
    );
    const firstAscents =
      thresholds.length > 0 ? yield* progress.getFirstAscentsInSteps(list.id) : [];
    thresholds.forEach((threshold) =>
      putMilestone(
        transaction,
        list.id,
        threshold,
        firstAscents[getRequiredHillCount(list.hillCount, threshold) - 1],
      ),
    );
  }
}

function putMilestone(transaction, listId, threshold, ascent) {
  const existing = getMilestoneBadge(transaction, listId, threshold);
  if (existing && existing.earnedOn === ascent.date && existing.hillId === ascent.hillId) {
    return;
  }
  transaction.put(badges, {
    id: getMilestoneId(listId, threshold),
    kind: threshold === COMPLETION_THRESHOLD ? 'completion' : 'milestone',
    listId,
    threshold,
    earnedOn: ascent.date,
    earnedAt: existing?.earnedAt ?? transaction.now,
    hillId: ascent.hillId,
    walkId: ascent.walkId,
  });
}

/** Of two phones' copies of a milestone, sync keeps the first to reach the server, whatever its date. */
const isReplacedByLaterMilestone = ({ collection, previous, next }) =>
  collection === badges &&
  Boolean(previous?.listId && next?.listId) &&
  previous.revision === 0 &&
  next.revision > 0 &&
  comparePartialDates(previous.earnedOn, next.earnedOn) < 0;

/** Reconciles after every change and at each load, which also covers a kill between the two saves. */
export function watchMilestones({ database, progress, onError }) {
  function enqueueReconciliation({ added, removed = [] }) {
    database
      .transactInSlices((transaction) =>
        reconcileMilestones(transaction, { progress, added, removed }),
      )
      .catch(onError);
  }

  progress.subscribe(enqueueReconciliation);
  database.subscribe(({ changes = [] }) => {
    const earlierAscents = changes
      .filter(isReplacedByLaterMilestone)
      .flatMap(({ previous }) => progress.getHillAscents(previous.hillId));
    if (earlierAscents.length > 0) {
      enqueueReconciliation({ added: earlierAscents });
    }
  });
}
