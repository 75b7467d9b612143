import { createTimeSlicer } from '../../common/async';
import { createAscentFilter } from '../../common/geo/ascent';
import { getDistanceM } from '../../common/geo/distance';
import { getPointAtOffset, simplifyLine } from './geometry';
import { STEP_FLAGS } from './routeLine';
import { describeOpenHillStep, divideSegment } from './search/openHillLine';
import { findEdgePositions, isMappedWay } from './search/snapping';

const SIMPLIFY_TOLERANCE_M = 4;
const MAX_HEIGHT_SPACING_M = 100;
// A GPS track and a mapped path can differ by this much and still be the same way.
const PATH_MATCH_DISTANCE_M = 30;

/** Heights whose plain rises add up to the filtered ascent. All null if most are missing. */
function filterHeights(points) {
  const measured = points.filter(({ eleM }) => Number.isFinite(eleM) && eleM !== 0);
  const filter = createAscentFilter();
  return points.map(({ lat, lon, eleM }) => {
    if (measured.length * 2 <= points.length) {
      return { lat, lon, eleM: null };
    }
    if (Number.isFinite(eleM) && eleM !== 0) {
      filter.addHeight(eleM);
    }
    const { ascentM, descentM } = filter.getTotals();
    return { lat, lon, eleM: measured[0].eleM + ascentM - descentM };
  });
}

/** A file's or a recording's points, without the jitter in their positions and heights. */
export function thinTrack(trackPoints) {
  const points = filterHeights(trackPoints);
  const corners = new Set(simplifyLine(points, SIMPLIFY_TOLERANCE_M));
  const thinned = [];
  for (const point of points) {
    if (corners.has(point) || getDistanceM(thinned.at(-1), point) >= MAX_HEIGHT_SPACING_M) {
      thinned.push(point);
    }
  }
  return thinned;
}

function describeTrackStep({ graph, terrain }, from, to) {
  const step = describeOpenHillStep(terrain, from, to);
  const position = findEdgePositions(graph, to, PATH_MATCH_DISTANCE_M).find(isMappedWay);
  if (!position) {
    return step;
  }
  const { ground, flags } = getPointAtOffset(position.points, position.offset);
  return { ...step, ground, flags };
}

function describeTrackSegment(network, from, to) {
  const positions = network ? divideSegment(from, to) : [];
  const steps = positions.map((position, index) =>
    describeTrackStep(network, positions[index - 1] ?? from, position),
  );
  const isMapped = steps.length > 0 && steps.every(({ eleM }) => eleM !== null);
  return isMapped ? steps : [{ ...to, ground: 'other', flags: STEP_FLAGS.unmapped }];
}

/** RoutePoints on a track's own line, with the heights, ground and hazards of any pack under it. */
export async function describeTrack(network, points) {
  const timeSlicer = createTimeSlicer();
  const routePoints = [];
  for (const [index, point] of points.entries()) {
    routePoints.push(...describeTrackSegment(network, points[index - 1] ?? point, point));
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  return routePoints;
}
