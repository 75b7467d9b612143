import { countEdits } from '../../../hills/services/hillSearch';
import { getLexicon, getWordRank, isCommonWord } from '../vocabulary/lexicon';
import { listVariantWords, toStandardWord } from '../vocabulary/standardWords';
import { CALENDAR_WORDS } from './calendarRules';

const MIN_WORD_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_SHORT_NAME_LENGTH = 5;
const MIN_VARIANT_LENGTH = 5;
// A rank is a character offset in the word list. This is about the 6,000th word.
const MAX_FREQUENT_WORD_RANK = 44_000;
const WORDS_BEFORE_NAMES = ['in', 'near', 'around', 'at', 'up', 'has'];

const isPhrase = (word) => getLexicon().tokensByPhrase.has(word);
const isFiller = (word) => getLexicon().tokensByPhrase.get(word)?.length === 0;
const getWordType = (word) => getLexicon().tokensByPhrase.get(word)?.[0]?.type;
const isAreaName = (word) => getWordType(word) === 'area';
const isPleasantry = (word) => ['greeting', 'thanks'].includes(getWordType(word));
const hasEveryLetter = (word, otherWord) => [...otherWord].every((letter) => word.includes(letter));

const toConsonants = (word) =>
  word
    .replace(/gh|w(?=r)/g, '')
    .replace(/ph/g, 'f')
    .replace(/[aeiouy]/g, '')
    .replace(/(.)\1/g, '$1');
const soundsAlike = (typedWord, word) =>
  typedWord.length >= MIN_VARIANT_LENGTH &&
  typedWord[0] === word[0] &&
  /gh|wr|ph/.test(word) &&
  toConsonants(typedWord) === toConsonants(word);

/** Likeliest first: swapped or doubled letters, then a dropped letter, then a wrong one. */
function compareCorrections(a, b) {
  return (
    a.editCount - b.editCount ||
    b.keepsInitial - a.keepsInitial ||
    b.hasSameLetters - a.hasSameLetters ||
    b.keepsLetters - a.keepsLetters ||
    isPhrase(b.word) - isPhrase(a.word) ||
    getWordRank(a.word) - getWordRank(b.word)
  );
}

function listCorrections(typedWord) {
  const maxEdits = typedWord.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const ending = typedWord.slice(-3);
  return [-2, -1, 0, 1, 2]
    .flatMap((offset) => getLexicon().wordsByLength.get(typedWord.length + offset) ?? [])
    .concat(
      CALENDAR_WORDS,
      listVariantWords().filter((word) => word.length >= MIN_VARIANT_LENGTH),
    )
    .filter((word) => word[0] === typedWord[0] || word[0] === typedWord[1] || word.endsWith(ending))
    .map((word) => ({
      word,
      editCount: countEdits(typedWord, word),
      keepsInitial: word[0] === typedWord[0],
    }))
    .filter(
      ({ word, editCount, keepsInitial }) =>
        editCount <= (keepsInitial ? maxEdits : 1) ||
        (editCount <= maxEdits + 1 && soundsAlike(typedWord, word)),
    )
    .map((correction) => {
      const keepsLetters = hasEveryLetter(correction.word, typedWord);
      return {
        ...correction,
        keepsLetters,
        hasSameLetters: keepsLetters && hasEveryLetter(typedWord, correction.word),
      };
    })
    .sort(compareCorrections);
}

/** "Climbin" without its g, or a known word with an added s, as in "ascent's" and "suggests". */
function findInflectedWord(word) {
  const candidates = [word.replace(/in$/, 'ing'), word.replace(/([a-z]{4})s$/, '$1')];
  return candidates.find((candidate) => candidate !== word && isPhrase(candidate));
}

/**
 * The lexicon word that `words[index]` is a typo of, or the word itself. A frequent word is never
 * changed, and what may be an unknown name is never turned into a filler.
 */
function correctTypo(words, index) {
  const word = words[index];
  if (
    word.length < MIN_WORD_LENGTH ||
    /\d/.test(word) ||
    getWordRank(word) <= MAX_FREQUENT_WORD_RANK
  ) {
    return word;
  }
  const isLast = index === words.length - 1;
  const mayBeName =
    word.length > MIN_WORD_LENGTH && (isLast || WORDS_BEFORE_NAMES.includes(words[index - 1]));
  // One changed letter turns a short word into too many others.
  const allowsSubstitution = word.length > (mayBeName ? MAX_SHORT_NAME_LENGTH : MIN_WORD_LENGTH);
  const isRealWord = isCommonWord(word);
  const [best] = listCorrections(word)
    .filter((correction) => !(mayBeName && isFiller(correction.word)))
    // Every intent ignores a pleasantry, so "the col" must not become "the cool".
    .filter((correction) => !(words[index - 1] === 'the' && isPleasantry(correction.word)))
    // Two edits turn one real place into another, as with Sutherland and Sunderland.
    .filter(
      (correction) =>
        (correction.editCount === 1 && word.length > 4) ||
        correction.hasSameLetters ||
        !isAreaName(correction.word),
    )
    .filter(
      ({ word: candidate, editCount }) => editCount === 1 || getWordType(candidate) !== 'emergency',
    )
    .filter(({ keepsLetters }) => allowsSubstitution || keepsLetters)
    .filter(
      ({ hasSameLetters, keepsInitial, editCount }) =>
        !isRealWord || (hasSameLetters && keepsInitial && editCount === 1),
    );
  return best ? toStandardWord(best.word) : word;
}

export const correctWord = (words, index) =>
  findInflectedWord(words[index]) ?? correctTypo(words, index);
