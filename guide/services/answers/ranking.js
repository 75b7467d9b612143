import { matchesClause } from '../query/conditions';
import { MAX_LINE_COUNT } from './wording';

const DEFAULT_PLURAL_COUNT = 5;
const SINGULAR_PATTERN =
  /\b(which (one )?of|of (them|those|these)|\w+st (one|of)|(which|what) (is|was)|whats)\b/;

export const HILL_ORDERINGS = {
  highest: { adjective: 'highest', getValue: (hill) => hill.heightM },
  lowest: { adjective: 'lowest', getValue: (hill) => -hill.heightM },
  mostProminent: { adjective: 'most prominent', getValue: (hill) => hill.dropM },
  leastProminent: { adjective: 'least prominent', getValue: (hill) => -hill.dropM },
  northmost: { adjective: 'most northerly', getValue: (hill) => hill.lat },
  southmost: { adjective: 'most southerly', getValue: (hill) => -hill.lat },
  eastmost: { adjective: 'most easterly', getValue: (hill) => hill.lon },
  westmost: { adjective: 'most westerly', getValue: (hill) => -hill.lon },
};

export const listOrders = (query) =>
  Object.keys(HILL_ORDERINGS)
    .filter((name) => query.has(name))
    .map((name) => HILL_ORDERINGS[name]);

/** The `count` items with the greatest values, greatest first. Ties keep their order. */
export function selectGreatest(items, getValue, count) {
  // A native numeric sort finds the cut-off. A comparator is too slow for 20,000 hills with no JIT.
  const values = items.map(getValue);
  const cutOff = new Float64Array(values).sort().at(-Math.min(count, items.length));
  return items
    .filter((item, index) => values[index] >= cutOff)
    .sort((a, b) => getValue(b) - getValue(a))
    .slice(0, count);
}

/** How many results the question asks for. */
export function getResultCount(query) {
  // "Which of my Munros is highest" has a plural noun, and asks for one hill.
  const asksForOne = matchesClause(query.tokens, SINGULAR_PATTERN);
  const pluralCount = query.has('sorted') ? MAX_LINE_COUNT : DEFAULT_PLURAL_COUNT;
  const defaultCount = query.has('plural') && !asksForOne ? pluralCount : 1;
  return Math.min(query.number ?? defaultCount, MAX_LINE_COUNT);
}

/** The items that "the third highest", "the top 5" or "the highest" picks. */
export function selectRanked(query, items, getValue) {
  return query.ordinal
    ? selectGreatest(items, getValue, query.ordinal).slice(query.ordinal - 1)
    : selectGreatest(items, getValue, getResultCount(query));
}
