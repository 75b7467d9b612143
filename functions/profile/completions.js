import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { getHeadPath } from '../../account/sync/services/documents';
import { HOUR_MS, toBritishDay } from '../../common/format/dates';
import { ascents } from '../../hills/services/collections';
import { getRankingPath } from '../../profile/services/completionRanks';
import { findFinalAscent, getRankingDay } from '../../profile/services/completions';
import { firestore } from '../common/admin';
import { enforceRateLimit } from '../common/rateLimit';
import { listRecords } from '../common/syncedRecords';

const MAX_CHECKS_PER_HOUR = 200;

const completions = firestore.collection('completions');

/**
 * Stores the walker's completion if their synced ascents show one, or corrects its date. A stored
 * completion outlives its ascents. Resolves to its snapshot, which may not exist.
 */
export async function recordCompletion(uid, listId) {
  const reference = completions.doc(`${listId}.${uid}`);
  const [stored, head] = await firestore.getAll(reference, firestore.doc(getHeadPath(uid)));
  // Reading every ascent is costly, so it is skipped if none has synced since the last check.
  const ascentsSyncedAt = head.get(`collectionTimes.${ascents.name}`) ?? null;
  if (stored.exists && isDeepStrictEqual(stored.get('ascentsSyncedAt'), ascentsSyncedAt)) {
    return stored;
  }
  await enforceRateLimit({
    name: 'completionCheck',
    key: uid,
    limit: MAX_CHECKS_PER_HOUR,
    windowMs: HOUR_MS,
  });
  const finalAscent = findFinalAscent(await listRecords(uid, ascents), listId);
  if (!finalAscent) {
    return stored;
  }
  const recordedOn = stored.get('recordedOn') ?? toBritishDay(Date.now());
  const completedOn = getRankingDay(finalAscent.date, recordedOn);
  await reference.set({ userId: uid, listId, completedOn, recordedOn, ascentsSyncedAt });
  if (completedOn !== stored.get('completedOn')) {
    await firestore.doc(getRankingPath(listId)).set({ changedAt: FieldValue.serverTimestamp() });
  }
  return reference.get();
}

const countDocuments = async (query) => (await query.count().get()).data().count;

// createTime is the commit time, so arrivals have one order that needs no counter or lock.
const getArrivalKey = (snapshot) => `${snapshot.createTime.valueOf()} ${snapshot.id}`;

/** Ranks by completion date, then by arrival. Ranks are counted afresh, never stored. */
export async function getStanding(completion) {
  const { listId, completedOn } = completion.data();
  const filterByDate = (operator) =>
    completions.where('listId', '==', listId).where('completedOn', operator, completedOn);
  const [earlierCount, laterCount, ties] = await Promise.all([
    countDocuments(filterByDate('<')),
    countDocuments(filterByDate('>')),
    filterByDate('==').select().get(),
  ]);
  const earlierTies = ties.docs.filter((tie) => getArrivalKey(tie) < getArrivalKey(completion));
  return {
    rank: earlierCount + earlierTies.length + 1,
    totalCount: earlierCount + ties.size + laterCount,
  };
}
