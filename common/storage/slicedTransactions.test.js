import CRC32 from 'crc-32';
import * as v from 'valibot';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { sampleEachTurn } from '../../test/support/sampleEachTurn';
import { forEachInSteps } from '../steps';
import { createDatabase } from './database';
import { defineCollection } from './defineCollection';
import { encodeEntry } from './logEntries';

const notes = defineCollection({ name: 'notes', fields: { text: v.string() } });
const NOTES = Array.from({ length: 1200 }, (_, index) => ({ id: `n${index}`, text: 'Sgùrr' }));

const openDatabase = (files = createMemoryFiles()) => createDatabase({ files }).open();
const countNotes = (database) => database.list(notes).length;
const putNotes = (database, records = NOTES) =>
  database.transactInSlices((transaction) =>
    forEachInSteps(records, (record) => transaction.put(notes, record)),
  );

test('the event loop runs during the save, and sees none of its writes', async () => {
  const database = await openDatabase();
  const counts = await sampleEachTurn(
    () => putNotes(database),
    () => countNotes(database),
  );
  expect(new Set(counts)).toEqual(new Set([0]));
});

test('a write made during the save is applied after it', async () => {
  const database = await openDatabase();
  await sampleEachTurn(() =>
    Promise.all([putNotes(database), database.update(notes, 'n1199', { text: 'Edited' })]),
  );
  expect(database.get(notes, 'n1199').text).toBe('Edited');
});

test('a partition switch made during the save leaves every write in the first partition', async () => {
  const database = await openDatabase();
  await sampleEachTurn(() => Promise.all([putNotes(database), database.switchPartition('other')]));
  expect(countNotes(database)).toBe(0);
  await database.switchPartition('initial');
  expect(countNotes(database)).toBe(NOTES.length);
});

test('before-commit hooks add their writes', async () => {
  const database = await openDatabase();
  database.addBeforeCommitHook((transaction) =>
    transaction.put(notes, { id: 'count', text: String(transaction.getChanges().length) }),
  );
  await putNotes(database);
  expect(database.get(notes, 'count').text).toBe('1200');
});

test('an invalid last record stores nothing', async () => {
  const database = await openDatabase();
  await expect(putNotes(database, [...NOTES, { id: 'last', text: 5 }])).rejects.toThrow('id=last');
  expect(countNotes(await openDatabase(database.files))).toBe(0);
});

test.each([
  ['primary', 0.9, 0],
  ['mirror', 1.5, NOTES.length],
])('a kill while writing the %s leaves all or none', async (copy, copyCount, expectedCount) => {
  const reference = await openDatabase();
  await putNotes(reference);
  const entrySize = await reference.files.getSize('partitions/initial/records/1.primary');
  const database = await openDatabase();
  database.files.killAfter(Math.round(entrySize * copyCount));
  await Promise.allSettled([putNotes(database)]);
  database.files.restart();
  expect(countNotes(await openDatabase(database.files))).toBe(expectedCount);
});

test.each([0, 1, 500, 501, 1200])('an entry of %i writes is one line of format 1', (count) => {
  const writes = NOTES.slice(0, count).map(({ id }) => ['notes', id, { id }]);
  const json = JSON.stringify({ version: 1, sequence: 7, writes });
  const checksum = (CRC32.str(json) >>> 0).toString(16).padStart(8, '0');
  expect(encodeEntry(7, writes)).toBe(`\n${checksum} ${json}`);
});
