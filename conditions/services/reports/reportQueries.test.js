import fc from 'fast-check';
import { offsetPoint } from '../../../common/geo/distance';
import { HELVELLYN } from '../../../test/support/reportFixtures';
import { getCell, listCellsNear } from './cells';
import { selectHillReports, selectLineReports } from './reportQueries';

const createPoint = (eastM, northM = 0) => offsetPoint(HELVELLYN, { eastM, northM });
const listKilometresAlong = (reports, line) =>
  selectLineReports(reports, line).map(({ alongM }) => Math.round(alongM / 1000));
const anyPoint = fc.record({
  lat: fc.integer({ min: 49_000, max: 61_000 }).map((value) => value / 1000),
  lon: fc.integer({ min: -14_000, max: 2000 }).map((value) => value / 1000),
});

test.each([
  [2990, 1],
  [3010, 0],
])('a report %i m from a hill matches %i times', (distanceM, expectedCount) => {
  expect(selectHillReports([createPoint(distanceM)], HELVELLYN)).toHaveLength(expectedCount);
});

test.each([
  [290, [5]],
  [310, []],
])('a report %i m beside the middle of a 10 km segment is at km %j', (offsetM, expected) => {
  expect(
    listKilometresAlong([createPoint(5000, offsetM)], [createPoint(0), createPoint(10_000)]),
  ).toEqual(expected);
});

test('an out-and-back lists each report once, in the order of the outward leg', () => {
  const line = [0, 5000, 10_000, 5000, 0].map((eastM) => createPoint(eastM));
  expect(listKilometresAlong([createPoint(8000, 20), createPoint(2000, 20)], line)).toEqual([2, 8]);
});

test('a line of one point has no reports', () => {
  expect(selectLineReports([HELVELLYN], [HELVELLYN])).toEqual([]);
});

test('the cells near a point hold every position within the radius', () => {
  const offsets = fc.integer({ min: -2999, max: 2999 });
  fc.assert(
    fc.property(anyPoint, offsets, offsets, (point, eastM, northM) => {
      expect(listCellsNear([point], 3000)).toContain(
        getCell(offsetPoint(point, { eastM, northM })),
      );
    }),
  );
});
