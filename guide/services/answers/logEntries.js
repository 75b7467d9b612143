import { formatPartialDate, isFullDate } from '../../../common/format/dates';
import { formatCount, joinNames } from '../../../common/format/text';
import { getHill } from '../../../hills/services/hillTable';
import { getHistory } from '../../../profile/services/history';
import { getTotals } from '../../../profile/services/totals';
import { countDays, toPeriod } from '../periods';
import { isWithinBound } from '../query/buildQuery';
import { describeAskedFields } from './hillFacts';
import { describeHills, formatHillCount, listHillPredicates } from './hillFilters';
import { describeLoggedDate, toHillQuery } from './hillHistory';
import {
  citeWalk,
  describeImprecise,
  describeUncertainOrder,
  describeWhen,
  isLogEmpty,
  listAscentHills,
  listAscents,
  selectFirstAscents,
  selectLog,
} from './logSelection';
import { hasFigure, listAskedMeasures, MEASURES } from './measures';
import { getResultCount } from './ranking';
import { citeHill, createAnswer, createEmptyLogReply, createMissing } from './replies';
import {
  formatLines,
  formatOrdinal,
  formatSentence,
  joinWords,
  MAX_LINE_COUNT,
  MAX_NAME_COUNT,
} from './wording';

const FIGURE_NAMES = ['distance', 'ascent', 'duration'];
const END_TERMS = ['first', 'last', 'elapsed'];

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
  const notes = query.has('notes')
    ? [...group.walks, ...group.ascents].map((record) => record.notes && `“${record.notes}”`)
    : [];
  return [walkNames, hillNames || 'no summits', figures.join(', '), ...notes]
    .filter(Boolean)
    .join(' · ');
}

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
    (group) => group.date && dates.has(group.date) && isWithinBounds(group),
  );
  return { days, notes: [log.uncertaintyNote, describeImprecise(log.dateGroups, 'year')] };
}

function describeDayFilters(query) {
  const hills =
    query.hills.length > 0
      ? joinNames(query.hills.map((hill) => hill.name))
      : listHillPredicates(query).length > 0 && describeHills(query);
  const bounds = FIGURE_NAMES.map(
    (name) =>
      query.bounds[name] &&
      `with a walk’s ${MEASURES[name].figureName} ${query.bounds[name].label}`,
  );
  return joinWords(hills && `on ${hills}`, ...bounds, describeWhen(query));
}

function selectShownDays(days, query) {
  const ordered = query.has('first') ? days : [...days].reverse();
  const endCount = query.has('walks', 'days') ? getResultCount(query) : 1;
  return query.has(...END_TERMS) ? ordered.slice(0, endCount) : ordered;
}

const describeEnd = (query) => (query.has('first') ? 'Your first' : 'Your last');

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
  if (days.length === 0) {
    return createAnswer(formatSentence('You logged no day out', describeDayFilters(query)), {
      notes,
    });
  }
  const shownDays = selectShownDays(days, query);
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
    focus: { date: shownDays.length === 1 ? shownDays[0].date : null },
  };
  return absent
    ? createMissing([`Your log has no ${absent.figureName} for that.`, ...lines], details)
    : createAnswer(lines, details);
}

/** As on a list's own screen, undated hills are counted before dated ones. */
function selectOrdinalAscent(ascents, query) {
  const ordered = query.has('last') ? [...ascents].reverse() : selectFirstAscents(ascents);
  return {
    position: joinWords(formatOrdinal(query.ordinal), query.has('last') && 'last'),
    selected: ordered.slice(query.ordinal - 1, query.ordinal),
  };
}

/** An ascent dated only "2026" has no position within 2026, so it is used only if all are so. */
function selectSortableAscents(ascents, { period }) {
  const dated = ascents.filter(({ date }) => date);
  const narrower = period
    ? dated.filter(({ date }) => isFullDate(date) || countDays(toPeriod(date)) < countDays(period))
    : [];
  return narrower.length > 0 ? narrower : dated;
}

function selectEndAscents(ascents, query) {
  const dated = selectSortableAscents(ascents, query);
  const count = query.has('when', 'year', 'month', 'elapsed')
    ? (query.number ?? 1)
    : getResultCount(query);
  const ends = [
    query.has('first') && {
      position: 'first',
      selected: selectFirstAscents(dated).slice(0, count),
    },
    query.has('last', 'elapsed') && {
      position: 'latest',
      selected: selectFirstAscents([...dated].reverse()).slice(0, count),
    },
  ];
  return ends.filter(Boolean);
}

function describeAscents({ position, selected }, query, today) {
  const describeAscent = ({ hillId, date }) =>
    `${getHill(hillId).name}, ${describeLoggedDate(date, query, today)}`;
  const subject = joinWords(
    'Your',
    position,
    selected.length > 1 && selected.length,
    query.has('new') && 'new',
    describeHills(query, selected.length),
    describeWhen(query),
  );
  return selected.length === 1
    ? [`${subject} was ${describeAscent(selected[0])}.`]
    : [`${subject}:`, ...formatLines(selected, describeAscent)];
}

export function answerNthAscent(query, sources) {
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const ascents = listAscents(dateGroups).filter(({ hillId }) => getHill(hillId));
  const selections = query.ordinal
    ? [selectOrdinalAscent(ascents, query)]
    : selectEndAscents(ascents, query);
  const selected = selections.flatMap((selection) => selection.selected);
  const undatedCount = ascents.filter(({ date }) => !date).length;
  const undatedNote = `You have ${formatCount(undatedCount, 'undated ascent')}, which could change this.${query.ordinal ? ' I counted undated hills first.' : ''}`;
  const notes = [
    uncertaintyNote,
    undatedCount > 0 && undatedNote,
    describeUncertainOrder(selected, ascents),
  ];
  if (selected.length === 0) {
    const logged = query.ordinal
      ? `only ${formatHillCount(query, listAscentHills(ascents).length)}`
      : `no dated ${describeHills(query)}`;
    return createMissing(formatSentence('Your log has', logged, describeWhen(query)), { notes });
  }
  const hills = listAscentHills(selected);
  return createAnswer(
    [
      ...selections.flatMap((selection) => describeAscents(selection, query, sources.today)),
      ...describeAskedFields(hills, query, sources),
    ],
    {
      notes,
      citations: hills.map(citeHill),
      focus: {
        hills,
        subset: hills.length > 1 ? hills : null,
        date: selected.length === 1 ? selected[0].date : null,
      },
    },
  );
}

export function answerUndatedAscents(query, sources) {
  const ascents = listAscents(selectLog(query, sources).dateGroups.filter(({ date }) => !date));
  const hills = listAscentHills(ascents);
  return createAnswer(
    [
      `You have ${formatCount(ascents.length, 'undated ascent')} of ${describeHills(query)}.`,
      hills.length > 0 &&
        `${joinNames(
          hills.map((hill) => hill.name),
          MAX_NAME_COUNT,
        )}.`,
    ],
    { citations: hills.map(citeHill) },
  );
}
