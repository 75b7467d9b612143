import { moveToHeading } from './categories';
import { groupByCategory } from './weights';

/** A list as it is shown: a `{ id, group }` heading, then an `{ id, item }` for each of its items. */
export function buildItemRows(items) {
  return groupByCategory(items).flatMap((group) => [
    { id: `heading:${group.category.id}`, group },
    ...group.items.map((item) => ({ id: item.id, item })),
  ]);
}

/**
 * Orders `items` as in `rows`, and files each under the heading above it. An item that is not in
 * `rows`, because it arrived by sync during the drag, goes last.
 */
export function applyRowOrder(items, rows) {
  const remainingItemsById = new Map(items.map((item) => [item.id, item]));
  const orderedItems = [];
  let heading = rows.find((row) => row.group).group.category;
  for (const row of rows) {
    if (row.group) {
      heading = row.group.category;
    } else if (remainingItemsById.has(row.id)) {
      orderedItems.push(moveToHeading(remainingItemsById.get(row.id), heading));
      remainingItemsById.delete(row.id);
    }
  }
  return [...orderedItems, ...remainingItemsById.values()];
}
