import { MINUTE_MS } from '../../../common/format/dates';
import { RateLimitError } from './errors';
import { getSuccessBody, sendRequest } from './http';
import { refreshTokens } from './oauth';
import { parseActivity, parseAthlete, parseStreams } from './payloads';
import { getLimitResetTime, getScanResumeTime } from './rateLimits';
import { requireSettings } from './settings';

const PAGE_SIZE = 200;
const TOKEN_EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const toEpochSeconds = (timestamp) => Math.floor(timestamp / 1000);

/** One athlete's API. Refreshing rotates the tokens, so the caller must hold the athlete's lease. */
export function createApiClient({ athleteId, tokens: storedTokens, saveTokens }) {
  let tokens = storedTokens;
  let scanResumesAt = null;

  async function rotateTokens() {
    tokens = await refreshTokens(tokens.refreshToken);
    await saveTokens(tokens);
  }

  const sendAuthorized = (path, options) =>
    sendRequest(requireSettings().apiUrl + path, {
      ...options,
      headers: { ...options?.headers, authorization: `Bearer ${tokens.accessToken}` },
    });

  async function requestApi(path, options) {
    if (tokens.expiresAt - Date.now() < TOKEN_EXPIRY_MARGIN_MS) {
      await rotateTokens();
    }
    let response = await sendAuthorized(path, options);
    if (response.status === 401) {
      await rotateTokens();
      response = await sendAuthorized(path, options);
    }
    if (response.status === 429) {
      throw new RateLimitError(getLimitResetTime(response.headers, Date.now()));
    }
    scanResumesAt = getScanResumeTime(response.headers, Date.now());
    return response;
  }

  const requestBody = async (path, options) => getSuccessBody(await requestApi(path, options));

  return {
    /** From the latest response's usage headers. Null if a scan need not wait. */
    getScanResumeTime: () => scanResumesAt,

    /** Rejects with AccessRevokedError if the athlete has revoked access. */
    verifyAccess: async () => parseAthlete(await requestBody('/athlete')),

    /** Resolves to null unless the activity exists and belongs to this athlete. */
    async getActivity(activityId) {
      const response = await requestApi(`/activities/${activityId}`);
      const activity = response.status === 404 ? null : parseActivity(getSuccessBody(response));
      return activity?.athleteId === athleteId ? activity : null;
    },

    /** `page` counts from 1. Only an empty page marks the end. */
    async listActivities({ after, before, page }) {
      const query = new URLSearchParams({
        ...(after && { after: toEpochSeconds(after) }),
        before: toEpochSeconds(before),
        page,
        per_page: PAGE_SIZE,
      });
      return (await requestBody(`/athlete/activities?${query}`)).map(parseActivity);
    },

    async getTrackSegments({ id, startedAt }) {
      const path = `/activities/${id}/streams?keys=latlng,time,altitude&key_by_type=true`;
      const response = await requestApi(path);
      return response.status === 404 ? [] : parseStreams(getSuccessBody(response), startedAt);
    },

    setDescription: (activityId, description) =>
      requestBody(`/activities/${activityId}`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ description }),
      }),
  };
}
