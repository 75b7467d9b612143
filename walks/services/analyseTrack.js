import { createTimeSlicer } from '../../common/async';
import { toBritishDay } from '../../common/format/dates';
import { cleanTrack, getEndTime, getStartTime } from './cleanTrack';
import { filterPoints, flattenSegments, forEachPoint } from './forEachPoint';
import { convertToSeaLevel, hasEllipsoidHeights } from './heightDatum';
import { createSummitDetector, SUMMIT_RADIUS_M } from './summitDetector';
import { encodeOutline } from './trackOutline';
import { measureTrack } from './trackTotals';

/**
 * @typedef {object} TrackSummary the fields of a Walk that come from its track, and:
 * @property {import('./collections').Summit[]} summits tops that met the summit rule
 * @property {string[]} crossedHillIds the offered tops that the line passes within 50 m of
 */

const MAX_HEIGHT_SPACING_M = 750;

// A device with a fast clock must not date an ascent in the future.
const toWalkDay = (timestamp) => timestamp && toBritishDay(Math.min(timestamp, Date.now()));

async function findPasses(segments, options) {
  const detector = createSummitDetector();
  await forEachPoint(segments, detector, options);
  return detector.getPasses();
}

function summarisePasses(passes) {
  const missedPasses = passes.filter((pass) => pass.reachedAt === null);
  return {
    summits: passes
      .filter((pass) => pass.reachedAt !== null)
      .sort((a, b) => a.reachedAt - b.reachedAt)
      .map(({ hill, reachedAt }) => ({ hillId: hill.id, date: toWalkDay(reachedAt), reachedAt })),
    offeredHillIds: missedPasses.map((pass) => pass.hill.id),
    crossedHillIds: missedPasses
      .filter((pass) => pass.distanceM <= SUMMIT_RADIUS_M && !pass.isRockClimb)
      .map((pass) => pass.hill.id),
  };
}

/** Some planners give a height only to named waypoints, which says little about the climb. */
async function hasEnoughHeights(points, distanceM, options) {
  const heightCount = (await filterPoints(points, (point) => point.eleM !== null, options)).length;
  return heightCount * 2 >= points.length || heightCount * MAX_HEIGHT_SPACING_M > distanceM;
}

async function summariseFigures(segments, options) {
  const { distanceM, ascentM, durationS } = await measureTrack(segments, options);
  const points = await flattenSegments(segments, options);
  const startedAt = getStartTime(points);
  return {
    date: toWalkDay(startedAt),
    startedAt,
    endedAt: getEndTime(points),
    durationS: startedAt && Math.round(durationS),
    distanceM: Math.round(distanceM),
    ascentM: (await hasEnoughHeights(points, distanceM, options)) ? Math.round(ascentM) : null,
    outline: encodeOutline(points),
  };
}

/** For segments from `cleanTrack`. Unless `isSeaLevel`, the height datum is chosen by best fit. */
export async function analyseCleanTrack(cleanSegments, { isSeaLevel = false, timeSlicer }) {
  let segments = cleanSegments;
  let passes = await findPasses(segments, { timeSlicer });
  if (!isSeaLevel && hasEllipsoidHeights(passes)) {
    segments = await convertToSeaLevel(segments, { timeSlicer });
    passes = await findPasses(segments, { timeSlicer });
  }
  const figures = await summariseFigures(segments, { timeSlicer });
  return { segments, summary: { ...figures, ...summarisePasses(passes) } };
}

/** @returns {Promise<?{ segments: object[][], summary: TrackSummary }>} null if no line remains */
export async function analyseTrack(
  rawSegments,
  { isSeaLevel, timeSlicer = createTimeSlicer() } = {},
) {
  const segments = await cleanTrack(rawSegments, { timeSlicer });
  return segments.length > 0 ? analyseCleanTrack(segments, { isSeaLevel, timeSlicer }) : null;
}
