import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import { formatGridReference } from '../../../common/geo/gridReference';
import { getHill } from '../../../hills/services/hillTable';
import { getHistory } from '../../../profile/services/history';
import { GROUND_LABELS, GROUND_TYPES } from '../../../routes/services/ground';
import { findHazards } from '../../../routes/services/hazards';
import { getRoutePoints } from '../../../routes/services/routeLine';
import { getGroundShares } from '../../../routes/services/routeSummary';
import { getBestEffort } from '../../../walks/ghosts/services/efforts';
import { formatSeconds } from '../../../walks/ghosts/services/gapText';
import { describeDate } from '../periods';
import { isWithinBound } from '../query/buildQuery';
import { selectTokens } from '../query/conditions';
import { filterHills, formatHillCount, listHillPredicates } from './hillFilters';
import { selectGreatest } from './ranking';
import { answerWalkList } from './logEntries';
import { citeWalk } from './logSelection';
import { citeHill, createAnswer, createMissing } from './replies';
import {
  citeRoute,
  createNoRouteReply,
  describeRouteFigures,
  requireRoute,
  selectRoutes,
} from './routeSelection';
import { formatLines, formatSentence, joinWords } from './wording';

export const TIMING_NOTE = 'Times allow for gradient and ground, but not for stops, snow or wind.';
// 'other' is also a word of the questions, where it does not mean open hill.
const MAPPED_GROUND_TYPES = GROUND_TYPES.filter((ground) => ground !== 'other');

const findAskedGround = (query) => MAPPED_GROUND_TYPES.find((ground) => query.has(ground));

function getGroundShare(route, ground) {
  return (
    getGroundShares(getRoutePoints(route)).find((share) => share.ground === ground) ?? {
      ground,
      share: 0,
      distanceM: 0,
    }
  );
}

const formatShare = ({ ground, share, distanceM }, { formatDistance }) =>
  `${formatNumber(share * 100)}% ${GROUND_LABELS[ground].toLowerCase()} (${formatDistance(distanceM)})`;

function describeGround(route, query, { formatters }) {
  const ground = findAskedGround(query);
  const shares = ground ? [getGroundShare(route, ground)] : getGroundShares(getRoutePoints(route));
  const unmapped = getGroundShare(route, 'other');
  return [
    `${route.name} is mapped as ${joinNames(shares.map((share) => formatShare(share, formatters)))}.`,
    unmapped.share > 0 &&
      `${formatNumber(unmapped.share * 100)}% is open hill whose ground is unmapped, and could be anything.`,
  ];
}

function listRouteHills(route, query, { progress }) {
  const hills = filterHills(query, route.hillIds.map(getHill).filter(Boolean));
  return query.has('remaining', 'new')
    ? hills.filter((hill) => !progress.isBagged(hill.id))
    : hills;
}

function describeSummits(route, query, sources) {
  const hills = listRouteHills(route, query, sources);
  const formatHill = (hill) => `${hill.name} (${sources.formatters.formatHeight(hill.heightM)})`;
  if (query.has('highest') && hills.length > 0) {
    return `The highest summit on ${route.name} is ${formatHill(selectGreatest(hills, (hill) => hill.heightM, 1)[0])}.`;
  }
  return formatSentence(
    route.name,
    'takes in',
    formatHillCount(query, hills.length),
    query.has('remaining', 'new') && 'that you have left',
    hills.length > 0 && `: ${joinNames(hills.map(formatHill))}`,
  );
}

function describeHazards(route, query, { formatters }) {
  const hazards = findHazards(getRoutePoints(route), formatters.formatDistance);
  return hazards.length > 0
    ? [
        `The map shows these on ${route.name}:`,
        ...hazards.map(({ title, message }) => `${title}: ${message}`),
      ]
    : `The map marks no hazard on ${route.name}, but it does not show them all.`;
}

const describeStart = ({ name, waypoints: [start] }) =>
  formatSentence(name, 'starts at', start.name && `${start.name},`, formatGridReference(start));
const describeFigures = (route, query, { formatters }) =>
  `${route.name}: ${describeRouteFigures(route, formatters)}.`;

