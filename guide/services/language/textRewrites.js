import { toStandardWord } from '../vocabulary/standardWords';
import { HOMOPHONE_REPLACEMENTS } from './homophones';

export const CLAUSE_BREAK = '|';
const SMALL_NUMBER = 'one|two|three|four|five|six|seven|eight|nine';
const SMALL_ORDINAL = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth';

const parseSmallNumber = (word) =>
  ['a', 'one', 'first'].includes(word) ? 1 : parseInt(toStandardWord(word), 10);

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

const REPLACEMENTS = [
  [/ ['’‘]([0-3]\d)\b/g, ' 20$1'],
  [/\b(ascent|climb|distance|route|walk|hill|munro|day)['’]s\b/g, '$1'],
  [/[\u0300-\u036f'’‘`]/g, ''],
  [/\b1:(25|50)(k|[, ]?000)?\b|\b(25|50)k(?= (map|sheet|os))/g, ' mapscale '],
  [/(\d),(\d{3})(?!\d)/g, '$1$2'],
  [/\b(\d{1,2})[-.](\d{1,2})[-.](\d{4}|\d\d)\b(?!-)/g, '$1/$2/$3'],
  [/(^|[^\d-])(\d+) ?[-–] ?(\d+)(?![\d-])/g, '$1$2 to $3'],
  [/(?:#|\bno\.? ?|\bnumber )(\d+)\b/g, '$1th'],
  [/(\d ?[a-z]{0,2})\+/g, '$1 or more '],
  [/\b(co|st|mt|no(?=\. of))\. /g, '$1 '],
  [/\b(how (?:high|tall|far|long|many|much|heavy|windy|cold|big))s\b/g, '$1 is'],
  [/\bcairngorm(?= (munro|corbett|hill|mountain)s)/g, 'cairngorms'],
  [/\bquestion mark\b/g, '?'],
  [/\b(full stop|comma)\b/g, ','],
  [/([a-z])\1{2,}\b/g, '$1'],
  [/\b(to?m\w*w|\w+day|sat|sun) am\b(?! i\b)/g, '$1 morning'],
  [/\b(to?m\w*w|\w+day|sat|sun|this) pm\b/g, '$1 afternoon'],
  [/\b(three|four) thousands\b/g, (match, count) => `${parseSmallNumber(count)}000s`],
  [/^mean |\b(?:my|the) mean /g, 'average '],
  [/\bthe hundred and\b/g, 'the one hundred and'],
  [
    /\b(last|this|in the|during the|next) fall\b|\bfall(?= (of )?20\d\d)/g,
    (match, word = '') => `${word} autumn`,
  ],
  ...HOMOPHONE_REPLACEMENTS,
  [/\bkm ?\/ ?h(r|our)?\b/g, 'kph'],
  [
    /\b(first|second|third|fourth|final|last) quarter(?= of)/g,
    (match, ordinal) => `q${parseSmallNumber(ordinal) || 4}`,
  ],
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
  [/ (rather than|instead of|not) (in )?(feet|metres|meters|miles|km)\b/g, ''],
  [/^(does )?any(one|body) know\b|^(can|could) (someone|anyone|somebody)\b/, 'can you tell me'],
  [
    /\bthe ((?:far |north )?(?:northern|southern|eastern|western|central))(?: ones)?(?=\W*$)/,
    'the $1 fells',
  ],
  [
    /(\w+ \w+)(?:[,.] | - |,? (?=i mean))(?:(?:no,|no wait|no sorry|sorry|actually|i meant?|make that|or rather|scratch that)[, ]+)+(?=(?:\w+ ?){1,3}(?:[,?.]|$))/,
    '$1 correction ',
  ],
  [/ with at least (one|1|a) (hill|ascent|walk|summit)\b/g, ''],
  [/\b(northern|southern|eastern|western|central) book\b/g, '$1 fells'],
  [/\b(small|wee|little) (easy|gentle)\b/g, '$2 $1'],
  [
    /^how many ((?:ben|beinn|carn|geal|meall|sgurr|stob|red|high) \w+)s are there\W*$/,
    'how many hills are called $1',
  ],
  [/\bbreak (.+?) down\b/g, 'break down $1'],
  [/%/g, ' percent '],
  [/[&+]/g, ' and '],
  [/>=?/g, ' over '],
  [/<=?/g, ' under '],
  [/@/g, ' at '],
  [
    new RegExp(`\\b(a|${SMALL_NUMBER})[ -](hundred|thousand)(th)?\\b`, 'g'),
    (match, count, scale, suffix = '') =>
      `${parseSmallNumber(count) * (scale === 'hundred' ? 100 : 1000)}${suffix}`,
  ],
  [
    new RegExp(
      `\\b((?:twen|thir|for|fif|six|seven|eigh|nine)ty)[ -](?:(${SMALL_NUMBER})|(${SMALL_ORDINAL}))\\b`,
      'g',
    ),
    (match, tens, units, ordinal) =>
      `${parseSmallNumber(tens) + parseSmallNumber(units ?? ordinal)}${ordinal ? 'th' : ''}`,
  ],
  [
    /\b([1-9])00 and (\d\d?|(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ieth))(th)?\b/g,
    (match, hundreds, rest, suffix = '') =>
      `${hundreds}${toStandardWord(rest).padStart(2, '0')}${suffix}`,
  ],
  [/\btwenty[ -](twenty|\w+teen|[2-9]\d)\b/g, (match, ending) => `20${parseSmallNumber(ending)}`],
  // A remark can follow a question with no punctuation: "what next im bored".
  [
    / (?=(because|in case|while (im|i am|we are|were) (on|in)|cos|coz|cuz|bc|cba|so (that )?(i|we) (can|know)|as (im|i am|we are)|i forgot about)\b)/g,
    ',',
  ],
  [/ (?=im (bored|knackered|skint|keen|buzzing|tired|curious|planning|thinking|trying)\b)/g, ','],
  [/[?;,\n—…]|:(?!\d)| [-–] /g, CLAUSE_BREAK],
  [/!|\.(?!\d)/g, `.${CLAUSE_BREAK}`],
];

/** Lower case with no accents or apostrophes, numbers as digits, and CLAUSE_BREAK for punctuation. */
export const rewriteText = (text) =>
  REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFD').toLowerCase(),
  );
