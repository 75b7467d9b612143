import { readFileSync } from 'node:fs';
import { parseCsv } from '../../common/format/csv';
import { describeWithRealData, resolveDataPath } from '../../test/support/realData';
import { findNearestHills, getHill, getHillList, HILL_COUNT, HILL_LISTS } from './hillTable';

test('the table holds every hill', () => {
  expect(HILL_COUNT).toBe(21_572);
});

test.each([
  ['wainwrights', 214],
  ['munros', 282],
  ['corbetts', 222],
  ['birketts', 541],
  ['donalds', 89],
  ['ethels', 95],
  ['county-tops', 112],
  ['grahams', 231],
  ['fionas', 219],
  ['humps', 3815],
  ['tumps', 17_043],
  ['irish-county-tops', 27],
])('list %s has %i hills', (listId, expectedCount) => {
  expect(getHillList(listId).hillCount).toBe(expectedCount);
});

test('a row decodes to the hill’s facts', () => {
  expect(getHill('278')).toMatchObject({
    name: 'Ben Nevis',
    alternativeNames: ['Beinn Nibheis'],
    gridRef: 'NN 166 712',
    heightM: expect.closeTo(1344.5, 0),
    lat: expect.closeTo(56.7968, 3),
    countries: ['Scotland'],
    listIds: expect.arrayContaining(['munros', 'county-tops', 'humps']),
  });
});

test.each(['0', '999999', 'length', undefined])('id %s has no hill', (hillId) => {
  expect(getHill(hillId)).toBeNull();
});

test('nearest hills come in order of distance', () => {
  const hills = findNearestHills(getHill('278'), {
    maxCount: 2,
    filter: (hill) => hill.listIds.includes('munros'),
  });
  expect(hills.map((hill) => hill.name)).toEqual(['Ben Nevis', 'Carn Mor Dearg']);
});

describeWithRealData('against the published list sizes', () => {
  test('every list matches', () => {
    const rows = parseCsv(readFileSync(resolveDataPath('hills', 'list_counts.csv'), 'utf8')).slice(
      1,
    );
    expect(HILL_LISTS.map((list) => list.hillCount).sort()).toEqual(
      rows.map((row) => Number(row.cells[2])).sort(),
    );
  });
});
