import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { CancelledError } from '../common/async';

const getReturnUrl = () =>
  makeRedirectUri({ scheme: 'fellmark', path: 'consent', native: 'fellmark://consent' });

/** Another service's consent page, in the system browser. A Cloud Function builds the URL. */
export default {
  getReturnUrl,

  /** Resolves to the query parameters of the return URL. Closing the page is a CancelledError. */
  async authorize({ url }) {
    const { searchParams } = new URL(url);
    const request = new AuthRequest({
      clientId: searchParams.get('client_id'),
      state: searchParams.get('state'),
      redirectUri: getReturnUrl(),
      usePKCE: false,
    });
    const result = await request.promptAsync({}, { url });
    if (!result.params) {
      throw new CancelledError();
    }
    if (result.params.state !== request.state) {
      throw new Error('The state parameter of the return URL does not match the request.');
    }
    return result.params;
  },
};
