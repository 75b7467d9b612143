import { splitOnSpaces } from '../vocabulary/phrases';
import { meetsCondition, parseCondition } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { LOG_INTENTS } from './logIntents';
import { SUBJECT_INTENTS } from './subjectIntents';
import { isUnanswerable } from './unanswerable';

/**
 * An intent, the condition that selects it, and the other terms that it can answer for. Any further
 * entries are conditions that must also hold, and that accept nothing. The first row that meets its
 * conditions and accounts for every term wins.
 * @typedef {string[]} IntentRow
 */

let intents;

function compileRow([name, conditionText, acceptedText, ...extraConditions]) {
  const condition = parseCondition(conditionText);
  const accepted = new Set([
    ...condition.required.flat(),
    ...splitOnSpaces(acceptedText.replaceAll('|', ' ')),
  ]);
  return {
    name,
    accepted,
    condition: parseCondition([conditionText, ...extraConditions].join(' ')),
  };
}

/** @returns {?string} null if no intent accounts for every term */
export function selectIntent(terms) {
  if (isUnanswerable(terms)) {
    return null;
  }
  intents ??= [...SUBJECT_INTENTS, ...LOG_INTENTS].map(compileRow);
  const requiredTerms = [...terms].filter((term) => !isOptionalTerm(term));
  const isMatch = ({ condition, accepted }) =>
    meetsCondition(terms, condition) && requiredTerms.every((term) => accepted.has(term));
  return intents.find(isMatch)?.name ?? null;
}
