import guideWords from '../../../assets/guideWords.json';
import { normalizeText } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { splitAlternativeNames, toNameKey } from '../../../hills/services/hillNames';
import { getAllHills } from '../../../hills/services/hillTable';
import { COUNTY_ALIASES, NAMED_AREAS, WALKING_BASES } from './areaDefinitions';
import { expandPhrases } from './phrases';

/**
 * @typedef {object} Area
 * @property {string} label such as 'on Skye'
 * @property {(hill: object) => boolean} contains
 * @property {{ name: string, lat: number, lon: number }} [center] set for a town or valley
 * @property {number} [radiusM] set when the area is only a circle around `center`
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

/** @returns {?Area} the most populous town whose normalised name is `key` */
export function findTown(key) {
  const { towns } = guideWords;
  const offset = towns.indexOf(`\n${key}|`);
  if (offset < 0) {
    return null;
  }
  const [, name, lat, lon] = towns.slice(offset, towns.indexOf('\n', offset + 1)).split('|');
  return createCircle({ name, lat: Number(lat), lon: Number(lon) });
}

function createBaseEntry(row) {
  const [, name, lat, lon, radiusKm] = /^(.+) (\S+) (\S+) (\S+)$/.exec(row);
  const center = { name, lat: Number(lat), lon: Number(lon) };
  return [`${normalizeText(name)} (valley|)`, createCircle(center, radiusKm * 1000)];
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
  return [`(isle of|) ${toNameKey(island)}`, { label: `on ${island}`, contains }];
}

function createRangeEntry(fullName) {
  const name = fullName.replace('Lake District - ', 'The ');
  const contains = (hill) => hill.area === fullName || hill.sectionName === fullName;
  return [toNameKey(name), { label: `in ${name.replace(/^The /, 'the ')}`, contains }];
}

function collectTableNames() {
  const names = { ranges: new Set(), counties: new Set(), islands: new Set() };
  getAllHills().forEach((hill) => {
    names.ranges.add(hill.area).add(hill.sectionName);
    names.counties.add(hill.counties[0] ?? '');
    names.islands.add(hill.island);
  });
  AREAS_NAMED_AFTER_HILLS.forEach((name) => names.ranges.delete(name));
  Object.values(names).forEach((group) => group.delete(''));
  return names;
}

/** @returns {[string, Area][]} phrase patterns with their area. A later entry overrides an earlier. */
export function listAreaEntries() {
  const { ranges, counties, islands } = collectTableNames();
  return [
    ...[...ranges].map(createRangeEntry),
    ['glyderau', createRangeEntry('The Glyders')[1]],
    ...[...counties].map(createCountyEntry),
    ...[...islands].map(createIslandEntry),
    ...expandPhrases(WALKING_BASES).map(createBaseEntry),
    ...COUNTY_ALIASES.map(([label, phrases, contains]) => [
      phrases,
      { label, contains, countyKey: expandPhrases(phrases).at(-1) },
    ]),
    ...NAMED_AREAS.map(([label, phrases, contains]) => [phrases, { label, contains }]),
  ];
}
