import polyline from '@mapbox/polyline';
import * as v from 'valibot';
import { GROUND_TYPES } from './ground';

export const MAX_ROUTE_POINT_COUNT = 20_000;
export const MAX_SEGMENT_COUNT = 4000;
const MAX_ENCODED_LENGTH = 10 * MAX_ROUTE_POINT_COUNT;
const POSITION_PRECISION = 6;
const HEIGHT_PRECISION = 1;

/** Bits of `RoutePoint.flags`. Packs and saved routes store them, so never renumber. */
export const STEP_FLAGS = {
  offPath: 1,
  steep: 2,
  ford: 4,
  ungraded: 8,
  scramble: 16,
  cliff: 32,
  water: 64,
  // No pack covers the step, so nothing is known about its ground.
  unmapped: 128,
  // The planner found no safe way, so the step is part of a straight line between waypoints.
  unrouted: 256,
};

/** A pathless step is `ungraded` only on a narrow crest, whose rock steps the heights cannot show. */
export const isPathlessCrest = ({ flags }) =>
  Boolean(flags & STEP_FLAGS.offPath && flags & STEP_FLAGS.ungraded);

/**
 * `ground` and `flags` describe the step that arrives at the point.
 * @typedef {object} RoutePoint
 * @property {number} lat
 * @property {number} lon
 * @property {?number} eleM
 * @property {string} ground one of GROUND_TYPES
 * @property {number} flags
 */

/** @typedef {{ fromIdx: number, toIdx: number, ground: string, flags: number }} GroundSegment */

const encodedSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ENCODED_LENGTH));
export const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const routeLineSchema = v.object({
  positions: encodedSchema,
  heights: encodedSchema,
  segments: v.pipe(
    v.array(
      v.object({
        fromIdx: indexSchema,
        toIdx: indexSchema,
        ground: v.picklist(GROUND_TYPES),
        flags: indexSchema,
      }),
    ),
    v.maxLength(MAX_SEGMENT_COUNT),
  ),
});

/** @returns {GroundSegment[]} runs of steps that share their ground and the flags in `flagMask` */
export function getGroundSegments(points, flagMask = ~0) {
  const segments = [];
  for (let index = 1; index < points.length; index += 1) {
    const ground = points[index].ground ?? 'other';
    const flags = points[index].flags & flagMask;
    const last = segments[segments.length - 1];
    if (last?.ground === ground && last.flags === flags) {
      last.toIdx = index;
    } else {
      segments.push({ fromIdx: index - 1, toIdx: index, ground, flags });
    }
  }
  return segments;
}

export function encodeRouteLine(points) {
  const positions = points.map(({ lat, lon }) => [lat, lon]);
  // A polyline holds pairs; the second value says whether the height is known.
  const heights = points.map(({ eleM }) => (Number.isFinite(eleM) ? [eleM, 1] : [0, 0]));
  return {
    positions: polyline.encode(positions, POSITION_PRECISION),
    heights: polyline.encode(heights, HEIGHT_PRECISION),
    segments: getGroundSegments(points),
  };
}

/** @returns {RoutePoint[]} */
function decodeRouteLine(line) {
  const heights = polyline.decode(line.heights, HEIGHT_PRECISION);
  let segmentIndex = 0;
  return polyline.decode(line.positions, POSITION_PRECISION).map(([lat, lon], index) => {
    while (line.segments[segmentIndex]?.toIdx < index) {
      segmentIndex += 1;
    }
    const { ground = 'other', flags = 0 } = line.segments[segmentIndex] ?? {};
    const [eleM, isKnown] = heights[index] ?? [];
    return { lat, lon, eleM: isKnown ? eleM : null, ground, flags };
  });
}

const pointsByLine = new WeakMap();

/** A saved route's points, decoded once. The array is shared: do not change it. */
export function getRoutePoints({ line }) {
  if (!pointsByLine.has(line)) {
    pointsByLine.set(line, decodeRouteLine(line));
  }
  return pointsByLine.get(line);
}

/** The same line in the other direction, with each step's attributes on its new arrival point. */
export function reversePoints(points) {
  return points
    .map((point, index) => {
      const { ground, flags } = points[index + 1] ?? point;
      return { lat: point.lat, lon: point.lon, eleM: point.eleM, ground, flags };
    })
    .reverse();
}

/** Joins lines that each start where the previous one ends. */
export const joinLines = (lines) =>
  lines.flatMap((points, index) => (index === 0 ? points : points.slice(1)));
