import CRC32 from 'crc-32';
import fc from 'fast-check';
import { encodeEntry } from './logEntries';

test('an entry starts with the CRC-32 of its JSON, whatever its text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const [, checksum, json] = encodeEntry(1, [['notes', 'a', { text }]]).match(
        /^\n(\w{8}) (.*)$/,
      );
      expect(Number.parseInt(checksum, 16)).toBe(CRC32.str(json) >>> 0);
    }),
  );
});