const FACT_DESCRIBERS = [
  [['ground', 'path'], describeGround],
  [['hazards'], describeHazards],
  [['hillNoun', 'list', 'highest', 'remaining', 'new'], describeSummits],
  [['start', 'location'], describeStart],
  [['distance', 'ascent', 'duration', 'howLong'], describeFigures],
];

function describeRoutes(routes, query, sources) {
  const asked = FACT_DESCRIBERS.filter(([terms]) => query.has(...terms)).map(
    ([, describeFact]) => describeFact,
  );
  const describers = asked.length > 0 ? asked : [describeFigures, describeSummits];
  const hills = describers.includes(describeSummits)
    ? routes.flatMap((route) => listRouteHills(route, query, sources))
    : [];
  return createAnswer(
    routes.flatMap((route) =>
      describers.flatMap((describeFact) => describeFact(route, query, sources)),
    ),
    {
      citations: [...routes.map(citeRoute), ...hills.map(citeHill)],
      notes: [describers.includes(describeFigures) && TIMING_NOTE],
      focus: { routes },
    },
  );
}

export function answerRouteFacts(query, sources) {
  const names = selectTokens(query.tokens, ['namedRoute']);
  const isComparison = names.length > 1 && names.every(({ value }) => value.length === 1);
  return isComparison
    ? describeRoutes(query.routes, query, sources)
    : requireRoute((route) => describeRoutes([route], query, sources))(query, sources);
}

const describeEfforts = requireRoute((route, query, sources) => {
  const best = getBestEffort(sources.database, route);
  const walks = getHistory(sources.database)
    .walks.filter((walk) => walk.routeId === route.id)
    .reverse();
  const details = {
    citations: [citeRoute(route), ...walks.map((walk) => citeWalk(walk, sources))],
    focus: { routes: [route] },
  };
  if (!best && walks.length === 0) {
    return createMissing(
      [
        `You have no recorded walk on ${route.name} yet.`,
        'Start a recording from the route to set a time.',
      ],
      details,
    );
  }
  const bestLine = best
    ? `Your best time on ${route.name} is ${formatSeconds(best.totalSeconds)}, set ${describeDate(best.date)}.`
    : `You have no time for the whole of ${route.name}.`;
  const formatWalk = (walk) =>
    formatSentence(
      describeDate(walk.date),
      walk.durationS && `: ${formatDuration(walk.durationS)}`,
    );
  const walkLines = [
    `You have recorded ${formatCount(walks.length, 'walk')} on ${route.name}.`,
    ...formatLines(walks, formatWalk),
  ];
  return createAnswer(
    query.has('fastest', 'best', 'records') ? bestLine : [...walkLines, bestLine],
    details,
  );
});

/** With no saved route over a hill, its times are those of the days on which it was climbed. */
export function answerRouteEfforts(query, sources) {
  const hasRoute = query.has('namedRoute') || selectRoutes(query, sources).length > 0;
  return hasRoute ? describeEfforts(query, sources) : answerWalkList(query, sources);
}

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
  );
  return {
    headline: `${joinWords(`You have ${formatCount(routes.length, 'saved route')}`, isFiltered && 'like that')}:`,
    shown: routes,
  };
}

export function answerSavedRoutes(query, sources) {
  const saved = selectRoutes(query, sources);
  if (saved.length === 0) {
    return createNoRouteReply(query);
  }
  const { distance, ascent, duration } = query.bounds;
  const needsHills = listHillPredicates(query).length > 0 || query.has('remaining', 'new');
  const routes = saved
    .filter(
      (route) =>
        isWithinBound(route.distanceM, distance) &&
        isWithinBound(route.ascentM, ascent) &&
        isWithinBound(route.estMinutes * 60, duration),
    )
    .filter((route) => !needsHills || listRouteHills(route, query, sources).length > 0);
  if (routes.length === 0) {
    return createAnswer('None of your saved routes fits that.');
  }
  const { headline, shown } = orderRoutes(routes, query, sources);
  const describeRoute = query.has('ground', 'path') ? describeGround : describeFigures;
  return createAnswer(
    [headline, ...formatLines(shown, (route) => describeRoute(route, query, sources)).flat()],
    {
      citations: shown.map(citeRoute),
      focus: { routes: shown },
    },
  );
}
