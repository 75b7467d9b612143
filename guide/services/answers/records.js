import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { groupBy } from '../../../common/arrays';
import { formatPartialDate, isFullDate } from '../../../common/format/dates';
import { formatCount, joinNames } from '../../../common/format/text';
import { getHill } from '../../../hills/services/hillTable';
import { formatAmount } from '../../../profile/services/amounts';
import { PERIOD_INDEX_GETTERS, shiftMonth, truncateDate } from '../../../profile/services/calendar';
import { getHistory } from '../../../profile/services/history';
import { getPersonalRecords } from '../../../profile/services/records';
import { getTotals } from '../../../profile/services/totals';
import { describeDate, describePeriod, getCalendarPeriod, isWholeUnit } from '../periods';
import {
  citeWalk,
  describeImprecise,
  describeWhen,
  listAscentHills,
  listAscents,
  selectLog,
} from './logSelection';
import { describeDayFilter, listAskedMeasures, MEASURES } from './measures';
import { getResultCount, selectGreatest } from './ranking';
import {
  citeHill,
  createAnswer,
  createEmptyLogReply,
  createMissing,
  LOGBOOK_CITATION,
} from './replies';
import { createNoFigureReply } from './totals';
import { formatOrdinal, formatSentence, joinWords, MAX_LINE_COUNT, numberLines } from './wording';

const MAX_DAY_HILL_COUNT = 12;
const GROUP_KEY_GETTERS = {
  year: (date) => truncateDate(date, 'year'),
  month: (date) => truncateDate(date, 'month'),
  week: (date) => (isFullDate(date) ? PERIOD_INDEX_GETTERS.week(date) : null),
  weekend: (date) =>
    isFullDate(date) && isWeekend(parseISO(date)) ? PERIOD_INDEX_GETTERS.week(date) : null,
  day: (date) => truncateDate(date, 'day'),
};

function selectRecordMeasure(query, hasWalks) {
  const [asked] = listAskedMeasures(query);
  const isLength =
    query.has('longest', 'shortest', 'furthest') ||
    (hasWalks && query.has('walk') && !query.has('week', 'month', 'year', 'hillNoun', 'list'));
  if (asked?.figureName) {
    return asked;
  }
  if (isLength) {
    return MEASURES.distance;
  }
  return asked && query.has('week', 'month', 'year') ? asked : MEASURES.hills;
}

/** @returns {{ value: number, dateGroups: object[] }[]} one for each walk, day, week, month or year */
function listCandidates(dateGroups, unit, { field }) {
  if (unit === 'walk') {
    return dateGroups.flatMap((group) =>
      group.walks.map((walk) => ({ value: walk[field], dateGroups: [group], walk })),
    );
  }
  return [...groupBy(dateGroups, ({ date }) => GROUP_KEY_GETTERS[unit](date))]
    .filter(([key]) => key !== null)
    .map(([, groups]) => ({ value: getTotals({ dateGroups: groups })[field], dateGroups: groups }));
}

function describeRecordDate({ dateGroups, walk }, unit, sources) {
  const [{ date, ascents }] = dateGroups;
  if (walk) {
    return `${describeDate(date)} (${citeWalk(walk, sources).label})`;
  }
  const names = unit === 'day' ? listAscentHills(ascents).map((hill) => hill.name) : [];
  return joinWords(
    describePeriod(getCalendarPeriod(date, unit)),
    names.length > 0 && `(${joinNames(names, MAX_DAY_HILL_COUNT)})`,
  );
}

function citeCandidate({ dateGroups, walk }, sources) {
  const candidateWalks = walk
    ? [walk]
    : dateGroups.slice(0, MAX_LINE_COUNT).flatMap((group) => group.walks);
  const hills = walk ? [] : listAscentHills(listAscents(dateGroups.slice(0, MAX_LINE_COUNT)));
  return [...candidateWalks.map((entry) => citeWalk(entry, sources)), ...hills.map(citeHill)];
}

function selectTopCandidates(candidates, query, sign) {
  const count =
    query.number ??
    (query.has('walks') && !query.has('week', 'month', 'year') ? getResultCount(query) : 1);
  const ranked = selectGreatest(
    candidates,
    ({ value }) => sign * value,
    query.ordinal ?? Math.min(count, MAX_LINE_COUNT),
  );
  return query.ordinal ? ranked.slice(query.ordinal - 1) : ranked;
}

