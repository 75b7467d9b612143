import { formatCompassPoint } from '../../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../../common/geo/distance';
import { findNearestHills } from '../../../hills/services/hillTable';
import { POPULAR_LIST_IDS } from '../../../hills/services/nextHill';
import { isWithinBound } from '../query/buildQuery';
import { describeAskedFields } from './hillFacts';
import {
  applyDefaultLists,
  describeHills,
  matchesStatus,
  replaceListIds,
  selectHills,
  widenListsNear,
} from './hillFilters';
import { describeStatus } from './hillSearch';
import { findNamedOrigin, findOrigin, findPlace, findWalker, removeOriginArea } from './origin';
import { listOrders, selectGreatest, selectRanked } from './ranking';
import { citeHill, createAnswer, createNoPositionReply } from './replies';
import { formatLines, formatOrdinal, formatSentence, joinWords, MAX_LINE_COUNT } from './wording';

const WIDE_RADIUS_M = 15_000;
const NEIGHBOUR_RADIUS_M = 5000;
const NEAR_LINE_COUNT = 8;
const SUGGESTION_COUNT = 3;

function formatNearbyHill(hill, { point }, { formatDistance, formatHeight }) {
  const offset = `${formatDistance(getDistanceM(point, hill))} ${formatCompassPoint(getBearingDeg(point, hill))}`;
  return `${hill.name} (${formatHeight(hill.heightM)}), ${offset}`;
}

/** With no list named, only hills on the well-known lists, because minor tops are always nearer. */
function selectCandidates(query, origin, sources) {
  return selectHills(
    query.listIds.length > 0 ? query : replaceListIds(query, POPULAR_LIST_IDS),
  ).filter((hill) => hill !== origin.point && matchesStatus(query, sources.progress, hill));
}

function rankByDistance(candidates, query, origin) {
  const [adjective, sign, preposition] = query.has('furthest')
    ? ['furthest', 1, 'from']
    : ['nearest', -1, 'to'];
  const hills = selectRanked(query, candidates, (hill) => sign * getDistanceM(origin.point, hill));
  const subject = joinWords(
    query.ordinal && formatOrdinal(query.ordinal),
    adjective,
    describeHills(query, hills.length),
  );
  return {
    hills,
    headline: formatSentence('The', subject, preposition, origin.name, describeStatus(query), ':'),
  };
}

const getDefaultRadiusM = (query, { area }) =>
  area?.radiusM ?? (area || query.has('list') ? WIDE_RADIUS_M : NEIGHBOUR_RADIUS_M);

function selectWithinRadius(candidates, query, origin, { formatDistance }) {
  const bound = query.bounds.distance ?? { min: 0, max: getDefaultRadiusM(query, origin) };
  const getOffsetM = (hill) => getDistanceM(origin.point, hill);
  const inside = candidates.filter((hill) => isWithinBound(getOffsetM(hill), bound));
  const range =
    bound.min > 0 ? `at a distance ${bound.label} from` : `within ${formatDistance(bound.max)} of`;
  const describeSet = (count) =>
    joinWords(describeHills(query, count), range, origin.name, describeStatus(query));
  const [order] = listOrders(query);
  if (inside.length === 0) {
    return {
      hills: selectGreatest(candidates, (hill) => -getOffsetM(hill), SUGGESTION_COUNT),
      headline: `There are no ${describeSet(0)}. The nearest:`,
    };
  }
  if (order) {
    const hills = selectRanked(query, inside, order.getValue);
    return { hills, headline: `The ${order.adjective} ${describeSet(hills.length)}:` };
  }
  return {
    hills: selectGreatest(
      inside,
      (hill) => -getOffsetM(hill),
      Math.min(query.number ?? NEAR_LINE_COUNT, MAX_LINE_COUNT),
    ),
    headline: `There ${inside.length === 1 ? 'is' : 'are'} ${inside.length} ${describeSet(inside.length)}. Nearest first:`,
  };
}

/** In "the nearest Munro on Skye", the island is a filter and the walker is the origin. */
async function findSearchOrigin(query, sources) {
  const isFromWalker =
    query.has('here') || (query.has('nearest') && !query.has('hill') && !findPlace(query));
  return isFromWalker
    ? ((await findWalker(sources)) ?? findNamedOrigin(query))
    : findOrigin(query, sources);
}

const getFocus = (hills, query) =>
  hills.length === 1
    ? { hills }
    : {
        hills: query.has('plural', 'any', 'hill') ? undefined : hills.slice(0, 1),
        subset: query.has('nearest', 'number') ? hills : null,
        listedHills: hills,
      };

export async function answerHillsNear(parsedQuery, sources) {
  const origin = await findSearchOrigin(parsedQuery, sources);
  if (!origin) {
    return createNoPositionReply();
  }
  const scope = removeOriginArea(parsedQuery, origin);
  const query = scope.has('remaining')
    ? widenListsNear(origin, applyDefaultLists(scope, sources), sources)
    : scope;
  const candidates = selectCandidates(query, origin, sources);
  if (candidates.length === 0) {
    return createAnswer(
      formatSentence('There are no', describeHills(query), describeStatus(query)),
    );
  }
  const { hills, headline } = query.has('nearest', 'furthest')
    ? rankByDistance(candidates, query, origin)
    : selectWithinRadius(candidates, query, origin, sources.formatters);
  return createAnswer(
    [
      headline,
      ...formatLines(hills, (hill) => formatNearbyHill(hill, origin, sources.formatters)),
      ...describeAskedFields(hills, query, sources, ['height']),
    ],
    {
      citations: hills.map(citeHill),
      notes: [
        joinWords(
          'Distances are straight lines.',
          query.listIds.length === 0 && 'I looked at the well-known lists.',
        ),
      ],
      focus: getFocus(hills, query),
    },
  );
}

/** "Which hill is at NY 215 072?" */
export function answerHillAtPoint(query, { formatters }) {
  const origin = findPlace(query);
  const [hill] = findNearestHills(origin.point, { maxCount: 1 });
  return createAnswer(
    `The nearest summit to ${origin.name} is ${formatNearbyHill(hill, origin, formatters)}, ${hill.area}.`,
    { citations: [citeHill(hill)], focus: { hills: [hill] } },
  );
}
