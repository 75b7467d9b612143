import * as v from 'valibot';
import { createTextSchema } from '../../../common/schemas';
import { createRefusal } from '../../common/refusal';
import { getSetting } from '../../common/settings';
import { isAllowedReturnUrl } from '../returnUrl';
import { postForm } from '../serviceRequest';
import { createRandomToken, decodeClaims, hashText } from '../tokens';
import { claimIfUnverified } from './accounts';
import { storeAppleToken } from './appleTokens';
import { createAppleClient, createGoogleClient } from './providerClients';

// Neither provider returns to an app's own scheme, so both return here and the code is forwarded.
// Another app could intercept that code, but it is useless without the verifier behind the nonce.

const PROVIDERS = {
  google: { name: 'Google', createClient: createGoogleClient },
  apple: { name: 'Apple', createClient: createAppleClient },
};
const providerSchema = v.picklist(Object.keys(PROVIDERS));
const callbackSchema = v.object({
  state: v.string(),
  code: v.optional(v.string()),
  error: v.optional(v.string()),
});

const getRedirectUri = () => `${getSetting('FUNCTIONS_URL')}/accountCallback/sign-in`;

function requireClient(provider) {
  const { name, createClient } = PROVIDERS[provider];
  const client = createClient();
  if (!client) {
    throw createRefusal(
      'failed-precondition',
      `Signing in with ${name} is not available. Use another way in.`,
    );
  }
  return client;
}

const createRejection = (provider) =>
  createRefusal(
    'permission-denied',
    `${PROVIDERS[provider].name} did not confirm that sign-in. Please try again.`,
  );

export const startProviderSignIn = {
  input: { provider: providerSchema, returnUrl: v.pipe(v.string(), v.check(isAllowedReturnUrl)) },
  handle({ data: { provider, returnUrl } }) {
    const client = requireClient(provider);
    const verifier = createRandomToken();
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: client.clientId,
      redirect_uri: getRedirectUri(),
      state: `${Buffer.from(returnUrl).toString('base64url')}.${createRandomToken()}`,
      nonce: hashText(verifier),
      ...client.getAuthorizationParameters(verifier),
    });
    return { url: `${client.authorizationUrl}?${query}`, verifier };
  },
};

/** Google answers with a query string and Apple with a form POST. */
export function forwardProviderResult(request, response) {
  const { success, output } = v.safeParse(
    callbackSchema,
    request.method === 'POST' ? request.body : request.query,
  );
  const returnUrl = success && Buffer.from(output.state.split('.')[0], 'base64url').toString();
  if (!isAllowedReturnUrl(returnUrl)) {
    response
      .status(400)
      .type('text')
      .send('That link does not work. Go back to Fellmark and sign in again.');
    return;
  }
  response.redirect(303, `${returnUrl}?${new URLSearchParams(output)}`);
}

/** Returns the provider's ID token, which Firebase Authentication verifies for itself. */
export const finishProviderSignIn = {
  input: {
    provider: providerSchema,
    code: createTextSchema(2048),
    verifier: createTextSchema(128),
  },
  async handle({ data: { provider, code, verifier } }) {
    const client = requireClient(provider);
    const tokens = await postForm(client.tokenUrl, {
      grant_type: 'authorization_code',
      code,
      redirect_uri: getRedirectUri(),
      ...(await client.getTokenParameters(verifier)),
    }).catch((error) => {
      throw error.status === 400 ? createRejection(provider) : error;
    });
    const claims = await decodeClaims(tokens.id_token);
    if (claims.nonce !== hashText(verifier)) {
      throw createRejection(provider);
    }
    // Apple may send this claim as a string.
    if (claims.email && String(claims.email_verified) === 'true') {
      await claimIfUnverified(claims.email);
    }
    if (provider === 'apple') {
      await storeAppleToken(claims.sub, tokens.refresh_token);
    }
    return { idToken: tokens.id_token, rawNonce: verifier };
  },
};
