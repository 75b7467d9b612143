import { createPrivateKey, createPublicKey, generateKeyPairSync } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { jwtVerify } from 'jose';

const KEY_DIRECTORY = 'node_modules/.cache/fellmark-keys';
const KEY_OPTIONS = { ec: { namedCurve: 'P-256' }, rsa: { modulusLength: 2048 } };

/** A key that the functions sign with and a stand-in verifies. It is made once for each checkout. */
export function loadKeyPair(name, type) {
  const keyPath = path.resolve(KEY_DIRECTORY, `${name}.pem`);
  if (!existsSync(keyPath)) {
    const { privateKey } = generateKeyPairSync(type, KEY_OPTIONS[type]);
    mkdirSync(path.dirname(keyPath), { recursive: true });
    writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  }
  const pem = readFileSync(keyPath, 'utf8');
  const publicKey = createPublicKey(createPrivateKey(pem));
  return {
    privateKeySetting: pem.replaceAll('\n', ''),
    /** `expectations` are options of jose's jwtVerify. */
    isValidJwt: (jwt, expectations) =>
      jwtVerify(jwt, publicKey, expectations).then(
        () => true,
        () => false,
      ),
  };
}
