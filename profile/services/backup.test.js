import fc from 'fast-check';
import { entitlementCache } from '../../account/services/entitlementCache';
import { UserFacingError } from '../../common/errors';
import { DAY_MS } from '../../common/format/dates';
import { createDatabase } from '../../common/storage/database';
import { ascents } from '../../hills/services/collections';
import { createPickedFile, openHillLog } from '../../test/support/hillLog';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { writeBackupText } from '../../test/support/writeBackupText';
import { walks } from '../../walks/services/collections';
import { restoreBackup, writeBackup } from './backup';

const collections = [ascents, walks, entitlementCache];
const TRACK_BYTES = Uint8Array.of(0, 10, 255);

async function createBackup(trackBytes = TRACK_BYTES) {
  const { database, logAscents } = await openHillLog();
  await database.blobs.write('track', trackBytes);
  await database.put(walks, {
    id: 'walk',
    date: '2020-06-01',
    source: 'gps',
    trackBlobId: 'track',
  });
  await logAscents([{ id: 'ascent', hillId: '278', walkId: 'walk', notes: 'Ceò\nand rain' }]);
  return { database, text: await writeBackupText(database, collections) };
}

const restoreText = (database, text) =>
  restoreBackup({ database, collections, file: createPickedFile(text) });

test('records are restored on a new phone', async () => {
  const { database } = await openHillLog();
  await restoreText(database, (await createBackup()).text);
  expect(database.list(ascents)).toMatchObject([
    { hillId: '278', walkId: 'walk', notes: 'Ceò\nand rain' },
  ]);
});

test('a blob larger than one read is restored', async () => {
  const bytes = new Uint8Array(3_500_000).fill(7);
  const { database } = await openHillLog();
  await restoreText(database, (await createBackup(bytes)).text);
  expect(Buffer.compare(await database.blobs.read('track'), bytes)).toBe(0);
});

test('a deleted walk comes back with its track', async () => {
  const { database, text } = await createBackup();
  await database.remove(walks, 'walk');
  await restoreText(database, text);
  expect(await database.blobs.read(database.get(walks, 'walk').trackBlobId)).toEqual(TRACK_BYTES);
});

test('an edit made after the backup is kept', async () => {
  const { database, text } = await createBackup();
  await database.update(ascents, 'ascent', { notes: 'Edited' });
  await restoreText(database, text);
  expect(database.get(ascents, 'ascent').notes).toBe('Edited');
});

describe('while the file is being read', () => {
  /** Runs `action` after the backup's records have been read, and before they are stored. */
  function restoreWithAction(database, text, action) {
    const writeBlob = database.blobs.write;
    jest.spyOn(database.blobs, 'write').mockImplementationOnce(async (blobId, bytes) => {
      await writeBlob(blobId, bytes);
      await action();
    });
    return restoreText(database, text);
  }

  let source;
  let database;

  beforeEach(async () => {
    source = await createBackup();
    ({ database } = await openHillLog());
  });

  test('a newer record that arrives is kept', async () => {
    const ascent = { ...source.database.get(ascents, 'ascent'), notes: 'Edited' };
    await restoreWithAction(database, source.text, () => database.put(ascents, ascent));
    expect(database.get(ascents, 'ascent').notes).toBe('Edited');
  });

  test('a change of account stops the restore', async () => {
    const result = restoreWithAction(database, source.text, () =>
      database.switchPartition('other'),
    );
    await expect(result).rejects.toThrow('account changed');
    expect(database.list(ascents)).toEqual([]);
  });

  test('a walk that arrives keeps its track if the restore fails', async () => {
    const truncatedText = source.text.replace('{"isEnd":true}', '');
    const putWalk = () => database.put(walks, source.database.get(walks, 'walk'));
    await expect(restoreWithAction(database, truncatedText, putWalk)).rejects.toThrow('damaged');
    expect(await database.blobs.read('track')).toEqual(TRACK_BYTES);
  });
});

test('a newer backup replaces records restored from an older one', async () => {
  const source = await createBackup();
  await source.database.update(ascents, 'ascent', { notes: 'Edited' });
  const newerText = await writeBackupText(source.database, collections);
  const getNow = () => Date.now() + DAY_MS;
  const database = await createDatabase({ files: createMemoryFiles(), getNow }).open();
  await restoreText(database, source.text);
  await restoreText(database, newerText);
  expect(database.get(ascents, 'ascent').notes).toBe('Edited');
});

test('a backup counts the blobs that it could not read', async () => {
  const { database } = await createBackup();
  expect(await writeBackup({ database, collections, readBlob: () => null, append() {} })).toBe(1);
});

test.each([
  ['another kind of file', 'Name,Date', 'not a Fellmark backup'],
  ['a newer format', '{"format":"fellmark-backup","version":2}\n', 'newer version'],
  [
    'a backup edited to hold an entitlement',
    `{"format":"fellmark-backup","version":1}
{"collection":"entitlementCache","records":[{"id":"current","premium":true,"expiresAt":4e12,"updatedAt":1}]}
{"isEnd":true}`,
    'damaged',
  ],
])('%s is refused', async (description, text, expectedMessage) => {
  await expect(restoreText((await openHillLog()).database, text)).rejects.toThrow(expectedMessage);
});

test('a backup cut at any point is refused and changes nothing', async () => {
  const { text } = await createBackup();
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 2), async (length) => {
      const { database, files } = await openHillLog();
      await expect(restoreText(database, text.slice(0, length))).rejects.toThrow(UserFacingError);
      expect(files.listAllPaths()).toEqual([]);
    }),
  );
});
