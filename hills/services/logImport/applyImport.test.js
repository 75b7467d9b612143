import fc from 'fast-check';
import { createPickedFile, openHillLog } from '../../../test/support/hillLog';
import { ascents } from '../collections';
import { serializeAscents } from '../exportAscents';
import { getHillByRank, HILL_COUNT } from '../hillTable';
import { applyImport, undoImport } from './applyImport';
import { readLogFile } from './logTable';
import { inferImportOptions, matchRows } from './matchRows';

const LOG_TEXT = 'Name,Date\nBen Nevis,3/5/2019\nSchiehallion,2020';

async function importText(log, text, importId = 'first') {
  const table = await readLogFile(createPickedFile(text));
  const rows = await matchRows(table, inferImportOptions(table));
  return applyImport({
    ...log,
    importId,
    name: 'log.csv',
    matchedRows: rows.filter((row) => row.hillId),
  });
}

const listHillIds = ({ database }) => database.list(ascents).map((ascent) => ascent.hillId);

test('importing twice adds nothing', async () => {
  const log = await openHillLog();
  await importText(log, LOG_TEXT);
  expect(await importText(log, LOG_TEXT, 'second')).toBe(0);
});

test('importing again does not double an ascent whose date was corrected', async () => {
  const log = await openHillLog();
  await importText(log, LOG_TEXT);
  await log.database.update(ascents, log.database.list(ascents)[0].id, { date: '2018' });
  expect(await importText(log, LOG_TEXT, 'second')).toBe(0);
});

test('a row with only a year does not double an ascent logged in that year', async () => {
  const log = await openHillLog();
  await log.logAscents([{ hillId: '103', date: '2020-07-14' }]);
  expect(await importText(log, LOG_TEXT)).toBe(1);
});

test('undo leaves the ascent that was logged by hand', async () => {
  const log = await openHillLog();
  await log.logAscents([{ hillId: '278', date: '2019-05-03' }]);
  await importText(log, LOG_TEXT);
  await undoImport(log.database, 'first');
  expect(listHillIds(log)).toEqual(['278']);
});

test('undo leaves an ascent that a second import also holds', async () => {
  const log = await openHillLog();
  await importText(log, 'Ben Nevis,3/5/2019');
  await importText(log, LOG_TEXT, 'second');
  await undoImport(log.database, 'first');
  expect(listHillIds(log)).toEqual(['278', '103']);
});

test('an export imports back unchanged', () => {
  const ascentArbitrary = fc.record({
    hillId: fc.oneof(fc.nat(2), fc.nat(HILL_COUNT - 1)).map((rank) => getHillByRank(rank).id),
    date: fc.constantFrom(null, '1998', '2019-05', '2019-05-03'),
    notes: fc.string({ unit: fc.constantFrom(...'a,;|"\'=+-@\t\n ù⛰') }).map((text) => text.trim()),
  });
  const listFields = ({ database }) =>
    database
      .list(ascents)
      .map(({ hillId, date, notes }) => JSON.stringify([hillId, date, notes]))
      .sort();
  return fc.assert(
    fc.asyncProperty(fc.array(ascentArbitrary, { minLength: 1 }), async (ascentFields) => {
      const [original, copy] = [await openHillLog(), await openHillLog()];
      await original.logAscents(ascentFields);
      await importText(copy, serializeAscents(original.database.list(ascents)));
      expect(listFields(copy)).toEqual(listFields(original));
    }),
  );
});
