import fc from 'fast-check';
import * as v from 'valibot';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { createDatabase } from './database';
import { defineCollection } from './defineCollection';
import { encodeEntry } from './logEntries';

const notes = defineCollection({
  name: 'notes',
  fields: { text: v.string(), blobIds: v.optional(v.array(v.string()), []) },
  getBlobIds: (note) => note.blobIds,
});
const PRIMARY_PATH = 'partitions/initial/records/1.primary';
const MIRROR_PATH = 'partitions/initial/records/1.mirror';

const openDatabase = (files) => createDatabase({ files }).open();
const listTexts = (database) => database.list(notes).map((note) => note.text);

async function createSeededDatabase() {
  const files = createMemoryFiles();
  const database = await openDatabase(files);
  await database.put(notes, { id: 'a', text: 'Sgùrr' });
  await database.put(notes, { id: 'b', text: 'Tryfan' });
  return { files, database };
}

describe('records', () => {
  test('survive a restart', async () => {
    const { files } = await createSeededDatabase();
    expect(listTexts(await openDatabase(files))).toEqual(['Sgùrr', 'Tryfan']);
  });

  test('leave a queued tombstone with no content when removed', async () => {
    const { database } = await createSeededDatabase();
    await database.remove(notes, 'a');
    expect(database.listStored(notes)[0]).toEqual({
      id: 'a',
      updatedAt: expect.any(Number),
      deletedAt: expect.any(Number),
      revision: 0,
      syncState: 'queued',
    });
  });

  test('are all refused when one in the transaction is invalid', async () => {
    const { database } = await createSeededDatabase();
    const result = database.transact((transaction) => {
      transaction.put(notes, { id: 'c', text: 'valid' });
      transaction.put(notes, { id: 'd', text: 5 });
    });
    await expect(result).rejects.toThrow('id=d: text');
    expect(database.get(notes, 'c')).toBeNull();
  });

  test('delete their blobs when removed', async () => {
    const { database } = await createSeededDatabase();
    await database.blobs.write('photo', Uint8Array.of(1));
    await database.update(notes, 'a', { blobIds: ['photo'] });
    await database.remove(notes, 'a');
    expect(await database.blobs.has('photo')).toBe(false);
  });

  test('are hidden from another partition, also after a restart', async () => {
    const { files, database } = await createSeededDatabase();
    await database.switchPartition('second');
    expect(listTexts(await openDatabase(files))).toEqual([]);
  });

  test('with the local scope are stored apart from the account’s', async () => {
    const files = createMemoryFiles();
    const drafts = defineCollection({ name: 'drafts', scope: 'local', fields: {} });
    await (await openDatabase(files)).put(drafts, { id: 'a' });
    expect(files.listAllPaths()).toEqual([
      'local/initial/records/1.primary',
      'local/initial/records/1.mirror',
    ]);
  });

  test('from a newer format are refused and left untouched', async () => {
    const files = createMemoryFiles();
    const text = encodeEntry(1, []).replace('"version":1', '"version":2');
    await Promise.all([PRIMARY_PATH, MIRROR_PATH].map((path) => files.write(path, text)));
    await expect(openDatabase(files)).rejects.toThrow('newer version');
    expect(files.listAllPaths()).toEqual([PRIMARY_PATH, MIRROR_PATH]);
  });
});

describe('a kill at each step', () => {
  async function forEachKillPoint(operation, checkOutcome) {
    for (let stepCount = 0, isComplete = false; !isComplete; stepCount += 1) {
      const { files, database } = await createSeededDatabase();
      files.killAfter(stepCount);
      const [{ status }] = await Promise.allSettled([operation(database)]);
      isComplete = status === 'fulfilled' && database.problems.length === 0;
      files.restart();
      await checkOutcome(await openDatabase(files), status);
    }
  }
  const replaceFirstNote = (database) =>
    database.transact((transaction) => {
      transaction.remove(notes, 'a');
      transaction.put(notes, { id: 'c', text: 'Càrn' });
    });

  test('of a save leaves all of the transaction or none', () =>
    forEachKillPoint(replaceFirstNote, (reopened, status) => {
      const allowed = [['Tryfan', 'Càrn'], ...(status === 'rejected' ? [['Sgùrr', 'Tryfan']] : [])];
      expect(allowed).toContainEqual(listTexts(reopened));
    }));

  test('of a save is not reported as damage', () =>
    forEachKillPoint(replaceFirstNote, (reopened) => expect(reopened.problems).toEqual([])));

  test('of a compaction loses nothing', () =>
    forEachKillPoint(
      (database) => database.compact('account'),
      (reopened) => expect(listTexts(reopened)).toEqual(['Sgùrr', 'Tryfan']),
    ));
});

