import { joinNames } from '../../common/format/text';
import { getHill } from '../../hills/services/hillTable';

const MAX_LISTED_HILL_COUNT = 2;

/** The walker's own name for the walk, or else its best-known hills. */
export function getWalkTitle({ name }, summits) {
  if (name || summits.length === 0) {
    return name || 'Walk';
  }
  const names = summits
    .map((summit) => getHill(summit.hillId))
    .sort((a, b) => a.rank - b.rank)
    .map((hill) => hill.name);
  return joinNames(names, names.length > MAX_LISTED_HILL_COUNT ? 1 : MAX_LISTED_HILL_COUNT);
}
