import { intervalToDuration } from 'date-fns/intervalToDuration';
import { parseISO } from 'date-fns/parseISO';
import { comparePartialDates, isFullDate, isValidPartialDate } from '../../common/format/dates';
import { formatCount } from '../../common/format/text';
import { badges } from '../../hills/services/collections';
import { getHillList, getListHillIds } from '../../hills/services/hillTable';
import { compareAscents } from '../../hills/services/progress';
import { getDayIndex, getLastDay, PERIOD_INDEX_GETTERS, truncateDate } from './calendar';

const MAX_DAY_COUNT = 90;

/** Newest first. A completion stays even if its ascents are deleted. */
export function listCompletionBadges(database) {
  return database
    .list(badges)
    .filter((badge) => badge.kind === 'completion' && getHillList(badge.listId))
    .sort((a, b) => comparePartialDates(b.earnedOn, a.earnedOn));
}

/** The ascent that completed the list, or null if a hill remains. */
export function findFinalAscent(ascentRecords, listId) {
  const remainingIds = new Set(getListHillIds(listId));
  const listAscents = ascentRecords.filter(({ hillId }) => remainingIds.has(hillId));
  for (const ascent of listAscents.sort(compareAscents)) {
    remainingIds.delete(ascent.hillId);
    if (remainingIds.size === 0) {
      return ascent;
    }
  }
  return null;
}

/** A month or a year ranks as its last day. No completion ranks after the day it was recorded. */
export function getRankingDay(completedOn, recordedOn) {
  const lastDay = isValidPartialDate(completedOn) ? getLastDay(completedOn) : recordedOn;
  return lastDay < recordedOn ? lastDay : recordedOn;
}

function formatExactSpan(firstDay, lastDay) {
  const dayCount = getDayIndex(lastDay) - getDayIndex(firstDay) + 1;
  if (dayCount <= MAX_DAY_COUNT) {
    return formatCount(dayCount, 'day');
  }
  const { years, months } = intervalToDuration({
    start: parseISO(firstDay),
    end: parseISO(lastDay),
  });
  return [years && formatCount(years, 'year'), months && formatCount(months, 'month')]
    .filter(Boolean)
    .join(', ');
}

function formatApproximateSpan(firstDate, lastDate) {
  if (truncateDate(firstDate, 'month') && truncateDate(lastDate, 'month')) {
    const monthCount = PERIOD_INDEX_GETTERS.month(lastDate) - PERIOD_INDEX_GETTERS.month(firstDate);
    return monthCount < 24
      ? formatCount(Math.max(monthCount, 1), 'month')
      : formatCount(Math.round(monthCount / 12), 'year');
  }
  return formatCount(
    Math.max(truncateDate(lastDate, 'year') - truncateDate(firstDate, 'year'), 1),
    'year',
  );
}

/** From the first hill to `completedOn`, or null where the dates do not say. */
export function formatTimeTaken(firstAscents, completedOn) {
  const startedOn = firstAscents.find((ascent) => ascent.date)?.date;
  if (!startedOn || !completedOn || startedOn > completedOn) {
    return null;
  }
  const isExact = isFullDate(startedOn) && isFullDate(completedOn);
  const span = isExact
    ? formatExactSpan(startedOn, completedOn)
    : formatApproximateSpan(startedOn, completedOn);
  if (!firstAscents[0].date) {
    return startedOn === completedOn ? null : `At least ${span}`;
  }
  return isExact ? span : `About ${span}`;
}
