import { UserFacingError } from '../../common/errors';
import { normalizeText } from '../../common/format/text';
import { findWeightUnit } from './amounts';

/** In LighterPack's order. `pattern` matches the normalised headings that people use instead. */
const COLUMNS = [
  { key: 'name', heading: 'Item Name', pattern: /^(item ?name|item|name|gear)$/ },
  { key: 'category', heading: 'Category', pattern: /^(category|group)$/ },
  { key: 'description', heading: 'desc', pattern: /^(desc|description|notes?)$/ },
  { key: 'quantity', heading: 'qty', pattern: /^(qty|quantity|count)$/ },
  { key: 'weight', heading: 'weight', pattern: /^((weight|wt)( in)?( [a-z]+)?|grams|ounces)$/ },
  { key: 'unit', heading: 'unit', pattern: /^(weight )?units?$/ },
  { key: 'url', heading: 'url', pattern: /^(url|link)$/ },
  { key: 'price', heading: 'price', pattern: /^(price|cost)$/ },
  { key: 'worn', heading: 'worn', pattern: /^worn$/ },
  { key: 'consumable', heading: 'consumable', pattern: /^consumables?$/ },
];
const STANDARD_INDEXES = Object.fromEntries(COLUMNS.map(({ key }, index) => [key, index]));
const MAX_TITLE_ROW_COUNT = 50;

export const LIGHTER_PACK_HEADINGS = COLUMNS.map((column) => column.heading);

function findColumnIndexes(cells) {
  // The last match wins, because "weight unit" fits the weight pattern too.
  const keys = cells
    .map(normalizeText)
    .map((heading) => COLUMNS.findLast(({ pattern }) => pattern.test(heading))?.key);
  return Object.fromEntries(COLUMNS.map(({ key }) => [key, keys.indexOf(key)]));
}

function isHeaderRow({ cells }) {
  const indexes = findColumnIndexes(cells);
  return indexes.name >= 0 && indexes.weight >= 0;
}

function findLayout(rows) {
  const headerIndex = rows.slice(0, MAX_TITLE_ROW_COUNT).findIndex(isHeaderRow);
  if (headerIndex >= 0) {
    const { cells } = rows[headerIndex];
    const indexes = findColumnIndexes(cells);
    const weightHeading = cells[indexes.weight];
    return {
      indexes,
      headingUnit: findWeightUnit(normalizeText(weightHeading).split(' ').at(-1)),
      // Exports that were pasted together repeat the header.
      dataRows: rows
        .slice(headerIndex + 1)
        .filter((row) => row.cells[indexes.weight] !== weightHeading),
    };
  }
  if (findWeightUnit(rows[0]?.cells[STANDARD_INDEXES.unit] ?? '')) {
    return { indexes: STANDARD_INDEXES, headingUnit: null, dataRows: rows };
  }
  throw new UserFacingError(
    'This file has no “Item Name” and “weight” columns. In LighterPack, choose Share, then Export to CSV.',
  );
}

/**
 * Finds the columns in the rows of `parseCsv`.
 * @returns {{ rowNumber: number, values: object }[]} trimmed text by column key; '' if absent
 */
export function readNamedRows(rows) {
  const { indexes, headingUnit, dataRows } = findLayout(rows);
  return dataRows.map(({ rowNumber, cells }) => {
    const values = {};
    COLUMNS.forEach(({ key }) => {
      values[key] = cells[indexes[key]]?.trim() ?? '';
    });
    values.unit ||= headingUnit ?? '';
    return { rowNumber, values };
  });
}
