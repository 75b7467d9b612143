import { toStandardWord } from '../vocabulary/standardWords';

const CLAUSE_BREAK = '|';
const SMALL_NUMBER = 'one|two|three|four|five|six|seven|eight|nine';
const SMALL_ORDINAL = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth';
const WORD_PATTERN =
  /\d{4}-\d\d-\d\d|\d+(?:[/.:]\d+)+|\d+(?:st|nd|rd|th|s|ers|day|moro|morrow)\b|\d+|[a-z]\d[a-z]?\b|[a-z]+/g;

const parseSmallNumber = (word) =>
  ['a', 'one', 'first'].includes(word) ? 1 : parseInt(toStandardWord(word), 10);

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
  [/\b(the|whats|hows) whether\b|^whether\b/g, 'weather'],
  [/\b(how (?:high|tall|far|long|many|much|heavy|windy|cold|big))s\b/g, '$1 is'],
  [/\bcairngorm(?= (munro|corbett|hill|mountain)s)/g, 'cairngorms'],
  [/\bhow (may|man)\b(?! (i|we)\b)/g, 'how many'],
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
    / (?=(because|in case|cos|coz|cuz|bc|cba|so (that )?(i|we) (can|know)|as (im|i am|we are)|i forgot about)\b)/g,
    ',',
  ],
  [/ (?=im (bored|knackered|skint|keen|buzzing|tired|curious|planning|thinking|trying)\b)/g, ','],
  [/[?!;,\n—…]|[.:](?!\d)| [-–] /g, CLAUSE_BREAK],
];

const LEAD_IN =
  '(?:(?:hi|hello|hey|hiya|so|and|but|ok|okay|right|well|oh|please|sorry|also|now|anyway|just|roughly|exactly) )*';
const QUESTION_WORD = 'what|whats|which|when|whens|where|wheres|how|hows';
const EMBEDDED_QUESTION = `${QUESTION_WORD}|(?:i was |was |im |i )?(?:wonder|wondering|wondered|curious)|(?:id |i )?(?:want|wanted|like|need|love) to know|(?:i )?(?:cant|dont) (?:remember|recall|mind)|(?:tell|remind|show|give) me|find out|look up|(?:needs?|wants?)(?= to know| the (?:height|grid|number|distance|date))|(?:is|will) (?:it|there)|(?:have|did|am|will|can|should|do) (?:i|we|you)|could you`;
const STATEMENT_OPENER =
  'i|im|ive|id|ill|we|weve|were|my|our|me and|its|theres|there is|thats|that|this is|off|got|been|had|did(?! i| we)|back|not sure|[a-z]{2,}ing|because|cba|in case|as (?:im|i am|we are)|it (?:is|was|feels|seems|has|looks)|someone|somebody|apparently|the \\w+s (?:go|are|were)';

const EMBEDDED_QUESTION_PATTERN = new RegExp(`^(?:${EMBEDDED_QUESTION})\\b`);
const QUESTION_PATTERN = new RegExp(
  `^${LEAD_IN}(?:${EMBEDDED_QUESTION}|is|are|was|has|does|will|would|who|whos|why|any|anything|list|name|find|suggest|recommend|write|sing|explain|convert|compare|read|(?:may|might|shall|could|must|ought) (?:i|we)|(?:at|in|on|for|of|by|to|from) (?:what|which|how))\\b`,
);
const STATEMENT_PATTERN = new RegExp(`^${LEAD_IN}(?:${STATEMENT_OPENER})\\b`);

function classifyClause(text) {
  if (QUESTION_PATTERN.test(text)) {
    return 'question';
  }
  return STATEMENT_PATTERN.test(text) ? 'statement' : 'fragment';
}

/** Splits "im off to skye whats the weather" where its question starts. */
function splitClause(typedWords) {
  const words = typedWords.map(toStandardWord);
  const kind = classifyClause(words.join(' '));
  const questionIndex = words.findIndex((word, index) =>
    EMBEDDED_QUESTION_PATTERN.test(words.slice(index, index + 4).join(' ')),
  );
  if (kind !== 'statement' || questionIndex < 1) {
    return [{ kind, typedWords }];
  }
  return [
    { kind, typedWords: typedWords.slice(0, questionIndex) },
    { kind: 'question', typedWords: typedWords.slice(questionIndex) },
  ];
}

/**
 * @typedef {object} Sentence three arrays with an entry for each word
 * @property {string[]} typedWords lower case, with no accents or apostrophes
 * @property {string[]} words with abbreviations, dialect and number words made standard
 * @property {{ kind: 'question'|'statement'|'fragment', typedWords: string[], start: number }[]} clauses
 */

/** @returns {Sentence} */
export function splitSentence(text) {
  const cleanText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFD').toLowerCase(),
  );
  const clauses = cleanText
    .split(CLAUSE_BREAK)
    .flatMap((part) => splitClause(part.match(WORD_PATTERN) ?? []));
  const typedWords = [];
  for (const clause of clauses) {
    clause.start = typedWords.length;
    typedWords.push(...clause.typedWords);
  }
  return {
    typedWords,
    words: typedWords.map(toStandardWord),
    clauses: clauses.flatMap((clause) => clause.typedWords.map(() => clause)),
  };
}

/** Compiles `[source, read]` rules, each of which must match whole words at the start of a text. */
export const compileRules = (rules) =>
  rules.map(([source, read]) => ({ pattern: new RegExp(`^(?:${source})(?= |$)`), read }));

/** @returns {{ wordCount: number, value: * }[]} for each rule whose `read(groups, context)` is truthy */
export function applyRules(rules, text, context) {
  const results = [];
  for (const { pattern, read } of rules) {
    const match = pattern.exec(text);
    const value = match && read(match.slice(1), context);
    if (value) {
      results.push({ wordCount: match[0].split(' ').length, value });
    }
  }
  return results;
}
