import { removeDuplicates } from '../../../common/arrays';
import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { formatCompassPoint, METRES_PER_FOOT } from '../../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../../common/geo/distance';
import { needsRockClimb } from '../../../hills/services/climbingTops';
import { splitAlternativeNames } from '../../../hills/services/hillNames';
import { getHillList } from '../../../hills/services/hillTable';
import { listMapSheets25k, listMapSheets50k } from '../../../hills/services/mapSheets';
import { POPULAR_LIST_IDS } from '../../../hills/services/nextHill';
import { isWithinBound } from '../query/buildQuery';
import { selectTokens } from '../query/conditions';
import { createHalfPlane } from '../vocabulary/areas';
import {
  describeHills,
  formatHillCount,
  listAreaNotes,
  selectHills,
  withListIds,
} from './hillFilters';
import { describeHillHistory } from './hillHistory';
import { findPlace, findWalker } from './origin';
import { selectGreatest } from './ranking';
import { citeHill, createAnswer, createNoPositionReply } from './replies';
import {
  formatHillWithArea,
  formatLines,
  formatOrdinal,
  formatSentence,
  joinWords,
} from './wording';

const MAX_OVERVIEW_LIST_COUNT = 5;

function listNamesByPopularity({ listIds }) {
  const popularIds = POPULAR_LIST_IDS.filter((listId) => listIds.includes(listId));
  return removeDuplicates([...popularIds, ...listIds]).map((listId) => getHillList(listId).name);
}

function formatLocation(hill) {
  const counties = hill.counties.map((county) => splitAlternativeNames(county).name);
  const area = joinWords(
    hill.area,
    hill.island !== hill.area && hill.island && `(on ${hill.island})`,
  );
  const parts = removeDuplicates([area, counties.join(' / '), joinNames(hill.countries)]);
  return `${parts.filter(Boolean).join(', ')}, at ${hill.gridRef}`;
}

const describeLocation = (hill) => `${hill.name}: ${formatLocation(hill)}.`;

function describeMapSheets(hill) {
  const { name, countries } = hill;
  const mapSheets50k = listMapSheets50k(hill);
  const mapSheets25k = listMapSheets25k(hill);
  const isIrish = countries.includes('Ireland');
  const sheets = [
    mapSheets50k.length > 0 &&
      `${isIrish ? 'Discovery sheet' : 'OS Landranger'} ${mapSheets50k.join(' or ')} (1:50,000)`,
    mapSheets25k.length > 0 &&
      `${isIrish ? 'sheet' : 'OS Explorer'} ${mapSheets25k.join(' or ')} (1:25,000)`,
  ].filter(Boolean);
  return sheets.length > 0
    ? `${name} is on ${joinNames(sheets)}.`
    : `I hold no map sheet for ${name}.`;
}

function describeLists(hill) {
  const names = listNamesByPopularity(hill);
  return names.length > 0
    ? `${hill.name} is on these lists: ${joinNames(names)}.`
    : `${hill.name} is on none of the lists that I hold.`;
}

const FIELD_DESCRIBERS = {
  height: (hill, { formatHeight }) => `${hill.name} is ${formatHeight(hill.heightM)} high.`,
  drop: (hill, { formatHeight }) => `${hill.name} has a drop of ${formatHeight(hill.dropM)}.`,
  gridRef: (hill) => `The summit of ${hill.name} is at ${hill.gridRef}.`,
  coordinates: (hill) =>
    `${hill.name} is at latitude ${hill.lat.toFixed(4)}, longitude ${hill.lon.toFixed(4)}.`,
  location: describeLocation,
  mapSheet: describeMapSheets,
  feature: ({ name, feature }) =>
    feature
      ? `What marks the top of ${name}: ${feature}.`
      : `I hold no note of what marks the top of ${name}.`,
  lists: describeLists,
  listNoun: describeLists,
  otherNames: ({ name, alternativeNames }) =>
    alternativeNames.length > 0
      ? `${name} is also called ${joinNames(alternativeNames)}.`
      : `I hold no other name for ${name}.`,
};

