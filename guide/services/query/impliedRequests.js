import { hasToken, omitTokens, selectTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { RANKING_TYPES } from './tokenGroups';

/** After a verb on a set of hills, "again" selects repeats. Elsewhere it asks for a reminder. */
export function applyAgainAsRepeat(tokens) {
  const followsVerb = selectTokens(tokens, ['done', 'go']).some(({ text, clause }) =>
    /\bagain\b/.test(clause.text.slice(clause.text.indexOf(text))),
  );
  const isReminder =
    hasToken(tokens, [...RANKING_TYPES, 'hill', 'it', 'first', 'last', 'ordinal', 'remaining']) ||
    (hasToken(tokens, ['count']) && !hasToken(tokens, ['period']));
  const isAboutLoggedSet =
    hasToken(tokens, ['list', 'hillNoun', 'them']) && hasToken(tokens, ['done', 'past']);
  return followsVerb && isAboutLoggedSet && !isReminder ? [...tokens, { type: 'repeat' }] : tokens;
}

/** "A Wainwright I haven't done" asks for one suggestion, and not for a count. */
export function applyIndefiniteRequest(tokens) {
  const isIndefinite = selectTokens(tokens, ['list', 'hillNoun']).some(
    ({ previousWord, text }) => ['a', 'an'].includes(previousWord) || text.startsWith('a '),
  );
  const otherTokens = omitTokens(tokens, ['list', 'hillNoun', 'remaining', 'area', 'heightBound']);
  const isRequest =
    isIndefinite &&
    hasToken(tokens, ['remaining']) &&
    otherTokens.every(({ type }) => type !== 'it' && isOptionalTerm(type));
  return isRequest ? [...tokens, { type: 'suggest' }] : tokens;
}
