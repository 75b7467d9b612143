import { splitOnSpaces } from '../vocabulary/phrases';

/** A space is AND, '|' is OR and '!' is NOT, as in 'hill height|drop !logged'. */
export function parseCondition(text) {
  const parts = splitOnSpaces(text);
  return {
    required: parts.filter((part) => !part.startsWith('!')).map((part) => part.split('|')),
    forbidden: parts.filter((part) => part.startsWith('!')).map((part) => part.slice(1)),
  };
}

export const meetsCondition = (terms, { required, forbidden }) =>
  required.every((choices) => choices.some((term) => terms.has(term))) &&
  !forbidden.some((term) => terms.has(term));

export const createHillToken = (hills) => ({ type: 'hill', value: { hills, isResolved: true } });
export const selectTokens = (tokens, types) => tokens.filter(({ type }) => types.includes(type));
export const omitTokens = (tokens, types) => tokens.filter(({ type }) => !types.includes(type));
export const hasToken = (tokens, types) => tokens.some(({ type }) => types.includes(type));
export const retypeToken = (token, type) => ({ ...token, type });

/** True if the clause of any token matches `pattern`. An implied token has no clause. */
export const matchesClause = (tokens, pattern) =>
  tokens.some(({ clause }) => clause && pattern.test(clause.text));
