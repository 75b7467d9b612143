import { toHex } from '@exodus/bytes/hex.js';
import {
  createOnce,
  defineJobKind,
  queueJob,
  queueWithdrawal,
} from '../../../account/sync/services/outbox';
import { listDeletedIds } from '../../../common/storage/deletions';
import { routes } from '../../services/collections';
import { routePublications } from './collections';
import { getLineId } from './lineId';
import { getSharedRoutePath } from './links';
import { buildSharedRouteDocument } from './sharedRouteDocument';

const ID_BYTE_COUNT = 16;

export const sharedRouteJobs = defineJobKind({
  name: 'sharedRoute',
  label: 'Published route',
  send: ({ id, payload, uid, cloud }) =>
    createOnce(cloud, [{ path: getSharedRoutePath(id), data: { ...payload, userId: uid } }]),
  withdraw: ({ id, cloud }) => cloud.commit([{ path: getSharedRoutePath(id), data: null }]),
});

/** A route has several if two phones published it before syncing. */
const listPublications = (database, routeId) =>
  database.list(routePublications).filter((publication) => publication.routeId === routeId);

export const findPublication = (database, routeId) =>
  listPublications(database, routeId)[0] ?? null;

/** Queues a copy of the route as it is now, so a later edit is never published unseen. */
export function publishRoute({ database, random, route, authorName }) {
  const id = toHex(random.getRandomBytes(ID_BYTE_COUNT));
  return database.transact((transaction) => {
    const copy = buildSharedRouteDocument(route, { authorName, now: transaction.now });
    queueJob(transaction, sharedRouteJobs, id, copy);
    return transaction.put(routePublications, {
      id,
      routeId: route.id,
      lineId: getLineId(route.line),
    });
  });
}

function removePublications(database, transaction, routeId) {
  listPublications(database, routeId).forEach(({ id }) =>
    transaction.remove(routePublications, id),
  );
}

export const withdrawRoute = (database, routeId) =>
  database.transact((transaction) => removePublications(database, transaction, routeId));

/** Deleting a route withdraws its copy, which its owner could otherwise no longer reach. */
export function addRouteWithdrawalHook(database) {
  database.addBeforeCommitHook((transaction) => {
    for (const routeId of listDeletedIds(transaction, routes)) {
      removePublications(database, transaction, routeId);
    }
    for (const id of listDeletedIds(transaction, routePublications)) {
      queueWithdrawal(transaction, sharedRouteJobs, id);
    }
  });
}
