import fc from 'fast-check';
import { zipSync } from 'fflate';
import { createPickedFile } from '../../test/support/hillLog';
import { createTimeSlicer } from '../async';
import { UserFacingError } from '../errors';
import { listZipEntries, readZipEntry } from './zipArchive';

const CONTENT = new Uint8Array(Buffer.from('a track, a track, a track'));

async function readAllEntries(bytes) {
  const file = createPickedFile(bytes);
  const contents = {};
  for (const entry of await listZipEntries(file)) {
    contents[entry.name] = await readZipEntry(file, entry, { timeSlicer: createTimeSlicer() });
  }
  return contents;
}

/** A zip of one entry, with a 32-bit field of its directory record overwritten. */
function createPatchedZip(fieldOffset, value, options = {}) {
  const bytes = Buffer.from(zipSync({ 'a.gpx': [CONTENT, options] }));
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

test('reads stored and deflated entries', async () => {
  const archives = fc.dictionary(fc.stringMatching(/^[a-zù]{1,8}\.gpx$/), fc.uint8Array());
  await fc.assert(
    fc.asyncProperty(archives, fc.constantFrom(0, 6), async (contents, level) => {
      expect(await readAllEntries(zipSync(contents, { level }))).toEqual(contents);
    }),
    { numRuns: 30 },
  );
});

test('reads a size from the Zip64 extra field', async () => {
  const extra = { 0x7777: Uint8Array.of(CONTENT.length, 0, 0, 0, 0, 0, 0, 0) };
  const bytes = createPatchedZip(24, 0xffffffff, { extra });
  // fflate refuses to write the Zip64 field's id.
  bytes.writeUInt16LE(1, bytes.lastIndexOf('7777', 'hex'));
  expect(await readAllEntries(bytes)).toEqual({ 'a.gpx': CONTENT });
});

test.each([
  ['a bomb', zipSync({ 'a.gpx': new Uint8Array(1e6) }), 'over 200 times'],
  ['a huge declared size', createPatchedZip(24, 2e9), 'too large'],
  ['an understated size', createPatchedZip(24, 5), 'damaged'],
  ['entries larger than the archive', createPatchedZip(20, 1e6), 'damaged'],
  ['a wrong checksum', createPatchedZip(16, 1), 'damaged'],
  ['an encrypted entry', createPatchedZip(8, 1), 'password'],
  ['a truncated archive', zipSync({ 'a.gpx': CONTENT }).subarray(0, 60), 'cut short'],
])('refuses %s', async (kind, bytes, reason) => {
  await expect(readAllEntries(bytes)).rejects.toThrow(reason);
});

test('never returns wrong content from a corrupted archive', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(255), async (index, value) => {
      const bytes = zipSync({ 'a.gpx': CONTENT }, { mtime: Date.UTC(2020, 0) });
      bytes[index % bytes.length] = value;
      const contents = await readAllEntries(bytes).then(Object.values, (error) =>
        error instanceof UserFacingError ? [] : [error],
      );
      expect(contents).toEqual(contents.map(() => CONTENT));
    }),
  );
});
