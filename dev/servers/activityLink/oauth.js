import { HOUR_MS } from '../../../common/format/dates';
import { createRandomToken } from '../../../functions/account/tokens';
import { CLIENT } from './control';
import { createClientFault, createEmptyResponse, createFault } from './responses';
import { findAthlete, store } from './store';

const ACCESS_TOKEN_LIFETIME_MS = 6 * HOUR_MS;

const consentsByCode = new Map();

/** The form has `decision`, `athleteId`, and a field named after each ticked scope. */
export function answerConsent({ query, body }) {
  if (query.client_id !== CLIENT.id || query.response_type !== 'code') {
    return createClientFault();
  }
  const result = { state: query.state };
  if (body.decision === 'allow') {
    const scopes = ['read', ...query.scope.split(',').filter((scope) => body[scope])];
    result.code = createRandomToken();
    result.scope = scopes.join(',');
    consentsByCode.set(result.code, { athlete: store.athletes[body.athleteId], scopes });
  } else {
    result.error = 'access_denied';
  }
  return Response.redirect(`${query.redirect_uri}?${new URLSearchParams(result)}`, 303);
}

/** Replaces both tokens, which invalidates the earlier ones at once. */
function issueGrant(athlete, scopes) {
  athlete.grant = {
    scopes,
    accessToken: createRandomToken(),
    refreshToken: createRandomToken(),
    expiresAt: Date.now() + ACCESS_TOKEN_LIFETIME_MS,
  };
}

const toTokenPayload = ({ accessToken, refreshToken, expiresAt }) => ({
  token_type: 'Bearer',
  access_token: accessToken,
  refresh_token: refreshToken,
  expires_at: Math.floor(expiresAt / 1000),
  expires_in: Math.floor((expiresAt - Date.now()) / 1000),
});

function exchangeCode(code) {
  const { athlete, scopes } = consentsByCode.get(code) ?? {};
  if (!consentsByCode.delete(code)) {
    return createFault(400, { resource: 'RequestToken', field: 'code' });
  }
  issueGrant(athlete, scopes);
  const [firstname, ...otherNames] = athlete.name.split(' ');
  return Response.json({
    ...toTokenPayload(athlete.grant),
    athlete: { id: athlete.id, firstname, lastname: otherNames.join(' ') },
  });
}

function refreshGrant(refreshToken) {
  const athlete = findAthlete((grant) => grant.refreshToken === refreshToken);
  if (!athlete) {
    return createFault(400, { resource: 'RefreshToken', field: 'refresh_token' });
  }
  athlete.requests.push('POST /oauth/token');
  if (athlete.fault === 'wrongClientSecret') {
    return createClientFault();
  }
  if (athlete.grant.expiresAt - Date.now() <= HOUR_MS) {
    issueGrant(athlete, athlete.grant.scopes);
  }
  return Response.json(toTokenPayload(athlete.grant));
}

export function issueTokens({ body }) {
  if (body.client_id !== CLIENT.id || body.client_secret !== CLIENT.secret) {
    return createClientFault();
  }
  return body.grant_type === 'refresh_token'
    ? refreshGrant(body.refresh_token)
    : exchangeCode(body.code);
}

export function revokeGrant({ headers, body }) {
  if (headers.authorization !== `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`) {
    return createClientFault();
  }
  const athlete = findAthlete((grant) =>
    [grant.accessToken, grant.refreshToken].includes(body.token),
  );
  if (athlete?.fault === 'outage') {
    return createEmptyResponse(503);
  }
  if (athlete) {
    athlete.grant = null;
  }
  return createEmptyResponse(200);
}
