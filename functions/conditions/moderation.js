import * as v from 'valibot';
import { groupBy, removeDuplicates } from '../../common/arrays';
import { DAY_MS } from '../../common/format/dates';
import { idSchema } from '../../common/storage/defineCollection';
import { getPhotoPath, getReportPath } from '../../conditions/services/reports/collections';
import { firestore } from '../common/admin';
import { createRefusal, defineCallable } from '../common/endpoints';

const MAX_LISTED_FLAGS = 1000;
const HIDDEN_REPORT_RETENTION_MS = 90 * DAY_MS;
const reportIdSchema = v.object({ reportId: idSchema });

const defineModeratorCallable = (definition, handleCall) =>
  defineCallable(definition, async (call) => {
    const roles = await firestore.doc(`roles/${call.uid}`).get();
    if (roles.get('moderator') !== true) {
      throw createRefusal('permission-denied', 'Only a moderator can do this.');
    }
    return handleCall(call);
  });

async function deleteFlags(reportId) {
  const flags = await firestore.collection('reportFlags').where('reportId', '==', reportId).get();
  const batch = firestore.batch();
  flags.forEach((flag) => batch.delete(flag.ref));
  await batch.commit();
}

/** The published reports that have flags, most flagged first. */
export const listFlaggedReports = defineModeratorCallable({}, async () => {
  const flags = await firestore
    .collection('reportFlags')
    .where('expiresAt', '>', new Date())
    .limit(MAX_LISTED_FLAGS)
    .get();
  const flagsByReportId = groupBy(flags.docs, (flag) => flag.get('reportId'));
  const references = [...flagsByReportId.keys()].map((id) => firestore.doc(getReportPath(id)));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => {
      const { authorName, category, note } = snapshot.data();
      const reasons = flagsByReportId.get(snapshot.id).map((flag) => flag.get('reason'));
      return {
        id: snapshot.id,
        authorName,
        category,
        note,
        flagCount: reasons.length,
        reasons: removeDuplicates(reasons),
      };
    })
    .sort((a, b) => b.flagCount - a.flagCount);
});

/** Unpublishes a report and its photo. The copy in hiddenReports records who hid it. */
export const hideReport = defineModeratorCallable(
  { schema: reportIdSchema },
  async ({ data: { reportId }, uid }) => {
    await firestore.runTransaction(async (transaction) => {
      const report = await transaction.get(firestore.doc(getReportPath(reportId)));
      if (report.exists) {
        transaction.set(firestore.doc(`hiddenReports/${reportId}`), {
          ...report.data(),
          moderatorId: uid,
          expiresAt: new Date(Date.now() + HIDDEN_REPORT_RETENTION_MS),
        });
        transaction.delete(report.ref).delete(firestore.doc(getPhotoPath(reportId)));
      }
    });
    await deleteFlags(reportId);
  },
);

export const dismissReportFlags = defineModeratorCallable({ schema: reportIdSchema }, ({ data }) =>
  deleteFlags(data.reportId),
);
