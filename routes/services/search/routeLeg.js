import { getDistanceM } from '../../../common/geo/distance';
import { getPaddedBox } from '../geometry';
import { getEdgePoints } from '../network/graph';
import { joinLines, reversePoints, STEP_FLAGS } from '../routeLine';
import { getLineMinutes, getStepMinutes } from '../timing';
import { findOpenHillEntries, getApproachUnits, walkAlongEdge } from './graphEntries';
import { findPath } from './graphSearch';
import { isWalkable, MIN_UPLAND_HEIGHT_M, OPEN_HILL_WEIGHT } from './openHillCost';
import { describeOpenHillLine, describeOpenHillStep } from './openHillLine';
import OpenHillSearch from './openHillSearch';
import { findEdgePositions, isMappedWay } from './snapping';

const ON_EDGE_TOLERANCE_M = 2;
const APPROACH_RADII_M = [600, 1800, 5000];
const RECONNECTION_RADIUS_M = 2000;
// How long a leg, and how far to each side of it, open hill alone is searched.
const SHORT_CUT_LIMITS = { distanceM: 3000, marginM: 500 };
const LAST_RESORT_LIMITS = { distanceM: 6000, marginM: 1500 };
// Between two paths, open hill is taken only where the paths are this many times slower.
const PATH_DETOUR_RATIO = 2.5;

const getApproach = (entry) => entry.getApproach?.() ?? [];
const joinParts = (parts) => joinLines(parts.filter((part) => part.length > 0));

/** The two ends of each entry's edge, with the line and cost between them and the waypoint. */
function createTerminals(graph, entries, { isSource, allowsScrambles }) {
  return entries.flatMap((entry) =>
    [0, entry.points.length - 1].flatMap((endOffset, endIndex) => {
      const [fromOffset, toOffset] = isSource
        ? [entry.offset, endOffset]
        : [endOffset, entry.offset];
      const walk = walkAlongEdge(graph, entry, { fromOffset, toOffset, allowsScrambles });
      const node = graph.edgeNodes[2 * entry.edge + endIndex];
      return walk
        ? [{ node, entry, line: walk.line, cost: walk.cost + getApproachUnits(entry) }]
        : [];
    }),
  );
}

function findSameEdgeOptions(graph, { sources, targets, allowsScrambles }) {
  const targetsByEdge = new Map(targets.map((target) => [target.edge, target]));
  return sources.flatMap((source) => {
    const target = targetsByEdge.get(source.edge);
    const walk =
      target &&
      walkAlongEdge(graph, source, {
        fromOffset: source.offset,
        toOffset: target.offset,
        allowsScrambles,
      });
    if (!walk) {
      return [];
    }
    const cost = getApproachUnits(source) + walk.cost + getApproachUnits(target);
    return [{ cost, source, target, lines: [walk.line] }];
  });
}

function routeBetweenEntries(graph, { sources, targets, allowsScrambles }) {
  const options = findSameEdgeOptions(graph, { sources, targets, allowsScrambles });
  const path = findPath(graph, {
    sources: createTerminals(graph, sources, { isSource: true, allowsScrambles }),
    targets: createTerminals(graph, targets, { isSource: false, allowsScrambles }),
    allowsScrambles,
  });
  if (path) {
    const { cost, source, target, edges } = path;
    const lines = [source.line, ...edges.map((edge) => getEdgePoints(graph, edge)), target.line];
    options.push({ cost, source: source.entry, target: target.entry, lines });
  }
  const [best] = options.sort((a, b) => a.cost - b.cost);
  return best
    ? joinParts([getApproach(best.source), ...best.lines, reversePoints(getApproach(best.target))])
    : null;
}

function findEntries(network, point) {
  let entries = findEdgePositions(network.graph, point, ON_EDGE_TOLERANCE_M);
  for (const radiusM of isWalkable(network.terrain, point) ? APPROACH_RADII_M : []) {
    entries = entries.length > 0 ? entries : findOpenHillEntries(network, point, { radiusM });
  }
  return entries;
}

/** The open-hill line between two nearby points, if a safe one takes under `maxMinutes`. */
function routeDirectly(terrain, from, to, maxMinutes) {
  const distanceM = getDistanceM(from, to);
  const limits = maxMinutes === Infinity ? LAST_RESORT_LIMITS : SHORT_CUT_LIMITS;
  const minMinutes = getStepMinutes(distanceM, Math.max(to.eleM - from.eleM, 0), 'forestry');
  if (distanceM > limits.distanceM || minMinutes >= maxMinutes || !isWalkable(terrain, to)) {
    return null;
  }
  const box = getPaddedBox([from, to], limits.marginM);
  const search = new OpenHillSearch({ terrain, start: from, box });
  const targetIndex = search.getIndex(to);
  search.run((index) => index !== targetIndex);
  if (search.costs[targetIndex] === Infinity) {
    return null;
  }
  const line = search.getLine(search.getCellPath(targetIndex), { to });
  return getLineMinutes(line) < maxMinutes ? line : null;
}

/** How many times slower the graph must be for a direct open-hill line to replace it. */
function getDirectDetourRatio({ from, to, sources, targets }) {
  const isOnWay = (entries) => entries.some((entry) => !entry.getApproach && isMappedWay(entry));
  if (!isOnWay(sources) || !isOnWay(targets)) {
    return OPEN_HILL_WEIGHT;
  }
  return Math.min(from.eleM, to.eleM) >= MIN_UPLAND_HEIGHT_M ? PATH_DETOUR_RATIO : Infinity;
}

/** For a waypoint on a path that joins no other: leaves it over open hill. */
function routeWithReconnection(network, leg) {
  const addDistantEntries = (entries, point) => [
    ...findOpenHillEntries(network, point, { radiusM: RECONNECTION_RADIUS_M, isExhaustive: true }),
    ...entries,
  ];
  return routeBetweenEntries(network.graph, {
    ...leg,
    sources: addDistantEntries(leg.sources, leg.from),
    targets: addDistantEntries(leg.targets, leg.to),
  });
}

function findSafeLine(network, { from, to, allowsScrambles }) {
  const [sources, targets] = [from, to].map((point) => findEntries(network, point));
  const leg = { from, to, sources, targets, allowsScrambles };
  const graphLine = routeBetweenEntries(network.graph, leg) ?? routeWithReconnection(network, leg);
  const maxMinutes = graphLine ? getLineMinutes(graphLine) / getDirectDetourRatio(leg) : Infinity;
  return routeDirectly(network.terrain, from, to, maxMinutes) ?? graphLine;
}

const createUnmappedPoint = ({ lat, lon, eleM = null }) => ({
  lat,
  lon,
  eleM,
  ground: 'other',
  flags: STEP_FLAGS.offPath | STEP_FLAGS.unmapped,
});

/**
 * The RoutePoints between two waypoints. Outside the packs the leg is straight and flagged
 * `unmapped`; where no safe way exists it is straight and flagged `unrouted`.
 */
export function routeLeg(network, { from, to, allowsScrambles = false }) {
  const ends = [from, to].map(({ lat, lon }) =>
    network ? describeOpenHillStep(network.terrain, { lat, lon }, { lat, lon }) : { lat, lon },
  );
  if (!ends.every((end) => Number.isFinite(end.eleM))) {
    return ends.map(createUnmappedPoint);
  }
  const line = findSafeLine(network, { from: ends[0], to: ends[1], allowsScrambles });
  if (line) {
    return line.length > 1 ? line : [line[0], line[0]];
  }
  return describeOpenHillLine(network.terrain, ends).map((point) => ({
    ...point,
    flags: point.flags | STEP_FLAGS.unrouted,
  }));
}
