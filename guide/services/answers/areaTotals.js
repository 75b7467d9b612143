import { groupBy } from '../../../common/arrays';
import { formatCount, formatNumber } from '../../../common/format/text';
import { getHillList } from '../../../hills/services/hillTable';
import { selectTokens } from '../query/conditions';
import { describeHills, selectHills, applyDefaultLists, replaceListIds } from './hillFilters';
import { describeStatus, selectByStatus } from './hillSearch';
import { citeList, createAnswer, createMissing } from './replies';
import { formatLines, formatSentence } from './wording';

const MAX_AREA_COUNT = 8;

const REGION_KINDS = [
  {
    pattern: /countr(y|ies)/,
    names: ['country', 'countries'],
    listNames: (hill) => hill.countries,
  },
  { pattern: /count(y|ies)/, names: ['county', 'counties'], listNames: (hill) => hill.counties },
  { pattern: /island/, names: ['island', 'islands'], listNames: (hill) => [hill.island] },
  {
    pattern: /^/,
    names: ['area', 'areas'],
    listNames: (hill) => [hill.area.replace('Lake District - ', '')],
  },
];

function selectRegionKind(query) {
  const regionText = selectTokens(query.tokens, ['region'])[0]?.text ?? '';
  return REGION_KINDS.find(({ pattern }) => pattern.test(regionText));
}

/** @returns {[string, object[]][]} a hill on a border is in both regions */
function groupByRegion(hills, query) {
  const { listNames } = selectRegionKind(query);
  const memberships = hills.flatMap((hill) =>
    listNames(hill)
      .filter(Boolean)
      .map((name) => ({ name, hill })),
  );
  return [...groupBy(memberships, ({ name }) => name)].map(([name, group]) => [
    name,
    group.map(({ hill }) => hill),
  ]);
}

export function answerAreaRanking(parsedQuery, sources) {
  const query = parsedQuery.has('remaining')
    ? applyDefaultLists(parsedQuery, sources)
    : parsedQuery;
  const areas = groupByRegion(selectByStatus(query, sources).hills, query).sort(
    ([, first], [, second]) => second.length - first.length,
  );
  if (areas.length === 0) {
    return createMissing(
      formatSentence('There are no', describeHills(query), describeStatus(query)),
    );
  }
  return createAnswer([
    formatSentence(
      describeHills(query),
      describeStatus(query),
      `, in ${formatCount(areas.length, ...selectRegionKind(query).names)}:`,
    ),
    ...formatLines(
      areas,
      ([name, hills]) => `${name}: ${formatNumber(hills.length)}`,
      MAX_AREA_COUNT,
    ),
  ]);
}

/** One list's progress in each of its areas, such as the seven Wainwright books. */
export function answerAreaProgress(parsedQuery, sources) {
  const isAboutBooks = selectTokens(parsedQuery.tokens, ['region']).some(({ text }) =>
    /book/.test(text),
  );
  const list = getHillList(
    isAboutBooks ? 'wainwrights' : applyDefaultLists(parsedQuery, sources).listIds[0],
  );
  const query = replaceListIds(parsedQuery, [list.id]);
  const areas = groupByRegion(selectHills(query), query)
    .map(([name, hills]) => ({
      name,
      hillCount: hills.length,
      baggedCount: hills.filter((hill) => sources.progress.isBagged(hill.id)).length,
    }))
    .sort((a, b) => b.baggedCount / b.hillCount - a.baggedCount / a.hillCount);
  const formatArea = ({ name, baggedCount, hillCount }) =>
    `${name}: ${formatNumber(baggedCount)} of ${formatNumber(hillCount)}`;
  const headline =
    areas.length > 0
      ? `Your ${describeHills(query)} by area, most complete first:`
      : `There are no ${describeHills(query)}.`;
  return createAnswer([headline, ...formatLines(areas, formatArea)], {
    citations: [citeList(list)],
  });
}
