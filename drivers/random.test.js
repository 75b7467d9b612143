import { version as getUuidVersion } from 'uuid';
import random from './random';

// Only the two functions that always use the system's secure generator exist in this mock.
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => array.fill(7),
  randomUUID: require('node:crypto').randomUUID,
}));

test('getRandomBytes returns byteCount bytes from the secure generator', () => {
  expect(random.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

test('getRandomBytes returns a new buffer on each call', () => {
  expect(random.getRandomBytes(12).buffer).not.toBe(random.getRandomBytes(12).buffer);
});

test('createUuid returns a version 4 UUID', () => {
  expect(getUuidVersion(random.createUuid())).toBe(4);
});
