import { getLineId } from '../../../routes/sharing/services/lineId';
import { efforts } from './collections';

/** The efforts among `records` that are on the line, fastest first. */
export const selectLineEfforts = (records, lineId) =>
  records
    .filter((effort) => effort.lineId === lineId)
    .sort((first, second) => first.totalSeconds - second.totalSeconds);

/** The walker's fastest effort on the route's present line, or null. */
export const getBestEffort = (database, route) =>
  selectLineEfforts(database.list(efforts), getLineId(route.line))[0] ?? null;
