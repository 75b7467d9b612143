import { createHash, randomBytes } from 'node:crypto';

export const createRandomToken = () => randomBytes(32).toString('base64url');

export const hashText = (text, encoding = 'hex') =>
  createHash('sha256').update(text).digest(encoding);

/** A five-minute JWT that authenticates this server. `privateKey` is PKCS #8 PEM. */
export async function signAssertion({ privateKey, algorithm, keyId, claims }) {
  const { importPKCS8, SignJWT } = await import('jose');
  return new SignJWT(claims)
    .setProtectedHeader({ alg: algorithm, kid: keyId, typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, algorithm));
}

/** Does not check the signature: trust the claims only if their issuer sent them to us over TLS. */
export async function decodeClaims(jwt) {
  const { decodeJwt } = await import('jose');
  return decodeJwt(jwt);
}
