import { groupBy } from '../../../common/arrays';
import { isFullDate } from '../../../common/format/dates';
import { formatCount, joinNames } from '../../../common/format/text';
import { getHill } from '../../../hills/services/hillTable';
import { formatAmount } from '../../../profile/services/amounts';
import { PERIOD_INDEX_GETTERS, truncateDate } from '../../../profile/services/calendar';
import { getHistory } from '../../../profile/services/history';
import { getPersonalRecords } from '../../../profile/services/records';
import { getStreaks } from '../../../profile/services/streaks';
import { getTotals } from '../../../profile/services/totals';
import { describeDate, describePeriod, getCalendarPeriod } from '../periods';
import { isWithinBound } from '../query/buildQuery';
import { describeHills, formatHillCount, selectHills, withDefaultLists } from './hillFilters';
import { formatTimes } from './hillHistory';
import {
  citeWalk,
  describeImprecise,
  describeWhen,
  isLogEmpty,
  listAscentHills,
  listAscents,
  selectLog,
} from './logSelection';
import { describeDayFilter, listAskedMeasures, MEASURES } from './measures';
import { getResultCount, selectGreatest } from './ranking';
import { citeHill, citeScreen, createAnswer, createEmptyLogReply, createMissing } from './replies';
import { createNoFigureReply } from './totals';
import {
  formatLines,
  formatOrdinal,
  formatSentence,
  joinWords,
  MAX_LINE_COUNT,
  numberLines,
} from './wording';

const MAX_TIE_COUNT = 5;
const GROUP_KEY_GETTERS = {
  year: (date) => truncateDate(date, 'year'),
  month: (date) => truncateDate(date, 'month'),
  week: (date) => (isFullDate(date) ? PERIOD_INDEX_GETTERS.week(date) : null),
  day: (date) => truncateDate(date, 'day'),
};

