import { buildLogbookEntries, groupByYear, searchLogbook } from './logbook';

const createWalk = (id, date, fields) => ({
  id,
  date,
  name: '',
  notes: '',
  sharedSummits: [],
  ...fields,
});
const createAscent = (id, hillId, date, walkId = null) => ({ id, hillId, date, walkId, notes: '' });

const ENTRIES = buildLogbookEntries({
  walks: [
    createWalk('spring', '2020-05-03', { notes: 'Café stop', distanceM: 9000 }),
    createWalk('winter', '2021-01-09', { name: 'Horseshoe' }),
  ],
  ascents: [
    createAscent('on-walk', '2521', '2020-05-03', 'spring'),
    createAscent('imported', '278', '2020'),
    createAscent('undated', '2529', null),
    createAscent('orphan', '2533', '2019', 'deleted-walk'),
  ],
});

const getRecordIds = (entries) => entries.map((entry) => entry.record.id);

test('lists walks and walk-less ascents, newest first and undated last', () => {
  expect(getRecordIds(ENTRIES)).toEqual(['winter', 'spring', 'imported', 'orphan', 'undated']);
});

test('totals each year', () => {
  expect(groupByYear(ENTRIES)[1]).toMatchObject({
    label: '2020',
    walkCount: 1,
    summitCount: 2,
    distanceM: 9000,
  });
});

test.each([
  ['FAIRF', ['spring']],
  ['cafe', ['spring']],
  ['horseshoe', ['winter']],
  ['jan 2021', ['winter']],
  ['nevis 2020', ['imported']],
  ['nevis 2021', []],
])('searching for "%s" finds %j', (query, expectedIds) => {
  expect(getRecordIds(searchLogbook(ENTRIES, query))).toEqual(expectedIds);
});
