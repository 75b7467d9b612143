import { groupBy } from '../../../common/arrays';
import { getPaddedBox, getPointAtOffset } from '../geometry';
import {
  COST_UNITS_PER_MINUTE,
  findEdgesInBox,
  getEdgeArc,
  getEdgePoints,
  TIME_UNITS_PER_MINUTE,
} from '../network/graph';
import { reversePoints } from '../routeLine';
import { mapWithYields } from '../timeSlicing';
import { getLineMinutes } from '../timing';
import OpenHillSearch from './openHillSearch';

/**
 * A way of getting between a waypoint and the graph.
 * @typedef {object} GraphEntry
 * @property {number} edge
 * @property {object[]} points the edge's points, forwards
 * @property {number} offset a fractional index into `points`
 * @property {number} [approachCost] weighted minutes over open hill
 * @property {() => object[]} [getApproach] the open-hill line from the waypoint to the edge
 */

// Entries that cost more than the cheapest one times this, plus the margin, are discarded.
const APPROACH_COST_RATIO = 1.5;
const APPROACH_COST_MARGIN_MINUTES = 6;
const NEGLIGIBLE_MINUTES = 0.1;

/** The part of an edge between two offsets, in that direction. */
function sliceEdge(points, fromOffset, toOffset) {
  if (fromOffset > toOffset) {
    return reversePoints(sliceEdge(points, toOffset, fromOffset));
  }
  const first = getPointAtOffset(points, fromOffset);
  const between = points.slice(Math.floor(fromOffset) + 1, Math.ceil(toOffset));
  return fromOffset === toOffset
    ? [first]
    : [first, ...between, getPointAtOffset(points, toOffset)];
}

/** The line and integer cost of walking part of an edge; null if that means a barred scramble. */
export function walkAlongEdge(graph, { edge, points }, { fromOffset, toOffset, allowsScrambles }) {
  const line = sliceEdge(points, fromOffset, toOffset);
  const minutes = getLineMinutes(line);
  if (minutes < NEGLIGIBLE_MINUTES) {
    return { line, cost: 0 };
  }
  const directedEdge = 2 * edge + Number(fromOffset > toOffset);
  const arc = getEdgeArc(graph, directedEdge);
  const share = (minutes * TIME_UNITS_PER_MINUTE) / graph.edgeTimes[directedEdge];
  return graph.arcIsScramble[arc] && !allowsScrambles
    ? null
    : { line, cost: Math.round(graph.arcCosts[arc] * share) };
}

export const getApproachUnits = ({ approachCost = 0 }) =>
  Math.round(approachCost * COST_UNITS_PER_MINUTE);

/**
 * Entries that safe open hill leads to from `point`, within `radiusM`: the nearby ones or, with
 * `isExhaustive`, one on every edge.
 * @returns {Promise<GraphEntry[]>}
 */
export async function findOpenHillEntries(
  { graph, terrain, timeSlicer },
  point,
  { radiusM, isExhaustive },
) {
  const box = getPaddedBox([point], radiusM);
  const search = await OpenHillSearch.createInSlices({ terrain, start: point, box, timeSlicer });
  const positionsByEdge = await mapWithYields(findEdgesInBox(graph, box), timeSlicer, (edge) => {
    const points = getEdgePoints(graph, 2 * edge);
    return points.map((edgePoint, offset) => ({
      edge,
      points,
      offset,
      cellIndex: search.getIndex(edgePoint),
    }));
  });
  const positionsByCell = groupBy(positionsByEdge.flat(), (position) => position.cellIndex);
  const entriesByEdge = new Map();
  let maxCost = positionsByCell.size > 0 ? Infinity : -1;

  await search.runInSlices((index, approachCost) => {
    for (const position of positionsByCell.get(index) ?? []) {
      if (!entriesByEdge.has(position.edge)) {
        const to = position.points[position.offset];
        const getApproach = () => search.getLine(search.getCellPath(index), { to });
        entriesByEdge.set(position.edge, { ...position, approachCost, getApproach });
      }
      if (!isExhaustive && maxCost === Infinity) {
        maxCost = approachCost * APPROACH_COST_RATIO + APPROACH_COST_MARGIN_MINUTES;
      }
    }
    return approachCost <= maxCost;
  }, timeSlicer);
  return [...entriesByEdge.values()];
}
