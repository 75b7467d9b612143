import { UserFacingError } from '../../../common/errors';
import { decodeText, MEGABYTE } from '../../../common/format/bytes';
import { parseCsv } from '../../../common/format/csv';
import { formatNumber } from '../../../common/format/text';
import { tabulateFreeText } from './freeText';
import { getRoleForHeader, isNumberHeader } from './headers';
import { isHillName } from './names';

const MAX_FILE_MEGABYTES = 30;
const MAX_ROW_COUNT = 100_000;
const MAX_COLUMN_COUNT = 300;
const MAX_TITLE_ROW_COUNT = 20;

/**
 * @typedef {object} LogTable
 * @property {string[]} headers one for each column; empty strings when there is no header row
 * @property {{ rowNumber: number, cells: string[] }[]} rows
 */

const isHeaderCell = (cell) => Boolean(getRoleForHeader(cell)) || isNumberHeader(cell);

const isHillCell = (cell = '') => !isHeaderCell(cell) && isHillName(cell);

/** Other headers, such as "Cairn", can be the names of hills. */
const hasNameHeader = (cells, nextCells = []) =>
  cells.some((cell, index) => getRoleForHeader(cell) === 'name' && isHillCell(nextCells[index]));

function findHeaderIndex(rows) {
  let best = { index: -1, score: 1 };
  for (const [index, { cells }] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const score = cells.filter(isHeaderCell).length;
    const isDataRow =
      score < 2 && cells.some(isHillCell) && !hasNameHeader(cells, rows[index + 1]?.cells);
    if (isDataRow) {
      break;
    }
    if (score >= best.score) {
      best = { index, score };
    }
  }
  return best.index;
}

/** Sheets repeat their header above each section or printed page. */
function removeRepeatedHeaders(rows, headerCells) {
  const toKey = (cell = '') => cell.trim().toLowerCase();
  const headerKeys = headerCells.map(toKey);
  const headerIndexes = [...headerCells.keys()].filter((index) => isHeaderCell(headerCells[index]));
  const countHeaderCells = ({ cells }) =>
    headerIndexes.filter((index) => toKey(cells[index]) === headerKeys[index]).length;
  return rows.filter((row) => countHeaderCells(row) <= headerIndexes.length / 2);
}

function assertReadableText(text) {
  if (text.startsWith('PK\u0003\u0004') || text.includes('\u0000')) {
    throw new UserFacingError(
      'This is not a text file. If it is a spreadsheet, save it as “CSV UTF-8” and choose that.',
    );
  }
  if (/^\s*[<{]/.test(text)) {
    throw new UserFacingError(
      'This is a track, a web page or a backup, not a table of hills. Choose a CSV or TSV file.',
    );
  }
}

function assertWithinLimits(rowCount, columnCount) {
  if (rowCount > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT) {
    throw new UserFacingError(
      `A log can have up to ${formatNumber(MAX_ROW_COUNT)} rows and ${MAX_COLUMN_COUNT} columns.`,
    );
  }
  if (rowCount === 0) {
    throw new UserFacingError('There are no rows to import.');
  }
}

/** @returns {LogTable} */
export function parseLogTable(text) {
  assertReadableText(text);
  const allRows = parseCsv(text);
  const headerIndex = findHeaderIndex(allRows);
  const headerCells = allRows[headerIndex]?.cells ?? [];
  const rows =
    headerIndex < 0
      ? tabulateFreeText(allRows)
      : removeRepeatedHeaders(allRows.slice(headerIndex + 1), headerCells);
  const columnCount = rows.reduce(
    (max, row) => Math.max(max, row.cells.length),
    headerCells.length,
  );
  assertWithinLimits(rows.length, columnCount);
  return {
    rows,
    headers: Array.from({ length: columnCount }, (_, index) => headerCells[index]?.trim() ?? ''),
  };
}

export async function readLogFile(pickedFile) {
  if (pickedFile.size > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new UserFacingError(
      `This file is too large. A log can be up to ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  return parseLogTable(decodeText(await pickedFile.readBytes()));
}
