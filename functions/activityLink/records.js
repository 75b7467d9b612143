import { getRecordPath } from '../../account/sync/services/documents';
import { getPreference } from '../../common/storage/preferences';
import { isLive } from '../../common/storage/transaction';
import { activityImports } from '../../walks/activityLink/services/collections';
import { hashText } from '../account/tokens';
import { readDocument } from '../common/admin';

const IMPORT_ID_PREFIX = 'activity.';

/** Hashed, because a tombstone keeps its id after the service's data has been removed. */
export const getImportId = (uid, activityId) =>
  IMPORT_ID_PREFIX + hashText(`${uid}/${activityId}`).slice(0, 24);

export const isImportId = (id) => Boolean(id?.startsWith(IMPORT_ID_PREFIX));

/** False for an ActivityImport that was skipped or that duplicates another track. */
export const isWalkSource = ({ walkId, isDuplicate }) => walkId !== null && !isDuplicate;

/** A walker's live synced record, or null. */
export async function readRecord(uid, collection, id) {
  const record = await readDocument(getRecordPath(uid, collection, id));
  return isLive(record) ? { ...record, id } : null;
}

export const readImport = (uid, activityId) =>
  readRecord(uid, activityImports, getImportId(uid, activityId));

export async function readPreference(uid, preference) {
  const record = await readRecord(uid, preference.collection, preference.id);
  return getPreference({ get: () => record }, preference);
}
