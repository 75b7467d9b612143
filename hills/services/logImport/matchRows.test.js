import fc from 'fast-check';
import { UserFacingError } from '../../../common/errors';
import { createPickedFile } from '../../../test/support/hillLog';
import { getHill, getListHills } from '../hillTable';
import { parseLogTable, readLogFile } from './logTable';
import { inferImportOptions, matchRows, suggestListId } from './matchRows';

const BEN_NEVIS = { hillId: '278', date: '2019-05-03' };
const SCHIEHALLION_ID = '103';

async function matchLog(content, options) {
  const table = await readLogFile(createPickedFile(content));
  return matchRows(table, { ...inferImportOptions(table), ...options });
}

test.each([
  [
    'a hill-bagging export',
    'hillnumber, hillname, metres, climbed\n278,Ben Nevis [Beinn Nibheis],1345,03/05/2019',
  ],
  [
    'a title above tab-separated columns',
    'My hills\nExported 1 June\nHill\tName\tGR\tMetres\tDate\n278\tBen Nevis\tNN166712\t1345\t3-May-2019',
  ],
  [
    'semicolons and decimal commas',
    'Name;Height (m);Date\r\n\r\n;;\r\nBEN NEVIS;1344,5;3.5.2019\r\n',
  ],
  [
    'heights in feet',
    'Peak Name,Ascent Date,Elev-Ft,Location\nBen Nevis,2019-05-03,"4,411",UK-Scotland',
  ],
  ['a rank in a "No." column', 'No.,Munro,Date\n1,Ben Nevis,3rd May 2019'],
  ['a tick beside a date', 'Hill,Done?,When\nBen Nevis,✓,3/5/19'],
  ['a "Munro" flag column before the name', 'Munro,Name,Date\nY,Ben Nevis,3/5/19'],
  ['no header', 'Ben Nevis, 1345 m, 3 May 2019'],
  ['a date after the name with no separator', 'Ben Nevis - 3 May 2019'],
  ['a numbered list', '1. Ben Nevis 3/5/2019'],
  ['only a grid reference', 'Grid ref,Date\nNN 1667 7128,2019-05-03'],
  ['a repeated header', 'Fell,Height,Done\nBen Nevis,1345,3/5/19\nFell,Height,Done'],
  ['stray quotation marks', 'Name,Date,Notes\n"Ben Nevis" (the Ben),3/5/19,"wet'],
  ['hints in the headers', 'Hill,Done (Y/N),Date (dd/mm/yy)\nBen Nevis,Y,3/5/19\nSkiddaw,N,4/5/19'],
  ['a planned date before the real one', 'Name,Target,Actual\nBen Nevis,1/1/2019,3/5/2019'],
  ['a date in three columns', 'Name,Day,Month,Year\nBen Nevis,3,May,2019'],
  ['a date before the name', '3 May 2019 - Ben Nevis (1345 m)'],
  ['a misspelt name whose height agrees', 'Name,Feet,Date\nBen Neviss,4406,3/5/19'],
  ['UTF-16', Buffer.from('\ufeffName\tDate\nBen Nevis\t3/5/2019', 'utf16le')],
])('reads %s', async (description, content) => {
  expect(await matchLog(content)).toMatchObject([BEN_NEVIS]);
});

test.each(['Ben Nevis\nSchiehallion', 'Ben Nevis, Schiehallion', '• Ben Nevis\n• Schiehallion'])(
  'reads pasted names %j as undated',
  async (text) => {
    expect(await matchLog(text)).toMatchObject([
      { hillId: '278', date: null },
      { hillId: SCHIEHALLION_ID, date: null },
    ]);
  },
);

test('reads a repeat ascent from a second date column', async () => {
  const rows = await matchLog('Name,Date 1,Date 2\nBen Nevis,3/5/2019,2021\nSchiehallion,2020,');
  expect(rows).toMatchObject([
    BEN_NEVIS,
    { hillId: '278', date: '2021' },
    { hillId: SCHIEHALLION_ID, date: '2020' },
  ]);
});

test.each(['', 'no', 'N', 'FALSE', '0', '-'])(
  'skips a row whose climbed cell is "%s"',
  async (cell) => {
    expect(await matchLog(`Name,Climbed\nBen Nevis,3/5/2019\nSchiehallion,${cell}`)).toMatchObject([
      BEN_NEVIS,
    ]);
  },
);

test.each([
  ['a shared name', 'Name\nCarn Dearg', 'hills are called'],
  ['a number that disagrees with the name', 'hillnumber,hillname\n1,Ben Nevis', 'is Ben Chonzie'],
  ['a number whose hill has a longer name', 'hillnumber,hillname\n2359,Scafell', 'is Scafell Pike'],
  ['a height that fits no hill of that name', 'Name,Metres\nSchiehallion,300', 'that height'],
  ['a number that disagrees with the grid reference', 'Number,GR\n1,NN166712', 'is Ben Chonzie'],
  ['a misspelt name whose height disagrees', 'Name,Metres\nBen Neviss,1335', 'No hill is called'],
  ['a shared name with a second hill', 'Date,Hill\n2019,"Carn Dearg, Schiehallion"', 'No hill'],
  ['a foreign hill', 'Name\nMont Blanc', 'No hill is called'],
  ['a future date', 'Name,Date\nBen Nevis,1/1/2099', 'in the future'],
  ['an impossible date', 'Name,Date\nBen Nevis,31/2/2019', 'not a date'],
  ['an empty date with no tick', 'Name,Date\nBen Nevis,', 'no date or tick'],
  ['Latin-1 letters', Buffer.from('Name\nSgùrr Alasdair', 'latin1'), 'CSV UTF-8'],
])('bags nothing for %s, and says why', async (description, content, expectedReason) => {
  const [row] = await matchLog(content);
  expect(row.hillId).toBeUndefined();
  expect(row.error).toContain(expectedReason);
});