function selectRecordMeasure(query) {
  const [asked] = listAskedMeasures(query);
  const isLength =
    query.has('longest', 'shortest', 'furthest') ||
    (query.has('walk') && !query.has('week', 'month', 'year', 'hillNoun', 'list'));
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

function describeOccasion({ dateGroups, walk }, unit, sources) {
  const [{ date, ascents }] = dateGroups;
  if (walk) {
    return `${describeDate(date)} (${citeWalk(walk, sources).label})`;
  }
  const names = unit === 'day' ? listAscentHills(ascents).map((hill) => hill.name) : [];
  return joinWords(
    describePeriod(getCalendarPeriod(date, unit)),
    names.length > 0 && `(${joinNames(names, 12)})`,
  );
}

function citeCandidate({ dateGroups, walk }, sources) {
  const candidateWalks = walk
    ? [walk]
    : dateGroups.slice(0, MAX_LINE_COUNT).flatMap((group) => group.walks);
  const hills = walk ? [] : listAscentHills(listAscents(dateGroups.slice(0, MAX_LINE_COUNT)));
  return [...candidateWalks.map((entry) => citeWalk(entry, sources)), ...hills.map(citeHill)];
}

function selectWinners(candidates, query, sign) {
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

function describeWinners(winners, { unit, measure, adjective }, query, sources) {
  const formatWinner = (winner) =>
    `${measure.format(winner.value, query, sources.formatters)}, ${describeOccasion(winner, unit, sources)}`;
  const title = joinWords(
    'Your',
    query.ordinal && formatOrdinal(query.ordinal),
    adjective,
    unit,
    describeDayFilter(query, [measure]),
    describeWhen(query),
  );
  return winners.length === 1
    ? `${title}: ${formatWinner(winners[0])}.`
    : [`${title}, and the runners-up:`, ...numberLines(winners.map(formatWinner))];
}

export function answerRecord(query, sources) {
  const measure = selectRecordMeasure(query);
  const unit =
    Object.keys(GROUP_KEY_GETTERS).find((name) => query.has(name)) ??
    (measure.figureName ? 'walk' : 'day');
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const candidates = listCandidates(dateGroups, unit, measure).filter(({ value }) => value > 0);
  const isLeast = query.has('least', 'shortest', 'worst');
  const winners = selectWinners(candidates, query, isLeast ? -1 : 1);
  if (winners.length === 0) {
    return measure.figureName
      ? createNoFigureReply(measure, query)
      : createMissing(formatSentence('Your log has no such', unit, describeWhen(query)));
  }
  const adjectives = [MEASURES.distance, MEASURES.duration].includes(measure)
    ? ['longest', 'shortest']
    : ['biggest', 'smallest'];
  const tieCount = candidates.filter(
    (candidate) => candidate.value === winners.at(-1).value && !winners.includes(candidate),
  ).length;
  return createAnswer(
    describeWinners(
      winners,
      { unit, measure, adjective: adjectives[Number(isLeast)] },
      query,
      sources,
    ),
    {
      citations: winners.flatMap((winner) => citeCandidate(winner, sources)),
      notes: [
        tieCount > 0 && `Level with ${formatCount(tieCount, `other ${unit}`)}.`,
        uncertaintyNote,
        describeImprecise(measure.figureName ? [] : dateGroups, unit),
      ],
      focus: { date: truncateDate(winners[0].dateGroups[0].date, unit.replace('walk', 'day')) },
    },
  );
}

export function answerRepeatedHills(query, sources) {
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const bound = query.bounds.count ?? { min: 2, max: Infinity };
  const counts = [...groupBy(listAscents(dateGroups), ({ hillId }) => hillId)]
    .filter(([hillId, ascents]) => isWithinBound(ascents.length, bound) && getHill(hillId))
    .map(([hillId, ascents]) => ({ hill: getHill(hillId), count: ascents.length }));
  const ranked = selectGreatest(counts, ({ count }) => count, MAX_LINE_COUNT);
  const formatEntry = ({ hill, count }) => `${hill.name}, ${formatTimes(count)}`;
  const createReply = (lines, entries) =>
    createAnswer(lines, {
      citations: entries.map(({ hill }) => citeHill(hill)),
      notes: [uncertaintyNote],
      focus: { hills: entries.slice(0, 1).map(({ hill }) => hill) },
    });
  if (query.has('most') && ranked.length > 0) {
    const tied = ranked.filter(({ count }) => count === ranked[0].count).slice(0, MAX_TIE_COUNT);
    const entries = getResultCount(query) > 1 ? ranked.slice(0, getResultCount(query)) : tied;
    return createReply(
      [
        formatSentence(
          'Your most climbed',
          describeHills(query, entries.length),
          describeWhen(query),
          ':',
        ),
        ...entries.map(formatEntry),
      ],
      entries,
    );
  }
  const frequency = query.bounds.count ? 'that many times' : 'more than once';
  const headline = formatSentence(
    'You have climbed',
    formatHillCount(query, counts.length),
    frequency,
    describeWhen(query),
  );
  return createReply([headline, ...ranked.map(formatEntry)], ranked);
}

export function answerAllRecords(query, sources) {
  const records = getPersonalRecords(getHistory(sources.database));
  if (records.length === 0) {
    return createEmptyLogReply();
  }
  const formatRecord = ({ title, unit, value, date, hillId }) =>
    `${title}: ${formatAmount(unit, value, sources.formatters)}, ${getHill(hillId)?.name ?? describeDate(date)}`;
  return createAnswer(['Your records:', ...records.map(formatRecord)], {
    citations: [citeScreen('logbook', 'Your logbook')],
  });
}

export function answerStreak(query, sources) {
  if (isLogEmpty(sources)) {
    return createEmptyLogReply();
  }
  const askedUnits = ['day', 'week', 'month'].filter((unit) => query.has(unit, `${unit}s`));
  const lines = (askedUnits.length > 0 ? askedUnits : ['week', 'month']).map((unit) => {
    const { current, longest } = getStreaks(getHistory(sources.database), unit, sources.today);
    return `Your streak is ${formatCount(current, unit)} in a row, and your longest is ${formatCount(longest, unit)}.`;
  });
  return createAnswer(lines, { citations: [citeScreen('achievements', 'Achievements')] });
}

export function answerAreaRanking(typedQuery, sources) {
  const isRemaining = typedQuery.has('remaining');
  const query = isRemaining ? withDefaultLists(typedQuery, sources) : typedQuery;
  const hills = isRemaining
    ? selectHills(query).filter((hill) => !sources.progress.isBagged(hill.id))
    : listAscentHills(listAscents(selectLog(query, sources).dateGroups));
  const asksFor = (pattern) =>
    query.tokens.some(({ type, text }) => type === 'region' && pattern.test(text));
  const field = [
    [/country/, 'countries'],
    [/count(y|ies)/, 'counties'],
  ].find(([pattern]) => asksFor(pattern))?.[1];
  const areas = [...groupBy(hills, (hill) => hill[field]?.[0] ?? hill.area)].sort(
    (a, b) => b[1].length - a[1].length,
  );
  if (areas.length === 0) {
    return createMissing(
      formatSentence(
        'You have no',
        describeHills(query),
        isRemaining ? 'left' : 'logged',
        describeWhen(query),
      ),
    );
  }
  const headline = formatSentence(
    describeHills(query),
    isRemaining ? 'left' : 'climbed',
    describeWhen(query),
    ', by area:',
  );
  return createAnswer([
    headline,
    ...formatLines(areas, ([name, members]) => `${name}: ${members.length}`, 8),
  ]);
}
