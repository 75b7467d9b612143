import { distance as getEditDistance } from 'fastest-levenshtein';
import table from '../../assets/hills.json';
import { createLazyIndex } from '../../common/lazyIndex';
import { toNameKey } from './hillNames';
import { getHillByRank } from './hillTable';

// The index is one string with a line of "|key|key|" for each hill, best known first, so a search
// is a few native indexOf scans and there is no index to build at run time.
const MAX_QUERY_LENGTH = 100;
const MAX_SPELLING_CANDIDATE_COUNT = 100;
const MAX_CORRECTED_QUERIES = 24;
const MAX_EDITS = 3;
// English and Gaelic forms that are too far apart to pass as typos.
const EQUIVALENT_WORDS = new Map([
  ['ben', 'beinn'],
  ['beinn', 'ben'],
  ['more', 'mhor'],
  ['saint', 'st'],
]);

let indexes;
const wordListsByLength = new Map();

const removeSpaces = (text) => text.replaceAll(' ', '');

function getIndexes() {
  indexes ??= {
    spaced: { text: table.nameKeys, lineEnds: [] },
    unspaced: { text: removeSpaces(table.nameKeys), lineEnds: [] },
  };
  return indexes;
}

function findRankAtOffset({ text, lineEnds }, offset) {
  // Line ends are found only as far as a match needs, and well-known hills come first.
  let lineEnd = lineEnds.at(-1) ?? -1;
  while (lineEnd < offset) {
    lineEnd = text.indexOf('\n', lineEnd + 1);
    lineEnds.push(lineEnd);
  }
  let low = 0;
  let high = lineEnds.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lineEnds[middle] < offset) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function* findRanks(index, pattern) {
  let offset = index.text.indexOf(pattern);
  while (offset >= 0) {
    const rank = findRankAtOffset(index, offset);
    yield rank;
    offset = index.text.indexOf(pattern, index.lineEnds[rank]);
  }
}

const findRanksByWholeName = (key) => findRanks(getIndexes().unspaced, `|${removeSpaces(key)}|`);
const findRanksByNamePrefix = (key) => findRanks(getIndexes().unspaced, `|${removeSpaces(key)}`);

function* findRanksByWordPrefixes(key) {
  const { spaced } = getIndexes();
  const words = key.split(' ').sort((a, b) => b.length - a.length);
  for (const rank of findRanks(spaced, words[0])) {
    const line = spaced.text.slice(spaced.lineEnds[rank - 1] ?? 0, spaced.lineEnds[rank]);
    if (words.every((word) => line.includes(` ${word}`) || line.includes(`|${word}`))) {
      yield rank;
    }
  }
}

function getWordsOfLength(length) {
  if (!wordListsByLength.has(length)) {
    wordListsByLength.set(length, table.wordsByLength[length]?.split(' ') ?? []);
  }
  return wordListsByLength.get(length);
}

const sortLetters = (word) => [...word].sort().join('');

/** Levenshtein distance, except that two swapped letters count as one edit. */
export function countEdits(typedWord, word) {
  const editCount = getEditDistance(typedWord, word);
  return editCount === 2 && sortLetters(typedWord) === sortLetters(word) ? 1 : editCount;
}

function findCorrections(typedWord) {
  const corrections = [{ key: typedWord, editCount: 0 }];
  if (EQUIVALENT_WORDS.has(typedWord)) {
    corrections.push({ key: EQUIVALENT_WORDS.get(typedWord), editCount: 1 });
  }
  const maxEdits = typedWord.length > 5 ? 2 : 1;
  const firstLetter = typedWord[0];
  const ending = typedWord.slice(-2);
  for (
    let length = typedWord.length - maxEdits;
    length <= typedWord.length + maxEdits;
    length += 1
  ) {
    // A typo rarely changes both ends of a word, and this filter costs less than the edit distance.
    getWordsOfLength(length)
      .filter((word) => word[0] === firstLetter || word.endsWith(ending))
      .map((word) => ({ key: word, editCount: countEdits(typedWord, word) }))
      .filter(({ editCount }) => editCount > 0 && editCount <= maxEdits)
      .forEach((correction) => corrections.push(correction));
  }
  return corrections.sort((a, b) => a.editCount - b.editCount);
}

