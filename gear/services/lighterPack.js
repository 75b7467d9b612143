import { UserFacingError } from '../../common/errors';
import { decodeText, MEGABYTE } from '../../common/format/bytes';
import { parseCsv, serializeCsv } from '../../common/format/csv';
import { formatNumber } from '../../common/format/text';
import {
  findWeightUnit,
  getEnteredWeight,
  getWeightUnitName,
  parseQuantity,
  parseWeight,
} from './amounts';
import { getCategory, parseCategory } from './categories';
import { MAX_LIST_NAME_LENGTH, MAX_TEXT_LENGTHS } from './collections';
import { LIGHTER_PACK_HEADINGS, readNamedRows } from './lighterPackColumns';
import { assertItemCount } from './listEdits';

const MAX_FILE_SIZE_MB = 2;
const MAX_QUOTED_LENGTH = 30;
const TRUE_PATTERN = /^(worn|consumable|yes|y|true|1|x|✓)$/i;
const FALSE_PATTERN = /^(|no|n|false|0|-)$/i;
const DIVIDER_PATTERN = /^[-=_*`]*$/;
const TOTAL_PATTERN = /^(sub ?|grand )?totals?( weight)?:?$/i;

const quoteCell = (text) => `“${text.slice(0, MAX_QUOTED_LENGTH)}”`;

function parseFlag(text, columnName) {
  if (!TRUE_PATTERN.test(text) && !FALSE_PATTERN.test(text)) {
    throw new UserFacingError(`The ${columnName} column says ${quoteCell(text)}. Write yes or no.`);
  }
  return TRUE_PATTERN.test(text);
}

function parseWeightCells({ weight, unit }) {
  const defaultUnit = findWeightUnit(unit);
  const needsUnit = /[1-9]/.test(weight) && !/[a-z]/i.test(weight);
  if (needsUnit && !defaultUnit) {
    const problem = unit
      ? `${quoteCell(unit)} is not a unit`
      : `The weight ${quoteCell(weight)} has no unit`;
    throw new UserFacingError(`${problem}. Use g, kg, oz or lb.`);
  }
  return parseWeight(weight, defaultUnit ?? 'g');
}

function assertTextLengths(item) {
  for (const [key, maxLength] of Object.entries(MAX_TEXT_LENGTHS)) {
    if (item[key].length > maxLength) {
      throw new UserFacingError(
        `The text that starts ${quoteCell(item[key])} is over ${formatNumber(maxLength)} characters long.`,
      );
    }
  }
}

function parseItem({ rowNumber, values }, index) {
  try {
    const item = {
      id: `imported-${index}`,
      name: values.name,
      ...parseCategory(values.category),
      description: values.description,
      quantity: parseQuantity(values.quantity),
      ...parseWeightCells(values),
      url: values.url,
      price: values.price,
      isWorn: parseFlag(values.worn, 'worn'),
      isConsumable: parseFlag(values.consumable, 'consumable'),
      isPacked: false,
    };
    assertTextLengths(item);
    return item;
  } catch (error) {
    const name = values.name && `, ${quoteCell(values.name)}`;
    throw error instanceof UserFacingError
      ? new UserFacingError(`Row ${rowNumber}${name}: ${error.message}`)
      : error;
  }
}

const isDividerRow = ({ values }) => DIVIDER_PATTERN.test(Object.values(values).join(''));
const isTotalRow = ({ values }) => !values.category && TOTAL_PATTERN.test(values.name);

/** Reads every item, or throws a UserFacingError that names the first row that cannot be read. */
export function parseLighterPack(text) {
  const rows = readNamedRows(parseCsv(text)).filter(
    (row) => !isDividerRow(row) && !isTotalRow(row),
  );
  if (rows.length === 0) {
    throw new UserFacingError('This file has column headings but no items.');
  }
  assertItemCount(rows.length);
  return rows.map(parseItem);
}

/** Resolves to a list's `{ name, items }`. The name comes from the file's. */
export async function readLighterPackFile(file) {
  if (file.size > MAX_FILE_SIZE_MB * MEGABYTE) {
    throw new UserFacingError(
      `This file is over ${MAX_FILE_SIZE_MB} MB, which is too large for a gear list.`,
    );
  }
  const name = file.name
    .replace(/\.\w+$/, '')
    .replace(/_/g, ' ')
    .trim()
    .slice(0, MAX_LIST_NAME_LENGTH);
  return {
    name: name || 'Imported list',
    items: parseLighterPack(decodeText(await file.readBytes())),
  };
}

function toCells(item) {
  const { digits, unit } = getEnteredWeight(item);
  return [
    item.name,
    item.importedCategory || getCategory(item.category).label,
    item.description,
    item.quantity,
    digits,
    getWeightUnitName(unit),
    item.url,
    item.price,
    item.isWorn ? 'Worn' : '',
    item.isConsumable ? 'Consumable' : '',
  ];
}

export const serializeLighterPack = (items) =>
  serializeCsv([LIGHTER_PACK_HEADINGS, ...items.map(toCells)]);
