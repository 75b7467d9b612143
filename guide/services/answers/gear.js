import { sumBy } from '../../../common/arrays';
import { formatCount, joinNames } from '../../../common/format/text';
import { gearLists } from '../../../gear/services/collections';
import { getGearWeights, getItemTotalG } from '../../../gear/services/weights';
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

const describeNamedItems = (list, query, formatWeight) =>
  joinItems(
    list.items.filter((item) => query.gearItems.includes(item)),
    formatWeight,
  );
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
  `${formatCount(listTakenItems(list).length, 'item')}, ${joinItems(listTakenItems(list), formatWeight)}`;

const DESCRIBERS = [
  [['gearItem'], describeNamedItems],
  [['gearCategory'], describeCategories],
  [['unpacked', 'remaining'], describeUnpacked],
  [['heaviest', 'lightest'], describeExtremes],
  [['each'], describeBreakdown],
  [['weight', 'howMuch', 'otherUnit'], describeWeights],
];

export function answerGear(query, { database, formatters }) {
  const candidates = query.has('gearList') ? query.gearLists : database.list(gearLists);
  const lists = candidates
    .filter(
      (list) => !query.has('gearItem') || list.items.some((item) => query.gearItems.includes(item)),
    )
    .sort((a, b) => b.createdAt - a.createdAt);
  if (lists.length === 0) {
    const headline =
      database.list(gearLists).length > 0
        ? 'None of your gear lists matches that.'
        : 'You have no gear lists yet.';
    return createMissing([headline, 'Make one under Profile, and I can add up its weight.'], {
      citations: [citeScreen('gearLists', 'Gear lists')],
    });
  }
  const describeList = DESCRIBERS.find(([terms]) => query.has(...terms))?.[1] ?? describeContents;
  const formatList = (list) =>
    `${list.name}: ${describeList(list, query, formatters.formatWeight)}.`;
  return createAnswer(formatLines(lists, formatList, MAX_LIST_COUNT), {
    citations: lists.map((list) => citeRecord('gearList', list)),
  });
}
