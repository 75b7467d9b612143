import { joinNames } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { routes } from '../../../routes/services/collections';
import { omitTokens, selectTokens } from '../query/conditions';
import { citeRecord, citeScreen, createClarification, createMissing } from './replies';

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

/** The saved routes that the query names, or that cross all of its hills. */
export function selectRoutes(query, { database }) {
  return query.has('namedRoute')
    ? query.routes
    : database
        .list(routes)
        .filter((route) => query.hills.every((hill) => route.hillIds.includes(hill.id)));
}

export function createNoRouteReply(query) {
  const [name] = selectTokens(query.tokens, ['namedRoute']);
  const [hill] = query.hills;
  const overHills = hill ? ` over ${joinNames(query.hills.map((entry) => entry.name))}` : '';
  return createMissing(
    [
      `You have no saved route${name ? ` called “${name.text}”` : overHills}.`,
      'Plan and save one, and I can give its time, ascent and ground.',
    ],
    { citations: [{ ...citeScreen('planner', 'Plan a route'), id: hill?.id ?? '' }] },
  );
}

/** Wraps `answerRoute(route, query, sources)`, which runs only once one route is settled on. */
export const requireRoute = (answerRoute) => (query, sources) => {
  const candidates = selectRoutes(query, sources);
  if (candidates.length === 0) {
    return createNoRouteReply(query);
  }
  if (candidates.length === 1) {
    return answerRoute(candidates[0], query, sources);
  }
  const otherTokens = omitTokens(query.tokens, ['hill', 'namedRoute']);
  const choices = candidates.map((route) => ({
    label: route.name,
    tokens: [...otherTokens, { type: 'namedRoute', value: [route] }],
  }));
  return createClarification('Which route do you mean?', { choices });
};
