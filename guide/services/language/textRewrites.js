import { toStandardWord } from '../vocabulary/standardWords';

export const CLAUSE_BREAK = '|';
const SMALL_NUMBER = 'one|two|three|four|five|six|seven|eight|nine';
const SMALL_ORDINAL = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth';

export const parseSmallNumber = (word) =>
  ['a', 'one', 'first'].includes(word) ? 1 : parseInt(toStandardWord(word), 10);

const APOSTROPHE_REPLACEMENTS = [
  [/ ['’‘]([0-3]\d)\b/g, ' 20$1'],
  [/\b(ascent|climb|distance|route|walk|hill|munro|day)['’]s\b/g, '$1'],
  [/[\u0300-\u036f'’‘`]/g, ''],
];

const SYMBOL_REPLACEMENTS = [
  [/\b1:(25|50)(k|[, ]?000)?\b|\b(25|50)k(?= (map|sheet|os))/g, ' mapscale '],
  [/(\d),(\d{3})(?!\d)/g, '$1$2'],
  [/\b(\d{1,2})[-.](\d{1,2})[-.](\d{4}|\d\d)\b(?!-)/g, '$1/$2/$3'],
  [/(^|[^\d-])(\d+) ?[-–] ?(\d+)(?![\d-])/g, '$1$2 to $3'],
  [/(?:#|\bno\.? ?|\bnumber )(?!(?:999|112)\b)(\d+)\b/g, '$1th'],
  [/\b9{4,}\b/g, '999'],
  [/(\d ?[a-z]{0,2})\+/g, '$1 or more '],
  [/\b(co|st|mt|no(?=\. of))\. /g, '$1 '],
  [/\bkm ?\/ ?h(r|our)?\b/g, 'kph'],
  [/%/g, ' percent '],
  [/[&+]/g, ' and '],
  [/>=?/g, ' over '],
  [/<=?/g, ' under '],
  [/@/g, ' at '],
];

const SPELLING_REPLACEMENTS = [
  [/\b(how (?:high|tall|far|long|many|much|heavy|windy|cold|big))s\b/g, '$1 is'],
  [/\bcairngorm(?= (munro|corbett|hill|mountain)s)/g, 'cairngorms'],
  [/\bh+e+l+p+\b/g, 'help'],
  [/([a-z])\1{2,}\b/g, '$1$1'],
  [/\b(to?m\w*w|\w+day|sat|sun) am\b(?! i\b)/g, '$1 morning'],
  [/\b(to?m\w*w|\w+day|sat|sun|this) pm\b/g, '$1 afternoon'],
];

const NUMBER_REPLACEMENTS = [
  [/\b(three|four) thousands\b/g, (match, count) => `${parseSmallNumber(count)}000s`],
  [/\bthe hundred and\b/g, 'the one hundred and'],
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
];

const CLAUSE_REPLACEMENTS = [
  [/\bquestion mark\b/g, '?'],
  [/\b(full stop|comma)\b/g, ','],
  // A remark can follow a question with no punctuation: "what next im bored".
  [
    / (?=(because|in case|while (im|i am|we are|were) (on|in)|cos|coz|cuz|bc|cba|so (that )?(i|we) (can|know)|as (im|i am|we are)|i forgot about)\b)/g,
    ',',
  ],
  [/ (?=im (bored|knackered|skint|keen|buzzing|tired|curious|planning|thinking|trying)\b)/g, ','],
  [/[?;,\n—…]|:(?!\d)| [-–] /g, CLAUSE_BREAK],
  [/!|\.(?!\d)/g, `.${CLAUSE_BREAK}`],
];

export const applyReplacements = (text, replacements) =>
  replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );

/** Lower case, with no accents or apostrophes. */
export const foldText = (text) =>
  applyReplacements(text.normalize('NFD').toLowerCase(), APOSTROPHE_REPLACEMENTS);

/** Folded, with numbers as digits and CLAUSE_BREAK for punctuation. No word is dropped. */
export const rewriteText = (text) =>
  [SYMBOL_REPLACEMENTS, SPELLING_REPLACEMENTS, NUMBER_REPLACEMENTS, CLAUSE_REPLACEMENTS].reduce(
    applyReplacements,
    foldText(text),
  );