function selectAdjective(measure, isLeast) {
  const isLength = [MEASURES.distance, MEASURES.duration].includes(measure);
  const [greatest, least] = isLength ? ['longest', 'shortest'] : ['biggest', 'smallest'];
  return isLeast ? least : greatest;
}

function describeResults(results, { unit, measure, adjective }, query, sources) {
  const formatResult = (result) =>
    `${measure.format(result.value, query, sources.formatters)}, ${describeRecordDate(result, unit, sources)}`;
  const title = joinWords(
    'Your',
    query.ordinal && formatOrdinal(query.ordinal),
    adjective,
    unit,
    describeDayFilter(query, [measure]),
    describeWhen(query),
  );
  return results.length === 1
    ? `${title}: ${formatResult(results[0])}.`
    : [`${title}, and the runners-up:`, ...numberLines(results.map(formatResult))];
}

function getRecordFocus({ dateGroups: [{ date }] }, unit) {
  return unit === 'walk' ? { date } : { period: getCalendarPeriod(date, unit) };
}

function resolveRecordQuery(query, { database }) {
  const measure = selectRecordMeasure(query, getHistory(database).walks.length > 0);
  const unit =
    Object.keys(GROUP_KEY_GETTERS).find((name) => query.has(name)) ??
    (measure.figureName ? 'walk' : 'day');
  // "Was 2026 my best year" ranks every year.
  const isCandidate = query.period && unit !== 'walk' && isWholeUnit(query.period, unit);
  return { measure, unit, query: isCandidate ? { ...query, period: null } : query };
}

/** The quietest month of a period is one with no entry at all, if there is one. */
function describeEmptyMonths(dateGroups, { period }, today) {
  const loggedMonths = new Set(dateGroups.map(({ date }) => truncateDate(date, 'month')));
  const emptyMonths = [];
  for (
    let month = truncateDate(period.from, 'month');
    month <= period.to && month <= today;
    month = shiftMonth(month, 1)
  ) {
    if (!loggedMonths.has(month)) {
      emptyMonths.push(formatPartialDate(month));
    }
  }
  return emptyMonths.length > 0 && `You logged none in ${joinNames(emptyMonths, MAX_LINE_COUNT)}.`;
}

export function answerRecord(parsedQuery, sources) {
  const { measure, unit, query } = resolveRecordQuery(parsedQuery, sources);
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const candidates = listCandidates(dateGroups, unit, measure).filter(({ value }) => value > 0);
  const isLeast = query.has('least', 'shortest', 'worst');
  const results = selectTopCandidates(candidates, query, isLeast ? -1 : 1);
  if (results.length === 0) {
    return measure.figureName
      ? createNoFigureReply(measure, query)
      : createMissing(formatSentence('Your log has no such', unit, describeWhen(query)));
  }
  const tieCount = candidates.filter(
    (candidate) => candidate.value === results.at(-1).value && !results.includes(candidate),
  ).length;
  const asksForQuietestMonth = isLeast && unit === 'month' && query.period;
  return createAnswer(
    [
      asksForQuietestMonth && describeEmptyMonths(dateGroups, query, sources.today),
      describeResults(
        results,
        { unit, measure, adjective: selectAdjective(measure, isLeast) },
        query,
        sources,
      ),
    ],
    {
      citations: results.flatMap((result) => citeCandidate(result, sources)),
      notes: [
        tieCount > 0 && `Level with ${formatCount(tieCount, `other ${unit}`)}.`,
        uncertaintyNote,
        describeImprecise(measure.figureName ? [] : dateGroups, unit),
      ],
      focus: getRecordFocus(results[0], unit),
    },
  );
}

export function answerAllRecords(query, sources) {
  const records = getPersonalRecords(getHistory(sources.database));
  if (records.length === 0) {
    return createEmptyLogReply();
  }
  const formatRecord = ({ title, unit, value, date, hillId }) =>
    `${title}: ${formatAmount(unit, value, sources.formatters)}, ${getHill(hillId)?.name ?? describeDate(date)}`;
  return createAnswer(['Your records:', ...records.map(formatRecord)], {
    citations: [LOGBOOK_CITATION],
  });
}
