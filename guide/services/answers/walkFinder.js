import { joinNames } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { getHill } from '../../../hills/services/hillTable';
import { suggestNextHills } from '../../../hills/services/nextHill';
import { MIN_NEW_SUMMIT_COUNT } from '../../../routes/services/loops/generateLoops';
import { isWithinBound } from '../query/buildQuery';
import { describeHills, formatHillCount, withDefaultLists } from './hillFilters';
import { findNamedOrigin, findWalker } from './origin';
import { citeScreen, createAnswer, createMissing, createNoPositionReply } from './replies';
import { TIMING_NOTE } from './routeFacts';
import { describeRouteFigures } from './routeSelection';
import { numberLines } from './wording';

const DEFAULT_MINUTES = 8 * 60;
const MAX_MINUTES = 14 * 60;
const SHOWN_WALK_COUNT = 3;

/** With no place named, the search is centred on the hill that the app would suggest next. */
async function findSearchOrigin(query, sources) {
  const named = findNamedOrigin(query);
  if (named || query.has('near', 'here')) {
    return named ?? findWalker(sources);
  }
  const { database, progress } = sources;
  const [suggestion] = suggestNextHills({
    database,
    progress,
    listIds: query.listIds,
    maxCount: 1,
  }).suggestions;
  return suggestion ? { point: suggestion.hill, name: suggestion.hill.name } : findWalker(sources);
}

function readLimits({ bounds, number }) {
  return {
    maxMinutes: bounds.duration
      ? Math.min(Math.round(bounds.duration.max / 60), MAX_MINUTES)
      : DEFAULT_MINUTES,
    minCount: Math.max(MIN_NEW_SUMMIT_COUNT, Math.ceil(bounds.count?.min ?? number ?? 0)),
  };
}

function describeWalk(walk, query, formatters) {
  const names = joinNames(walk.newHillIds.map((hillId) => getHill(hillId).name));
  const start = walk.startName ? ` from ${walk.startName}` : '';
  const summary = `${formatHillCount(query, walk.newHillIds.length)}, ${describeRouteFigures(walk, formatters)}`;
  return `${walk.routeId ? walk.name : 'A loop'}${start}: ${summary}. Over ${names}.`;
}

export async function answerFindWalks(typedQuery, sources) {
  const scope = withDefaultLists(typedQuery, sources);
  const origin = await findSearchOrigin(scope, sources);
  if (!origin) {
    return createNoPositionReply();
  }
  const query = { ...typedQuery, areas: [] };
  const { maxMinutes, minCount } = readLimits(query);
  const { count, distance, duration } = query.bounds;
  const centre =
    query.has('hill') && !query.has('near')
      ? { hillId: query.hills[0].id }
      : { point: { lat: origin.point.lat, lon: origin.point.lon } };
  const result = await sources.findWalks({ ...centre, maxMinutes, listIds: scope.listIds });
  const walks = result.walks
    .filter(
      ({ newHillIds }) => newHillIds.length >= minCount && isWithinBound(newHillIds.length, count),
    )
    .filter(
      (walk) =>
        isWithinBound(walk.distanceM, distance) && isWithinBound(walk.estMinutes * 60, duration),
    )
    .slice(0, SHOWN_WALK_COUNT);
  const criteria = `of up to ${formatDuration(maxMinutes * 60)} near ${origin.name} with ${minCount} or more new ${describeHills(query)}`;
  const finderCitation = {
    ...citeScreen('walkFinder', `Walks near ${origin.name}`),
    params: { ...centre, hours: Math.ceil(maxMinutes / 60) },
  };
  if (walks.length === 0) {
    return result.isCovered
      ? createAnswer(
          [`I found no walk ${criteria}.`, 'Try more hours, fewer summits or another place.'],
          { citations: [finderCitation] },
        )
      : createMissing(
          [
            `You have no saved walk ${criteria}.`,
            'Download the map region there and I can work out new ones.',
          ],
          { citations: [citeScreen('regions', 'Map regions')] },
        );
  }
  const savedCitations = walks
    .filter((walk) => walk.routeId)
    .map((walk) => ({ type: 'route', id: walk.routeId, label: walk.name }));
  return createAnswer(
    [
      `Walks ${criteria}:`,
      ...numberLines(walks.map((walk) => describeWalk(walk, query, sources.formatters))),
    ],
    {
      citations: [finderCitation, ...savedCitations],
      notes: [`Check a walk’s line and warnings on the map before you go. ${TIMING_NOTE}`],
    },
  );
}
