import { AccessRevokedError, RateLimitError } from './errors';
import { getSuccessBody, sendRequest } from './http';
import { parseAthlete, parseTokens } from './payloads';
import { getLimitResetTime } from './rateLimits';
import { requireSettings } from './settings';

const READ_SCOPE = 'activity:read';
const READ_PRIVATE_SCOPE = 'activity:read_all';
const WRITE_SCOPE = 'activity:write';

export function buildAuthorizationUrl({ redirectUri, state }) {
  const { siteUrl, clientId } = requireSettings();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    // Always shows the page, so that a scope that was unticked earlier can be granted.
    approval_prompt: 'force',
    // READ_SCOPE remains when the athlete unticks private activities.
    scope: [READ_SCOPE, READ_PRIVATE_SCOPE, WRITE_SCOPE].join(','),
    state,
  });
  return `${siteUrl}/oauth/mobile/authorize?${query}`;
}

export function parseGrantedScope(scope) {
  const scopes = scope.split(/[, ]/);
  return {
    canRead: scopes.includes(READ_SCOPE) || scopes.includes(READ_PRIVATE_SCOPE),
    canReadPrivate: scopes.includes(READ_PRIVATE_SCOPE),
    canWriteDescriptions: scopes.includes(WRITE_SCOPE),
  };
}

/** A wrong client secret has the same statuses, and must not read as an athlete's revocation. */
const isGrantRejected = ({ status, body }) =>
  [400, 401].includes(status) &&
  body?.errors?.length > 0 &&
  body.errors.every(({ resource }) => resource !== 'Application');

/** Resolves to the response's body, or to null if the grant is invalid. */
async function requestTokens(grant) {
  const { siteUrl, clientId, clientSecret } = requireSettings();
  const response = await sendRequest(`${siteUrl}/oauth/token`, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...grant }),
  });
  if (response.status === 429) {
    throw new RateLimitError(getLimitResetTime(response.headers, Date.now()));
  }
  return isGrantRejected(response) ? null : (getSuccessBody(response) ?? {});
}

/** Resolves to `{ athleteId, athleteName, tokens }`, or to null if `code` is invalid. */
export async function exchangeCode(code) {
  const body = await requestTokens({ grant_type: 'authorization_code', code });
  return body && { ...parseAthlete(body.athlete), tokens: parseTokens(body) };
}

/** The result may invalidate `refreshToken`, so store it before any other request. */
export async function refreshTokens(refreshToken) {
  const body = await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
  if (!body) {
    throw new AccessRevokedError();
  }
  return parseTokens(body);
}

/** Resolves also if the token is already invalid. */
export async function revokeAccess(refreshToken) {
  const { siteUrl, clientId, clientSecret } = requireSettings();
  const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  const response = await sendRequest(`${siteUrl}/oauth/revoke`, {
    method: 'POST',
    headers: { authorization: `Basic ${credentials}` },
    body: new URLSearchParams({ token: refreshToken }),
  });
  if (!isGrantRejected(response)) {
    getSuccessBody(response);
  }
}
