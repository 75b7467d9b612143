import { HOMOPHONE_REPLACEMENTS } from './homophones';
import { applyReplacements, foldText, parseSmallNumber } from './textRewrites';

const NEGATION_PATTERN = /\b(isnt|arent|wasnt|wont|havent|doesnt|dont|didnt|never|not|no)\b/;
const AFFIRMATIVES = {
  isnt: 'is',
  arent: 'are',
  wasnt: 'was',
  wont: 'will',
  havent: 'have',
  doesnt: 'does',
  didnt: 'did',
};

/** Other ways to put a yes-or-no question or a request. */
const QUESTION_FORM_REPLACEMENTS = [
  // "It won't be cloudy, will it?" asks whether it will.
  [
    /^([^.?!]+?),? ((is|was|will|does) it|is there|(have|did|am) i|(are|do) (they|you))\W*$/,
    (match, statement) =>
      NEGATION_PATTERN.test(statement) && !/\b(how|what|which|when|where)\b/.test(statement)
        ? `is it true ${statement.replace(NEGATION_PATTERN, (word) => AFFIRMATIVES[word] ?? '')}`
        : match,
  ],
  [/^(isnt|arent|wasnt|doesnt)\b/, (word) => AFFIRMATIVES[word]],
  [/^(can|could) (?!i |we |you )(.+?) be (done|climbed|walked|bagged)\b/g, '$1 i do $2'],
  [
    /^(does )?any(one|body) know\b|^(can|could) (someone|anyone|somebody)(?= (tell|list|remind)\b)/,
    'can you tell me',
  ],
];

/** Marks what the walker takes back. "Correction" becomes a token for applyCorrection. */
const CORRECTION_REPLACEMENTS = [
  [/ (rather than|instead of|not) (in )?(feet|metres|meters|miles|km)\b/g, ''],
  [
    /( \w+)(?:[,.] | - |,? (?=i mean))(?:(?:no,|no wait|no sorry|sorry|actually|i meant?|make that|or rather|scratch that)[, ]+){1,3}(?=\w+(?: \w+){0,2}(?:[,?.]|$))/,
    '$1 correction ',
  ],
];

const IDIOM_REPLACEMENTS = [
  [/^mean |\b(?:my|the) mean /g, 'average '],
  [
    /\b(last|this|in the|during the|next) fall\b|\bfall(?= (of )?20\d\d)/g,
    (match, word = '') => `${word} autumn`,
  ],
  [
    /\b(first|second|third|fourth|final|last) quarter(?= of)/g,
    (match, ordinal) => `q${parseSmallNumber(ordinal) || 4}`,
  ],
  [
    /\bthe ((?:far |north )?(?:northern|southern|eastern|western|central))(?: ones)?(?=\W*$)/,
    'the $1 fells',
  ],
  [/ with at least (one|1|a) (hill|ascent|walk|summit)\b/g, ''],
  [/\b(northern|southern|eastern|western|central) book\b/g, '$1 fells'],
  [/\b(small|wee|little) (easy|gentle)\b/g, '$2 $1'],
  [
    /^how many ((?:ben|beinn|carn|geal|meall|sgurr|stob|red|high) \w+)s are there\W*$/,
    'how many hills are called $1',
  ],
  [/\bbreak (.+?) down\b/g, 'break down $1'],
  [/^what time is it\W*$/, 'current time'],
  [
    /^(?:which|(?:were|was) there any|any) months? (?:of|in) (\d{4}) (?:did i not|(?:when|where|that) i (?:didnt|did not)) (?:get out|climb anything)\b.*/,
    'quietest month in $1',
  ],
  [/\bneither\b/g, 'not'],
  [/\bnor\b/g, 'or'],
];

/**
 * The question in wordings that the vocabulary holds. This can drop a "not", so emergencies must be
 * detected on the text as typed.
 */
export const rephraseQuestion = (text) =>
  [
    HOMOPHONE_REPLACEMENTS,
    QUESTION_FORM_REPLACEMENTS,
    CORRECTION_REPLACEMENTS,
    IDIOM_REPLACEMENTS,
  ].reduce(applyReplacements, foldText(text));
