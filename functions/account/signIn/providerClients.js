import { getServiceSettings } from '../../common/settings';
import { hashText, signAssertion } from '../tokens';

/**
 * An OpenID Connect client. Each function returns null if its provider is not configured.
 * @typedef {object} ProviderClient
 * @property {string} clientId
 * @property {string} authorizationUrl
 * @property {string} tokenUrl
 * @property {(verifier: string) => object} getAuthorizationParameters
 * @property {(verifier: string) => Promise<object>} getTokenParameters
 */

export function createGoogleClient() {
  const settings = getServiceSettings({
    authorizationUrl: 'GOOGLE_SIGN_IN_AUTHORIZATION_URL',
    tokenUrl: 'GOOGLE_SIGN_IN_TOKEN_URL',
    clientId: 'GOOGLE_SIGN_IN_CLIENT_ID',
    clientSecret: 'GOOGLE_SIGN_IN_CLIENT_SECRET',
  });
  return (
    settings && {
      ...settings,
      getAuthorizationParameters: (verifier) => ({
        scope: 'openid email',
        prompt: 'select_account',
        code_challenge: hashText(verifier, 'base64url'),
        code_challenge_method: 'S256',
      }),
      getTokenParameters: async (verifier) => ({
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        code_verifier: verifier,
      }),
    }
  );
}

export function createAppleClient() {
  const settings = getServiceSettings({
    url: 'APPLE_SIGN_IN_URL',
    clientId: 'APPLE_SIGN_IN_CLIENT_ID',
    teamId: 'APPLE_SIGN_IN_TEAM_ID',
    keyId: 'APPLE_SIGN_IN_KEY_ID',
    privateKey: 'APPLE_SIGN_IN_PRIVATE_KEY',
  });
  if (!settings) {
    return null;
  }
  const { url, clientId, teamId, keyId, privateKey } = settings;
  const claims = { iss: teamId, sub: clientId, aud: 'https://appleid.apple.com' };
  return {
    clientId,
    authorizationUrl: `${url}/auth/authorize`,
    tokenUrl: `${url}/auth/token`,
    revocationUrl: `${url}/auth/revoke`,
    getAuthorizationParameters: () => ({ scope: 'email', response_mode: 'form_post' }),
    getTokenParameters: async () => ({
      client_id: clientId,
      client_secret: await signAssertion({ privateKey, keyId, algorithm: 'ES256', claims }),
    }),
  };
}
