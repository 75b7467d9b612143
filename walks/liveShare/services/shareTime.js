import {
  formatBritishTime,
  formatBritishWeekday,
  toBritishDay,
} from '../../../common/format/dates';

/** "17:40 on Saturday". */
export const formatTimeAndDay = (timestamp) =>
  `${formatBritishTime(timestamp)} on ${formatBritishWeekday(timestamp)}`;

/** "17:40", with the day if it is not that of `now`. */
export const formatShareTime = (timestamp, now) =>
  toBritishDay(timestamp) === toBritishDay(now)
    ? formatBritishTime(timestamp)
    : formatTimeAndDay(timestamp);
