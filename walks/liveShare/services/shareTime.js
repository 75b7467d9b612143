import { toBritishDay } from '../../../common/format/dates';

// The walker and the watcher read the same times, whatever time zone either device is set to.
const createBritishFormat = (options) =>
  new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', ...options });

let clockFormat;
let weekdayFormat;

export function formatBritishClock(timestamp) {
  clockFormat ??= createBritishFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  return clockFormat.format(timestamp);
}

export function formatBritishWeekday(timestamp) {
  weekdayFormat ??= createBritishFormat({ weekday: 'long' });
  return weekdayFormat.format(timestamp);
}

/** "17:40 on Saturday". */
export const formatTimeAndDay = (timestamp) =>
  `${formatBritishClock(timestamp)} on ${formatBritishWeekday(timestamp)}`;

/** "17:40", with the day if it is not that of `now`. */
export const formatShareTime = (timestamp, now) =>
  toBritishDay(timestamp) === toBritishDay(now)
    ? formatBritishClock(timestamp)
    : formatTimeAndDay(timestamp);
