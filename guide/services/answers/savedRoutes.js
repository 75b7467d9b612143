import { sumBy } from '../../../common/arrays';
import { MINUTE_MS } from '../../../common/format/dates';
import { formatCount } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { getDaylight } from '../../../conditions/services/daylight';
import { getHistory } from '../../../profile/services/history';
import { describeDate } from '../periods';
import { isWithinBound } from '../query/buildQuery';
import { getTimeOnDay } from './daylight';
import { hasHillFilter } from './hillFilters';
import { findOrigin } from './origin';
import { selectGreatest } from './ranking';
import { createAnswer, createNoPositionReply } from './replies';
import {
  describeFigures,
  describeGround,
  findAskedGround,
  getGroundShare,
  listRouteHills,
  TIMING_NOTE,
} from './routeFacts';
import {
  citeRoute,
  createNoRouteReply,
  describeMissingHeights,
  describeRouteFigures,
  selectRoutes,
} from './routeSelection';
import { formatLines, joinWords } from './wording';

function selectRouteMeasure(query, sources) {
  const ground = findAskedGround(query);
  const measures = [
    [ground, { name: ground, getValue: (route) => getGroundShare(route, ground).distanceM }],
    [query.has('ascent'), { name: 'ascent', getValue: (route) => route.ascentM ?? 0 }],
    [
      query.has('duration', 'fastest'),
      { name: 'walking time', getValue: (route) => route.estMinutes },
    ],
    [
      query.has('most', 'least') && query.has('hillNoun', 'list'),
      {
        name: 'of those summits',
        getValue: (route) => listRouteHills(route, query, sources).length,
      },
    ],
  ];
  return (
    measures.find(([isAsked]) => isAsked)?.[1] ?? {
      name: 'distance',
      getValue: (route) => route.distanceM,
    }
  );
}

const getWalkingDay = ({ period }, { today }) => (period?.from > today ? period.from : today);

function orderRoutes(routes, query, sources) {
  if (query.has('first', 'last')) {
    const [word, sign] = query.has('last') ? ['newest', 1] : ['oldest', -1];
    return {
      headline: `Your ${word} saved route:`,
      shown: selectGreatest(routes, (route) => sign * route.createdAt, 1),
    };
  }
  if (query.has('longest', 'shortest', 'fastest', 'most', 'least')) {
    const { name, getValue } = selectRouteMeasure(query, sources);
    const [word, sign] = query.has('longest', 'most') ? ['most', 1] : ['least', -1];
    return {
      headline: `Your saved route with the ${word} ${name}:`,
      shown: selectGreatest(routes, (route) => sign * getValue(route), 1),
    };
  }
  const isFiltered = query.has(
    'hill',
    'list',
    'area',
    'remaining',
    'durationBound',
    'distanceBound',
    'ascentBound',
    'multiDay',
  );
  return {
    headline: `${joinWords(`You have ${formatCount(routes.length, 'saved route')}`, isFiltered && 'like that', query.has('beforeDark') && `that fit the daylight ${describeDate(getWalkingDay(query, sources))}`)}:`,
    shown: routes,
  };
}

function fitsDaylight(route, query, sources) {
  const startAt = getTimeOnDay(
    getWalkingDay(query, sources),
    query.time ?? { hours: 0, minutes: 0 },
  );
  const { sunriseAt, sunsetAt } = getDaylight(route.waypoints[0], startAt);
  return Math.max(sunriseAt, startAt, sources.now) + route.estMinutes * MINUTE_MS <= sunsetAt;
}

/** "Routes that I have never walked" is about the routes, and not about their hills. */
const asksForUnwalked = ({ has, tokens }) =>
  !has('hillNoun', 'list') &&
  tokens.some(({ type, text }) => type === 'remaining' && ['walked', 'done'].includes(text));

function filterRoutes(routes, query, sources) {
  const { distance, ascent, duration } = query.bounds;
  const needsHills =
    hasHillFilter(query) || (query.has('remaining', 'new') && !asksForUnwalked(query));
  const walkedRouteIds = new Set(getHistory(sources.database).walks.map(({ routeId }) => routeId));
  return routes
    .filter(
      (route) =>
        isWithinBound(route.distanceM, distance) &&
        isWithinBound(route.ascentM, ascent) &&
        isWithinBound(route.estMinutes * 60, duration),
    )
    .filter((route) => !needsHills || listRouteHills(route, query, sources).length > 0)
    .filter((route) => !query.has('ascent') || route.ascentM !== null)
    .filter((route) => !asksForUnwalked(query) || !walkedRouteIds.has(route.id))
    .filter((route) => !query.has('multiDay') || route.dayBreaks.length > 0)
    .filter((route) => !query.has('beforeDark') || fitsDaylight(route, query, sources));
}

async function answerNearestRoutes(routes, query, sources) {
  const origin = await findOrigin(query, sources);
  if (!origin) {
    return createNoPositionReply();
  }
  const getOffsetM = (route) => getDistanceM(origin.point, route.waypoints[0]);
  const sorted = selectGreatest(routes, (route) => -getOffsetM(route), routes.length);
  const formatRoute = (route) =>
    `${route.name} starts ${sources.formatters.formatDistance(getOffsetM(route))} away.`;
  return createAnswer(
    [`Your saved routes, nearest to ${origin.name} first:`, ...formatLines(sorted, formatRoute)],
    {
      citations: sorted.map(citeRoute),
      notes: ['Distances are straight lines.'],
      focus: { routes: sorted.slice(0, 1) },
    },
  );
}

function describeSum(routes, formatters) {
  const figures = ['distanceM', 'ascentM', 'estMinutes'].map((field) => [
    field,
    sumBy(routes, (route) => route[field] ?? 0),
  ]);
  return `In all: ${describeRouteFigures(Object.fromEntries(figures), formatters)}.`;
}

export function answerSavedRoutes(parsedQuery, sources) {
  // Beside "near", a hill or an area is the origin and not a filter.
  const query = parsedQuery.has('near') ? { ...parsedQuery, hills: [], areas: [] } : parsedQuery;
  const saved = selectRoutes(query, sources);
  if (saved.length === 0) {
    return createNoRouteReply(query);
  }
  const routes = filterRoutes(saved, query, sources);
  if (routes.length === 0) {
    return createAnswer('None of your saved routes fits that.');
  }
  if (query.has('near')) {
    return answerNearestRoutes(routes, parsedQuery, sources);
  }
  const { headline, shown } = orderRoutes(routes, query, sources);
  const describeRoute = query.has('ground', 'path') ? describeGround : describeFigures;
  return createAnswer(
    [
      query.has('total') && describeSum(shown, sources.formatters),
      headline,
      ...formatLines(shown, (route) => describeRoute(route, query, sources)).flat(),
    ],
    {
      citations: shown.map(citeRoute),
      notes: [
        query.has('beforeDark') && TIMING_NOTE,
        query.has('ascent', 'total') && describeMissingHeights(saved),
      ],
      focus: { routes: shown },
    },
  );
}
