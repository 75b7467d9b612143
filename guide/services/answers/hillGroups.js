import { joinNames } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { suggestNextHills } from '../../../hills/services/nextHill';

const GROUP_RADIUS_M = 4000;
const CANDIDATE_COUNT = 60;
const MAX_GROUP_COUNT = 3;
const MAX_NAMED_HILL_COUNT = 8;

/**
 * Remaining hills on `listIds` that lie close together, nearest first to `origin`, which defaults to
 * where the walker has been lately. This needs no map region.
 * @returns {object[][]} each group starts with the hill at its centre
 */
export function findHillGroups({ database, progress }, { origin, listIds, minCount }) {
  const { suggestions } = suggestNextHills({
    database,
    progress,
    origin,
    listIds,
    maxCount: CANDIDATE_COUNT,
  });
  const ungrouped = new Set(suggestions.map(({ hill }) => hill));
  const groups = [];
  for (const center of [...ungrouped]) {
    const neighbours = [...ungrouped].filter(
      (hill) => hill !== center && getDistanceM(center, hill) <= GROUP_RADIUS_M,
    );
    if (ungrouped.has(center) && neighbours.length + 1 >= minCount) {
      groups.push([center, ...neighbours]);
      groups.at(-1).forEach((hill) => ungrouped.delete(hill));
    }
    if (groups.length === MAX_GROUP_COUNT) {
      break;
    }
  }
  return groups;
}

export const describeHillGroup = ([center, ...neighbours], { formatDistance }) =>
  `${center.name} (${center.area}), with ${joinNames(
    neighbours.map(({ name }) => name),
    MAX_NAMED_HILL_COUNT,
  )} within ${formatDistance(GROUP_RADIUS_M)}.`;
