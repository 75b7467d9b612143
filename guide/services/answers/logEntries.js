import { formatClockTime, formatPartialDate } from '../../../common/format/dates';
import { joinDetails, joinNames } from '../../../common/format/text';
import { getHistory } from '../../../profile/services/history';
import { getTotals } from '../../../profile/services/totals';
import { countDays } from '../periods';
import { isWithinBound } from '../query/buildQuery';
import { describeHills, hasHillFilter } from './hillFilters';
import { describeLoggedDate, toHillQuery } from './hillHistory';
import {
  citeWalk,
  describeImprecise,
  describeWhen,
  isLogEmpty,
  listAscentHills,
  listAscents,
  selectLog,
} from './logSelection';
import {
  describeSpeed,
  hasFigure,
  listAskedMeasures,
  MEASURES,
  selectTimedWalks,
} from './measures';
import { listNotes } from './noteSearch';
import { getResultCount } from './ranking';
import { citeHill, createAnswer, createEmptyLogReply, createMissing } from './replies';
import { formatLines, formatOrdinal, formatSentence, joinWords, MAX_LINE_COUNT } from './wording';

const FIGURE_NAMES = ['distance', 'ascent', 'duration'];
const END_TERMS = ['first', 'last', 'elapsed'];

const describeNotes = (group) =>
  listNotes(group)
    .map((note) => `“${note}”`)
    .join(' · ') || 'no notes';

function describeClockTimes({ walks }) {
  const timedWalks = walks.filter(({ startedAt, endedAt }) => startedAt && endedAt);
  return timedWalks.length > 0
    ? `from ${formatClockTime(timedWalks[0].startedAt)} to ${formatClockTime(timedWalks.at(-1).endedAt)}`
    : 'no start or finish time logged';
}

function describeDay(group, query, { formatters }) {
  const totals = getTotals({ dateGroups: [group] });
  const figures = FIGURE_NAMES.map((name) => MEASURES[name])
    .filter((measure) => hasFigure(group, measure))
    .map((measure) => measure.format(totals[measure.field], query, formatters));
  const hillNames = joinNames(
    listAscentHills(group.ascents).map((hill) => hill.name),
    MAX_LINE_COUNT,
  );
  const walkNames = joinNames(group.walks.map((walk) => walk.name).filter(Boolean));
  const timedWalks = selectTimedWalks([group]);
  return joinDetails(
    walkNames,
    hillNames || 'no summits',
    figures.join(', '),
    query.has('clockTime', 'start', 'complete', 'back') && describeClockTimes(group),
    query.has('speed') && timedWalks.length > 0 && describeSpeed(timedWalks, formatters),
    query.has('notes') && describeNotes(group),
  );
}

/** "On the same day" needs every named hill. */
const hasEveryNamedHill = ({ ascents }, query) =>
  !query.has('together') ||
  !query.has('and') ||
  query.hills.every(({ id }) => ascents.some(({ hillId }) => hillId === id));

/** Whole days, with every summit of each, that pass the query's filters. Oldest first. */
function selectDays(query, sources) {
  const log = selectLog(query.hills.length > 0 ? toHillQuery(query, query.hills) : query, sources);
  const dates = new Set(log.dateGroups.map(({ date }) => date));
  const boundedNames = FIGURE_NAMES.filter((name) => query.bounds[name]);
  const isWithinBounds = (group) =>
    boundedNames.every((name) =>
      group.walks.some((walk) => isWithinBound(walk[MEASURES[name].field], query.bounds[name])),
    );
  const days = getHistory(sources.database).dateGroups.filter(
    (group) =>
      group.date &&
      dates.has(group.date) &&
      isWithinBounds(group) &&
      hasEveryNamedHill(group, query),
  );
  return { days, notes: [log.uncertaintyNote, describeImprecise(log.dateGroups, 'year')] };
}

function describeDayFilters(query) {
  const hills =
    query.hills.length > 0
      ? joinNames(query.hills.map((hill) => hill.name))
      : hasHillFilter(query) && describeHills(query);
  const bounds = FIGURE_NAMES.map(
    (name) =>
      query.bounds[name] &&
      `with a walk’s ${MEASURES[name].figureName} ${query.bounds[name].label}`,
  );
  return joinWords(hills && `on ${hills}`, ...bounds, describeWhen(query));
}

function selectShownDays(days, query) {
  const ordered = query.has('first') ? days : [...days].reverse();
  // "Was it longer than the one before?" shows both.
  const singularCount = query.has('periodShift') ? 2 : 1;
  const endCount = query.has('walks', 'days') ? getResultCount(query) : singularCount;
  return query.has(...END_TERMS)
    ? ordered.slice((query.ordinal ?? 1) - 1).slice(0, endCount)
    : ordered;
}

const describeEnd = ({ has, ordinal }) =>
  joinWords('Your', ordinal && formatOrdinal(ordinal), has('first') ? 'first' : 'last');

function describeSingleDay(group, query, sources) {
  const date = describeLoggedDate(group.date, query, sources.today);
  const description = describeDay(group, query, sources);
  if (query.has(...END_TERMS)) {
    return [
      formatSentence(describeEnd(query), 'day out', describeDayFilters(query), `was ${date}`),
      description,
    ];
  }
  return query.period && countDays(query.period) === 1
    ? [formatSentence(date, ':', description)]
    : [`You had 1 day out, ${date}.`, description];
}

function describeDays(days, query, sources) {
  if (days.length === 1) {
    return describeSingleDay(days[0], query, sources);
  }
  const headline = formatSentence(
    query.has(...END_TERMS) ? describeEnd(query) : 'You had',
    `${days.length} days out`,
    describeDayFilters(query),
    ':',
  );
  const formatDay = (group) =>
    `${formatPartialDate(group.date)}: ${describeDay(group, query, sources)}`;
  return [headline, ...formatLines(days, formatDay)];
}

export function answerWalkList(query, sources) {
  if (isLogEmpty(sources)) {
    return createEmptyLogReply();
  }
  const { days, notes } = selectDays(query, sources);
  const shownDays = selectShownDays(days, query);
  if (shownDays.length === 0) {
    return createAnswer(formatSentence('You logged no day out', describeDayFilters(query)), {
      notes,
    });
  }
  const lines = describeDays(shownDays, query, sources);
  const citedDays = shownDays.slice(0, MAX_LINE_COUNT);
  const askedMeasures = query.has('howLong', 'speed', 'fastest')
    ? [MEASURES.duration]
    : listAskedMeasures(query);
  const absent = askedMeasures.find(
    (measure) => measure.figureName && !shownDays.some((group) => hasFigure(group, measure)),
  );
  const details = {
    notes,
    citations: [
      ...citedDays.flatMap((group) => group.walks).map((walk) => citeWalk(walk, sources)),
      ...listAscentHills(listAscents(citedDays)).map(citeHill),
    ],
    focus:
      shownDays.length === 1
        ? { date: shownDays[0].date }
        : { dates: shownDays.map(({ date }) => date) },
  };
  return absent
    ? createMissing([`Your log has no ${absent.figureName} for that.`, ...lines], details)
    : createAnswer(lines, details);
}
