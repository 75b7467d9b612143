// The service has no PKCE, so its code never leaves the server. The browser gets a ticket instead,
// and linking needs both that ticket and the account that made the request. Neither an app that
// intercepts the return URL nor someone who sends a victim their own consent URL has both.
import * as v from 'valibot';
import { MINUTE_MS } from '../../common/format/dates';
import { createTextSchema } from '../../common/schemas';
import { createRandomToken, hashText } from '../account/tokens';
import { firestore } from '../common/admin';
import { html, sendPage } from '../common/html';
import { createRefusal } from '../common/refusal';
import { getSetting } from '../common/settings';
import { buildAuthorizationUrl } from './strava/oauth';

const REQUEST_LIFETIME_MS = 15 * MINUTE_MS;

const parameterSchema = createTextSchema(512);
const callbackSchema = v.object({
  state: parameterSchema,
  code: v.optional(parameterSchema),
  scope: v.optional(parameterSchema, ''),
  error: v.optional(parameterSchema, 'invalid_request'),
});

const getRequestReference = (state) => firestore.doc(`activityLinkRequests/${hashText(state)}`);

async function readUnexpiredRequest(transaction, state) {
  const request = (await transaction.get(getRequestReference(state))).data();
  return request?.expiresAt.toMillis() > Date.now() ? request : null;
}

/** Resolves to the URL of the consent page. */
export async function createConsentRequest({ uid, returnUrl }) {
  const state = createRandomToken();
  const redirectUri = `${getSetting('FUNCTIONS_URL')}/activityCallback/consent`;
  const url = buildAuthorizationUrl({ redirectUri, state });
  const expiresAt = new Date(Date.now() + REQUEST_LIFETIME_MS);
  await getRequestReference(state).create({ userId: uid, returnUrl, expiresAt });
  return url;
}

/** Resolves to the URL that returns to the app, or to null if `state` is not awaiting an answer. */
function storeConsentResult({ state, code, scope, error }) {
  return firestore.runTransaction(async (transaction) => {
    const request = await readUnexpiredRequest(transaction, state);
    if (!request || request.ticketHash) {
      return null;
    }
    if (!code) {
      transaction.delete(getRequestReference(state));
      return `${request.returnUrl}?${new URLSearchParams({ state, error })}`;
    }
    const ticket = createRandomToken();
    transaction.update(getRequestReference(state), { code, scope, ticketHash: hashText(ticket) });
    return `${request.returnUrl}?${new URLSearchParams({ state, ticket })}`;
  });
}

export async function handleConsentCallback(request, response) {
  const { success, output } = v.safeParse(callbackSchema, request.query);
  const returnUrl = success && (await storeConsentResult(output));
  if (returnUrl) {
    response.redirect(303, returnUrl);
    return;
  }
  sendPage(response, {
    status: 400,
    title: 'This link has expired',
    body: html`<h1>This link has expired</h1>
      <p>Go back to Fellmark and connect to Strava again.</p>`,
  });
}

/** Deletes the request and resolves to its `{ code, scope }`. */
export function redeemConsent({ uid, state, ticket }) {
  return firestore.runTransaction(async (transaction) => {
    const request = await readUnexpiredRequest(transaction, state);
    if (request?.userId !== uid || request.ticketHash !== hashText(ticket)) {
      throw createRefusal('permission-denied', 'That request has expired. Please connect again.');
    }
    transaction.delete(getRequestReference(state));
    return request;
  });
}
