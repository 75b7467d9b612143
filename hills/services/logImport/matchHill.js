import { normalizeText } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { parseGridReference } from '../../../common/geo/gridReference';
import { toNameKey } from '../hillNames';
import { findNearestHills, getHill } from '../hillTable';
import { readHeightsM } from './cells';
import { doesNameFitHill, findNamesakes, findSimilarlyNamedHills } from './names';

// Resurveys move heights by a few metres, and sometimes move a summit along its ridge.
const HEIGHT_LIMITS = { maxError: 15, tieMargin: 1.5 };
const POSITION_LIMITS = { maxError: 1500, tieMargin: 150 };
const MAX_MISSPELT_HEIGHT_ERROR_M = 4;
const SAME_SUMMIT_DISTANCE_M = 150;
const SAME_HILL_DISTANCE_M = 1500;

export const getHillByNumber = (text = '') => (/^\d+(\.0+)?$/.test(text) ? getHill(text) : null);

function filterClosestHills(hills, getError, { maxError, tieMargin }) {
  const errors = hills.map(getError);
  const limit = Math.min(maxError, Math.min(...errors) + tieMargin);
  return hills.filter((hill, index) => errors[index] <= limit);
}

function preferHills(hills, isPreferred) {
  const preferred = hills.length > 1 ? hills.filter(isPreferred) : hills;
  return preferred.length > 0 ? preferred : hills;
}

const listHeightsM = ({ metres, feet, height }) =>
  [readHeightsM(metres, 'm'), readHeightsM(feet, 'ft'), readHeightsM(height)].flat();

const getHeightErrorM = (hill, heightsM) =>
  Math.min(...heightsM.map((heightM) => Math.abs(heightM - hill.heightM)));

function filterByMeasurements(hills, cells) {
  const position = parseGridReference(cells.gridRef ?? '');
  const nearHills = position
    ? filterClosestHills(hills, (hill) => getDistanceM(position, hill), POSITION_LIMITS)
    : hills;
  const heightsM = listHeightsM(cells);
  if (heightsM.length === 0 || (position && nearHills.length === 1)) {
    return nearHills;
  }
  return filterClosestHills(nearHills, (hill) => getHeightErrorM(hill, heightsM), HEIGHT_LIMITS);
}

function isDescribedBy(hill, hint) {
  const description = normalizeText(
    [hill.name, hill.area, hill.sectionName, hill.island, ...hill.counties].join(' '),
  );
  return hint !== '' && ` ${description} `.includes(` ${hint} `);
}

function disambiguateNamesakes(hills, { name, area = '' }, listId) {
  const hints = [/\(([^)]*)/.exec(name)?.[1] ?? '', area].map(normalizeText);
  const listed = preferHills(hills, (hill) => hill.listIds.includes(listId));
  const described = preferHills(listed, (hill) => hints.some((hint) => isDescribedBy(hill, hint)));
  // "Armboth Fell" and "Armboth Fell (Birkett)" are tops of one hill, not namesakes.
  const isOneHill = described.every(
    (hill) => getDistanceM(hill, described[0]) < SAME_HILL_DISTANCE_M,
  );
  return isOneHill
    ? preferHills(described, (hill) => toNameKey(hill.name) === toNameKey(name))
    : described;
}

/** A misspelt name counts only if the row's position or height confirms one hill. */
function matchUnknownName(cells) {
  const { hill } = matchByPosition(cells);
  if (hill && doesNameFitHill(cells.name, hill)) {
    return { hill };
  }
  const heightsM = listHeightsM(cells);
  const similarHills = heightsM.length > 0 ? findSimilarlyNamedHills(cells.name) : [];
  const confirmedHills = filterByMeasurements(similarHills, cells).filter(
    (similarHill) => getHeightErrorM(similarHill, heightsM) <= MAX_MISSPELT_HEIGHT_ERROR_M,
  );
  return confirmedHills.length === 1
    ? { hill: confirmedHills[0] }
    : { error: `No hill is called “${cells.name}”.` };
}

function matchByName(cells, listId) {
  const namesakes = findNamesakes(cells.name);
  if (namesakes.length === 0) {
    return matchUnknownName(cells);
  }
  const fitting = filterByMeasurements(namesakes, cells);
  if (fitting.length === 0) {
    return {
      error: `No “${cells.name}” has that height or grid reference.`,
      candidates: namesakes,
    };
  }
  const candidates = fitting.length > 1 ? disambiguateNamesakes(fitting, cells, listId) : fitting;
  return candidates.length === 1
    ? { hill: candidates[0] }
    : { error: `${candidates.length} hills are called “${cells.name}”.`, candidates };
}

function matchByPosition({ gridRef = '', number }) {
  const position = parseGridReference(gridRef);
  const candidates =
    position?.precisionM <= 100
      ? findNearestHills(position, { maxDistanceM: SAME_SUMMIT_DISTANCE_M })
      : [];
  if (candidates.length === 1) {
    return { hill: candidates[0] };
  }
  return {
    error: number ? `No hill has the number ${number}.` : 'It does not name a hill.',
    candidates,
  };
}

function matchByNumberAlone(hill, cells) {
  if (filterByMeasurements([hill], cells).length > 0) {
    return { hill };
  }
  return {
    error: `Hill number ${cells.number} is ${hill.name}, which has another height or grid reference.`,
    candidates: [matchByPosition(cells).hill, hill].filter(Boolean),
  };
}

/** @returns {{ hill: object } | { error: string, candidates?: object[] }} never a guess */
export function matchHill(cells, { listId }) {
  const numberedHill = getHillByNumber(cells.number);
  if (!numberedHill) {
    return cells.name ? matchByName(cells, listId) : matchByPosition(cells);
  }
  if (!cells.name) {
    return matchByNumberAlone(numberedHill, cells);
  }
  if (cells.name === numberedHill.name || doesNameFitHill(cells.name, numberedHill)) {
    return { hill: numberedHill };
  }
  return {
    error: `Hill number ${cells.number} is ${numberedHill.name}, not “${cells.name}”.`,
    candidates: [...findNamesakes(cells.name), numberedHill],
  };
}
