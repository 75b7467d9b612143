import { removeDuplicates } from '../../../common/arrays';
import { joinDetails, joinNames } from '../../../common/format/text';
import {
  getHill,
  getHillList,
  getListHillIds,
  isOnAnyList,
} from '../../../hills/services/hillTable';
import { POPULAR_LIST_IDS } from '../../../hills/services/nextHill';
import { getPercentage } from '../../../hills/services/progress';

const MAX_HILL_NAME_COUNT = 8;
const MAX_FOLLOWED_LIST_COUNT = 2;
const BLOCK_PATTERN = /▲ [^▲\n]* · Fellmark/;

function selectListIds(hills, followedListIds) {
  const hillListIds = removeDuplicates(hills.flatMap((hill) => hill.listIds));
  const hasWalkHill = (listId) => hillListIds.includes(listId);
  const followedIds = followedListIds.filter(hasWalkHill);
  return followedIds.length > 0
    ? followedIds.slice(0, MAX_FOLLOWED_LIST_COUNT)
    : [...POPULAR_LIST_IDS.filter(hasWalkHill), ...hillListIds].slice(0, 1);
}

function formatListProgress(listId, baggedHillIds) {
  const { name, hillCount } = getHillList(listId);
  const baggedCount = getListHillIds(listId).filter((hillId) => baggedHillIds.has(hillId)).length;
  return `${name} ${baggedCount}/${hillCount} (${getPercentage(baggedCount, hillCount)}%)`;
}

/** Past the limit, hills on the named lists take precedence over other tops. */
function formatHillNames(hills, listIds) {
  if (hills.length <= MAX_HILL_NAME_COUNT) {
    return hills.map((hill) => hill.name).join(', ');
  }
  const listedHills = hills.filter((hill) => isOnAnyList(hill, listIds));
  const names = removeDuplicates([...listedHills, ...hills]).map((hill) => hill.name);
  return joinNames(names, MAX_HILL_NAME_COUNT);
}

/** "▲ Helvellyn, Catstye Cam · Wainwrights 43/214 (20%) · Fellmark", or '' with no `hillIds`. */
export function buildDescriptionBlock({ hillIds, baggedHillIds, followedListIds }) {
  const hills = removeDuplicates(hillIds).map(getHill).filter(Boolean);
  if (hills.length === 0) {
    return '';
  }
  const listIds = selectListIds(hills, followedListIds);
  const allBaggedIds = new Set([...baggedHillIds, ...hillIds]);
  return joinDetails(
    `▲ ${formatHillNames(hills, listIds)}`,
    ...listIds.map((listId) => formatListProgress(listId, allBaggedIds)),
    'Fellmark',
  );
}

/** Replaces an earlier block, or appends `block`. No other character of `description` changes. */
export function applyDescriptionBlock(description, block) {
  if (BLOCK_PATTERN.test(description)) {
    return description.replace(BLOCK_PATTERN, () => block);
  }
  return [description, block].filter(Boolean).join('\n\n');
}
