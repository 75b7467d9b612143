import { findTown, findUplandPlace } from '../vocabulary/areas';
import { getLexicon, isCommonWord } from '../vocabulary/lexicon';
import { matchHillFilters } from './hillFilterPhrases';
import { matchApproximateHill, matchExactHill, matchPossessiveHill } from './hillMatcher';
import { matchPeriods } from './periodMatcher';
import { matchQuantities } from './quantities';
import { isGearQuestion, isNameWord, matchGear, matchRoute } from './savedNames';
import { correctWord } from './spelling';
import { splitSentence } from './words';

/**
 * @typedef {object} Token
 * @property {string} type a term of the vocabulary, a kind of value such as 'hill', or 'unknown'
 * @property {*} [value]
 * @property {string} [text] the typed words
 * @property {number} [start] index of the first word
 * @property {number} [end] index after the last word
 * @property {string} [previousWord]
 * @property {object} [clause]
 */

const MAX_PHRASE_WORD_COUNT = 8;
const MAX_NAME_WORD_COUNT = 5;
const MAX_CORRECTED_WORD_COUNT = 6;
const UNKNOWN_WORD_COST = 10;
const CORRECTION_COST = 0.5;
const WORDS_BEFORE_SMALL_PLACES = ['near', 'around', 'round', 'from', 'in', 'to', 'of', 'at', 'by'];
const WORDS_BEFORE_TOWNS = [...WORDS_BEFORE_SMALL_PLACES, 'for'];
const NON_NAME_EDGE_PATTERN =
  /^(is|of|on|in|up|to|for|the|and|or|i|at|it|my|me|do|did|was|are|than|near|from|high|done|have|vs)$/;

function matchPhrase({ words, isInOneClause, isInOnePart }) {
  const phraseTokens = isInOnePart && getLexicon().tokensByPhrase.get(words.join(' '));
  // "I have no idea where I am" looks like a statement and a question, but is one emergency.
  const tokens = (isInOneClause || phraseTokens?.[0]?.type === 'emergency') && phraseTokens;
  // On a tie, words are read as part of a meaningful phrase and not as fillers.
  return tokens && { tokens, cost: tokens.length > 0 ? 1 - words.length ** 2 / 1000 : 1 };
}

function matchTown({ typedWords, words, previousWord }) {
  const isPlausible =
    words.some(isNameWord) &&
    (WORDS_BEFORE_TOWNS.includes(previousWord) || words.length > 1 || !isCommonWord(words[0]));
  const town = isPlausible && findTown(typedWords.join(' '));
  return town && { tokens: [{ type: 'area', value: town }], cost: 1.2 };
}

/** A small place may be named like a hill or a typo, so it needs a preposition and costs more. */
function matchUplandPlace({ typedWords, words, previousWord }) {
  const isPlausible =
    words.some(isNameWord) &&
    WORDS_BEFORE_SMALL_PLACES.includes(previousWord) &&
    !words.every(isCommonWord);
  const place = isPlausible && findUplandPlace(typedWords.join(' '));
  return place && { tokens: [{ type: 'area', value: place }], cost: 1.45 };
}

function getSpan({ words, typedWords, clauses }, start, end) {
  return {
    words: words.slice(start, end),
    typedWords: typedWords.slice(start, end),
    previousWord: words[start - 1],
    isInOneClause: clauses[start] === clauses[end - 1],
    isInOnePart: clauses[start].partIndex === clauses[end - 1].partIndex,
  };
}

/** Calls `matchSpan` on each run of up to `maxWordCount` words, and adds the run to its result. */
function matchSpans(sentence, maxWordCount, matchSpan) {
  const matches = [];
  const wordCount = sentence.words.length;
  for (let start = 0; start < wordCount; start += 1) {
    for (let end = start + 1; end <= Math.min(start + maxWordCount, wordCount); end += 1) {
      const match = matchSpan(getSpan(sentence, start, end), start, end);
      if (match) {
        matches.push({ ...match, start, end });
      }
    }
  }
  return matches;
}

/** "Dying" is harmless inside "dying to", even where "to" also starts another phrase. */
function removeHarmlessEmergencies(matches) {
  const harmlessMatches = matches.filter(({ tokens }) => tokens[0]?.type === 'unknown');
  const isHarmless = ({ start, end }) =>
    harmlessMatches.some((match) => match.start <= start && end <= match.end);
  return matches.filter((match) => match.tokens[0]?.type !== 'emergency' || !isHarmless(match));
}

function matchVocabulary(sentence, { today, previousIntent }) {
  const followsForecast = previousIntent?.startsWith('forecast');
  const { words, typedWords, clauses } = sentence;
  const sentenceText = words.join(' ');
  const periodOptions = {
    today,
    isComparison: /\b(compar|difference)/.test(sentenceText),
    isCumulative: /\b(had|total|tally|count|progress|was i (on|at))\b/.test(sentenceText),
    isRunningTotal:
      /\b(by|had|ahead|behind|more|fewer|less|better|compar\w*|versus|against|than|many|much|far|on this|same)\b/.test(
        sentenceText,
      ),
    hasThisPeriod: /\bthis (week|month|year)/.test(sentenceText),
  };
  const valueMatches = words.flatMap((word, start) => {
    const text = words.slice(start).join(' ');
    // "Morning, how high is…" opens with a greeting.
    const isGreeting =
      start === 0 &&
      clauses[0] !== clauses[1] &&
      /^(morning|afternoon|evening)\b/.test(text) &&
      (words.length > 1 || !followsForecast);
    const results = isGreeting
      ? [{ wordCount: 1, value: [] }]
      : [
          ...matchPeriods(text, periodOptions),
          ...matchQuantities(text),
          ...matchHillFilters(typedWords.slice(start).join(' ')),
        ];
    return results.map(({ wordCount, value }) => ({
      tokens: value,
      cost: 0.98 - wordCount / 100,
      start,
      end: start + wordCount,
    }));
  });
  const phraseMatches = matchSpans(sentence, MAX_PHRASE_WORD_COUNT, matchPhrase);
  return [...valueMatches, ...removeHarmlessEmergencies(phraseMatches)];
}

