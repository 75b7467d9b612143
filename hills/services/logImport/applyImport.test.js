import fc from 'fast-check';
import { createPickedFile, openHillLog } from '../../../test/support/hillLog';
import { sampleEachTurn } from '../../../test/support/sampleEachTurn';
import { ascents } from '../collections';
import { serializeAscents } from '../exportAscents';
import { getHillByRank, getListHillIds, HILL_COUNT } from '../hillTable';
import { getMilestoneBadge } from '../milestones';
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

describe('an import of 1,100 Marilyns', () => {
  const matchedRows = getListHillIds('marilyns')
    .slice(0, 1100)
    .map((hillId, index) => ({ hillId, index, date: index % 2 === 0 ? '2001' : '2002' }));
  const importRows = (log) =>
    applyImport({ ...log, importId: 'large', name: 'log.csv', matchedRows });
  const countBagged = ({ progress }) => progress.getListProgress('marilyns').baggedCount;

  test('shows no partial progress while it yields', async () => {
    const log = await openHillLog();
    const counts = await sampleEachTurn(
      () => importRows(log),
      () => countBagged(log),
    );
    expect([...new Set(counts), countBagged(log)]).toEqual([0, 1100]);
  });

  test('shows no partial progress while it is undone', async () => {
    const log = await openHillLog();
    await importRows(log);
    const counts = await sampleEachTurn(
      () => undoImport(log.database, 'large'),
      () => countBagged(log),
    );
    expect([...new Set(counts), countBagged(log)]).toEqual([1100, 0]);
  });

  test('leaves progress unchanged when the disk fills', async () => {
    const log = await openHillLog();
    const [{ hillId }] = matchedRows;
    const loggedAscents = await log.logAscents([{ hillId }]);
    log.files.setFreeBytes(10_000);
    await expect(importRows(log)).rejects.toThrow('storage is full');
    expect([countBagged(log), log.progress.getHillAscents(hillId)]).toEqual([1, loggedAscents]);
  });

  test('dates each milestone by the ascent that reaches it', async () => {
    const log = await openHillLog();
    await importRows(log).then(log.waitForWrites);
    const getDate = (threshold) => getMilestoneBadge(log.database, 'marilyns', threshold).earnedOn;
    expect([25, 50].map(getDate)).toEqual(['2001', '2002']);
  });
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
