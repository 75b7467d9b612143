import { secondsInHour } from 'date-fns/constants';
import { sumBy } from '../../../common/arrays';
import { formatCount, formatNumber } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { describeHills, hasHillFilter } from './hillFilters';
import { joinWords } from './wording';

// Averages are fractions, and totals are whole.
const formatAmount = (value) => formatNumber(value, Number.isInteger(value) ? 0 : 1);
const formatItems = (value, singular, plural) =>
  `${formatAmount(value)} ${value === 1 ? singular : plural}`;

/** `field` is a key of getTotals' result. A walk figure is known only for a walk that has one. */
export const MEASURES = {
  hills: {
    field: 'hillCount',
    format: (value, query) =>
      joinWords(
        formatAmount(value),
        query.has('new') && 'new',
        query.has('repeat') && 'repeated',
        describeHills(query, value),
      ),
  },
  ascents: {
    field: 'ascentCount',
    format: (value, query) =>
      joinWords(
        query.has('repeat')
          ? formatItems(value, 'repeat', 'repeats')
          : formatItems(value, 'ascent', 'ascents'),
        hasHillFilter(query) && `of ${describeHills(query)}`,
      ),
  },
  walks: { field: 'walkCount', format: (value) => formatItems(value, 'walk', 'walks') },
  days: { field: 'dayCount', format: (value) => formatItems(value, 'day out', 'days out') },
  distance: {
    field: 'distanceM',
    figureName: 'distance',
    format: (value, query, formatters) => formatters.formatDistance(value),
  },
  ascent: {
    field: 'ascentM',
    figureName: 'height gain',
    format: (value, query, formatters) => `${formatters.formatHeight(value)} of ascent`,
  },
  duration: { field: 'durationS', figureName: 'time', format: (value) => formatDuration(value) },
};

/** The measures that the question names. None means that it left the choice open. */
export function listAskedMeasures(query) {
  const figures = [
    query.has('distance') && MEASURES.distance,
    query.has('ascent') && MEASURES.ascent,
    query.has('duration') && MEASURES.duration,
  ].filter(Boolean);
  if (figures.length > 0) {
    return query.has('and') && query.has('hillNoun', 'list')
      ? [MEASURES.hills, ...figures]
      : figures;
  }
  const counts = [
    [query.has('days'), MEASURES.days],
    [query.has('times') && query.has('out', 'walk'), MEASURES.days],
    [query.has('walks'), MEASURES.walks],
    [query.has('times') && !query.has('distinct'), MEASURES.ascents],
    [query.has('hillNoun', 'list', 'count', 'new'), MEASURES.hills],
  ];
  return counts
    .filter(([isAsked]) => isAsked)
    .slice(0, 1)
    .map(([, measure]) => measure);
}

/** A hill filter on a measure of whole days: "on days with Munros". */
export function describeDayFilter(query, measures) {
  const namesHills = measures.includes(MEASURES.hills) || measures.includes(MEASURES.ascents);
  return !namesHills && hasHillFilter(query) && `on days with ${describeHills(query)}`;
}

export const hasFigure = (group, { field }) => group.walks.some((walk) => walk[field] !== null);

export function describeMissingFigures(dateGroups, measure) {
  const dayCount = measure.figureName
    ? dateGroups.filter((group) => !hasFigure(group, measure)).length
    : 0;
  return (
    dayCount > 0 &&
    `Not counted: ${formatCount(dayCount, 'day')} with no ${measure.figureName} logged.`
  );
}

export const selectTimedWalks = (dateGroups) =>
  dateGroups.flatMap((group) => group.walks).filter((walk) => walk.distanceM && walk.durationS);

export const getMetresPerHour = (walks) =>
  (sumBy(walks, (walk) => walk.distanceM) / sumBy(walks, (walk) => walk.durationS)) * secondsInHour;

export const describeSpeed = (walks, { formatDistance }) =>
  `${formatDistance(getMetresPerHour(walks))} an hour`;
