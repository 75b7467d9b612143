import { buildQuery } from './buildQuery';
import { omitTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';

const ADJACENT_ASCENT_PATTERN = /^(?:the )?(?:one |walk )?(before|after)(?: that| it)?$/;

/** After "my last Munro" or "my 5th", "and before that?" steps by one ascent. */
export function listAdjacentAscentReadings(tokens, previousTokens, today) {
  const [step, ...others] = tokens.filter(({ type }) => !isOptionalTerm(type));
  const direction = ADJACENT_ASCENT_PATTERN.exec(step?.text)?.[1];
  const previous = direction && others.length === 0 && buildQuery(previousTokens, today);
  if (
    !previous ||
    !['nthAscent', 'walkList'].includes(previous.intent) ||
    previous.has('number', 'plural')
  ) {
    return [];
  }
  const offset = (direction === 'before') === previous.has('last') ? 1 : -1;
  const value = (previous.ordinal ?? 1) + offset;
  const keptTokens = omitTokens(previousTokens, ['ordinal', 'first']);
  // "First" skips undated ascents and an ordinal counts them, so the two do not share an index.
  return value > 0 && !previous.has('first') ? [[...keptTokens, { type: 'ordinal', value }]] : [];
}
