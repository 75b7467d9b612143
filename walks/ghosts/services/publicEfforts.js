import * as v from 'valibot';
import { defineJobKind, queueJob, queueWithdrawal } from '../../../account/sync/services/outbox';
import { listDeletedIds } from '../../../common/storage/deletions';
import { putCachedRecord } from '../../../common/storage/recordCache';
import { walks } from '../../services/collections';
import { cachedLeaderboards, effortPublications, efforts, publicEffortSchema } from './collections';
import { getSplitCount } from './splits';

const LEADERBOARD_SIZE = 30;
const MAX_CACHED_LEADERBOARD_COUNT = 30;

const getPublicEffortPath = (uid, effortId) => `efforts/${uid}_${effortId}`;

export const publicEffortJobs = defineJobKind({
  name: 'publicEffort',
  label: 'Public time',
  send: ({ id, payload, uid, cloud }) =>
    cloud.commit([{ path: getPublicEffortPath(uid, id), data: { ...payload, userId: uid } }]),
  withdraw: ({ id, uid, cloud }) =>
    cloud.commit([{ path: getPublicEffortPath(uid, id), data: null }]),
});

/** Publishes the splits and a name. The date, the walk and the route stay private. */
export function publishEffort(database, { effort, displayName }) {
  const { id, walkId, lineId, totalSeconds, splits } = effort;
  return database.transact((transaction) => {
    transaction.put(effortPublications, { id, walkId });
    queueJob(transaction, publicEffortJobs, id, { displayName, lineId, totalSeconds, splits });
  });
}

export const withdrawEffort = (database, effortId) => database.remove(effortPublications, effortId);

function removeWalkRecords(database, transaction, walkIds) {
  for (const collection of [efforts, effortPublications]) {
    database
      .list(collection)
      // A merge moves a record to another walk in the transaction that deletes its own.
      .filter(({ id }) => walkIds.has(transaction.get(collection, id)?.walkId))
      .forEach((record) => transaction.remove(collection, record.id));
  }
}

/** Deletes and withdraws an effort in the same commit that deletes its walk, on any phone. */
export function addEffortWithdrawalHook(database) {
  database.addBeforeCommitHook((transaction) => {
    const walkIds = new Set(listDeletedIds(transaction, walks));
    if (walkIds.size > 0) {
      removeWalkRecords(database, transaction, walkIds);
    }
    listDeletedIds(transaction, efforts).forEach((id) =>
      transaction.remove(effortPublications, id),
    );
    listDeletedIds(transaction, effortPublications).forEach((id) =>
      queueWithdrawal(transaction, publicEffortJobs, id),
    );
  });
}

export const createLeaderboardQuery = ({ lineId }) => ({
  path: 'efforts',
  where: [['lineId', '==', lineId]],
  orderBy: [['totalSeconds', 'asc']],
  limit: LEADERBOARD_SIZE,
});

/** Keeps the result of a leaderboard query for use offline, without any malformed effort. */
export function storeLeaderboard(database, { lineId, lengthM }, documents) {
  const validEfforts = documents
    .map(({ id, data }) => ({ ...data, id }))
    .filter((effort) => v.is(publicEffortSchema, effort))
    .filter(({ splits }) => splits.length === getSplitCount(lengthM));
  if (validEfforts.length === 0) {
    return database.remove(cachedLeaderboards, lineId);
  }
  return putCachedRecord(database, {
    collection: cachedLeaderboards,
    record: { id: lineId, efforts: validEfforts },
    maxCount: MAX_CACHED_LEADERBOARD_COUNT,
  });
}
