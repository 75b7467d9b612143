import { toHex } from '@exodus/bytes/hex.js';
import {
  createOnce,
  defineJobKind,
  queueJob,
  queueWithdrawal,
} from '../../account/sync/services/outbox';
import { listDeletedIds } from '../../common/storage/deletions';
import { gearLists, gearShares } from './collections';

const TOKEN_BYTE_COUNT = 16;

export const isShareToken = (text) => /^[0-9a-f]{32}$/.test(text);
export const getSharedListPath = (token) => `sharedGearLists/${token}`;

/** The shared document only points at the synced list, so the page follows edits from any phone. */
export const gearShareJobs = defineJobKind({
  name: 'gearShare',
  label: 'Gear list link',
  send: ({ id, payload, uid, cloud }) =>
    createOnce(cloud, [
      { path: getSharedListPath(id), data: { userId: uid, gearListId: payload.gearListId } },
    ]),
  withdraw: ({ id, cloud }) => cloud.commit([{ path: getSharedListPath(id), data: null }]),
});

/** A list has several links if two phones shared it while out of touch. */
const listShares = (database, gearListId) =>
  database.list(gearShares).filter((share) => share.gearListId === gearListId);

export const findShare = (database, gearListId) => listShares(database, gearListId)[0] ?? null;

export function shareGearList({ database, random, gearListId }) {
  const token = toHex(random.getRandomBytes(TOKEN_BYTE_COUNT));
  return database.transact((transaction) => {
    transaction.put(gearShares, { id: token, gearListId });
    queueJob(transaction, gearShareJobs, token, { gearListId });
  });
}

function removeShares(database, transaction, gearListId) {
  listShares(database, gearListId).forEach((share) => transaction.remove(gearShares, share.id));
}

export const revokeShares = (database, gearListId) =>
  database.transact((transaction) => removeShares(database, transaction, gearListId));

/** Withdraws a link in the same commit that revokes it or deletes its list. */
export function addShareWithdrawalHook(database) {
  database.addBeforeCommitHook((transaction) => {
    listDeletedIds(transaction, gearLists).forEach((id) => removeShares(database, transaction, id));
    listDeletedIds(transaction, gearShares).forEach((token) =>
      queueWithdrawal(transaction, gearShareJobs, token),
    );
  });
}