test.each([
  ['ones and zeros', 'Name,Me\nBen Nevis,1\nSchiehallion,0'],
  ['ones and blanks', 'Name,Me\nBen Nevis,1\nSchiehallion,'],
  ['counts', 'Name,Times up\nBen Nevis,3\nSchiehallion,0'],
  ['a tick for a header', '✓,Name,Date\n✓,Ben Nevis,\n,Schiehallion,'],
  ['a "Conquered" column', 'Name,Conquered,Date\nBen Nevis,yes,2019\nSchiehallion,no,2019'],
  ['ticks after a "Trig point" column', 'Name,Trig point,Me\nBen Nevis,no,x\nSchiehallion,yes,'],
  ['check boxes', '- [x] Ben Nevis\n- [ ] Schiehallion'],
  ['a tick after the name', 'Ben Nevis ✓\nSchiehallion'],
  ['a cross after the name', 'Ben Nevis\nSchiehallion ✗'],
  ['a remark after the name', 'Ben Nevis\nSchiehallion (not yet)'],
])('bags only the climbed hill in a log with %s', async (description, content) => {
  expect(await matchLog(content)).toMatchObject([{ hillId: BEN_NEVIS.hillId }]);
});

test.each([
  ['a ditto mark', 'Name,Date\nBen Nevis,3/5/19\nSchiehallion,"'],
  ['two hills in one cell', 'Date,Hills\n3/5/19,Ben Nevis & Schiehallion'],
])('gives one date to both hills for %s', async (description, content) => {
  expect(await matchLog(content)).toMatchObject([
    BEN_NEVIS,
    { ...BEN_NEVIS, hillId: SCHIEHALLION_ID },
  ]);
});

test('reads two dates in one cell as two ascents', async () => {
  expect(await matchLog('Name,Climbed\nBen Nevis,"3/5/19, 2021"')).toMatchObject([
    BEN_NEVIS,
    { date: '2021' },
  ]);
});

test('does not read a height in feet as a year', async () => {
  expect(await matchLog('Black Combe,1970\nIllgill Head,1998')).toMatchObject([
    { date: null },
    { date: null },
  ]);
});

test('ignores a "Hill No" column that only counts the rows', async () => {
  expect(await matchLog('Hill No,Name\n1,Ben Nevis\n2,Schiehallion')).toMatchObject([
    { hillId: BEN_NEVIS.hillId },
    { hillId: SCHIEHALLION_ID },
  ]);
});

test.each(['"Keen, Mount"', 'Mt Keen'])('reads %s as Mount Keen', async (name) => {
  const [{ hillId }] = await matchLog(`Name,Metres\n${name},939`);
  expect(getHill(hillId).name).toBe('Mount Keen');
});

test('a chosen list does not decide between its own namesakes', async () => {
  const [row] = await matchLog('Carn Dearg', { listId: 'munros' });
  expect(row.candidates).toHaveLength(3);
});

test('a chosen list rules out namesakes on other lists', async () => {
  expect(await matchLog('Latrigg', { listId: 'wainwrights' })).toMatchObject([{ hillId: '2352' }]);
});

test('a log whose dates only make sense month first is read that way', async () => {
  const rows = await matchLog(
    'Name,Date\nBen Nevis,5/3/2019\nBen Nevis,5/23/2019\nBen Nevis,6/30/2019',
  );
  expect(rows.map((row) => row.date)).toEqual(['2019-05-03', '2019-05-23', '2019-06-30']);
});

test.each(['munros', 'wainwrights', 'corbetts', 'arderins'])(
  'names and heights of the %s never match a wrong hill',
  async (listId) => {
    const hills = getListHills(listId);
    const rows = await matchLog(
      ['Name\tHeight', ...hills.map((hill) => `${hill.name}\t${Math.round(hill.heightM)}`)].join(
        '\n',
      ),
    );
    expect(rows.filter((row, index) => row.hillId && row.hillId !== hills[index].id)).toEqual([]);
    expect(rows.filter((row) => row.hillId).length).toBeGreaterThan(hills.length * 0.97);
  },
);

test('a log of Munro names suggests the Munros', () => {
  const table = parseLogTable(
    getListHills('munros')
      .map((hill) => hill.name)
      .join('\n'),
  );
  expect(suggestListId(table, ['name'])).toBe('munros');
});

test.each([
  ['an empty file', '\n\n', 'no rows'],
  ['a spreadsheet', 'PK\u0003\u0004\u0014', 'CSV UTF-8'],
  ['a GPX file', '<?xml version="1.0"?><gpx/>', 'not a table'],
  ['a table of something else', 'Price,Colour\n3,magenta', 'No column'],
])('refuses %s', async (description, content, expectedMessage) => {
  await expect(matchLog(content)).rejects.toThrow(expectedMessage);
});

test('refuses an oversized file without reading it', async () => {
  await expect(readLogFile({ size: 1e9 })).rejects.toThrow('too large');
});

test('any text gives rows or a message for the walker', () => {
  const unit = fc.constantFrom(
    ',',
    '\t',
    '\n',
    '"',
    ' ',
    'Name',
    'Date',
    'Ben Nevis',
    '278',
    '3/5/19',
    '(',
    '[',
    ' - ',
    'NN166712',
  );
  return fc.assert(
    fc.asyncProperty(fc.string({ unit, size: 'medium' }), async (text) => {
      const outcome = await matchLog(text).catch((error) => error);
      expect([Array, UserFacingError]).toContain(outcome.constructor);
    }),
  );
});
