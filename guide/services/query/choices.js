import { normalizeText } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { countEdits } from '../../../hills/services/hillSearch';
import { hasToken, omitTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';

/**
 * One way to answer "Which one?".
 * @typedef {object} Choice
 * @property {string} label
 * @property {object[]} tokens the question to run if it is chosen
 * @property {object} [hill]
 */

export const HEIGHT_TOLERANCE_M = 2;
const MAX_DISTANCE_FROM_PLACE_M = 30_000;

/** The question in `tokens` with the name `hillToken` resolved to `hills`. */
export function chooseHills(tokens, hillToken, hills) {
  const value =
    hills.length > 1
      ? { hills, isResolved: true }
      : { hills: hillToken.value.hills, chosenHills: hills };
  return tokens.map((token) => (token === hillToken ? { ...token, value } : token));
}

function hasKeywords({ label, hill }, text) {
  const details = hill ? [hill.sectionName, hill.island, ...hill.counties] : [];
  const keywords = normalizeText([label, ...details].join(' ')).split(' ');
  const isKeyword = (word) =>
    keywords.some((keyword) => countEdits(word, keyword) <= (word.length > 4 ? 1 : 0));
  return text.split(' ').every(isKeyword);
}

const hasHeight = ({ hill }, heightM) => Math.abs(hill?.heightM - heightM) <= HEIGHT_TOLERANCE_M;

function selectInArea(choices, area) {
  const inside = choices.filter(({ hill }) => hill && area.contains(hill));
  const isNear = ({ hill }) =>
    hill && area.center && getDistanceM(area.center, hill) <= MAX_DISTANCE_FROM_PLACE_M;
  return inside.length > 0 ? inside : choices.filter(isNear);
}

// Hills are offered highest first.
const SELECTORS_BY_TYPE = {
  first: (choices) => choices.slice(0, 1),
  highest: (choices) => choices.slice(0, 1),
  higher: (choices) => choices.slice(0, 1),
  biggest: (choices) => choices.slice(0, 1),
  last: (choices) => choices.slice(-1),
  lowest: (choices) => choices.slice(-1),
  lower: (choices) => choices.slice(-1),
  ordinal: (choices, position) => choices.slice(position - 1, position),
  number: (choices, number) =>
    choices.filter((choice, index) => index + 1 === number || hasHeight(choice, number)),
  heightBound: (choices, { min }) => choices.filter((choice) => hasHeight(choice, min)),
  list: (choices, listId) => choices.filter(({ hill }) => hill?.listIds.includes(listId)),
  area: selectInArea,
};

function narrowChoices(choices, { type, value, text }) {
  const selected = SELECTORS_BY_TYPE[type]?.(choices, value) ?? [];
  return selected.length > 0 ? selected : choices.filter((choice) => hasKeywords(choice, text));
}

/** The choices that a reply such as "eskdale", "the higher one" or "both" leaves. None if it is a new question. */
export function matchChoices(text, tokens, choices) {
  const exact = choices.filter(({ label }) => normalizeText(label) === normalizeText(text));
  if (exact.length > 0) {
    return exact.slice(0, 1);
  }
  const isQuestion = tokens.some(({ clause }) => clause.kind === 'question');
  if (isQuestion || hasToken(tokens, ['which', 'count', 'how', 'haveI', 'plural'])) {
    return [];
  }
  // "The one above Buttermere" gives a place, and not an order.
  const filterTokens = omitTokens(tokens, ['near', 'hillNoun']).filter(
    (token) => !isOptionalTerm(token.type) && token.text !== 'above',
  );
  return filterTokens.length > 0 || hasToken(tokens, ['both', 'all'])
    ? filterTokens.reduce(narrowChoices, choices)
    : [];
}
