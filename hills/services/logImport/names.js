import { distance as getEditDistance } from 'fastest-levenshtein';
import { removeDuplicates } from '../../../common/arrays';
import { listNameKeys, removeQualifiers, splitAlternativeNames, toNameKey } from '../hillNames';
import { findHillsByName, searchHills } from '../hillSearch';

const LETTERS_PER_TYPO = 6;
const MAX_TYPO_COUNT = 2;

/** Turns "Cheviot, The" and "Mt Keen" into the forms that DoBIH uses. */
const toStandardForm = (name) =>
  name
    .replace(/^([^,]+),\s*(the|mount|mt\.?|ben|beinn|slieve)\s*$/i, '$2 $1')
    .replace(/^mt\b\.?/i, 'Mount');

/** Hills of this name, trying the whole name before looser parts of it. */
export function findNamesakes(fullName) {
  const { name, alternativeNames } = splitAlternativeNames(fullName);
  const bareName = removeQualifiers(name);
  const spellings = [name, bareName, toStandardForm(bareName), ...alternativeNames];
  for (const spelling of removeDuplicates(spellings)) {
    const hills = findHillsByName(spelling);
    if (hills.length > 0) {
      return hills;
    }
  }
  const parts = bareName.split(/ [-–] |[/,:]/);
  return parts.length > 1
    ? parts
        .map(findHillsByName)
        .reduce((common, hills) => common.filter((hill) => hills.includes(hill)))
    : [];
}

export const isHillName = (text) => /[a-z]/i.test(text) && findNamesakes(text).length > 0;

/** A misspelt name still agrees, unless it is exactly another hill's name. */
export function doesNameFitHill(name, hill) {
  const namesakes = findNamesakes(name);
  return (
    namesakes.length > 0 ? namesakes : searchHills(name, { filter: (other) => other === hill })
  ).includes(hill);
}

/** Hills whose whole name is a typo or an old spelling away from `name`. */
export function findSimilarlyNamedHills(name) {
  const key = toNameKey(removeQualifiers(name));
  const maxEditCount = Math.min(key.length / LETTERS_PER_TYPO, MAX_TYPO_COUNT);
  return searchHills(key, {
    filter: (hill) =>
      listNameKeys(hill).some((hillKey) => getEditDistance(key, hillKey) <= maxEditCount),
  });
}

/** The names in a cell such as "Skiddaw & Lonscale Fell". Any other cell is one name. */
export function splitHillNames(text) {
  const names = text.split(/[,;&+]| and /i).map((name) => name.trim());
  if (names.length === 1 || isHillName(text) || !names.every(isHillName)) {
    return [text];
  }
  // In "Carn Dearg, Ben Alder", the second name may only say which Carn Dearg is meant.
  const isQualifiedName =
    names.length === 2 && text.includes(',') && findNamesakes(names[0]).length > 1;
  return isQualifiedName ? [text] : names;
}