describe('a damaged file', () => {
  test.each([PRIMARY_PATH, MIRROR_PATH])(
    'loses nothing, whichever byte of %s is hit',
    async (path) => {
      const size = await (await createSeededDatabase()).files.getSize(path);
      for (let offset = 0; offset < size; offset += 1) {
        const { files } = await createSeededDatabase();
        const bytes = await files.readBytes(path);
        bytes[offset] ^= 0x01;
        await files.write(path, bytes);
        expect(listTexts(await openDatabase(files))).toEqual(['Sgùrr', 'Tryfan']);
      }
    },
  );

  test('is set aside unchanged', async () => {
    const { files } = await createSeededDatabase();
    await files.write(PRIMARY_PATH, 'garbage');
    await openDatabase(files);
    const asidePath = files.listAllPaths().find((path) => path.includes('primary.damaged'));
    expect(await files.readText(asidePath)).toBe('garbage');
  });

  test('is reported once', async () => {
    const { files } = await createSeededDatabase();
    await files.remove(PRIMARY_PATH);
    expect((await openDatabase(files)).problems).toMatchObject([{ kind: 'repaired' }]);
    expect((await openDatabase(files)).problems).toEqual([]);
  });

  test('is reported as a loss when both copies are corrupted', async () => {
    const { files } = await createSeededDatabase();
    await Promise.all([PRIMARY_PATH, MIRROR_PATH].map((path) => files.write(path, 'garbage')));
    expect((await openDatabase(files)).problems).toMatchObject([{ kind: 'lossy' }]);
  });
});

describe('a full disk', () => {
  test('refuses the save with a message for the walker', async () => {
    const { files, database } = await createSeededDatabase();
    files.setFreeBytes(20);
    await expect(database.put(notes, { id: 'c', text: 'x' })).rejects.toThrow('storage is full');
    expect(database.get(notes, 'c')).toBeNull();
  });

  test('still lets a log that needs repair open', async () => {
    const { files } = await createSeededDatabase();
    await files.append(PRIMARY_PATH, '\n12');
    files.setFreeBytes(0);
    expect(listTexts(await openDatabase(files))).toEqual(['Sgùrr', 'Tryfan']);
  });
});

test('acknowledged writes survive any series of full disks, compactions and restarts', () => {
  const operationArbitrary = fc.record({
    type: fc.constantFrom('put', 'put', 'remove', 'compact', 'restart'),
    id: fc.constantFrom('a', 'b', 'c'),
    text: fc.string({ unit: 'binary' }),
    freeBytes: fc.oneof(fc.constant(Infinity), fc.nat(400)),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { size: 'medium' }), async (operations) => {
      const files = createMemoryFiles();
      const expected = new Map();
      let database = await openDatabase(files);
      const handlers = {
        put: ({ id, text }) => database.put(notes, { id, text }).then(() => expected.set(id, text)),
        remove: ({ id }) => database.remove(notes, id).then(() => expected.delete(id)),
        compact: () => database.compact('account'),
        restart: async () => (database = await openDatabase(files)),
      };
      for (const operation of operations) {
        files.setFreeBytes(operation.freeBytes);
        await Promise.allSettled([handlers[operation.type](operation)]);
      }
      files.restart();
      const actual = (await openDatabase(files)).list(notes).map(({ id, text }) => [id, text]);
      expect(new Map(actual)).toEqual(expected);
    }),
  );
});
