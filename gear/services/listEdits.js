import { UserFacingError } from '../../common/errors';
import { encodeText } from '../../common/format/bytes';
import { formatNumber } from '../../common/format/text';
import { gearLists, MAX_ITEM_COUNT, MAX_LIST_NAME_LENGTH } from './collections';

// A list syncs as one Firestore document, which holds at most 1 MiB.
const MAX_ITEMS_SIZE_BYTES = 900_000;

export function assertItemCount(itemCount) {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new UserFacingError(`A gear list can hold up to ${formatNumber(MAX_ITEM_COUNT)} items.`);
  }
}

function assertItemsFit(items) {
  assertItemCount(items.length);
  if (encodeText(JSON.stringify(items)).length > MAX_ITEMS_SIZE_BYTES) {
    throw new UserFacingError(
      'That is too much text for one gear list. Shorten the notes or split the list.',
    );
  }
}

export async function createGearList(database, { id, name, items = [], walkId = null }) {
  assertItemsFit(items);
  return database.put(gearLists, { id, name, items, walkId, createdAt: database.getNow() });
}

/** Stores `update(items)`, applied to the newest items so that quick taps do not undo each other. */
export function updateItems(database, gearListId, update) {
  return database.transact((transaction) => {
    const gearList = transaction.get(gearLists, gearListId);
    if (!gearList) {
      throw new UserFacingError('This gear list has been deleted.');
    }
    transaction.update(gearLists, gearListId, { items: update(gearList.items) });
  });
}

/** Replaces the item with the same id, or else inserts it at `index`. */
export function putItem(items, item, index = items.length) {
  const nextItems = items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items.slice(0, index), item, ...items.slice(index)];
  assertItemsFit(nextItems);
  return nextItems;
}

export const togglePacked = (items, itemId) =>
  items.map((item) => (item.id === itemId ? { ...item, isPacked: !item.isPacked } : item));

export const unpackItems = (items) => items.map((item) => ({ ...item, isPacked: false }));

/** The fields of a copy with nothing packed. A walk's copy keeps the name. */
export function copyGearList({ name, items }, walkId = null) {
  return {
    name: walkId ? name : `Copy of ${name}`.slice(0, MAX_LIST_NAME_LENGTH),
    items: unpackItems(items),
    walkId,
  };
}