// A yes-or-no test replaces the field that it is about.
const TESTS_BY_FIELD = { height: 'heightBound', listNoun: 'list' };

function describeOverview(hill, query, sources) {
  const { formatHeight } = sources.formatters;
  return [
    `${hill.name} is ${formatHeight(hill.heightM)} high, with a drop of ${formatHeight(hill.dropM)}.`,
    `${formatLocation(hill)}.`,
    hill.listIds.length > 0 &&
      `Lists: ${joinNames(listNamesByPopularity(hill), MAX_OVERVIEW_LIST_COUNT)}.`,
    describeHillHistory(hill, query, sources),
  ];
}

function describeMembership(hill, listId, isOnlyTest) {
  const { memberName } = getHillList(listId);
  const member = `${/^[aeiou]/i.test(memberName) ? 'an' : 'a'} ${memberName}`;
  return hill.listIds.includes(listId)
    ? formatSentence(isOnlyTest && 'Yes,', hill.name, 'is', member)
    : formatSentence(isOnlyTest && 'No,', hill.name, 'is not', member);
}

function describeAreaTest(hill, area, { formatDistance }) {
  return area.center
    ? `${hill.name} is ${formatDistance(getDistanceM(area.center, hill))} from ${area.center.name}.`
    : formatSentence(hill.name, area.contains(hill) ? 'is' : 'is not', area.label);
}

function describeTests(hill, query, formatters) {
  const bound = query.bounds.height;
  const isOnlyTest =
    query.listIds.length === 1 && query.hills.length === 1 && !query.has('count', 'height');
  return [
    ...query.listIds.map((listId) => describeMembership(hill, listId, isOnlyTest)),
    bound &&
      `${isWithinBound(hill.heightM, bound) ? 'Yes' : 'No'}, ${FIELD_DESCRIBERS.height(hill, formatters)}`,
    query.listIds.some((listId) => !hill.listIds.includes(listId)) && describeLists(hill),
  ];
}

function describeHill(hill, query, sources) {
  const { formatters } = sources;
  const askedFields = Object.keys(FIELD_DESCRIBERS).filter(
    (field) => query.has(field) && !query.has(TESTS_BY_FIELD[field]),
  );
  const isOverview = askedFields.length === 0 && !query.has('list', 'heightBound');
  const testedAreas = query.areas.filter(
    (area) => askedFields.length === 0 || !query.hills.some(area.contains),
  );
  return [
    ...testedAreas.map((area) => describeAreaTest(hill, area, formatters)),
    ...(isOverview && testedAreas.length === 0 ? describeOverview(hill, query, sources) : []),
    isOverview && testedAreas.length > 0 && describeLocation(hill),
    ...askedFields.map((field) => FIELD_DESCRIBERS[field](hill, formatters)),
    ...describeTests(hill, query, formatters),
    query.has('done', 'haveI') && describeHillHistory(hill, query, sources),
  ];
}

export function answerHillFacts(query, sources) {
  const { hills } = query;
  const memberCount = hills.filter((hill) =>
    query.listIds.some((listId) => hill.listIds.includes(listId)),
  ).length;
  return createAnswer(
    [
      query.has('count') &&
        query.has('list') &&
        formatSentence(formatHillCount(query, memberCount)),
      ...new Set(hills.flatMap((hill) => describeHill(hill, query, sources))),
    ],
    {
      citations: hills.map(citeHill),
      notes: hills
        .filter((hill) => needsRockClimb(hill.id))
        .map((hill) => `The very top of ${hill.name} needs a rock climb.`),
    },
  );
}

