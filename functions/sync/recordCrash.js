import { crashReportSchema } from '../../common/crashReportSchema';
import { DAY_MS, HOUR_MS } from '../../common/format/dates';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/endpoints';
import { enforceRateLimit } from '../common/rateLimit';

const MAX_REPORTS_PER_HOUR = 30;
const RETENTION_MS = 90 * DAY_MS;

export const recordCrash = defineCallable(
  { schema: crashReportSchema, requiresAuth: false, options: { maxInstances: 1 } },
  async ({ data: { id, ...report }, clientAddress }) => {
    await enforceRateLimit({
      name: 'recordCrash',
      key: clientAddress,
      limit: MAX_REPORTS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    const expiresAt = new Date(Date.now() + RETENTION_MS);
    await firestore.doc(`crashReports/${id}`).set({ ...report, expiresAt });
  },
);
