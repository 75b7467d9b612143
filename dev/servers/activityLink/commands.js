// What an athlete would do on the service itself, and the faults that a test or the panel can set.
import { isVisible } from './api';
import { addActivity, addAthlete } from './athletes';
import { createIsolatedQuota } from './quota';
import { listAthleteActivities, store } from './store';

const followRedirect = async (url, options) =>
  (await fetch(url, { ...options, redirect: 'manual' })).headers.get('location');

/** Submits the consent page as a browser would. Resolves to the parameters of the return URL. */
async function submitConsent({ url, athleteId, decision = 'allow', untickedScopes = [] }) {
  const scopeFields = new URL(url).searchParams
    .get('scope')
    .split(',')
    .filter((scope) => !untickedScopes.includes(scope))
    .map((scope) => [scope, 'on']);
  const body = new URLSearchParams({ athleteId, decision, ...Object.fromEntries(scopeFields) });
  const callbackUrl = await followRedirect(url, { method: 'POST', body });
  return Object.fromEntries(new URL(await followRedirect(callbackUrl)).searchParams);
}

const toSummary = ({ id, name, description }) => ({ id: String(id), name, description });

export function createCommands(sendEvent) {
  async function notifyChange(activity, aspect) {
    const athlete = store.athletes[activity.athleteId];
    if (athlete.grant && athlete.fault !== 'lostEvents' && isVisible(activity, athlete)) {
      await sendEvent({
        object_type: 'activity',
        aspect_type: aspect,
        object_id: activity.id,
        owner_id: athlete.id,
      });
    }
    return toSummary(activity);
  }

  return {
    submitConsent,
    sendEvent,
    createAthlete: (fields) => String(addAthlete(fields).id),
    createActivity: (fields) => notifyChange(addActivity(fields), 'create'),
    updateActivity: ({ activityId, ...fields }) =>
      notifyChange(Object.assign(store.activities[activityId], fields), 'update'),

    deleteActivity({ activityId }) {
      const activity = store.activities[activityId];
      delete store.activities[activityId];
      return notifyChange(activity, 'delete');
    },

    revokeAccess({ athleteId }) {
      const athlete = store.athletes[athleteId];
      athlete.grant = null;
      return sendEvent({
        object_type: 'athlete',
        aspect_type: 'update',
        object_id: athlete.id,
        owner_id: athlete.id,
        updates: { authorized: 'false' },
      });
    },

    getAthlete({ athleteId }) {
      const { id, grant, requests } = store.athletes[athleteId];
      const activities = listAthleteActivities(id).map(toSummary);
      return { isAuthorized: grant !== null, requests, activities };
    },

    expireAccessToken({ athleteId }) {
      store.athletes[athleteId].grant.expiresAt = 0;
    },

    /** `fault` is 'outage', 'lostEvents', 'wrongClientSecret' or null. */
    setFault({ athleteId, fault }) {
      store.athletes[athleteId].fault = fault;
    },

    /** `usage` is the number of requests made in `[this quarter hour, today]`. */
    setUsage({ athleteId, usage }) {
      store.athletes[athleteId].isolatedQuota = createIsolatedQuota(usage);
    },
  };
}
