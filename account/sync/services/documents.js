// How synced records are laid out in Firestore. The phone and the functions both write this shape.
import { omitMetadata } from '../../../common/storage/transaction';

const MAX_EDIT_ID_COUNT = 8;

/** The functions' writer id. Each phone has a random one. */
export const SERVER_WRITER_ID = 'server';

/** The head document holds the server time of the last write to each of the walker's collections. */
export const getHeadPath = (uid) => `users/${uid}`;
export const getCollectionPath = (uid, collectionName) => `${getHeadPath(uid)}/${collectionName}`;
export const getRecordPath = (uid, collection, id) =>
  `${getCollectionPath(uid, collection.name)}/${id}`;

/** Identifies one edit of a record, so that a writer can recognise its own unacknowledged write. */
export const getEditId = (writerId, record) =>
  `${writerId}:${record.revision}:${record.updatedAt.toString(36)}`;
export const isEditByWriter = (editId, writerId) => editId.startsWith(`${writerId}:`);

/** The metadata that a local edit takes when the server accepts it. */
export function getNextMetadata(record, writerId) {
  return {
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt,
    revision: record.revision + 1,
    editIds: [...(record.editIds ?? []), getEditId(writerId, record)].slice(-MAX_EDIT_ID_COUNT),
  };
}

export function createRecordWrite({ uid, collection, record, writerId, serverTime }) {
  return {
    path: getRecordPath(uid, collection, record.id),
    data: { ...omitMetadata(record), ...getNextMetadata(record, writerId), syncedAt: serverTime },
  };
}

/** Goes in every commit that writes records. */
export function createHeadWrite({ uid, collections, serverTime }) {
  const collectionTimes = Object.fromEntries(collections.map(({ name }) => [name, serverTime]));
  return { path: getHeadPath(uid), data: { syncedAt: serverTime, collectionTimes }, merge: true };
}
