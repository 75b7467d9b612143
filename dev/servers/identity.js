import { generateKeyPair, SignJWT } from 'jose';
import { createRandomToken, hashText } from '../../functions/account/tokens';
import { html } from '../../functions/common/html';
import { createErrorResponse, createPageResponse, serveRoutes } from '../backend/serveRoutes';
import { loadKeyPair } from './account/keys';
import { IDENTITY_PORT } from './account/ports';
import seedTestLogins from './account/seedTestLogins';

// Google's and Apple's OpenID Connect endpoints. The consent page signs in any address typed in it.

const PROVIDERS = {
  google: { name: 'Google', issuer: 'https://accounts.google.com', clientId: 'fellmark-google' },
  apple: { name: 'Apple', issuer: 'https://appleid.apple.com', clientId: 'app.fellmark.sign-in' },
};
const GOOGLE_CLIENT_SECRET = 'stand-in-secret';
const APPLE_TEAM_ID = 'STANDINTEAM';

const grantsByCode = new Map();
const emailsByRefreshToken = new Map();

const loadAppleKey = () => loadKeyPair('apple-sign-in', 'ec');

function showConsentPage({ params }) {
  const form = html`<form method="post">
    <label
      >E-mail address
      <input name="email" type="email" value="${params.provider}.walker@example.com"
    /></label>
    <button name="decision" value="allow">Continue</button>
    <button name="decision" value="deny">Cancel</button>
  </form>`;
  return createPageResponse(`Stand-in for ${PROVIDERS[params.provider].name}`, form);
}

function answerConsent({ params: { provider }, query, body }) {
  const result = { state: query.state };
  if (body.decision === 'allow') {
    result.code = createRandomToken();
    grantsByCode.set(result.code, { ...query, email: body.email });
  } else {
    result.error = provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied';
  }
  if (query.response_mode !== 'form_post') {
    return Response.redirect(`${query.redirect_uri}?${new URLSearchParams(result)}`, 303);
  }
  const inputs = Object.entries(result).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  const form = html`<form method="post" action="${query.redirect_uri}">${inputs}</form>
    <script>
      document.forms[0].submit();
    </script>`;
  return createPageResponse('Returning to Fellmark', form);
}

function isClientAuthentic(provider, body) {
  const { clientId, issuer } = PROVIDERS[provider];
  if (body.client_id !== clientId) {
    return false;
  }
  return provider === 'google'
    ? body.client_secret === GOOGLE_CLIENT_SECRET
    : loadAppleKey().isValidJwt(body.client_secret, {
        issuer: APPLE_TEAM_ID,
        subject: clientId,
        audience: issuer,
      });
}

function matchesGrant(grant, body) {
  const challenge = body.code_verifier && hashText(body.code_verifier, 'base64url');
  return (
    grant?.client_id === body.client_id &&
    grant.redirect_uri === body.redirect_uri &&
    grant.code_challenge === challenge
  );
}

async function exchangeCode({ params: { provider }, body }, signingKey) {
  const grant = grantsByCode.get(body.code);
  grantsByCode.delete(body.code);
  if (!matchesGrant(grant, body)) {
    return createErrorResponse(400, { error: 'invalid_grant' });
  }
  const { email, nonce } = grant;
  const idToken = await new SignJWT({ email, email_verified: true, nonce })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuer(PROVIDERS[provider].issuer)
    .setAudience(body.client_id)
    .setSubject(hashText(`${provider}:${email}`).slice(0, 21))
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(signingKey);
  const refreshToken = createRandomToken();
  emailsByRefreshToken.set(refreshToken, email);
  return Response.json({
    token_type: 'Bearer',
    access_token: createRandomToken(),
    refresh_token: refreshToken,
    id_token: idToken,
  });
}

function revokeToken({ body }) {
  emailsByRefreshToken.delete(body.token);
  return new Response();
}

const requireClient = (handle) => async (request) =>
  (await isClientAuthentic(request.params.provider, request.body))
    ? handle(request)
    : createErrorResponse(401, { error: 'invalid_client' });

export default {
  port: IDENTITY_PORT,
  onEmulatorsReady: seedTestLogins,

  getSettings: ({ url, appUrl }) => ({
    GOOGLE_SIGN_IN_AUTHORIZATION_URL: `${url}/google/auth/authorize`,
    GOOGLE_SIGN_IN_TOKEN_URL: `${url}/google/auth/token`,
    GOOGLE_SIGN_IN_CLIENT_ID: PROVIDERS.google.clientId,
    GOOGLE_SIGN_IN_CLIENT_SECRET: GOOGLE_CLIENT_SECRET,
    APPLE_SIGN_IN_URL: `${url}/apple`,
    APPLE_SIGN_IN_CLIENT_ID: PROVIDERS.apple.clientId,
    APPLE_SIGN_IN_TEAM_ID: APPLE_TEAM_ID,
    APPLE_SIGN_IN_KEY_ID: 'STANDINKEY',
    APPLE_SIGN_IN_PRIVATE_KEY: loadAppleKey().privateKeySetting,
    EXTRA_RETURN_URLS: ['localhost', '127.0.0.1']
      .map((hostname) => `http://${hostname}:${new URL(appUrl).port}/consent`)
      .join(','),
    PASSKEY_DOMAIN: 'localhost',
    PASSKEY_ORIGINS: `http://localhost:${new URL(appUrl).port}`,
  }),

  async start(context) {
    const { privateKey } = await generateKeyPair('RS256');
    const routes = [
      ['GET', '/:provider/auth/authorize', showConsentPage],
      ['POST', '/:provider/auth/authorize', answerConsent],
      [
        'POST',
        '/:provider/auth/token',
        requireClient((request) => exchangeCode(request, privateKey)),
      ],
      ['POST', /^\/(?<provider>apple)\/auth\/revoke$/, requireClient(revokeToken)],
      ['GET', '/authorized-emails', () => Response.json([...emailsByRefreshToken.values()])],
    ];
    return serveRoutes(routes, context);
  },
};
