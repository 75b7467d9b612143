import { getDistanceM } from '../../../common/geo/distance';
import { findHillsByName } from '../../../hills/services/hillSearch';
import { getListHills } from '../../../hills/services/hillTable';
import { findTown } from './areas';
import { getLexicon } from './lexicon';
import { WALKING_BASES } from './walkingBases';

const getArea = (phrase) => getLexicon().tokensByPhrase.get(phrase)[0].value;

test.each([
  ['mamores', 10],
  ['grey corries', 4],
  ['arrochar alps', 4],
  ['cuillin ridge', 11],
  ['cuillin', 12],
])('"%s" contains %i Munros', (phrase, expectedCount) => {
  expect(getListHills('munros').filter(getArea(phrase).contains)).toHaveLength(expectedCount);
});

test.each([
  ['mid wales', 'Drygarn Fawr', true],
  ['kintail', "A' Ghlas-bheinn", true],
  ['galloway', 'Criffel', true],
  ['galloway', 'Green Lowther', false],
  ['pentlands', 'Scald Law', true],
  ['yorkshire dales', 'Whernside', true],
  ['yorkshire dales', 'Hutton Roof Crags', false],
  ['ulster', 'Errigal', true],
])('"%s" contains %s: %s', (phrase, hillName, expected) => {
  expect(getArea(phrase).contains(findHillsByName(hillName)[0])).toBe(expected);
});

test.each(WALKING_BASES.filter(([name]) => findTown(name.toLowerCase())))(
  '%s is within 1 km of its GeoNames position',
  (name, lat, lon) => {
    expect(getDistanceM({ lat, lon }, findTown(name.toLowerCase()).center)).toBeLessThan(1000);
  },
);
