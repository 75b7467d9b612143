import { sumBy } from '../../../common/arrays';
import { createTimeSlicer } from '../../../common/async';
import { getDistanceM } from '../../../common/geo/distance';
import { getPaddedBox } from '../geometry';
import { getEdgePoints } from '../network/graph';
import { isFieldCell } from '../network/grid';
import { joinLines, reversePoints, STEP_FLAGS } from '../routeLine';
import { mapWithYields } from '../timeSlicing';
import { getLineMinutes, getStepMinutes } from '../timing';
import { findOpenHillEntries, getApproachUnits, walkAlongEdge } from './graphEntries';
import { findPathInSlices } from './graphSearch';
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
async function createTerminals({ graph, timeSlicer }, entries, { isSource, allowsScrambles }) {
  const terminalsByEntry = await mapWithYields(entries, timeSlicer, (entry) =>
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
  return terminalsByEntry.flat();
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

async function routeBetweenEntries(context, { sources, targets, allowsScrambles }) {
  const { graph, timeSlicer } = context;
  const options = findSameEdgeOptions(graph, { sources, targets, allowsScrambles });
  const query = {
    sources: await createTerminals(context, sources, { isSource: true, allowsScrambles }),
    targets: await createTerminals(context, targets, { isSource: false, allowsScrambles }),
    allowsScrambles,
  };
  const path = await findPathInSlices(graph, query, timeSlicer);
  if (path) {
    const { cost, source, target, edges } = path;
    const edgeLines = await mapWithYields(edges, timeSlicer, (edge) => getEdgePoints(graph, edge));
    const lines = [source.line, ...edgeLines, target.line];
    options.push({ cost, source: source.entry, target: target.entry, lines });
  }
  const [best] = options.sort((a, b) => a.cost - b.cost);
  return best
    ? joinParts([getApproach(best.source), ...best.lines, reversePoints(getApproach(best.target))])
    : null;
}

async function findEntries(context, point) {
  const positions = findEdgePositions(context.graph, point, ON_EDGE_TOLERANCE_M);
  if (positions.length > 0 || !isWalkable(context.terrain, point)) {
    return positions;
  }
  for (const radiusM of APPROACH_RADII_M) {
    const entries = await findOpenHillEntries(context, point, { radiusM });
    if (entries.length > 0) {
      return entries;
    }
  }
  return [];
}

/** The open-hill line between two points within `limits`, or null if there is no safe one. */
async function routeDirectly({ terrain, timeSlicer }, { from, to }, limits) {
  if (getDistanceM(from, to) > limits.distanceM || !isWalkable(terrain, to)) {
    return null;
  }
  const box = getPaddedBox([from, to], limits.marginM);
  const search = await OpenHillSearch.createInSlices({ terrain, start: from, box, timeSlicer });
  const targetIndex = search.getIndex(to);
  await search.runInSlices((index) => index !== targetIndex, timeSlicer);
  return search.costs[targetIndex] === Infinity
    ? null
    : search.getLine(search.getCellPath(targetIndex), { to });
}

/** How many times slower the graph must be for a direct open-hill line to replace it. */
function getDirectDetourRatio({ from, to, sources, targets }) {
  const isOnWay = (entries) => entries.some((entry) => !entry.getApproach && isMappedWay(entry));
  if (!isOnWay(sources) || !isOnWay(targets)) {
    return OPEN_HILL_WEIGHT;
  }
  return Math.min(from.eleM, to.eleM) >= MIN_UPLAND_HEIGHT_M ? PATH_DETOUR_RATIO : Infinity;
}

/** The length of a line that crosses fields on no path. */
function measureFieldsM(terrain, line) {
  return sumBy([...line.keys()].slice(1), (index) =>
    line[index].flags & STEP_FLAGS.offPath && isFieldCell(terrain.getCellAt(line[index]))
      ? getDistanceM(line[index - 1], line[index])
      : 0,
  );
}

/** An open-hill line that is much quicker than `graphLine` and crosses no more fields, or null. */
async function findShortCut(context, leg, graphLine) {
  const { from, to } = leg;
  const maxMinutes = getLineMinutes(graphLine) / getDirectDetourRatio(leg);
  const ascentM = Math.max(to.eleM - from.eleM, 0);
  if (getStepMinutes(getDistanceM(from, to), ascentM, 'forestry') >= maxMinutes) {
    return null;
  }
  const line = await routeDirectly(context, leg, SHORT_CUT_LIMITS);
  const isBetter =
    line &&
    getLineMinutes(line) < maxMinutes &&
    measureFieldsM(context.terrain, line) <= measureFieldsM(context.terrain, graphLine);
  return isBetter ? line : null;
}

/** For a waypoint on a path that joins no other: leaves it over open hill. */
async function routeWithReconnection(context, leg) {
  const findDistantEntries = (point) =>
    findOpenHillEntries(context, point, { radiusM: RECONNECTION_RADIUS_M, isExhaustive: true });
  return routeBetweenEntries(context, {
    ...leg,
    sources: [...(await findDistantEntries(leg.from)), ...leg.sources],
    targets: [...(await findDistantEntries(leg.to)), ...leg.targets],
  });
}

/** `context` is a Network with a `timeSlicer`. */
async function findSafeLine(context, { from, to, allowsScrambles }) {
  const sources = await findEntries(context, from);
  const targets = await findEntries(context, to);
  const leg = { from, to, sources, targets, allowsScrambles };
  const graphLine =
    (await routeBetweenEntries(context, leg)) ?? (await routeWithReconnection(context, leg));
  if (!graphLine) {
    return routeDirectly(context, leg, LAST_RESORT_LIMITS);
  }
  return (await findShortCut(context, leg, graphLine)) ?? graphLine;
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
export async function routeLeg(
  network,
  { from, to, allowsScrambles = false },
  timeSlicer = createTimeSlicer(),
) {
  const ends = [from, to].map(({ lat, lon }) =>
    network ? describeOpenHillStep(network.terrain, { lat, lon }, { lat, lon }) : { lat, lon },
  );
  if (!ends.every((end) => Number.isFinite(end.eleM))) {
    return ends.map(createUnmappedPoint);
  }
  const line = await findSafeLine(
    { ...network, timeSlicer },
    { from: ends[0], to: ends[1], allowsScrambles },
  );
  if (line) {
    return line.length > 1 ? line : [line[0], line[0]];
  }
  return describeOpenHillLine(network.terrain, ends).map((point) => ({
    ...point,
    flags: point.flags | STEP_FLAGS.unrouted,
  }));
}
