import { removeDuplicates } from '../../../common/arrays';
import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { needsRockClimb } from '../../../hills/services/climbingTops';
import { splitAlternativeNames } from '../../../hills/services/hillNames';
import { getHillList, isOnAnyList } from '../../../hills/services/hillTable';
import { listMapSheets25k, listMapSheets50k } from '../../../hills/services/mapSheets';
import { POPULAR_LIST_IDS } from '../../../hills/services/nextHill';
import { isWithinBound } from '../query/buildQuery';
import { selectTokens } from '../query/conditions';
import {
  describeHills,
  filterHills,
  formatHillCount,
  listAreaNotes,
  replaceListIds,
  selectHills,
} from './hillFilters';
import { describeHillHistory } from './hillHistory';
import { HILL_ORDERINGS, listOrders, selectGreatest } from './ranking';
import { citeHill, createAnswer } from './replies';
import {
  formatHillWithArea,
  formatLines,
  formatOrdinal,
  formatSentence,
  joinWords,
} from './wording';

const MAX_OVERVIEW_LIST_COUNT = 5;
const MIN_MOUNTAIN_HEIGHT_M = 609.6;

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
  colHeight: (hill, { formatHeight }) =>
    `The col of ${hill.name} is at ${formatHeight(hill.heightM - hill.dropM)}.`,
  gridRef: (hill) => `The summit of ${hill.name} is at ${hill.gridRef}.`,
  coordinates: (hill) =>
    `${hill.name} is at latitude ${hill.lat.toFixed(4)}, longitude ${hill.lon.toFixed(4)}.`,
  hillNumber: (hill) =>
    `${hill.name} is number ${hill.id} in the Database of British and Irish Hills.`,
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

/** The fields that the question asks for, of the one hill that a search found. */
export function describeAskedFields(hills, query, { formatters }, shownFields = []) {
  return Object.keys(FIELD_DESCRIBERS)
    .filter((field) => hills.length === 1 && query.has(field))
    .filter((field) => ![...shownFields, 'listNoun'].includes(field))
    .map((field) => FIELD_DESCRIBERS[field](hills[0], formatters));
}

function describeMountainStatus(hill, formatters) {
  const verdict = hill.heightM >= MIN_MOUNTAIN_HEIGHT_M ? 'Yes, by' : 'No, not by';
  return [
    `${verdict} the usual rule that a mountain reaches 2,000 ft (610 m): ${FIELD_DESCRIBERS.height(hill, formatters)}`,
    'There is no official definition. Some lists start at 600 m, or 500 m in Ireland.',
  ];
}

function describeOverview(hill, query, sources) {
  if (query.has('mountainStatus') && !query.has('about')) {
    return describeMountainStatus(hill, sources.formatters);
  }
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

const asksForLongGridRef = ({ tokens }) =>
  selectTokens(tokens, ['gridRef']).some(({ text }) => /^(8|10|eight|ten) /.test(text));

export function answerHillFacts(query, sources) {
  const { hills } = query;
  const memberCount = hills.filter((hill) => isOnAnyList(hill, query.listIds)).length;
  return createAnswer(
    [
      query.has('count') &&
        query.has('list') &&
        formatSentence(formatHillCount(query, memberCount)),
      ...new Set(hills.flatMap((hill) => describeHill(hill, query, sources))),
    ],
    {
      citations: hills.map(citeHill),
      notes: [
        asksForLongGridRef(query) && 'I give six figures, which name a 100 m square.',
        ...hills
          .filter((hill) => needsRockClimb(hill.id))
          .map((hill) => `The very top of ${hill.name} needs a rock climb.`),
      ],
    },
  );
}

export function answerHillRank(query, sources) {
  const [hill] = query.hills;
  const mainListIds = POPULAR_LIST_IDS.filter((listId) => hill.listIds.includes(listId)).slice(
    0,
    1,
  );
  const scope = query.has('list', 'area') ? query : replaceListIds(query, mainListIds);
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
  const { adjective, getValue } = listOrders(query).at(-1) ?? HILL_ORDERINGS.highest;
  const position = hills.filter((other) => getValue(other) > getValue(hill)).length + 1;
  const [topRanked] = selectGreatest(hills, getValue, 1);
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

export function answerNamesakes(query, { formatters }) {
  const hills = filterHills(query, query.hills);
  const formatHill = (hill) => formatHillWithArea(hill, formatters);
  return createAnswer(
    [
      `I know ${formatHillCount(query, hills.length)} by that name.`,
      ...formatLines(hills, formatHill),
    ],
    { citations: hills.map(citeHill) },
  );
}
