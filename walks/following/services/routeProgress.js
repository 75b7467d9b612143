import { getBearingDeg } from '../../../common/geo/distance';
import { getDaylight } from '../../../conditions/services/daylight';
import { getHill, isOnAnyList } from '../../../hills/services/hillTable';
import { getSchedule } from '../../../routes/services/schedule';
import { getStepMinutes } from '../../../routes/services/timing';
import { measureStretch } from './course';

// A tent is rarely pitched exactly where the day was planned to end.
const DAY_END_RADIUS_M = 300;
const TARGET_COUNT = 2;

/**
 * @typedef {object} Target
 * @property {string} name
 * @property {?string} hillId
 * @property {number} alongM from the start
 * @property {number} distanceM from the walker
 * @property {?number} ascentM from the walker
 *
 * @typedef {object} RouteProgress
 * @property {'approaching'|'onRoute'|'offRoute'|'wrongWay'|'finished'} status
 * @property {number} alongM
 * @property {?{ point: object, distanceM: number, bearingDeg: number }} rejoin while off the route
 * @property {Target[]} targets the next two summits, with `end` after the last
 * @property {Target} end the finish, or the end of today's stage
 * @property {object} schedule from getSchedule, with `duskAt` and `isAfterDusk`
 */

function findStageEnd({ dayEndsM, lengthM }, { alongM, walkedM }) {
  // A walk that has only just begun at a day's end is the next day's walk.
  const marginM = walkedM > 2 * DAY_END_RADIUS_M ? -DAY_END_RADIUS_M : DAY_END_RADIUS_M;
  const dayIndex = dayEndsM.findIndex((endM) => endM > alongM + marginM);
  return dayIndex === -1
    ? { name: 'Finish', hillId: null, alongM: lengthM }
    : { name: `End of day ${dayIndex + 1}`, hillId: null, alongM: dayEndsM[dayIndex] };
}

/** The course's summits on the walker's lists, or all of them if none is. */
function selectSummits({ summits }, listIds) {
  const listed = summits.filter(({ hillId }) => isOnAnyList(getHill(hillId), listIds));
  return listed.length > 0 ? listed : summits;
}

function findRejoin(line, position) {
  const { alongM, offsetM } = line.findNearest(position);
  const point = line.getPointAt(alongM);
  return { point, distanceM: offsetM, bearingDeg: getBearingDeg(position, point) };
}

function buildSchedule({ point, now, minutes }) {
  const schedule = getSchedule({ point, startAt: now, minutes });
  const { duskAt } = getDaylight(point, now);
  return {
    ...schedule,
    ...(schedule.finishAt < schedule.sunriseAt && {
      tone: 'warning',
      marginText: 'before sunrise',
    }),
    duskAt,
    isAfterDusk: duskAt !== null && schedule.finishAt > duskAt,
  };
}

/** @returns {RouteProgress} at the time of `position` */
export function getRouteProgress({ tracker, position, listIds, reachedHillIds }) {
  const { course } = tracker;
  const match = tracker.match ?? { alongM: 0, walkedM: 0 };
  const status = tracker.getStatus();
  const isAway = status === 'approaching' || status === 'offRoute';
  const rejoin = isAway ? findRejoin(course.line, position) : null;
  const measureTarget = (target) => ({
    ...target,
    ...measureStretch(course, match.alongM, target.alongM),
  });

  const end = measureTarget(findStageEnd(course, match));
  const summits = selectSummits(course, listIds)
    .filter(({ alongM }) => alongM > match.alongM && alongM <= end.alongM + 1)
    .filter(({ hillId }) => !reachedHillIds.includes(hillId))
    .slice(0, TARGET_COUNT)
    .map((summit) => measureTarget({ ...summit, name: getHill(summit.hillId).name }));
  const standardMinutes = end.minutes + (rejoin ? getStepMinutes(rejoin.distanceM, 0, 'other') : 0);
  return {
    status,
    alongM: match.alongM,
    rejoin,
    targets: [...summits, end].slice(0, TARGET_COUNT),
    end,
    schedule: buildSchedule({
      point: course.line.getPointAt(end.alongM),
      now: position.t,
      minutes: standardMinutes * tracker.pace.getPaceFactor(),
    }),
  };
}
