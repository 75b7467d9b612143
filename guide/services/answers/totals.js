import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { getTotals } from '../../../profile/services/totals';
import { getCurrentCounterpart, truncateToElapsedDays } from './comparedPeriods';
import { listAreaNotes } from './hillFilters';
import {
  citeWalk,
  describeImprecise,
  describeUncertain,
  describeWhen,
  isLogEmpty,
  listAscentHills,
  listAscents,
  selectLog,
} from './logSelection';
import {
  describeDayFilter,
  describeMissingFigures,
  hasFigure,
  listAskedMeasures,
  MEASURES,
} from './measures';
import {
  citeHill,
  createAnswer,
  createClarification,
  createEmptyLogReply,
  createMissing,
  LOGBOOK_CITATION,
} from './replies';
import { formatSentence, joinWords, MAX_LINE_COUNT } from './wording';

const MAX_NAMED_HILL_COUNT = 2;
const EVEREST_HEIGHT_M = 8849;

export const createNoFigureReply = (measure, query) =>
  createMissing([
    formatSentence(`Your log has no ${measure.figureName}`, describeWhen(query)),
    'A summit logged by itself has none. Record or import a walk, or add its figures by hand.',
  ]);

const lacksFigure = (dateGroups, measure) =>
  measure.figureName &&
  dateGroups.length > 0 &&
  !dateGroups.some((group) => hasFigure(group, measure));

export function selectMeasures(query, totals) {
  const asked = query.has('howLong') ? [MEASURES.duration] : listAskedMeasures(query);
  // An imported log has hill days but no walks.
  const withDays =
    asked.includes(MEASURES.walks) && totals.dayCount > totals.walkCount
      ? [MEASURES.days, MEASURES.walks]
      : asked;
  const summary = [MEASURES.hills, MEASURES.days, MEASURES.distance, MEASURES.ascent];
  const measures = asked.length > 0 ? withDays : summary;
  return measures.filter((measure, index) => index === 0 || totals[measure.field] > 0);
}

function citeLog(dateGroups, [measure], sources) {
  const recentGroups = dateGroups.slice(-MAX_LINE_COUNT).reverse();
  const walkCitations = recentGroups
    .flatMap((group) => group.walks)
    .map((walk) => citeWalk(walk, sources));
  const citesHills =
    [MEASURES.hills, MEASURES.ascents].includes(measure) || walkCitations.length === 0;
  return citesHills ? listAscentHills(listAscents(recentGroups)).map(citeHill) : walkCitations;
}

function describeTotals(totals, measures, query, { formatters }) {
  const amounts = measures.map((measure) =>
    measure.format(totals[measure.field], query, formatters),
  );
  return joinWords(joinNames(amounts), describeDayFilter(query, measures), describeWhen(query));
}

/** "Munros I did in 2025" may ask for their count or their names. */
function nameFewHills(dateGroups, { hillCount }, query) {
  const mayAskForNames = query.has('list', 'hillNoun') && !query.has('count', 'howMuch', 'total');
  if (hillCount === 0 || hillCount > (mayAskForNames ? MAX_LINE_COUNT : MAX_NAMED_HILL_COUNT)) {
    return null;
  }
  return `${joinNames(listAscentHills(listAscents(dateGroups)).map((hill) => hill.name))}.`;
}

export function answerTotals(query, sources) {
  if (isLogEmpty(sources)) {
    return createEmptyLogReply();
  }
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const totals = getTotals({ dateGroups });
  const measures = selectMeasures(query, totals);
  if (lacksFigure(dateGroups, measures[0])) {
    return createNoFigureReply(measures[0], query);
  }
  const hasRepeats = measures.includes(MEASURES.hills) && totals.ascentCount > totals.hillCount;
  return createAnswer(
    [
      formatSentence(
        query.period ? 'You logged' : 'You have logged',
        describeTotals(totals, measures, query, sources),
      ),
      measures[0] === MEASURES.hills && nameFewHills(dateGroups, totals, query),
      query.has('everests') &&
        `That is ${formatNumber(totals.ascentM / EVEREST_HEIGHT_M, 1)} times the height of Everest.`,
      hasRepeats && `That is ${formatCount(totals.ascentCount, 'ascent')}, counting repeats.`,
    ],
    {
      citations: citeLog(dateGroups, measures, sources),
      notes: [
        uncertaintyNote,
        describeMissingFigures(dateGroups, measures.at(-1)),
        measures[0] === MEASURES.days && describeImprecise(dateGroups, 'day'),
        ...listAreaNotes(query, sources.formatters),
      ],
    },
  );
}

function describeMargin(sides, measure, query, { formatters }) {
  const getValue = (side) => side.totals[measure.field];
  const [greatest, secondGreatest] = [...sides].sort((a, b) => getValue(b) - getValue(a));
  const margin = getValue(greatest) - getValue(secondGreatest);
  return margin > 0
    ? `You logged more ${describeWhen(greatest.query)}, by ${measure.format(margin, query, formatters)}.`
    : 'They are level.';
}

/** Periods may overlap, as a month does its year. */
const removeDuplicateDates = (dateGroups) => [
  ...new Map(dateGroups.map((group) => [group.date, group])).values(),
];

function describeSum(sides, measure, query, { formatters }) {
  const dateGroups = removeDuplicateDates(sides.flatMap((side) => side.dateGroups));
  const total = getTotals({ dateGroups })[measure.field];
  return `You logged ${measure.format(total, query, formatters)} in all.`;
}

export function answerPeriodCompare(query, sources) {
  if (isLogEmpty(sources)) {
    return createEmptyLogReply();
  }
  const periods =
    query.periods.length > 1
      ? query.periods
      : [getCurrentCounterpart(query.period, sources.today), query.period];
  if (periods.includes(null)) {
    return createClarification('Which two periods shall I compare?');
  }
  const sides = truncateToElapsedDays(periods, query, sources.today).map((period) => {
    const log = selectLog({ ...query, period }, sources);
    return { ...log, query: { ...query, period }, totals: getTotals(log) };
  });
  const dateGroups = sides.flatMap((side) => side.dateGroups);
  const measures = query.has('nearer')
    ? [MEASURES.distance]
    : selectMeasures(query, getTotals({ dateGroups }));
  const [measure] = measures;
  if (lacksFigure(dateGroups, measure)) {
    return createNoFigureReply(measure, query);
  }
  const isSum = query.has('and') && !query.has('more', 'fewer', 'compare', 'nearer');
  const describeSides = isSum ? describeSum : describeMargin;
  return createAnswer(
    [
      describeSides(sides, measure, query, sources),
      ...sides.map((side) => [
        formatSentence(describeTotals(side.totals, measures, side.query, sources)),
        isSum && measure === MEASURES.hills && nameFewHills(side.dateGroups, side.totals, query),
      ]),
    ],
    {
      citations: [LOGBOOK_CITATION],
      notes: [
        describeUncertain(removeDuplicateDates(sides.flatMap((side) => side.uncertainGroups))),
        describeMissingFigures(dateGroups, measure),
      ],
    },
  );
}
