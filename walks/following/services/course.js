import { encodeRouteLine, getRoutePoints, reversePoints } from '../../../routes/services/routeLine';
import { findRouteSummits } from '../../../routes/services/routeSummary';
import { getCumulativeFigures } from '../../../routes/services/timing';
import { getLineId } from '../../../routes/sharing/services/lineId';
import { createLineIndex } from './lineIndex';
import { interpolateSeries } from './series';

/**
 * A route in one direction, prepared for following.
 * @typedef {object} Course
 * @property {string} lineId
 * @property {boolean} isReversed
 * @property {object} line from createLineIndex
 * @property {number} lengthM a whole number
 * @property {boolean} hasHeights
 * @property {object} figures from getCumulativeFigures
 * @property {{ hillId: string, alongM: number }[]} summits in walking order
 * @property {number[]} dayEndsM where each day but the last ends, in walking order
 */

function buildCourse(route, isReversed) {
  const routeLine = isReversed ? encodeRouteLine(reversePoints(getRoutePoints(route))) : route.line;
  const points = getRoutePoints({ line: routeLine });
  const figures = getCumulativeFigures(points);
  const { distancesM } = figures;
  return {
    lineId: getLineId(routeLine),
    isReversed,
    line: createLineIndex(points),
    lengthM: Math.round(distancesM[points.length - 1]),
    hasHeights: points.every(({ eleM }) => eleM !== null),
    figures,
    summits: findRouteSummits(points).map(({ hillId, pointIndex }) => ({
      hillId,
      alongM: distancesM[pointIndex],
    })),
    dayEndsM: route.waypoints
      .filter((waypoint, index) => route.dayBreaks.includes(index))
      .map(({ pointIndex }) => distancesM[isReversed ? points.length - 1 - pointIndex : pointIndex])
      .sort((first, second) => first - second),
  };
}

const forwardCourses = new WeakMap();
const reversedCourses = new WeakMap();

/** @returns {Course} the same object for the same record and direction */
export function getCourse(route, { isReversed = false } = {}) {
  const courses = isReversed ? reversedCourses : forwardCourses;
  if (!courses.has(route)) {
    courses.set(route, buildCourse(route, isReversed));
  }
  return courses.get(route);
}

/** The figures of part of a course, with `minutes` at the standard pace. */
export function measureStretch({ figures, hasHeights }, fromM, toM) {
  const getIncrease = (totals) =>
    Math.max(
      interpolateSeries(figures.distancesM, totals, toM) -
        interpolateSeries(figures.distancesM, totals, fromM),
      0,
    );
  return {
    distanceM: Math.max(toM - fromM, 0),
    ascentM: hasHeights ? getIncrease(figures.ascentsM) : null,
    minutes: getIncrease(figures.minutes),
  };
}
