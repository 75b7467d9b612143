import * as v from 'valibot';
import { defineJobKind, queueJob } from '../../account/sync/services/outbox';
import { formatNumber } from '../../common/format/text';
import { defineCollection } from '../../common/storage/defineCollection';
import { badges } from '../../hills/services/collections';

/** The server's last answer for each completed list, by list id. */
export const completionRanks = defineCollection({
  name: 'completionRanks',
  isSynced: false,
  fields: { rank: v.number(), totalCount: v.number() },
});

/** This document changes whenever the list's ranks do. */
export const getRankingPath = (listId) => `rankings/${listId}`;

export const formatRank = ({ rank, totalCount }) =>
  `#${formatNumber(rank)} of ${formatNumber(totalCount)}`;

/** Has the server check and rank a completion. Resolves to whether it could confirm it. */
export async function refreshRank({ database, cloud, listId }) {
  const { partitionId } = database;
  const { standing } = await cloud.call('rankCompletion', { listId });
  await database.transact((transaction) => {
    if (standing && database.partitionId === partitionId) {
      transaction.put(completionRanks, { id: listId, ...standing });
    }
  });
  return standing !== null;
}

export const completionJobs = defineJobKind({
  name: 'completion',
  label: 'Completion rank',
  send: ({ id, cloud, database }) => refreshRank({ database, cloud, listId: id }),
});

const isNewlySynced = ({ previous, next }) =>
  next.syncState === 'sent' && next.revision !== previous?.revision;

/** Badges sync after ascents, so once a completion's badge is sent the server can check it. */
export function addCompletionRankHook(database) {
  database.addBeforeCommitHook((transaction) => {
    for (const change of transaction.getChanges()) {
      if (
        change.collection === badges &&
        change.next?.kind === 'completion' &&
        isNewlySynced(change)
      ) {
        queueJob(transaction, completionJobs, change.next.listId);
      }
    }
  });
}
