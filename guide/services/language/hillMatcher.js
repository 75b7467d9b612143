import { removeDuplicates } from '../../../common/arrays';
import { createLazyIndex } from '../../../common/lazyIndex';
import { listNameKeys, toNameKey } from '../../../hills/services/hillNames';
import { countEdits, findHillsByName } from '../../../hills/services/hillSearch';
import { getHillByRank } from '../../../hills/services/hillTable';
import { getLexicon, isCommonWord } from '../vocabulary/lexicon';
import { isNameWord } from './savedNames';

const FAMOUS_RANK = 150;
export const WELL_KNOWN_RANK = 2000;
/** Only this many of the best-known hills are matched approximately. */
const APPROXIMATE_HILL_COUNT = 8000;
/** A well-known name may have one more edit at each of these key lengths. */
const KEY_LENGTHS_PER_EDIT = [5, 9, 14];
const GENERIC_WORD_PATTERN = /^(ben|mount|slieve) | (fell|hill|mountain|pike|crag|crags)$/;
// Folds spellings that sound alike, so that a phonetic spelling matches the Gaelic or Welsh name.
const SOUND_REPLACEMENTS = [
  [/\b(bh?einn?|binn)\b/g, 'ben'],
  [/\bs[gck][uo]rr?\b/g, 'sgur'],
  [/\bsliabh\b/g, 'slieve'],
  [/\bmh?o+r+e?\b/g, 'mor'],
  [/sch/g, 's'],
  [/[h ]/g, ''],
  [/y/g, 'i'],
  [/k/g, 'c'],
  [/(.)\1+/g, '$1'],
];

const toSoundKey = (name) =>
  SOUND_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    name,
  );

const isDictionaryWord = (word) => getLexicon().tokensByPhrase.has(word) || isCommonWord(word);

const getBucketKey = (soundKey, length) => `${soundKey[0]}${length}`;

function listSoundEntries(hill) {
  return listNameKeys(hill).flatMap((name) => {
    const shortName = hill.rank < WELL_KNOWN_RANK ? name.replace(GENERIC_WORD_PATTERN, '') : name;
    return removeDuplicates([name, shortName]).map((variant) => ({
      key: toSoundKey(variant),
      name,
      rank: hill.rank,
      isShortened: variant !== name,
    }));
  });
}

/** Groups names by the first letter and length of their sound key. */
function* buildSoundIndex() {
  const entriesByBucket = new Map();
  for (let rank = 0; rank < APPROXIMATE_HILL_COUNT; rank += 1) {
    for (const entry of listSoundEntries(getHillByRank(rank))) {
      const bucketKey = getBucketKey(entry.key, entry.key.length);
      const entries = entriesByBucket.get(bucketKey) ?? [];
      entries.push(entry);
      entriesByBucket.set(bucketKey, entries);
    }
    yield;
  }
  return entriesByBucket;
}

const soundIndex = createLazyIndex(buildSoundIndex);

export const prepareSoundIndex = soundIndex.prepareIndex;

/** "Ben Vane" is the Munro, whose name has the space, and not also Benvane. */
function findHillsAsSpaced(name) {
  const hills = findHillsByName(name);
  const sameSpacing = hills.filter((hill) => listNameKeys(hill).includes(toNameKey(name)));
  return sameSpacing[0] === hills[0] ? sameSpacing : hills;
}

/** `cost` makes an obscure hill with an everyday name, such as Long Hill, the last reading tried. */
export function matchExactHill(typedWords) {
  const hills = findHillsAsSpaced(typedWords.join(' '));
  if (hills.length === 0) {
    return null;
  }
  const tokens = [{ type: 'hill', value: { hills } }];
  const nameWords = typedWords[0] === 'the' ? typedWords.slice(1) : typedWords;
  const articleCost = typedWords.length - nameWords.length;
  if (hills[0].rank < WELL_KNOWN_RANK) {
    return { tokens, cost: 1.1 + articleCost };
  }
  // Without its article, an obscure name such as The Hawes is more likely a village.
  if (
    typedWords.length === 1 &&
    hills[0].rank >= APPROXIMATE_HILL_COUNT &&
    hills[0].name.startsWith('The ')
  ) {
    return null;
  }
  if (!nameWords.every(isDictionaryWord)) {
    return { tokens, cost: 1.3 + articleCost };
  }
  return nameWords.length > 1 ? { tokens, cost: typedWords.length + 1 } : null;
}

/** "Scafell Pike's height", whose apostrophe has been dropped. */
export function matchPossessiveHill(typedWords) {
  const lastWord = typedWords.at(-1);
  const isPossessive =
    lastWord.endsWith('s') && !getLexicon().words.has(lastWord) && !typedWords.every(isCommonWord);
  const match = isPossessive && matchExactHill([...typedWords.slice(0, -1), lastWord.slice(0, -1)]);
  const isWellKnown = match && match.tokens[0].value.hills[0].rank < WELL_KNOWN_RANK;
  return isWellKnown && { ...match, cost: match.cost + 0.25 };
}

function getMaxEdits(keyLength, { rank, isShortened }, hasOnlyCommonWords) {
  // Real words pass only as a keyboard's correction of a famous name, such as "Ben Lawyers".
  if (hasOnlyCommonWords) {
    return rank < FAMOUS_RANK && keyLength >= 9 && !isShortened ? 1 : 0;
  }
  if (rank < WELL_KNOWN_RANK && !isShortened) {
    return KEY_LENGTHS_PER_EDIT.filter((length) => keyLength >= length).length;
  }
  return keyLength >= 8 ? 1 : 0;
}

/** A whole name with typos, spelt phonetically, or without its "Ben", "Fell" or "Hill". */
export function matchApproximateHill(typedWords) {
  const entriesByBucket = soundIndex.getIndex();
  const typedKey = toSoundKey(typedWords.join(' '));
  const hasOnlyCommonWords = typedWords.every(isCommonWord);
  if (typedKey.length < 4 || (hasOnlyCommonWords && typedWords.length === 1)) {
    return null;
  }
  // A word with a meaning of its own must really be in the name: "which hilll" is not Win Hill.
  const fixedKeys = typedWords.filter((word) => !isNameWord(word)).map(toSoundKey);
  const matches = [-2, -1, 0, 1, 2]
    .flatMap(
      (offset) => entriesByBucket.get(getBucketKey(typedKey, typedKey.length + offset)) ?? [],
    )
    .filter((entry) => fixedKeys.every((key) => entry.key.includes(key)))
    .flatMap((entry) => {
      const maxEdits = getMaxEdits(
        Math.min(typedKey.length, entry.key.length + 1),
        entry,
        hasOnlyCommonWords,
      );
      const isSimilarLength = Math.abs(entry.key.length - typedKey.length) <= maxEdits;
      const editCount = isSimilarLength ? countEdits(typedKey, entry.key) : Infinity;
      const score = editCount + (entry.rank < WELL_KNOWN_RANK ? 0 : 1.1);
      return editCount <= maxEdits ? [{ name: entry.name, score }] : [];
    });
  if (matches.length === 0) {
    return null;
  }
  const bestScore = Math.min(...matches.map(({ score }) => score));
  const hills = removeDuplicates(
    matches.filter(({ score }) => score === bestScore).flatMap(({ name }) => findHillsByName(name)),
  ).sort((a, b) => a.rank - b.rank);
  return {
    tokens: [{ type: 'hill', value: { hills, isApproximate: true } }],
    cost: 1.4 + bestScore * 0.3,
  };
}
