import { sumBy } from '../../../common/arrays';
import { formatCount, joinNames } from '../../../common/format/text';
import { gearLists } from '../../../gear/services/collections';
import { getGearWeights, getItemTotalG } from '../../../gear/services/weights';
import { isWithinBound } from '../query/buildQuery';
import { getResultCount, selectGreatest } from './ranking';
import { citeRecord, citeScreen, createAnswer, createMissing } from './replies';
import { formatLines, MAX_NAME_COUNT } from './wording';

const MAX_LIST_COUNT = 5;

const listTakenItems = (list) => list.items.filter((item) => item.quantity > 0);
const joinItems = (items, formatWeight) =>
  joinNames(
    items.map((item) => `${item.name} (${formatWeight(getItemTotalG(item))})`),
    MAX_NAME_COUNT,
  ) || 'nothing';

function describeWeights(list, query, formatWeight) {
  const { packG, baseG, wornG, consumableG, totalG } = getGearWeights(list.items);
  return `${formatWeight(packG)} in the pack. Base weight ${formatWeight(baseG)}, consumables ${formatWeight(consumableG)}, worn ${formatWeight(wornG)}, ${formatWeight(totalG)} in all`;
}

function describeCategories(list, { gearCategories }, formatWeight) {
  const items = listTakenItems(list).filter((item) =>
    gearCategories.some(({ id }) => id === item.category),
  );
  return `${formatWeight(sumBy(items, getItemTotalG))} under ${joinNames(gearCategories.map(({ label }) => label))}, which is ${joinItems(items, formatWeight)}`;
}

function describeExtremes(list, query, formatWeight) {
  const [adjective, sign] = query.has('lightest') ? ['lightest', -1] : ['heaviest', 1];
  const items = selectGreatest(
    listTakenItems(list),
    (item) => sign * getItemTotalG(item),
    getResultCount(query),
  );
  return `the ${adjective} ${items.length > 1 ? 'items are' : 'item is'} ${joinItems(items, formatWeight)}, of ${formatWeight(getGearWeights(list.items).totalG)} in all`;
}

function describeNamedItems(list, { gearItems }, formatWeight) {
  const items = list.items.filter((item) => gearItems.includes(item));
  return items.length > 0
    ? joinItems(items, formatWeight)
    : `nothing has that name. It holds ${joinItems(listTakenItems(list), formatWeight)}`;
}

function describeWithoutItems(list, query, formatWeight) {
  const isExcluded = (item) => query.excludedGearItems.includes(item);
  const items = list.items.filter((item) => !isExcluded(item));
  return `without ${joinItems(list.items.filter(isExcluded), formatWeight)}, ${describeWeights({ items }, query, formatWeight)}`;
}

const describeUnpacked = (list, query, formatWeight) =>
  `${joinItems(
    listTakenItems(list).filter((item) => !item.isPacked),
    formatWeight,
  )} still to pack`;
const describeBreakdown = (list, query, formatWeight) =>
  joinNames(
    getGearWeights(list.items).categories.map(
      ({ category, weightG }) => `${category.label} ${formatWeight(weightG)}`,
    ),
  );
const describeContents = (list, query, formatWeight) =>
  `${formatCount(listTakenItems(list).length, 'item')}, ${formatWeight(getGearWeights(list.items).totalG)} in all. ${joinItems(listTakenItems(list), formatWeight)}`;

function describeItemsInBound(list, query, formatWeight) {
  const bound = query.bounds.weight;
  const items = listTakenItems(list).filter((item) => isWithinBound(getItemTotalG(item), bound));
  return `${describeWeights(list, query, formatWeight)}. Items ${bound.label}: ${joinItems(items, formatWeight)}`;
}

const DESCRIBERS = [
  [['weightBound'], describeItemsInBound],
  [['excludedGearItem'], describeWithoutItems],
  [['gearItem'], describeNamedItems],
  [['gearCategory'], describeCategories],
  [['unpacked', 'remaining'], describeUnpacked],
  [['heaviest', 'lightest'], describeExtremes],
  [['each'], describeBreakdown],
  [['weight', 'howMuch', 'otherUnit'], describeWeights],
];

function selectLists(query, database) {
  const hasNamedItem = (list) => list.items.some((item) => query.gearItems.includes(item));
  const lists = query.has('gearList')
    ? query.gearLists
    : database.list(gearLists).filter((list) => !query.has('gearItem') || hasNamedItem(list));
  return [...lists].sort((a, b) => b.createdAt - a.createdAt);
}

function createNoListReply(database) {
  const names = database.list(gearLists).map(({ name }) => name);
  return createMissing(
    names.length > 0
      ? `I found that in none of your gear lists: ${joinNames(names, MAX_LIST_COUNT)}.`
      : ['You have no gear lists yet.', 'Make one under Profile, and I can add up its weight.'],
    { citations: [citeScreen('gearLists', 'Gear lists')] },
  );
}

const comparesLists = (query) =>
  (query.gearLists.length > 1 || query.has('lists', 'listNoun')) &&
  query.has('heaviest', 'lightest', 'compare', 'more', 'fewer', 'most') &&
  !query.has('item', 'gearItem', 'gearCategory');

function describeHeaviestList(lists, formatWeight) {
  const getTotalG = (list) => getGearWeights(list.items).totalG;
  const [first, second] = selectGreatest(lists, getTotalG, 2);
  return `${first.name} is heavier than ${second.name}, by ${formatWeight(getTotalG(first) - getTotalG(second))} in all.`;
}

export function answerGear(query, { database, formatters: { formatWeight } }) {
  const lists = selectLists(query, database);
  if (lists.length === 0) {
    return createNoListReply(database);
  }
  const isComparison = lists.length > 1 && comparesLists(query);
  const describeAsked = DESCRIBERS.find(([terms]) => query.has(...terms))?.[1] ?? describeContents;
  const describeList = isComparison ? describeWeights : describeAsked;
  const formatList = (list) => `${list.name}: ${describeList(list, query, formatWeight)}.`;
  return createAnswer(
    [
      isComparison && describeHeaviestList(lists, formatWeight),
      formatLines(lists, formatList, MAX_LIST_COUNT),
    ],
    { citations: lists.map((list) => citeRecord('gearList', list)) },
  );
}
