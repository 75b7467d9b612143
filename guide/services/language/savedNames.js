import { normalizeText } from '../../../common/format/text';
import { GEAR_CATEGORIES } from '../../../gear/services/categories';
import { gearLists } from '../../../gear/services/collections';
import { countEdits } from '../../../hills/services/hillSearch';
import { routes } from '../../../routes/services/collections';
import { getLexicon, isCommonWord } from '../vocabulary/lexicon';
import { toStandardWord } from '../vocabulary/standardWords';

const NAMED_ROUTE_PATTERN =
  /^(?:ring of (\w+)|(.+) (?:loop|horseshoe|round|circuit|circular|traverse|ridge|edge|way|skyline|arete|track))$/;
const MIN_APPROXIMATE_NAME_LENGTH = 10;
const ROUTE_NOUNS = ['route', 'walk', 'loop', 'round', 'circuit'];
const GEAR_NOUNS = ['kit', 'gear', 'pack', 'list', 'bag', 'rucksack', 'sack', 'setup'];
const GEAR_QUESTION_PATTERN =
  /\b(weigh|wieg|heav|light(er|est)|kit|gear|pack|rucksack|backpack|carry|grams|ounces|\w+ list\b)/;
// A list may be named after an activity, as in "where can I wild camp?".
const ACTIVITY_PATTERN = /\b(where|near|spots?|places?|legal|allowed|(can|could|may|did) (i|we))\b/;
const NAME_TYPES = ['hill', 'area', 'topic'];

const wordsByRecord = new WeakMap();

function getNameWords(record) {
  if (!wordsByRecord.has(record)) {
    wordsByRecord.set(record, normalizeText(record.name).split(' '));
  }
  return wordsByRecord.get(record);
}

/** False for a word that has a meaning of its own in questions. */
export function isNameWord(word) {
  const tokens = getLexicon().tokensByPhrase.get(word);
  return tokens ? NAME_TYPES.includes(tokens[0]?.type) : !/^\d/.test(word);
}

const isTopicWord = (word) => getLexicon().tokensByPhrase.get(word)?.[0]?.type === 'topic';

const removeInflection = (word) => word.replace(/(...)(ing|s)$/, '$1');
const hasSameStem = (typedWord, word) => removeInflection(typedWord) === removeInflection(word);

function isSimilarWord(typedWord, word) {
  const maxEdits = word.length > 5 && typedWord.slice(0, 3) === word.slice(0, 3) ? 2 : 1;
  return (
    hasSameStem(typedWord, word) ||
    (word.length > 3 && typedWord[0] === word[0] && countEdits(typedWord, word) <= maxEdits)
  );
}

/** Compares names without their spaces. One of three words or more may have two typos. */
const isSimilarName = (typedName, name, allowsTypos) =>
  typedName === name ||
  (allowsTypos &&
    name.length >= MIN_APPROXIMATE_NAME_LENGTH &&
    Math.abs(name.length - typedName.length) <= 1 &&
    typedName[0] === name[0] &&
    countEdits(typedName, name) <= 2);

/** Records whose name has every typed word. Whole names beat partial ones. */
function findByName(records, typedWords) {
  // A single misspelt word is more likely the hill that a route is named after.
  const allowsTypos = typedWords.length > 1;
  const isSameWord = allowsTypos ? isSimilarWord : hasSameStem;
  const isWholeName = (record) =>
    [typedWords, typedWords.map(toStandardWord)].some((words) =>
      isSimilarName(
        words.join(''),
        getNameWords(record).join(''),
        typedWords.length > 2 && typedWords.length === getNameWords(record).length,
      ),
    );
  const hasEveryWord = (record) =>
    typedWords.every((typedWord) =>
      getNameWords(record).some(
        (word) => isSameWord(typedWord, word) || toStandardWord(typedWord) === toStandardWord(word),
      ),
    );
  const matches = records.filter((record) => isWholeName(record) || hasEveryWord(record));
  const wholeMatches = matches.filter(
    (record) => isWholeName(record) || getNameWords(record).length === typedWords.length,
  );
  return {
    records: wholeMatches.length > 0 ? wholeMatches : matches,
    isWhole: wholeMatches.length > 0,
  };
}

