import { getRandomValues, randomUUID } from 'expo-crypto';

export default {
  createUuid: () => randomUUID(),
  // Not expo-crypto's getRandomBytes, which can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
