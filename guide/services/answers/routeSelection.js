import { joinNames } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { getHill } from '../../../hills/services/hillTable';
import { routes } from '../../../routes/services/collections';
import { encodeRouteLine, getRoutePoints } from '../../../routes/services/routeLine';
import { splitIntoDays } from '../../../routes/services/routeSummary';
import { omitTokens, selectTokens } from '../query/conditions';
import {
  citePlanner,
  citeRecord,
  createAnswer,
  createClarification,
  createMissing,
} from './replies';
import { formatSentence } from './wording';

export const citeRoute = (route) => citeRecord('route', route);

export function describeRouteFigures(
  { distanceM, ascentM, estMinutes },
  { formatDistance, formatHeight },
) {
  const figures = [
    formatDistance(distanceM),
    ascentM !== null && `${formatHeight(ascentM)} of ascent`,
    `about ${formatDuration(estMinutes * 60)}`,
  ];
  return figures.filter(Boolean).join(', ');
}

function matchesPlace({ hillIds }, { hills, areas }) {
  if (hills.length > 0 || areas.length === 0) {
    return hills.every((hill) => hillIds.includes(hill.id));
  }
  const routeHills = hillIds.map(getHill).filter(Boolean);
  return areas.some((area) => routeHills.some(area.contains));
}

/** The saved routes that the query names, that cross all of its hills, or that are in its area. */
export function selectRoutes(query, { database }) {
  return query.has('namedRoute')
    ? query.routes.map(({ id }) => database.get(routes, id)).filter(Boolean)
    : database.list(routes).filter((route) => matchesPlace(route, query));
}

function describeRouteFilter({ tokens, hills, areas }) {
  const [name] = selectTokens(tokens, ['namedRoute']);
  if (name) {
    return name.text ? `called “${name.text}”` : 'of that name now';
  }
  return hills.length > 0
    ? `over ${joinNames(hills.map((hill) => hill.name))}`
    : joinNames(areas.map((area) => area.label));
}

export function createNoRouteReply(query) {
  return createMissing(
    [
      formatSentence('You have no saved route', describeRouteFilter(query)),
      'Plan and save one, and I can give its time, ascent and ground.',
    ],
    { citations: [citePlanner(query.hills[0])] },
  );
}

export const listRouteDays = (route) => splitIntoDays(route, getRoutePoints(route));

/** One day of a multi-day route, in the shape of a route. Null if it has no such day. */
function getRouteDay(route, dayNumber) {
  const day = listRouteDays(route)[dayNumber - 1];
  if (!day) {
    return null;
  }
  const [start, end] = [0, ...route.dayBreaks]
    .slice(dayNumber - 1)
    .map((index) => route.waypoints[index]);
  const points = getRoutePoints(route).slice(start.pointIndex, end && end.pointIndex + 1);
  return {
    ...route,
    ...day,
    name: `${route.name}, day ${dayNumber}`,
    waypoints: [start],
    dayBreaks: [],
    line: encodeRouteLine(points),
  };
}

function answerRouteOrDay(answerRoute, route, query, sources) {
  const part = query.routeDay ? getRouteDay(route, query.routeDay) : route;
  const reply = part
    ? answerRoute(part, query, sources)
    : createAnswer(`${route.name} has no day ${query.routeDay}.`, {
        citations: [citeRoute(route)],
      });
  return { ...reply, focus: { routes: [route] } };
}

/** Wraps `answerRoute(route, query, sources)`, which runs only when the query selects exactly one route. */
export const requireRoute = (answerRoute) => (query, sources) => {
  const candidates = selectRoutes(query, sources);
  if (candidates.length === 0) {
    return createNoRouteReply(query);
  }
  if (candidates.length === 1) {
    return answerRouteOrDay(answerRoute, candidates[0], query, sources);
  }
  const otherTokens = omitTokens(query.tokens, ['hill', 'namedRoute']);
  const choices = candidates.map((route) => ({
    label: route.name,
    tokens: [...otherTokens, { type: 'namedRoute', value: [route] }],
  }));
  return createClarification('Which route do you mean?', { choices });
};

export function describeMissingHeights(savedRoutes) {
  const names = savedRoutes.filter(({ ascentM }) => ascentM === null).map(({ name }) => name);
  return (
    names.length > 0 && `I have no heights for ${joinNames(names)}, so that ascent is not counted.`
  );
}
