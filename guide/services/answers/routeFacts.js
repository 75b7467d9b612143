import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { METRES_PER_MILE } from '../../../common/format/units';
import { formatGridReference } from '../../../common/geo/gridReference';
import { getHill } from '../../../hills/services/hillTable';
import { GROUND_LABELS, GROUND_TYPES } from '../../../routes/services/ground';
import { findHazards } from '../../../routes/services/hazards';
import { getRoutePoints } from '../../../routes/services/routeLine';
import { getGroundShares } from '../../../routes/services/routeSummary';
import { getCumulativeFigures } from '../../../routes/services/timing';
import { selectTokens } from '../query/conditions';
import { filterHills, formatHillCount } from './hillFilters';
import { selectGreatest } from './ranking';
import { citeHill, createAnswer } from './replies';
import {
  citeRoute,
  describeMissingHeights,
  describeRouteFigures,
  listRouteDays,
  requireRoute,
} from './routeSelection';
import { formatSentence } from './wording';

const GRADIENT_WINDOW_M = 200;
const COMPARED_FIGURES = [
  ['ascent', 'ascentM', 'has more ascent'],
  ['duration', 'estMinutes', 'takes longer'],
  ['distance', 'distanceM', 'is longer'],
];
export const TIMING_NOTE = 'Times allow for gradient and ground, but not for stops, snow or wind.';
// 'other' is also a word of the questions, where it does not mean open hill.
const MAPPED_GROUND_TYPES = GROUND_TYPES.filter((ground) => ground !== 'other');

export const findAskedGround = (query) => MAPPED_GROUND_TYPES.find((ground) => query.has(ground));

export function getGroundShare(route, ground) {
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

export function describeGround(route, query, { formatters }) {
  const ground = findAskedGround(query);
  const shares = ground ? [getGroundShare(route, ground)] : getGroundShares(getRoutePoints(route));
  const unmapped = getGroundShare(route, 'other');
  return [
    `${route.name} is mapped as ${joinNames(shares.map((share) => formatShare(share, formatters)))}.`,
    unmapped.share > 0 &&
      `${formatNumber(unmapped.share * 100)}% is open hill whose ground is unmapped, and could be anything.`,
  ];
}

export function listRouteHills(route, query, { progress }) {
  const hills = filterHills(query, route.hillIds.map(getHill).filter(Boolean));
  return query.has('remaining', 'new', 'done')
    ? hills.filter((hill) => progress.isBagged(hill.id) !== query.has('remaining', 'new'))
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
    query.has('remaining', 'new')
      ? 'that you have left'
      : query.has('done') && 'that you have climbed',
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

function describeAscentRate({ ascentM, distanceM }, { formatHeight, units }) {
  const [unitName, unitM] =
    units.distance === 'mi' ? ['mile', METRES_PER_MILE] : ['kilometre', 1000];
  return (
    ascentM !== null &&
    `That is ${formatHeight((ascentM * unitM) / distanceM)} of ascent a ${unitName}.`
  );
}

export function describeFigures(route, query, { formatters }) {
  const days = route.dayBreaks.length > 0 ? listRouteDays(route) : [];
  return [
    `${route.name}: ${describeRouteFigures(route, formatters)}.`,
    ...(query.has('each') && query.has('distanceUnit')
      ? [describeAscentRate(route, formatters)]
      : []),
    ...days.map((day) => `Day ${day.dayNumber}: ${describeRouteFigures(day, formatters)}.`),
  ];
}

function describeGradient(route, query, { formatters: { formatDistance, formatHeight } }) {
  if (route.ascentM === null) {
    return `I have no heights for ${route.name}.`;
  }
  const points = getRoutePoints(route);
  const { distancesM } = getCumulativeFigures(points);
  let steepest = { gradient: 0, offsetM: 0 };
  let start = 0;
  for (let end = 1; end < points.length; end += 1) {
    while (distancesM[end] - distancesM[start + 1] >= GRADIENT_WINDOW_M) {
      start += 1;
    }
    const runM = Math.max(distancesM[end] - distancesM[start], GRADIENT_WINDOW_M);
    const gradient = Math.abs(points[end].eleM - points[start].eleM) / runM;
    steepest = gradient > steepest.gradient ? { gradient, offsetM: distancesM[start] } : steepest;
  }
  return `The steepest stretch of ${route.name} is about ${formatNumber(steepest.gradient * 100)}%, ${formatDistance(steepest.offsetM)} from the start. It climbs ${formatHeight(route.ascentM)} in ${formatDistance(route.distanceM)}.`;
}

const FACT_DESCRIBERS = [
  [['ground', 'path'], describeGround],
  [['hazards'], describeHazards],
  [['gradient'], describeGradient],
  [['start', 'location'], describeStart],
  [['distance', 'ascent', 'duration', 'howLong'], describeFigures],
  [['hillNoun', 'list', 'highest', 'remaining', 'new', 'done'], describeSummits],
];

const describeWholeRoute = ({ hillIds }) =>
  `That is the whole of your saved route, which has ${formatCount(hillIds.length, 'summit')}.`;

function describeGreatestRoute(routes, query) {
  const [, field, verdict] =
    COMPARED_FIGURES.find(([term]) => query.has(term)) ?? COMPARED_FIGURES.at(-1);
  return (
    (field === 'ascentM' && describeMissingHeights(routes)) ||
    `${selectGreatest(routes, (route) => route[field], 1)[0].name} ${verdict}.`
  );
}

function describeRoutes(routes, query, sources) {
  const asked = FACT_DESCRIBERS.filter(([terms]) => query.has(...terms)).map(
    ([, describeFact]) => describeFact,
  );
  const describers = asked.length > 0 ? asked : [describeFigures, describeSummits];
  const hills = describers.includes(describeSummits)
    ? routes.flatMap((route) => listRouteHills(route, query, sources))
    : [];
  return createAnswer(
    [
      routes.length > 1 &&
        describers.includes(describeFigures) &&
        describeGreatestRoute(routes, query),
      routes.flatMap((route) =>
        describers.flatMap((describeFact) => describeFact(route, query, sources)),
      ),
    ],
    {
      citations: [...routes.map(citeRoute), ...hills.map(citeHill)],
      notes: [
        !query.has('namedRoute') && describeWholeRoute(routes[0]),
        describers.includes(describeFigures) && TIMING_NOTE,
      ],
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