export function answerHillCompare(query, { formatters: { formatHeight, units } }) {
  const field = query.has('drop') ? 'dropM' : 'heightM';
  const isReversed = query.has('lower', 'lowest');
  const hills = selectGreatest(
    query.hills,
    (hill) => (isReversed ? -hill[field] : hill[field]),
    query.hills.length,
  );
  const [first, second = first] = hills;
  const difference = Math.abs(first[field] - second[field]);
  const relations =
    field === 'dropM'
      ? ['has more drop than', 'has less drop than']
      : ['is higher than', 'is lower than'];
  // The margin must equal the difference between the two rounded figures that are shown.
  const unitM = units.height === 'ft' ? METRES_PER_FOOT : 1;
  const marginM =
    Math.abs(Math.round(first[field] / unitM) - Math.round(second[field] / unitM)) * unitM;
  const margin = difference < 1 ? 'less than a metre' : formatHeight(marginM);
  return createAnswer(
    [
      difference === 0
        ? `${first.name} and ${second.name} are level.`
        : `${first.name} ${relations[Number(isReversed)]} ${second.name}, by ${margin}.`,
      ...hills.map((hill) => `${hill.name}: ${formatHeight(hill[field])}`),
    ],
    { citations: hills.map(citeHill) },
  );
}

/** "Which is further north, A or B?" */
function describeCompassOrder({ tokens, hills }) {
  const [side] = selectTokens(tokens, ['compass']).map(
    ({ text }) => /north|south|east|west/.exec(text)?.[0],
  );
  if (!side || hills.length !== 2) {
    return null;
  }
  const [first, second] = createHalfPlane(side, hills[1]).contains(hills[0])
    ? hills
    : [hills[1], hills[0]];
  return `${first.name} is further ${side} than ${second.name}.`;
}

export async function answerHillDistance(query, sources) {
  const isBetweenHills =
    query.hills.length > 1 && !query.has('nearer', 'nearest', 'furthest', 'here');
  const origin = isBetweenHills
    ? { point: query.hills[0], name: query.hills[0].name }
    : (findPlace(query) ?? (await findWalker(sources)));
  if (!origin) {
    return createNoPositionReply();
  }
  const lines = query.hills
    .filter((hill) => hill !== origin.point)
    .map((hill) => ({ hill, distanceM: getDistanceM(origin.point, hill) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ hill, distanceM }) => {
      const direction = formatCompassPoint(getBearingDeg(origin.point, hill));
      return `${hill.name} is ${sources.formatters.formatDistance(distanceM)} ${direction} of ${origin.name}.`;
    });
  return createAnswer([describeCompassOrder(query), lines], {
    citations: query.hills.map(citeHill),
    notes: ['That is a straight line, not a way to walk.'],
  });
}

export function answerHillRank(query, sources) {
  const [hill] = query.hills;
  const mainListIds = POPULAR_LIST_IDS.filter((listId) => hill.listIds.includes(listId)).slice(
    0,
    1,
  );
  const scope = query.has('list', 'area') ? query : withListIds(query, mainListIds);
  const hills = selectHills(scope);
  if (!hills.includes(hill)) {
    return createAnswer(
      [
        `${hill.name} is not one of the ${describeHills(scope)}.`,
        describeLocation(hill),
        describeLists(hill),
      ],
      { citations: [citeHill(hill)] },
    );
  }
  const [adjective, sign] = query.has('lowest') ? ['lowest', -1] : ['highest', 1];
  const position = hills.filter((other) => sign * other.heightM > sign * hill.heightM).length + 1;
  const [topRanked] = selectGreatest(hills, (other) => sign * other.heightM, 1);
  const { formatHeight } = sources.formatters;
  const rank = joinWords(position > 1 && formatOrdinal(position), adjective);
  return createAnswer(
    [
      `At ${formatHeight(hill.heightM)}, ${hill.name} is the ${rank} of the ${formatNumber(hills.length)} ${describeHills(scope)}.`,
      position > 1 &&
        `The ${adjective} is ${topRanked.name}, at ${formatHeight(topRanked.heightM)}.`,
    ],
    {
      citations: [hill, topRanked].map(citeHill),
      notes: [
        scope.listIds.length === 0 &&
          position > 1 &&
          `That counts ${formatCount(hills.length, 'top')}, however slight.`,
        ...listAreaNotes(scope, sources.formatters),
      ],
    },
  );
}

export function answerNamesakes({ hills }, { formatters }) {
  const formatHill = (hill) => formatHillWithArea(hill, formatters);
  return createAnswer(
    [
      `I know ${formatCount(hills.length, 'hill')} by that name.`,
      ...formatLines(hills, formatHill),
    ],
    { citations: hills.map(citeHill) },
  );
}