/** Spellings of the query that occur in some name, fewest edits first. */
function listCorrectedQueries(key) {
  const { unspaced } = getIndexes();
  let queries = [{ key: '', editCount: 0 }];
  for (const corrections of key.split(' ').map(findCorrections)) {
    queries = queries
      .flatMap((query) =>
        corrections.map((word) => ({
          key: `${query.key} ${word.key}`.trim(),
          editCount: query.editCount + word.editCount,
        })),
      )
      .filter((query) => query.editCount <= MAX_EDITS)
      .sort((a, b) => a.editCount - b.editCount)
      .slice(0, MAX_SPELLING_CANDIDATE_COUNT)
      .filter((query) => unspaced.text.includes(removeSpaces(query.key)));
  }
  return queries.filter((query) => query.editCount > 0).slice(0, MAX_CORRECTED_QUERIES);
}

// A match's score is its rank times its penalty, and the lowest comes first. So a famous hill that
// nearly matches can lead an obscure one that matches exactly.
const MATCHERS = [
  { findMatches: findRanksByWholeName, penalty: 1 },
  { findMatches: findRanksByNamePrefix, penalty: 12 },
  { findMatches: findRanksByWordPrefixes, penalty: 30 },
];
const PENALTY_PER_EDIT = 40;
const RANK_OFFSET = 100;

/** Hills whose names match the typed text, tolerating case, accents, spacing and typos. */
export function searchHills(text, { maxCount = 30, filter } = {}) {
  const typedKey = toNameKey(text.slice(0, MAX_QUERY_LENGTH));
  if (!typedKey) {
    return [];
  }
  const scoresByRank = new Map();

  function collectMatches({ key, editCount }) {
    for (const { findMatches, penalty } of MATCHERS) {
      let matchCount = 0;
      for (const rank of findMatches(key)) {
        if (!filter || filter(getHillByRank(rank))) {
          const score = (rank + RANK_OFFSET) * penalty * PENALTY_PER_EDIT ** editCount;
          scoresByRank.set(rank, Math.min(score, scoresByRank.get(rank) ?? Infinity));
          matchCount += 1;
        }
        if (matchCount === maxCount) {
          break;
        }
      }
    }
  }

  collectMatches({ key: typedKey, editCount: 0 });
  const hasWellKnownMatch = Math.min(...scoresByRank.values()) < RANK_OFFSET * PENALTY_PER_EDIT;
  if (!hasWellKnownMatch && scoresByRank.size < maxCount) {
    listCorrectedQueries(typedKey).forEach(collectMatches);
  }
  return [...scoresByRank]
    .sort((a, b) => a[1] - b[1])
    .slice(0, maxCount)
    .map(([rank]) => getHillByRank(rank));
}

// A log import looks up thousands of whole names, so they get a hash index.
function* buildNameIndex() {
  const ranksByName = new Map();
  const lines = getIndexes().unspaced.text.trimEnd().split('\n');
  for (let rank = 0; rank < lines.length; rank += 1) {
    for (const key of new Set(lines[rank].slice(1, -1).split('|'))) {
      ranksByName.set(key, (ranksByName.get(key) ?? []).concat(rank));
    }
    yield;
  }
  return ranksByName;
}

const nameIndex = createLazyIndex(buildNameIndex);

export const prepareNameIndex = nameIndex.prepareIndex;

/** Every hill with exactly this name or alternative name, ignoring case, accents and spacing. */
export function findHillsByName(name) {
  return (nameIndex.getIndex().get(removeSpaces(toNameKey(name))) ?? []).map(getHillByRank);
}
