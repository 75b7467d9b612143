import { joinNames } from '../../common/format/text';
import { getHill } from '../../hills/services/hillTable';

const MAX_LISTED_HILL_COUNT = 2;

/** The walker's own name for the walk, or else its best-known hills. */
export function getWalkTitle({ name }, summits) {
  if (name) {
    return name;
  }
  const hillNames = summits
    .map((summit) => getHill(summit.hillId))
    .filter(Boolean)
    .sort((a, b) => a.rank - b.rank)
    .map((hill) => hill.name);
  const listedCount = hillNames.length > MAX_LISTED_HILL_COUNT ? 1 : MAX_LISTED_HILL_COUNT;
  return joinNames(hillNames, listedCount) || 'Walk';
}
