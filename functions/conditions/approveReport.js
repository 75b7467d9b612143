import * as v from 'valibot';
import { MAX_DISPLAY_NAME_LENGTH } from '../../account/services/session';
import { DAY_MS } from '../../common/format/dates';
import { createTextSchema } from '../../common/schemas';
import { idSchema } from '../../common/storage/defineCollection';
import { isAbusiveText } from '../../conditions/services/reports/abusiveText';
import { getApprovalPath, MAX_NOTE_LENGTH } from '../../conditions/services/reports/collections';
import { firestore } from '../common/admin';
import { createRefusal, defineCallable } from '../common/endpoints';
import { enforceRateLimit } from '../common/rateLimit';

const MAX_REPORTS_PER_DAY = 20;

const schema = v.object({
  reportId: idSchema,
  authorName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

/**
 * Applies the checks that rules cannot, and names the one report that its author may create next.
 * Repeating the call for that report does not count against the rate limit.
 */
export const approveReport = defineCallable({ schema }, async ({ data, uid }) => {
  if (isAbusiveText(data.note)) {
    throw createRefusal('invalid-argument', 'Its note has language that may offend.');
  }
  if (isAbusiveText(data.authorName)) {
    throw createRefusal('invalid-argument', 'Your display name may offend. Change it in Settings.');
  }
  const reference = firestore.doc(getApprovalPath(uid));
  if ((await reference.get()).get('reportId') !== data.reportId) {
    await enforceRateLimit({
      name: 'conditionReports',
      key: uid,
      limit: MAX_REPORTS_PER_DAY,
      windowMs: DAY_MS,
      message: `You can send ${MAX_REPORTS_PER_DAY} reports a day. Try again tomorrow.`,
    });
  }
  await reference.set(data);
});
