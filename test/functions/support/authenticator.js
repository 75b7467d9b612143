import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { firestore, stack } from './backend';

const hashBytes = (data) => createHash('sha256').update(data).digest();

export const createKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The CBOR map { kty: EC2, alg: ES256, crv: P-256, x, y }. */
function encodeCoseKey(publicKey) {
  const jwk = publicKey.export({ format: 'jwk' });
  const [x, y] = [jwk.x, jwk.y].map((value) => Buffer.from(value, 'base64url').toString('hex'));
  return Buffer.from(`a5010203262001215820${x}225820${y}`, 'hex');
}

/** Stores a passkey as a registration would. */
export async function storePasskey({ uid, email = null }) {
  const id = randomUUID();
  const { publicKey, privateKey } = createKeyPair();
  const credential = { id, publicKey: encodeCoseKey(publicKey), counter: 0 };
  await firestore
    .doc(`passkeys/${hashBytes(id).toString('hex')}`)
    .set({ userId: uid, email, credential });
  return { id, uid, privateKey };
}

/** An authenticator's response to the server's sign-in options. */
export function signChallenge({ id, privateKey, origin = stack.appUrl }, { challenge, rpId }) {
  const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
  // The flags say "user present and verified". The counter stays 0, as it does for synced passkeys.
  const authenticatorData = Buffer.concat([hashBytes(rpId), Buffer.from([0b101, 0, 0, 0, 0])]);
  const signature = sign(
    'sha256',
    Buffer.concat([authenticatorData, hashBytes(clientData)]),
    privateKey,
  );
  const response = {
    clientDataJSON: clientData.toString('base64url'),
    authenticatorData: authenticatorData.toString('base64url'),
    signature: signature.toString('base64url'),
  };
  return { id, rawId: id, type: 'public-key', response };
}
