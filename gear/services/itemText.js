import { joinDetails } from '../../common/format/text';

/** LighterPack allows an item with no name. */
export const getItemName = (item) => item.name || 'Unnamed item';

export function describeItem(item) {
  return joinDetails(
    item.quantity === 0 && 'Not taken',
    item.quantity > 0 && item.quantity !== 1 && `× ${item.quantity}`,
    item.isWorn && 'Worn',
    item.isConsumable && 'Consumable',
    item.description,
  );
}
