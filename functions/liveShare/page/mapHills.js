import { removeDuplicates } from '../../../common/arrays';
import { findHillsInBox, findNearestHills } from '../../../hills/services/hillTable';
import { html } from '../../common/html';
import { MAP_SIZE } from './mapFrame';

const MAX_HILL_COUNT = 16;
const MAX_CANDIDATE_COUNT = 80;
const CHARACTER_WIDTH = 5.8;
const LINE_HEIGHT = 18;
const MARK_RADIUS = 6;
const LABEL_OFFSET = 11;
// Keeps labels clear of the grid numbers and the scale bar.
const LABEL_AREA = { left: 20, right: MAP_SIZE - 4, top: 26, bottom: MAP_SIZE - 34 };

const isInsideMap = ({ left, right, y }) =>
  left >= LABEL_AREA.left &&
  right <= LABEL_AREA.right &&
  y >= LABEL_AREA.top &&
  y <= LABEL_AREA.bottom;

const isOverlapping = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  Math.abs(first.y - second.y) < LINE_HEIGHT;

const countCoveredPoints = (placement, linePoints) =>
  linePoints.filter(({ x, y }) => isOverlapping(placement, { left: x, right: x, y })).length;

/** The side that hides less of the track and route comes first. */
function listPlacements(hill, { x, y }, linePoints) {
  const width = LABEL_OFFSET + hill.name.length * CHARACTER_WIDTH;
  const sides = [
    { anchor: 'start', textX: x + LABEL_OFFSET, left: x - MARK_RADIUS, right: x + width },
    { anchor: 'end', textX: x - LABEL_OFFSET, left: x - width, right: x + MARK_RADIUS },
  ].map((side) => ({ ...side, hill, x, y }));
  return sides.sort(
    (first, second) =>
      countCoveredPoints(first, linePoints) - countCoveredPoints(second, linePoints),
  );
}

function placeLabels(hills, frame, linePoints) {
  const placements = [];
  const isFree = (candidate) =>
    isInsideMap(candidate) && !placements.some((other) => isOverlapping(candidate, other));
  for (const hill of hills.slice(0, MAX_CANDIDATE_COUNT)) {
    const placement = listPlacements(hill, frame.project(hill), linePoints).find(isFree);
    if (placement && placements.push(placement) === MAX_HILL_COUNT) {
      break;
    }
  }
  return placements;
}

/** Names as many hills as fit: the nearest to `position`, those reached, then the best known. */
export function renderHills(frame, { position, summits }, points) {
  const reachedIds = new Set(summits.map((summit) => summit.hillId));
  const visibleHills = findHillsInBox(frame.box).sort((first, second) => first.rank - second.rank);
  const hills = removeDuplicates([
    ...(position ? findNearestHills(position, { maxCount: 1 }) : []),
    ...visibleHills.filter((hill) => reachedIds.has(hill.id)),
    ...visibleHills,
  ]);
  return placeLabels(hills, frame, points.map(frame.project)).map(
    ({ hill, x, y, textX, anchor }) => [
      reachedIds.has(hill.id)
        ? html`<circle class="reached" cx="${x}" cy="${y}" r="5" />`
        : html`<path class="hill" d="M${x} ${y}m0-5l5 9h-10z" />`,
      html`<text x="${textX}" y="${y}" dy="4" text-anchor="${anchor}">${hill.name}</text>`,
    ],
  );
}
