import { groupBy, sumBy } from '../../common/arrays';
import { getSeriesColor } from '../../common/chartColors';
import { getExactGrams } from './amounts';
import { GEAR_CATEGORIES, getHeading } from './categories';

export const getItemTotalG = (item) => Math.round(getExactGrams(item) * item.quantity);

// As in LighterPack, one unit of a worn item is worn and its spares are carried.
const getWornG = (item) =>
  item.isWorn ? Math.round(getExactGrams(item) * Math.min(item.quantity, 1)) : 0;
const getConsumableG = (item) => (item.isConsumable ? getItemTotalG(item) - getWornG(item) : 0);

/** The standard categories, then the imported ones in order of first use. */
export function listHeadings(items) {
  const headings = [...GEAR_CATEGORIES, ...items.map(getHeading)];
  return [...new Map(headings.map((heading) => [heading.id, heading])).values()];
}

/** @returns {{ category: object, color: string, items: object[], weightG: number }[]} */
export function groupByCategory(items) {
  const itemsByHeadingId = groupBy(items, (item) => getHeading(item).id);
  return listHeadings(items)
    .map((category, index) => {
      const members = itemsByHeadingId.get(category.id) ?? [];
      const weightG = sumBy(members, getItemTotalG);
      return { category, color: getSeriesColor(index), items: members, weightG };
    })
    .filter((group) => group.items.length > 0);
}

/** `packG` is everything carried, and `baseG` is that without the consumables. */
export function getGearWeights(items) {
  const totalG = sumBy(items, getItemTotalG);
  const wornG = sumBy(items, getWornG);
  const consumableG = sumBy(items, getConsumableG);
  return {
    totalG,
    wornG,
    consumableG,
    packG: totalG - wornG,
    baseG: totalG - wornG - consumableG,
    categories: groupByCategory(items),
  };
}

/** The headline figures, the same in the app and on the shared page. */
export const listWeightStats = (weights, formatWeight) => [
  { label: 'Base', value: formatWeight(weights.baseG) },
  { label: 'Worn', value: formatWeight(weights.wornG) },
  { label: 'Consumable', value: formatWeight(weights.consumableG) },
];

/** An item with quantity 0 stays at home, so it is not there to be packed. */
export function getPackingProgress(items) {
  const takenItems = items.filter((item) => item.quantity > 0);
  const packedCount = takenItems.filter((item) => item.isPacked).length;
  return { packedCount, itemCount: takenItems.length };
}
