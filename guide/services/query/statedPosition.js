import { hasToken, selectTokens } from './conditions';

const ON_HILL_PATTERN =
  /^((while|i am|im|we are|were|just|currently|now) )*((standing|stood|sat|sitting|topped out|up) )?(on|at|atop)\b/;
const IN_PLACE_PATTERN =
  /^((i am|im|we are|were)( currently| now)?( staying| based| parked| camped)?|staying|based|parked) (in|at)\b/;

/** True for a clause such as "standing on Great Gable" or "I'm in Braemar". */
export function statesPosition(clauseTokens) {
  const { text } = clauseTokens[0].clause;
  const [type, pattern] = hasToken(clauseTokens, ['hill'])
    ? ['hill', ON_HILL_PATTERN]
    : ['area', IN_PLACE_PATTERN];
  return (
    selectTokens(clauseTokens, [type]).length === 1 &&
    pattern.test(text) &&
    !hasToken(clauseTokens, ['past']) &&
    selectTokens(clauseTokens, ['period']).every((token) => token.text === 'sat')
  );
}

/** @returns {?{ name: string, lat: number, lon: number }} the hill or place where an aside puts the walker */
export function findStatedPosition(asides) {
  const token = selectTokens(asides, ['hill', 'area']).find(({ clause }) =>
    statesPosition(asides.filter((other) => other.clause === clause)),
  );
  const { hills = [], center = null } = token?.value ?? {};
  const isInNamedArea = (hill) =>
    selectTokens(asides, ['area']).some(({ value }) => value.contains(hill));
  return hills.find(isInNamedArea) ?? hills[0] ?? center;
}
