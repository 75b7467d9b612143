import { auth, firestore, mapMissingUserToNull } from '../../common/admin';
import { postForm } from '../serviceRequest';
import { hashText } from '../tokens';
import { createAppleClient } from './providerClients';

// Apple requires an account's tokens to be revoked when it is deleted. They have no other use here.

const getTokenReference = (appleUserId) => firestore.doc(`appleTokens/${hashText(appleUserId)}`);

export const storeAppleToken = (appleUserId, refreshToken) =>
  getTokenReference(appleUserId).set({ refreshToken });

export async function revokeAppleToken(uid) {
  const user = await auth.getUser(uid).catch(mapMissingUserToNull);
  const appleIdentity = user?.providerData.find(({ providerId }) => providerId === 'apple.com');
  if (!appleIdentity) {
    return;
  }
  const reference = getTokenReference(appleIdentity.uid);
  const token = (await reference.get()).get('refreshToken');
  const client = createAppleClient();
  if (token && client) {
    const fields = {
      ...(await client.getTokenParameters()),
      token,
      token_type_hint: 'refresh_token',
    };
    // An outage at Apple must not keep someone from deleting their data.
    await postForm(client.revocationUrl, fields).catch((error) =>
      console.error('Apple token revocation failed.', error),
    );
  }
  await reference.delete();
}