function matchNames(sentence, { database, previousIntent }) {
  const isAboutGear =
    previousIntent === 'gear' || isGearQuestion(sentence.typedWords.join(' '), database);
  return [
    ...matchSpans(sentence, MAX_PHRASE_WORD_COUNT, (span) => matchExactHill(span.typedWords)),
    ...matchSpans(sentence, MAX_PHRASE_WORD_COUNT, (span) => matchRoute(span, database)),
    ...matchSpans(
      sentence,
      MAX_NAME_WORD_COUNT,
      (span) => isAboutGear && matchGear(span, database),
    ),
    ...matchSpans(sentence, MAX_NAME_WORD_COUNT, (span) => matchPossessiveHill(span.typedWords)),
    ...matchSpans(sentence, 3, (span) => matchTown(span) || matchUplandPlace(span)),
  ];
}

const selectIndexesInSpan = (indexes, { start, end }) =>
  indexes.filter((index) => index >= start && index < end);

function matchMisspeltWords(sentence, unknownIndexes, options) {
  const words = sentence.words.map((word, index) =>
    unknownIndexes.includes(index) ? correctWord(sentence.words, index) : word,
  );
  return matchVocabulary({ ...sentence, words }, options).map((match) => ({
    ...match,
    cost: match.cost + CORRECTION_COST * selectIndexesInSpan(unknownIndexes, match).length,
  }));
}

const mayBeHillName = (typedWords) =>
  ![typedWords[0], typedWords.at(-1)].some((word) => NON_NAME_EDGE_PATTERN.test(word)) &&
  typedWords.at(-1).length > 1 &&
  !/\d/.test(typedWords.join(''));

function matchMisspeltHills(sentence, unknownIndexes, exactMatches) {
  const hillIndexes = exactMatches
    .filter(({ tokens }) => tokens[0]?.type === 'hill')
    .map(({ start }) => start);
  return matchSpans(sentence, MAX_NAME_WORD_COUNT, ({ typedWords }, start, end) => {
    const unknownWords = selectIndexesInSpan(unknownIndexes, { start, end }).map(
      (index) => sentence.words[index],
    );
    // "Depth Cairngorm" is a real word beside a real name, and not a typo of Derry Cairngorm.
    const isWordBesideName =
      selectIndexesInSpan(hillIndexes, { start, end }).length > 0 &&
      unknownWords.every(isCommonWord);
    return (
      unknownWords.length > 0 &&
      !isWordBesideName &&
      mayBeHillName(typedWords) &&
      matchApproximateHill(typedWords)
    );
  });
}

/** The cheapest run of matches that covers every word. A word with no match is 'unknown'. */
function selectMatches(matches, wordCount) {
  const paths = [{ cost: 0, matches: [] }];
  for (let end = 1; end <= wordCount; end += 1) {
    const getPathCost = (match) => paths[match.start].cost + match.cost;
    const unknown = { tokens: [{ type: 'unknown' }], cost: UNKNOWN_WORD_COST, start: end - 1, end };
    const best = matches
      .filter((match) => match.end === end)
      .reduce(
        (cheapest, match) => (getPathCost(match) < getPathCost(cheapest) ? match : cheapest),
        unknown,
      );
    paths.push({ cost: getPathCost(best), matches: [...paths[best.start].matches, best] });
  }
  return paths[wordCount].matches;
}

/** Rare words first, since those are the likely typos. */
function listUnknownIndexes(matches, words) {
  return matches
    .filter(({ tokens }) => tokens[0]?.type === 'unknown')
    .map(({ start }) => ({ start, isCommon: isCommonWord(words[start]) }))
    .sort((a, b) => a.isCommon - b.isCommon)
    .slice(0, MAX_CORRECTED_WORD_COUNT)
    .map(({ start }) => start);
}

/** @returns {Token[]} every word of `text` but the fillers */
export function tokenize(text, options) {
  const sentence = splitSentence(text);
  const { words, typedWords, clauses } = sentence;
  const matches = [...matchVocabulary(sentence, options), ...matchNames(sentence, options)];
  const exactMatches = selectMatches(matches, words.length);
  const unknownIndexes = listUnknownIndexes(exactMatches, words);
  if (unknownIndexes.length > 0) {
    matches.push(
      ...matchMisspeltWords(sentence, unknownIndexes, options),
      ...matchMisspeltHills(sentence, unknownIndexes, exactMatches),
    );
  }
  return selectMatches(matches, words.length).flatMap(({ tokens, start, end }) =>
    tokens.map((token) => ({
      ...token,
      start,
      end,
      text: typedWords.slice(start, end).join(' '),
      previousWord: words[start - 1],
      clause: clauses[start],
    })),
  );
}
