import { removeDuplicates } from '../../common/arrays';
import { badges } from '../../hills/services/collections';
import { getHillList, HILL_LISTS } from '../../hills/services/hillTable';
import { getActiveListIds } from '../../hills/services/nextHill';
import {
  listAchievements,
  listMilestoneAchievements,
  toAchievements,
} from './achievements/achievements';
import { getFirstDay, truncateDate } from './calendar';
import { listCompletionBadges } from './completions';
import { getHistory } from './history';
import { getListTrend } from './listTrend';
import { getPersonalRecords } from './records';
import { getStreaks } from './streaks';
import { getTotals, listTotalsBy } from './totals';

export function computeProfileFigures({ database, today }) {
  const history = getHistory(database);
  return {
    totals: getTotals(history),
    firstDate: history.dateGroups.find((group) => group.date)?.date ?? null,
    weekStreak: getStreaks(history, 'week', today).current,
    monthStreak: getStreaks(history, 'month', today).current,
    completionBadges: listCompletionBadges(database),
    earnedAchievements: toAchievements(database.list(badges)),
  };
}

export function computeAchievementFigures({ database, progress, today }) {
  const earnedAchievements = toAchievements(database.list(badges));
  const earnedListIds = earnedAchievements.flatMap(({ rule }) => rule.listId ?? []);
  const activeListIds = getActiveListIds({ database, progress });
  return {
    achievements: listAchievements(database, today),
    milestoneGroups: removeDuplicates([...activeListIds, ...earnedListIds]).map((listId) => ({
      list: getHillList(listId),
      achievements: listMilestoneAchievements(database, progress.getListProgress(listId)),
    })),
  };
}

export function computeAnalyticsFigures({ database, today }) {
  const history = getHistory(database);
  return {
    history,
    monthTotals: listTotalsBy(history, 'month'),
    yearTotals: listTotalsBy(history, 'year'),
    records: getPersonalRecords(history),
    longestWeekStreak: getStreaks(history, 'week', today).longest,
    longestMonthStreak: getStreaks(history, 'month', today).longest,
  };
}

export function computeListTrend({ progress, today }, listId) {
  const { hillCount } = getHillList(listId);
  return getListTrend({ firstAscents: progress.getFirstAscents(listId), hillCount, today });
}

export function computeYearToDateTotals({ database, today }) {
  return getTotals(getHistory(database), {
    from: getFirstDay(truncateDate(today, 'year')),
    to: today,
  });
}

/** The walker's own lists, then every other list that they have started. */
export function listChartableLists({ database, progress }) {
  const startedLists = HILL_LISTS.filter(
    (list) => progress.getListProgress(list.id).baggedCount > 0,
  );
  return removeDuplicates([
    ...getActiveListIds({ database, progress }).map(getHillList),
    ...startedLists,
  ]);
}
