import guidePlaces from '../../../assets/guidePlaces.json';
import guideWords from '../../../assets/guideWords.json';
import { normalizeText } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { splitAlternativeNames, toNameKey } from '../../../hills/services/hillNames';
import { getHillByRank, HILL_COUNT } from '../../../hills/services/hillTable';
import { APPROXIMATE_AREAS, COUNTY_ALIASES, EXACT_AREAS } from './areaDefinitions';
import { expandPhrases } from './phrases';
import { WALKING_BASES } from './walkingBases';

/**
 * @typedef {object} Area
 * @property {string} label such as 'on Skye'
 * @property {(hill: object) => boolean} contains
 * @property {{ name: string, lat: number, lon: number }} [center] set for a town or valley
 * @property {number} [radiusM] set when the area is only a circle around `center`
 * @property {boolean} [isApproximate] set for a range that has no agreed boundary
 * @property {boolean} [isFilter] set when it selects hills but is no place
 * @property {string} [countyKey] a county's normalised name, which a town may share
 */

const TOWN_RADIUS_M = 15_000;
const MIN_METRES_PER_DEGREE_OF_LATITUDE = 110_000;
const AREAS_NAMED_AFTER_HILLS = ['Snowdon', 'Cadair Idris', 'Moel Hebog'];

export function createCircle(center, radiusM = TOWN_RADIUS_M) {
  const radiusDeg = radiusM / MIN_METRES_PER_DEGREE_OF_LATITUDE;
  const contains = (hill) =>
    Math.abs(hill.lat - center.lat) <= radiusDeg && getDistanceM(center, hill) <= radiusM;
  return { label: `around ${center.name}`, center, radiusM, contains };
}

export const createHillSet = (hills) => ({
  label: 'just named',
  isFilter: true,
  contains: (hill) => hills.includes(hill),
});

/** The area on one `side` of `point`: north, south, east or west. */
export function createHalfPlane(side, point) {
  const predicates = {
    north: (hill) => hill.lat > point.lat,
    south: (hill) => hill.lat < point.lat,
    east: (hill) => hill.lon > point.lon,
    west: (hill) => hill.lon < point.lon,
  };
  return { label: `${side} of ${point.name}`, contains: predicates[side] };
}

function findInTable(table, key) {
  const offset = table.indexOf(`\n${key}|`);
  if (offset < 0) {
    return null;
  }
  const [, name, lat, lon] = table.slice(offset, table.indexOf('\n', offset + 1)).split('|');
  return createCircle({ name, lat: Number(lat), lon: Number(lon) });
}

/** @returns {?Area} the most populous town whose normalised name is `key` */
export const findTown = (key) => findInTable(guideWords.towns, key);

/** @returns {?Area} a village, hamlet or lake in hill country */
export const findUplandPlace = (key) => findInTable(guidePlaces.places, key);

function createBaseEntry([name, lat, lon, radiusKm, nicknames = '']) {
  const circle = createCircle({ name, lat, lon }, radiusKm * 1000);
  return [`${normalizeText(name)} (valley|), ${nicknames}`, circle];
}

function createCountyEntry(county) {
  const { name, alternativeNames } = splitAlternativeNames(county);
  const keys = [name, ...alternativeNames].map(toNameKey);
  const contains = (hill) => hill.counties.includes(county);
  return [
    `(county|co|) (${keys.join('|')})`,
    { label: `in ${name}`, contains, countyKey: keys[0] },
  ];
}

function createIslandEntry(island) {
  const contains = (hill) => hill.island === island;
  return [
    `(isle of|) ${toNameKey(island)}`,
    { label: `on ${island.replace(/^Isle of /, 'the $&')}`, contains },
  ];
}

function createRangeEntry(fullName) {
  const name = fullName.replace('Lake District - ', 'The ');
  const contains = (hill) => hill.area === fullName || hill.sectionName === fullName;
  return [toNameKey(name), { label: `in ${name.replace(/^The /, 'the ')}`, contains }];
}

/** Returns the hill table's range, county and island names. Yields after decoding each row. */
export function* collectAreaNames() {
  const names = { ranges: new Set(), counties: new Set(), islands: new Set() };
  for (let rank = 0; rank < HILL_COUNT; rank += 1) {
    const hill = getHillByRank(rank);
    names.ranges.add(hill.area).add(hill.sectionName);
    names.counties.add(hill.counties[0] ?? '');
    names.islands.add(hill.island);
    yield;
  }
  AREAS_NAMED_AFTER_HILLS.forEach((name) => names.ranges.delete(name));
  Object.values(names).forEach((group) => group.delete(''));
  return names;
}

/** @returns {[string, Area][]} phrase patterns with their area. A later entry overrides an earlier. */
export function listAreaEntries({ ranges, counties, islands }) {
  return [
    ...[...ranges].map(createRangeEntry),
    ['glyderau', createRangeEntry('The Glyders')[1]],
    ...[...counties].map(createCountyEntry),
    ...[...islands].map(createIslandEntry),
    ...WALKING_BASES.map(createBaseEntry),
    ...COUNTY_ALIASES.map(([label, phrases, contains]) => [
      phrases,
      { label, contains, countyKey: expandPhrases(phrases).at(-1) },
    ]),
    ...EXACT_AREAS.map(([label, phrases, contains]) => [phrases, { label, contains }]),
    ...APPROXIMATE_AREAS.map(([label, phrases, contains]) => [
      phrases,
      { label, contains, isApproximate: true },
    ]),
  ];
}
