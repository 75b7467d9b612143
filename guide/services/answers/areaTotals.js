import { groupBy } from '../../../common/arrays';
import { formatNumber } from '../../../common/format/text';
import { getHillList } from '../../../hills/services/hillTable';
import { selectTokens } from '../query/conditions';
import { describeHills, selectHills, applyDefaultLists, replaceListIds } from './hillFilters';
import { describeStatus, selectByStatus } from './hillSearch';
import { citeRecord, createAnswer, createMissing } from './replies';
import { formatLines, formatSentence } from './wording';

const MAX_AREA_COUNT = 8;

/** @returns {[string, object[]][]} by country or county if the question says so, or else by area */
function groupByRegion(hills, query) {
  const regionText = selectTokens(query.tokens, ['region'])[0]?.text ?? '';
  function getRegionName({ countries, counties, area }) {
    if (/countr(y|ies)/.test(regionText)) {
      return countries[0];
    }
    return (/count(y|ies)/.test(regionText) && counties[0]) || area.replace('Lake District - ', '');
  }
  return [...groupBy(hills, getRegionName)];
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
    formatSentence(describeHills(query), describeStatus(query), ', by area:'),
    ...formatLines(
      areas,
      ([name, hills]) => `${name}: ${formatNumber(hills.length)}`,
      MAX_AREA_COUNT,
    ),
  ]);
}

/** One list's progress in each of its areas, such as the seven Wainwright books. */
export function answerAreaProgress(parsedQuery, sources) {
  const list = getHillList(applyDefaultLists(parsedQuery, sources).listIds[0]);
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
    citations: [citeRecord('list', list)],
  });
}
