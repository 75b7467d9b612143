import { createTimeSlicer } from '../../../common/async';
import { UserFacingError } from '../../../common/errors';
import { formatNumber } from '../../../common/format/text';
import { needsRockClimb } from '../../../hills/services/climbingTops';
import { needsScramble } from '../scramblingTops';
import { findAscent, getSummitStop } from '../search/approach';
import { mapWithYields } from '../timeSlicing';
import { coverStops } from './coverStops';
import { describeWalk } from './foundWalk';
import { buildLoopRoute } from './loopRoute';
import { buildTimeMatrix } from './timeMatrix';
import { createTour } from './tours';

// The time matrix grows with the square of this.
const MAX_HILL_COUNT = 2000;
const MATRIX_SHARE_OF_PROGRESS = 0.25;

export function assertRoundSize(hillCount) {
  if (hillCount > MAX_HILL_COUNT) {
    throw new UserFacingError(
      `That is ${formatNumber(hillCount)} hills, and one plan can hold ${formatNumber(MAX_HILL_COUNT)}. Choose a smaller area.`,
    );
  }
}

function getUnreachedReason(graph, hill) {
  if (needsRockClimb(hill.id)) {
    return 'rockClimb';
  }
  if (needsScramble(hill.id)) {
    return 'scramble';
  }
  return findAscent(graph, hill) ? 'tooFar' : 'noSafeWay';
}

/**
 * Splits `hills` into as few loops of at most `maxMinutes` as it can find, from north to south.
 * @returns {Promise<{
 *   walks: import('./foundWalk').FoundWalk[],
 *   unreached: { hillId: string, reason: 'rockClimb'|'scramble'|'tooFar'|'noSafeWay' }[],
 * }>}
 */
export async function planRound(graph, { hills, maxMinutes, signal, onProgress }) {
  const timeSlicer = createTimeSlicer({ signal });
  await timeSlicer.yieldToEventLoop();
  const stops = hills.flatMap((hill) => getSummitStop(graph, hill) ?? []);
  const matrix = await buildTimeMatrix(graph, {
    stops,
    maxMinutes,
    timeSlicer,
    onProgress: (fraction) => onProgress?.(fraction * MATRIX_SHARE_OF_PROGRESS),
  });
  const tours = await coverStops(matrix, {
    stops: [...stops.keys()].filter((stop) => createTour(matrix, [stop]).minutes <= maxMinutes),
    maxMinutes,
    timeSlicer,
    onProgress: (fraction) =>
      onProgress?.(MATRIX_SHARE_OF_PROGRESS + fraction * (1 - MATRIX_SHARE_OF_PROGRESS)),
  });

  const walks = await mapWithYields(tours, timeSlicer, (tour) => {
    const hillIds = tour.stops.map((stop) => stops[stop].hillId);
    return describeWalk(buildLoopRoute(graph, { matrix, stops, tour }), hillIds);
  });
  const coveredIds = new Set(walks.flatMap((walk) => walk.hillIds));
  return {
    walks: walks.sort((a, b) => b.waypoints[0].lat - a.waypoints[0].lat),
    unreached: await mapWithYields(
      hills.filter((hill) => !coveredIds.has(hill.id)),
      timeSlicer,
      (hill) => ({ hillId: hill.id, reason: getUnreachedReason(graph, hill) }),
    ),
  };
}
