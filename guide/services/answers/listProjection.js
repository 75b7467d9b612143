import { formatCount, formatNumber } from '../../../common/format/text';
import { formatPartialDate } from '../../../common/format/dates';
import { getListTrend } from '../../../profile/services/listTrend';
import { countDays, DAYS_PER_UNIT, describeDate } from '../periods';
import { selectLists } from './listProgress';
import { citeList, createAnswer, createMissing } from './replies';

function describeRequiredRate({ list, remainingCount }, query, today) {
  const deadline = query.period.to;
  const unit = Object.keys(DAYS_PER_UNIT).find((name) => query.has(name)) ?? 'month';
  const rate = (remainingCount * DAYS_PER_UNIT[unit]) / countDays({ from: today, to: deadline });
  return `To finish the ${list.name} by ${formatPartialDate(deadline)}, you need ${formatNumber(rate, 1)} a ${unit}.`;
}

export function answerListProjection(query, sources) {
  const trends = selectLists(query, sources).map((list) => ({
    list,
    ...getListTrend({
      firstAscents: sources.progress.getFirstAscents(list.id),
      hillCount: list.hillCount,
      today: sources.today,
    }),
  }));
  const lines = trends.map(({ list, remainingCount, finishDate, hillsPerYear }) => {
    if (remainingCount === 0) {
      return `You have finished the ${list.name}.`;
    }
    const left = formatCount(remainingCount, list.memberName, list.name);
    return finishDate
      ? `With ${left} left, at about ${formatNumber(hillsPerYear)} a year you would finish ${describeDate(finishDate)}.`
      : `You have ${left} left, and too few new ones in the last two years to project a finish.`;
  });
  const rateLines = trends
    .filter(({ remainingCount }) => remainingCount > 0 && query.period?.to > sources.today)
    .map((trend) => describeRequiredRate(trend, query, sources.today));
  const hasResult =
    rateLines.length > 0 || trends.some((trend) => trend.finishDate || trend.remainingCount === 0);
  const createReply = hasResult ? createAnswer : createMissing;
  return createReply([...rateLines, ...lines], {
    citations: trends.map(({ list }) => citeList(list)),
  });
}
