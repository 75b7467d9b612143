import { toStandardWord } from '../vocabulary/standardWords';
import { CLAUSE_BREAK, rewriteText } from './textRewrites';

const WORD_PATTERN =
  /\d{4}-\d\d-\d\d|\d+(?:[/.:]\d+)+|\d+(?:st|nd|rd|th|s|ers|day|moro|morrow)\b|\d+|[a-z]\d[a-z]?\b|[a-z]+/g;

const LEAD_IN =
  '(?:(?:hi|hello|hey|hiya|so|and|but|ok|okay|right|well|oh|please|sorry|also|now|anyway|just|roughly|exactly) )*';
const QUESTION_WORD = 'what|whats|which|when|whens|where|wheres|how|hows';
const EMBEDDED_QUESTION = `${QUESTION_WORD}|(?:i was |was |im |i )?(?:wonder|wondering|wondered|curious)|(?:id |i )?(?:want|wanted|like|need|love) to know|(?:i )?(?:cant|dont) (?:remember|recall|mind)|(?:tell|remind|show|give) me|find out|look up|(?:needs?|wants?)(?= to know| the (?:height|grid|number|distance|date))|(?:is|will) (?:it|there)|(?:have|did|am|will|can|should|do) (?:i|we|you)|could you`;
const STATEMENT_OPENER =
  '\\d{4} was|i|im|ive|id|ill|we|weve|were|my|our|me and|its|theres|there is|thats|that|this is|off|got|been|had|did(?! i| we)|back|not sure|(?!remain|outstand|miss|freez|\\w+thing|lightn|flood|spring|roll|runn)[a-z]{2,}ing|because|cba|in case|while (?:im|i am|we are|were)|as (?:im|i am|we are)|it (?:is|was|feels|seems|has|looks)|someone|somebody|apparently|the \\w+s (?:go|are|were)';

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
 * @property {Clause[]} clauses
 */

/**
 * @typedef {object} Clause
 * @property {'question'|'statement'|'fragment'} kind
 * @property {string[]} typedWords
 * @property {string} text `typedWords` joined by spaces
 * @property {number} start index of its first word
 * @property {number} partIndex shared by clauses with no punctuation between them
 * @property {boolean} endsSentence true before a full stop or an exclamation mark
 */

/** @returns {Sentence} */
export function splitSentence(text) {
  const parts = rewriteText(text).split(CLAUSE_BREAK);
  const lastStopIndex = text.trim().endsWith('?')
    ? parts.findLastIndex((part) => part.endsWith('.'))
    : -1;
  const clauses = parts.flatMap((part, index) => {
    const partWords = part.match(WORD_PATTERN) ?? [];
    // Before a sentence with a question mark, "I never know what to say." holds no question.
    const isPreamble =
      index <= lastStopIndex &&
      !/^(what|how|when|where)/.test(partWords[0]) &&
      partWords.length > 2;
    const partClauses = isPreamble
      ? [{ kind: 'statement', typedWords: partWords }]
      : splitClause(partWords);
    return partClauses.map((clause) => ({
      ...clause,
      text: clause.typedWords.join(' '),
      partIndex: index,
      endsSentence: part.endsWith('.'),
    }));
  });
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
