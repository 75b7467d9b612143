import guideWords from '../../../assets/guideWords.json';
import { groupBy } from '../../../common/arrays';
import { normalizeText } from '../../../common/format/text';
import { createLazyIndex } from '../../../common/lazyIndex';
import { findHillsByName } from '../../../hills/services/hillSearch';
import { getHill, HILL_LISTS } from '../../../hills/services/hillTable';
import { collectAreaNames, listAreaEntries } from './areas';
import { EMERGENCY_TERMS } from './emergencyTerms';
import { FILLER_PHRASES } from './fillers';
import { FIRST_NAME_PHRASES } from './firstNames';
import { GUIDE_TERMS } from './guideTerms';
import { HILL_TERMS } from './hillTerms';
import { LOG_TERMS } from './logTerms';
import { HILL_GROUPS, HILL_NICKNAMES, LIST_NICKNAMES } from './nicknames';
import { expandPhrases } from './phrases';
import { PLAN_TERMS } from './planTerms';
import { QUESTION_TERMS, VALUE_PHRASES } from './questionTerms';
import { toStandardWord } from './standardWords';
import { UNSUPPORTED_TOPICS } from './unsupportedTopics';
import { WEAK_TERMS } from './weakTerms';
import { WEATHER_TERMS } from './weatherTerms';

/**
 * Each key names the terms, separated by spaces, that its phrase patterns stand for.
 * @typedef {Object<string, string>} TermTable
 */

const TERM_TABLES = [
  WEAK_TERMS,
  QUESTION_TERMS,
  HILL_TERMS,
  LOG_TERMS,
  PLAN_TERMS,
  WEATHER_TERMS,
  GUIDE_TERMS,
  EMERGENCY_TERMS,
];

function createListEntries({ id, name, memberName }) {
  const token = { type: 'list', value: id };
  const singular = normalizeText(memberName.replace('&', 'and'));
  // "Dodd" is a hill, and "a Dodd" a member of the list.
  const isHillName = findHillsByName(memberName).length > 1;
  return [
    [isHillName ? `a ${singular}` : singular, [token]],
    [LIST_NICKNAMES[id] ?? '', [token]],
    [normalizeText(name.replace('&', 'and')), [token, { type: 'plural' }]],
  ];
}

/** Each entry is phrase patterns with their tokens. A later entry overrides an earlier one. */
function listEntries(areaNames) {
  return [
    ...listAreaEntries(areaNames).map(([phrases, value]) => [phrases, [{ type: 'area', value }]]),
    ...HILL_LISTS.flatMap(createListEntries),
    [FIRST_NAME_PHRASES, [{ type: 'topic', value: 'otherPerson' }]],
    [FILLER_PHRASES, []],
    ...Object.entries(UNSUPPORTED_TOPICS).map(([value, { phrases }]) => [
      phrases,
      [{ type: 'topic', value }],
    ]),
    ...TERM_TABLES.flatMap(Object.entries).map(([terms, phrases]) => [
      phrases,
      terms.split(' ').map((type) => ({ type })),
    ]),
    ...VALUE_PHRASES.map(([type, value, phrases]) => [phrases, [{ type, value }]]),
    ...Object.entries(HILL_NICKNAMES).map(([name, phrases]) => [
      phrases,
      [{ type: 'hill', value: { hills: findHillsByName(name) } }],
    ]),
    ...HILL_GROUPS.map(({ phrases, hillIds }) => [
      phrases,
      [{ type: 'hill', value: { hills: hillIds.map(getHill), isResolved: true } }],
    ]),
  ];
}

function* buildLexicon() {
  const areaNames = yield* collectAreaNames();
  const tokensByPhrase = new Map();
  const words = new Set();
  for (const [patterns, tokens] of listEntries(areaNames)) {
    for (const phrase of expandPhrases(patterns)) {
      const phraseWords = phrase.split(' ').map(toStandardWord);
      phraseWords.forEach((word) => words.add(word));
      tokensByPhrase.set(phraseWords.join(' '), tokens);
    }
    yield;
  }
  return { tokensByPhrase, words, wordsByLength: groupBy(words, (word) => word.length) };
}

const lexicon = createLazyIndex(buildLexicon);

export const getLexicon = lexicon.getIndex;
export const prepareLexicon = lexicon.prepareIndex;

/** Lower for a more frequent English word, and Infinity for a word that is not in the list. */
export function getWordRank(word) {
  const offset = guideWords.commonWords.indexOf(` ${word} `);
  return offset < 0 ? Infinity : offset;
}

export const isCommonWord = (word) => getWordRank(word) < Infinity;
