import { groupBy } from '../../../common/arrays';
import { formatPartialDate } from '../../../common/format/dates';
import { formatCount } from '../../../common/format/text';
import { PERIOD_INDEX_GETTERS, truncateDate } from '../../../profile/services/calendar';
import { getTotals, listTotalsBy } from '../../../profile/services/totals';
import { getCalendarPeriod } from '../periods';
import { isWithinBound } from '../query/buildQuery';
import { replaceListIds } from './hillFilters';
import { describeImprecise, describeWhen, selectLog } from './logSelection';
import { describeDayFilter, MEASURES } from './measures';
import { createAnswer, createMissing, joinReplies, LOGBOOK_CITATION } from './replies';
import { answerTotals, selectMeasures } from './totals';
import { formatLines, formatSentence } from './wording';

const selectUnit = (query) => ['week', 'month'].find((unit) => query.has(unit)) ?? 'year';

/** Totals for each week, month or year that has an entry, newest first. */
function listRows(dateGroups, unit) {
  if (unit !== 'week') {
    return [...listTotalsBy({ dateGroups }, unit)].reverse();
  }
  const days = dateGroups.filter(({ date }) => truncateDate(date, 'day'));
  return [...groupBy(days, ({ date }) => PERIOD_INDEX_GETTERS.week(date)).values()]
    .map((groups) => ({ date: groups[0].date, ...getTotals({ dateGroups: groups }) }))
    .reverse();
}

const formatRowDate = (date, unit) =>
  unit === 'week'
    ? `Week of ${formatPartialDate(getCalendarPeriod(date, unit).from)}`
    : formatPartialDate(date);

function createRowsReply(headline, { rows, measures, log }, query, { formatters }) {
  const unit = selectUnit(query);
  const formatRow = (row) =>
    `${formatRowDate(row.date, unit)}: ${measures.map((measure) => measure.format(row[measure.field], query, formatters)).join(', ')}`;
  return createAnswer(
    [
      formatSentence(
        headline,
        describeDayFilter(query, measures),
        describeWhen(query),
        rows.length > 0 && ':',
      ),
      ...formatLines(rows, formatRow),
    ],
    {
      citations: [LOGBOOK_CITATION],
      notes: [log.uncertaintyNote, describeImprecise(log.dateGroups, unit)],
    },
  );
}

export function answerBreakdown(query, sources) {
  const unit = selectUnit(query);
  const log = selectLog(query, sources);
  const measures = selectMeasures(query, getTotals(log));
  const rows = listRows(log.dateGroups, unit).filter((row) =>
    measures.some(({ field }) => row[field] > 0),
  );
  return rows.length > 0
    ? createRowsReply(`${unit} by ${unit}`, { rows, measures, log }, query, sources)
    : createMissing(formatSentence('Your log has nothing of that kind', describeWhen(query)));
}

/** "In how many weeks did I walk over 15 miles?" */
export function answerBoundedPeriods(query, sources) {
  const unit = selectUnit(query);
  const name = ['distance', 'ascent', 'duration'].find((candidate) => query.bounds[candidate]);
  const [measure, bound] = [MEASURES[name], query.bounds[name]];
  const log = selectLog(query, sources);
  const rows = listRows(log.dateGroups, unit).filter((row) =>
    isWithinBound(row[measure.field], bound),
  );
  const headline = `You logged ${formatCount(rows.length, unit)} with a ${measure.figureName} ${bound.label}`;
  return createRowsReply(headline, { rows, measures: [measure], log }, query, sources);
}

function splitComparedScopes(query) {
  if (query.has('areaPair')) {
    return query.areas.map((area) => ({ ...query, areas: [area] }));
  }
  return query.has('seasonPair')
    ? query.seasons.map((season) => ({ ...query, season }))
    : query.listIds.map((listId) => replaceListIds(query, [listId]));
}

/** "More in Wales or in Ireland?" and "more Corbetts or Wainwrights since 2020?" */
export const answerScopeCompare = (query, sources) =>
  joinReplies(splitComparedScopes(query).map((scope) => answerTotals(scope, sources)));
