import { removeDuplicates } from '../../../common/arrays';
import { joinNames } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { getDistanceM } from '../../../common/geo/distance';
import { getHill } from '../../../hills/services/hillTable';
import { MIN_NEW_SUMMIT_COUNT } from '../../../routes/services/loops/generateLoops';
import { isWithinBound } from '../query/buildQuery';
import { describeHills, formatHillCount, applyDefaultLists } from './hillFilters';
import { describeHillGroup, findHillGroups } from './hillGroups';
import { answerNextHill } from './nextHill';
import { findNamedOrigin, findWalker } from './origin';
import {
  citeHill,
  citeScreen,
  createAnswer,
  createMissing,
  createNoPositionReply,
  joinReplies,
} from './replies';
import { TIMING_NOTE } from './routeFacts';
import { describeRouteFigures } from './routeSelection';
import { joinWords, numberLines } from './wording';

const DEFAULT_MINUTES = 8 * 60;
const MAX_MINUTES = 14 * 60;
const SHOWN_WALK_COUNT = 3;
const NEAR_HILL_RADIUS_M = 6000;
// Per second or metre. A typical hill day covers 2.5 km and climbs 200 m in an hour.
const MINUTES_PER_UNIT = { duration: 1 / 60, distance: 60 / 2500, ascent: 60 / 200 };

/** With no place named, the search is centred on the nearest group of enough remaining hills. */
async function findSearchOrigin(query, minCount, sources) {
  const named = findNamedOrigin(query);
  if (named || query.has('near', 'here')) {
    return named ?? findWalker(sources);
  }
  const walker = query.has('durationBound', 'period') ? await findWalker(sources) : null;
  const [[hill] = []] = findHillGroups(sources, {
    origin: walker?.point,
    listIds: query.listIds,
    minCount,
  });
  return hill ? { point: hill, name: hill.name } : findWalker(sources);
}

/** The finder searches by time, so a limit on distance or ascent is turned into one. */
function getMaxMinutes(bounds) {
  const limits = Object.entries(MINUTES_PER_UNIT)
    .filter(([name]) => bounds[name])
    .map(([name, minutesPerUnit]) => bounds[name].max * minutesPerUnit);
  return limits.length > 0 ? Math.round(Math.min(...limits, MAX_MINUTES)) : DEFAULT_MINUTES;
}

function readLimits({ bounds, number }) {
  return {
    maxMinutes: getMaxMinutes(bounds),
    minCount: Math.max(MIN_NEW_SUMMIT_COUNT, Math.ceil(bounds.count?.min ?? number ?? 0)),
  };
}

function isWithinBounds(walk, { count, distance, ascent, duration }) {
  return (
    isWithinBound(walk.newHillIds.length, count) &&
    isWithinBound(walk.distanceM, distance) &&
    isWithinBound(walk.ascentM, ascent) &&
    isWithinBound(walk.estMinutes * 60, duration)
  );
}

function describeCriteria(query, origin, { maxMinutes, minCount }) {
  const { distance, ascent } = query.bounds;
  return joinWords(
    `of up to ${formatDuration(maxMinutes * 60)}`,
    distance && `and ${distance.label}`,
    `near ${origin.name} with ${minCount} or more new ${describeHills(query)}`,
    ascent && `and ascent ${ascent.label}`,
  );
}

export function describeWalk(walk, query, formatters) {
  const hills = removeDuplicates([
    ...query.hills.filter(({ id }) => walk.hillIds.includes(id)),
    ...walk.newHillIds.map(getHill),
  ]);
  const names = joinNames(hills.map(({ name }) => name));
  const start = walk.startName ? ` from ${walk.startName.replace(/^Parking /, 'parking ')}` : '';
  const summary = `${formatHillCount(query, walk.newHillIds.length)} new to you, ${describeRouteFigures(walk, formatters)}`;
  return `${walk.routeId ? walk.name : 'A loop'}${start}: ${summary}. Over ${names}.`;
}

function createNoWalkReply({ criteria, groups, isCovered, finderCitation }, formatters) {
  const createReply = isCovered || groups.length > 0 ? createAnswer : createMissing;
  return createReply(
    [
      groups.length > 0 && 'These hills that you have left lie close together:',
      numberLines(groups.map((group) => describeHillGroup(group, formatters))),
      isCovered
        ? `I found no ready-made walk ${criteria}. Try more hours, fewer summits or another place.`
        : `You have no saved walk ${criteria}. Download the map region there and I can work out loops and their times.`,
    ],
    {
      citations: [
        isCovered ? finderCitation : citeScreen('regions', 'Map regions'),
        ...groups.map(([hill]) => citeHill(hill)),
      ],
      notes: [
        groups.length > 0 &&
          'Distances are straight lines. The ground between the hills may not be walkable.',
      ],
    },
  );
}

/** A walk "on" a hill crosses it, and one "near" a hill crosses a neighbour. */
function passesNamedHills({ hillIds }, query) {
  const radiusM = query.has('near') ? NEAR_HILL_RADIUS_M : 0;
  return query.hills.every((hill) =>
    hillIds.some((hillId) => getDistanceM(hill, getHill(hillId)) <= radiusM),
  );
}

export async function answerFindWalks(parsedQuery, sources) {
  const scope = applyDefaultLists(parsedQuery, sources);
  const { listIds } = scope;
  const { maxMinutes, minCount } = readLimits(scope);
  const origin = await findSearchOrigin(scope, minCount, sources);
  if (!origin) {
    return createNoPositionReply();
  }
  const query = { ...parsedQuery, areas: [] };
  const isInAskedArea = (hill) =>
    parsedQuery.areas.every((area) => area.center || area.contains(hill));
  const center =
    query.has('hill') && !query.has('near')
      ? { hillId: query.hills[0].id }
      : { point: { lat: origin.point.lat, lon: origin.point.lon } };
  const { walks: foundWalks, isCovered } = await sources.findWalks({
    ...center,
    maxMinutes,
    listIds,
  });
  const walks = foundWalks
    .filter((walk) => walk.newHillIds.length >= minCount && isWithinBounds(walk, query.bounds))
    .filter(
      (walk) => passesNamedHills(walk, query) && walk.newHillIds.map(getHill).some(isInAskedArea),
    )
    .slice(0, SHOWN_WALK_COUNT);
  const criteria = describeCriteria(query, origin, { maxMinutes, minCount });
  const finderCitation = {
    ...citeScreen('walkFinder', `Walks near ${origin.name}`),
    params: { ...center, hours: Math.ceil(maxMinutes / 60) },
  };
  if (walks.length === 0) {
    const groups = findHillGroups(sources, { origin: origin.point, listIds, minCount }).filter(
      (group) => group.some(isInAskedArea),
    );
    const reply = createNoWalkReply(
      { criteria, groups, isCovered, finderCitation },
      sources.formatters,
    );
    return groups.length > 0
      ? reply
      : joinReplies([reply, await answerNextHill({ ...parsedQuery, number: null }, sources)]);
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