function findNamedRecords(records, { typedWords, words }, nouns) {
  const hasNoun = words.length > 1 && nouns.includes(words.at(-1));
  const isDistinctive = isNameWord(words[0]) && (hasNoun || words.every(isNameWord));
  const match = findByName(records, typedWords);
  if (match.records.length > 0) {
    return isDistinctive || (match.isWhole && words.length > 1) ? match.records : [];
  }
  return hasNoun && isDistinctive ? findByName(records, typedWords.slice(0, -1)).records : [];
}

/** A saved route, or with no `routes` a phrase that can only be the name of an unsaved one. */
export function matchRoute(span, database) {
  // A route's default name is its hills joined by "and". Those words are read as the hills.
  const isHillList = span.words.includes('and') && !ROUTE_NOUNS.includes(span.words.at(-1));
  const matches = isHillList ? [] : findNamedRecords(database.list(routes), span, ROUTE_NOUNS);
  const tokens = [{ type: 'namedRoute', value: matches }];
  if (matches.length > 0) {
    return { tokens, cost: 1.9 };
  }
  if (
    span.previousWord === 'my' &&
    span.words.at(-1) === 'route' &&
    span.words.slice(0, -1).every(isNameWord)
  ) {
    // Costs more than any reading in which every word is known.
    return { tokens, cost: span.words.length * 2 };
  }
  const [, ringName, name = ringName] = NAMED_ROUTE_PATTERN.exec(span.words.join(' ')) ?? [];
  const isUnsavedName = name?.split(' ').every((word) => isNameWord(word) && !isTopicWord(word));
  return isUnsavedName ? { tokens, cost: 1.95 } : null;
}

/** The words after "my", as the name of a gear list or item that is not stored. */
function matchUnsavedGear(words) {
  const nameWords = words.filter((word) => !GEAR_NOUNS.includes(word));
  const isListName = GEAR_NOUNS.includes(words.at(-1));
  const tokens = [{ type: isListName ? 'gearList' : 'gearItem', value: [] }];
  const isName =
    nameWords[0] === words[0] &&
    nameWords.every((word) => isNameWord(word) && (isListName || isCommonWord(word)));
  return isName ? { tokens, cost: 1.96 } : null;
}

/** Gear names are everyday words, so they are matched only in a question on gear. */
export const isGearQuestion = (sentenceText, database) =>
  GEAR_QUESTION_PATTERN.test(sentenceText) ||
  database
    .list(gearLists)
    .some(
      (list) =>
        sentenceText.includes(
          `${getNameWords(list).length > 1 ? '' : 'my '}${getNameWords(list).join(' ')}`,
        ) && !ACTIVITY_PATTERN.test(sentenceText),
    );

/** A gear list, category or item. */
export function matchGear(span, database) {
  const lists = database.list(gearLists);
  const text = span.words.join(' ');
  const readings = [
    ['gearList', findNamedRecords(lists, span, GEAR_NOUNS)],
    [
      'gearCategory',
      GEAR_CATEGORIES.filter(({ id }) =>
        [id, `${id} system`].includes(text.replace('clothes', 'clothing')),
      ),
    ],
    [
      'gearItem',
      findNamedRecords(
        lists.flatMap((list) => list.items),
        span,
        [],
      ),
    ],
  ];
  const [type, value] = readings.find(([, records]) => records.length > 0) ?? [];
  if (type) {
    return { tokens: [{ type, value }], cost: 0.95 };
  }
  const isOpeningListName = !span.previousWord && GEAR_NOUNS.includes(span.words.at(-1));
  return ['my', 'a', 'an'].includes(span.previousWord) || isOpeningListName
    ? matchUnsavedGear(span.words)
    : null;
}
