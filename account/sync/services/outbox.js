import * as v from 'valibot';
import { defineCollection } from '../../../common/storage/defineCollection';

/**
 * @typedef {object} Job a write that is not a private record, such as a condition report
 * @property {string} id the kind's name and `subjectId`
 * @property {string} kindName
 * @property {string} subjectId
 * @property {*} payload
 * @property {boolean} isWithdrawal
 * @property {'queued'|'sent'|'failed'} state
 * @property {?string} errorMessage why it failed, in the walker's words
 */
export const outboxJobs = defineCollection({
  name: 'outboxJobs',
  isSynced: false,
  fields: {
    id: v.string(),
    kindName: v.string(),
    subjectId: v.string(),
    payload: v.optional(v.unknown(), null),
    isWithdrawal: v.boolean(),
    state: v.picklist(['queued', 'sent', 'failed']),
    errorMessage: v.nullish(v.string(), null),
  },
});

/**
 * `send` and `withdraw` take `{ id, payload, uid, cloud, database }`. Either runs again if its
 * acknowledgement is lost, so it must be idempotent.
 * @param {object} definition
 * @param {string} definition.name
 * @param {?string} definition.label shown in Settings; null hides the jobs and drops finished ones
 * @param {Function} definition.send
 * @param {Function} [definition.withdraw]
 * @param {boolean} [definition.requiresSignIn]
 */
export const defineJobKind = (definition) => ({ requiresSignIn: true, ...definition });

const getJobId = (kind, id) => `${kind.name}.${id}`;

function putJob(transaction, kind, id, fields) {
  return transaction.put(outboxJobs, {
    id: getJobId(kind, id),
    kindName: kind.name,
    subjectId: id,
    state: 'queued',
    ...fields,
  });
}

/** Queues a send, replacing any earlier job for the same `kind` and `id`. */
export const queueJob = (transaction, kind, id, payload) =>
  putJob(transaction, kind, id, { payload, isWithdrawal: false });

export const queueWithdrawal = (transaction, kind, id, payload) =>
  putJob(transaction, kind, id, { payload, isWithdrawal: true });

/** @returns {?Job} */
export const getJob = (database, kind, id) => database.get(outboxJobs, getJobId(kind, id));

/**
 * Commits documents that the rules allow to be created but not updated. A refusal counts as success
 * if the first document already exists with the same `userId`: an earlier attempt created it.
 */
export async function createOnce(cloud, writes, options) {
  try {
    await cloud.commit(writes, options);
  } catch (error) {
    const [{ path, data }] = writes;
    const existing = error.kind === 'refused' ? await cloud.getDocument(path) : null;
    if (!existing || existing.userId !== data.userId) {
      throw error;
    }
  }
}
