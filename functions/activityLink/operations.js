import * as v from 'valibot';
import { HOUR_MS } from '../../common/format/dates';
import { createTextSchema } from '../../common/schemas';
import { isAllowedReturnUrl } from '../account/returnUrl';
import { enforceRateLimit } from '../common/rateLimit';
import { connectAthlete } from './connect';
import { createConsentRequest, redeemConsent } from './consent';
import { enqueueJob } from './jobs';
import { requireActiveLink } from './links';
import { startScan, stopScan } from './scanState';
import { getSettings } from './strava/settings';
import { requestUnlink } from './unlink';

// Each spends part of a rate limit that every walker shares.
const HOURLY_LIMITS = { startLink: 20, startScan: 10, updateDescription: 20 };

const tokenSchema = createTextSchema(128);

const enforceHourlyLimit = (uid, { operation }) =>
  enforceRateLimit({
    name: `activityLink.${operation}`,
    key: uid,
    limit: HOURLY_LIMITS[operation],
    windowMs: HOUR_MS,
  });

export default {
  getAvailability: { handle: () => ({ isAvailable: getSettings() !== null }) },

  startLink: {
    input: { returnUrl: v.pipe(v.string(), v.check(isAllowedReturnUrl)) },
    async handle({ uid, data }) {
      await enforceHourlyLimit(uid, data);
      return { url: await createConsentRequest({ uid, returnUrl: data.returnUrl }) };
    },
  },

  finishLink: {
    input: { state: tokenSchema, ticket: tokenSchema },
    async handle({ uid, data: { state, ticket } }) {
      await connectAthlete(uid, await redeemConsent({ uid, state, ticket }));
    },
  },

  disconnect: { handle: ({ uid }) => requestUnlink(uid) },

  startScan: {
    input: { isCatchUp: v.boolean() },
    async handle({ uid, data }) {
      await requireActiveLink(uid);
      await enforceHourlyLimit(uid, data);
      await startScan(uid, { isCatchUp: data.isCatchUp });
    },
  },

  stopScan: { handle: ({ uid }) => stopScan(uid) },

  updateDescription: {
    input: { activityId: v.pipe(v.string(), v.regex(/^\d{1,16}$/)) },
    async handle({ uid, data }) {
      const { athleteId } = await requireActiveLink(uid);
      await enforceHourlyLimit(uid, data);
      const input = { activityId: data.activityId, writesDescription: true };
      await enqueueJob({ athleteId, kind: 'syncActivity', input });
    },
  },
};
