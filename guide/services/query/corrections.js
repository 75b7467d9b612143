import { FIELDS, ORDERS, PLACES, UNITS } from './tokenGroups';

const INTERCHANGEABLE_TYPES = [
  PLACES,
  FIELDS,
  ORDERS,
  UNITS,
  ['list', 'hillNoun', 'walk', 'route'],
];

/** In "Grahams on Skye, sorry, Corbetts", each corrected word replaces the last earlier one of its kind. */
export function applyCorrection(tokens) {
  const index = tokens.findIndex(({ type }) => type === 'correction');
  if (index < 0) {
    return tokens;
  }
  const corrected = tokens.slice(0, index);
  for (const token of tokens.slice(index + 1)) {
    const types = INTERCHANGEABLE_TYPES.find((group) => group.includes(token.type)) ?? [token.type];
    const replacedIndex = corrected.findLastIndex(
      ({ type, start }) => types.includes(type) && start < tokens[index].start,
    );
    if (replacedIndex >= 0 && token.clause === tokens[index].clause) {
      corrected[replacedIndex] = token;
    } else {
      corrected.push(token);
    }
  }
  return corrected;
}
