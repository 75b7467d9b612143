import { getBaseFields, isLive, omitMetadata } from '../../../common/storage/transaction';
import { getEditId, isEditByWriter } from './documents';
import { mergeFields } from './mergeFields';

const markSent = (remote) => ({ ...remote, syncState: 'sent' });

/** True if every revision that `local` lacks is an earlier edit of this device's own. */
function hasOnlyOwnEdits({ local, remote, writerId }) {
  const missingCount = remote.revision - local.revision;
  return (
    missingCount <= remote.editIds.length &&
    remote.editIds.slice(-missingCount).every((editId) => isEditByWriter(editId, writerId))
  );
}

/** Makes `fields` an unsent edit of `remote`, unless it would change nothing. */
function rebaseEdit({ local, remote, fields }) {
  const baseFields = getBaseFields(remote, fields);
  if (isLive(local) === isLive(remote) && Object.keys(baseFields).length === 0) {
    return markSent(remote);
  }
  const { id, updatedAt, deletedAt } = local;
  const { revision, editIds } = remote;
  return {
    ...fields,
    id,
    updatedAt,
    deletedAt,
    revision,
    editIds,
    baseFields,
    syncState: 'queued',
  };
}

function resolveConflict({ collection, local, remote }) {
  // An edit outlives a concurrent deletion, whichever of them reached the server first.
  if (!isLive(local)) {
    return markSent(remote);
  }
  if (!isLive(remote)) {
    const edit = rebaseEdit({ local, remote, fields: omitMetadata(local) });
    return { ...edit, overriddenDeletedAt: remote.deletedAt };
  }
  return rebaseEdit({ local, remote, fields: mergeFields({ collection, local, remote }) });
}

/** The record to store, given the server's copy. Returns `local` itself if that is up to date. */
function reconcileRecord({ collection, local, remote, writerId }) {
  if (local && remote.revision <= local.revision) {
    return local;
  }
  if (!local || local.syncState === 'sent' || remote.editIds.includes(getEditId(writerId, local))) {
    return markSent(remote);
  }
  if (hasOnlyOwnEdits({ local, remote, writerId })) {
    return rebaseEdit({ local, remote, fields: omitMetadata(local) });
  }
  return resolveConflict({ collection, local, remote });
}

/** Stores the server's copies. Returns the number that changed anything. */
export function storeRemoteRecords(transaction, { collection, remoteRecords, writerId }) {
  let changedCount = 0;
  for (const remote of remoteRecords) {
    const local = transaction.getStored(collection, remote.id);
    const next = reconcileRecord({ collection, local, remote, writerId });
    if (next !== local) {
      transaction.putStored(collection, next);
      changedCount += 1;
    }
  }
  return changedCount;
}
