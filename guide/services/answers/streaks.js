import { formatPartialDate, isFullDate } from '../../../common/format/dates';
import { formatCount } from '../../../common/format/text';
import { getDayIndex } from '../../../profile/services/calendar';
import { getHistory } from '../../../profile/services/history';
import { getStreaks, listStreakSteps } from '../../../profile/services/streaks';
import { describeHills, hasHillFilter } from './hillFilters';
import { describeImprecise, describeWhen, isLogEmpty, selectLog } from './logSelection';
import { selectGreatest } from './ranking';
import {
  ACHIEVEMENTS_CITATION,
  createAnswer,
  createEmptyLogReply,
  createMissing,
  LOGBOOK_CITATION,
} from './replies';
import { formatSentence } from './wording';

export function answerStreak(query, sources) {
  if (isLogEmpty(sources)) {
    return createEmptyLogReply();
  }
  const history = query.period ? selectLog(query, sources) : getHistory(sources.database);
  const askedUnits = ['day', 'week', 'month'].filter((unit) => query.has(unit, `${unit}s`));
  const lines = (askedUnits.length > 0 ? askedUnits : ['week', 'month']).map((unit) => {
    const { current, longest } = getStreaks(history, unit, sources.today);
    const steps = listStreakSteps(history, unit);
    const endIndex = steps.findLastIndex(({ length }) => length === longest);
    const dates = [endIndex - longest + 1, endIndex].map((index) => steps[index]?.group.date);
    return formatSentence(
      query.period
        ? `Your longest streak ${describeWhen(query)} was ${formatCount(longest, unit)}`
        : `Your streak is ${formatCount(current, unit)} in a row, and your longest is ${formatCount(longest, unit)}`,
      longest > 1 &&
        query.has('when', 'longest', 'start') &&
        `(${dates.map(formatPartialDate).join(' to ')})`,
    );
  });
  return createAnswer(lines, { citations: [ACHIEVEMENTS_CITATION] });
}

export function answerLongestGap(query, sources) {
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const days = dateGroups.map(({ date }) => date).filter(isFullDate);
  const subject = hasHillFilter(query) ? describeHills(query) : 'days out';
  if (days.length < 2) {
    return createMissing(
      formatSentence('Your log has too few dated', subject, describeWhen(query)),
    );
  }
  const gaps = days.slice(1).map((to, index) => ({
    from: days[index],
    to,
    dayCount: getDayIndex(to) - getDayIndex(days[index]),
  }));
  const [{ from, to, dayCount }] = selectGreatest(gaps, (gap) => gap.dayCount, 1);
  return createAnswer(
    formatSentence(
      `Your longest gap between ${subject}`,
      describeWhen(query),
      `was ${formatCount(dayCount, 'day')}, from ${formatPartialDate(from)} to ${formatPartialDate(to)}`,
    ),
    {
      citations: [LOGBOOK_CITATION],
      notes: [uncertaintyNote, describeImprecise(dateGroups, 'day')],
    },
  );
}
