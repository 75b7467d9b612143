import { DAY_MS } from '../../common/format/dates';
import { deriveToken } from '../../walks/liveShare/services/token';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/endpoints';
import { enforceRateLimit } from '../common/rateLimit';
import { applyUpdate } from './applyUpdate';
import { getShareReference } from './shareDocuments';
import { updateSchema } from './updateSchema';

const NEW_SHARE_LIMIT = {
  name: 'newLiveShare',
  limit: 100,
  windowMs: DAY_MS,
  message: 'You have made too many live share links today.',
};

export const updateLiveShare = defineCallable({ schema: updateSchema }, ({ data: update, uid }) => {
  const token = deriveToken(uid, update.shareId);
  const reference = getShareReference(token);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored) {
      await enforceRateLimit({ ...NEW_SHARE_LIMIT, key: uid });
    }
    const { share, reply } = applyUpdate({ stored, update, now: Date.now() });
    if (share) {
      transaction.set(reference, { ...share, token, userId: uid });
    }
    return reply;
  });
});
