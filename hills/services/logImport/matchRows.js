import { createTimeSlicer } from '../../../common/async';
import { UserFacingError } from '../../../common/errors';
import { getToday } from '../../../common/format/dates';
import { formatNumber } from '../../../common/format/text';
import { MAX_NOTES_LENGTH } from '../collections';
import { POPULAR_LIST_IDS } from '../nextHill';
import { readAscentCells } from './cells';
import { inferColumnRoles, inferIsMonthFirst } from './columns';
import { matchHill } from './matchHill';
import { findNamesakes } from './names';
import { createEntryReader } from './rowEntries';

const LIST_DETECTION = { sampleCount: 100, minCount: 10, minShare: 0.95 };

/**
 * @typedef {object} MatchedRow has `error` unless it can be imported
 * @property {number} index
 * @property {number} rowNumber
 * @property {string} name as the log spells it
 * @property {string} [hillId]
 * @property {?string} [date] undefined when the fault is not in the hill, so no choice can fix it
 * @property {string} [notes]
 * @property {string} [error]
 * @property {object[]} [candidates]
 */

export function inferImportOptions(table) {
  const roles = inferColumnRoles(table);
  return {
    roles,
    isMonthFirst: inferIsMonthFirst(table, roles),
    countsUndatedRows: false,
    listId: null,
  };
}

/** A list that holds nearly every name in the log, for the walker to confirm. */
export function suggestListId({ rows }, roles) {
  const namesakeGroups = rows
    .slice(0, LIST_DETECTION.sampleCount)
    .map((row) => findNamesakes(row.cells[roles.indexOf('name')] ?? ''))
    .filter((hills) => hills.length > 0);
  const getShare = (listId) =>
    namesakeGroups.filter((hills) => hills.some((hill) => hill.listIds.includes(listId))).length /
    namesakeGroups.length;
  const listId = POPULAR_LIST_IDS.find(
    (candidate) => getShare(candidate) >= LIST_DETECTION.minShare,
  );
  return namesakeGroups.length >= LIST_DETECTION.minCount && listId ? listId : null;
}

export const canIdentifyHills = (roles) =>
  ['name', 'number', 'gridRef'].some((role) => roles.includes(role));

function findTextError({ name = '', notes = '' }) {
  if (`${name}${notes}`.includes('\ufffd')) {
    return 'Some of its letters could not be read. Save the file as “CSV UTF-8” and import it again.';
  }
  return notes.length > MAX_NOTES_LENGTH
    ? `Its notes are longer than ${formatNumber(MAX_NOTES_LENGTH)} characters.`
    : null;
}

function matchRow(cells, options) {
  const { isSkipped, date, error: dateError } = readAscentCells(cells, options);
  if (isSkipped) {
    return null;
  }
  const name = cells.name ?? '';
  const rowError = dateError ?? findTextError(cells);
  if (rowError) {
    return { name, error: rowError };
  }
  const { hill, error, candidates } = matchHill(cells, options);
  return { name, date, notes: cells.notes ?? '', hillId: hill?.id, error, candidates };
}

/** @returns {Promise<MatchedRow[]>} every row except those marked as not climbed */
export async function matchRows(table, importOptions, { signal, onProgress } = {}) {
  if (!canIdentifyHills(importOptions.roles)) {
    throw new UserFacingError('No column holds hill names, DoBIH numbers or grid references.');
  }
  const options = { ...importOptions, today: getToday() };
  const readEntries = createEntryReader(options.roles);
  const timeSlicer = createTimeSlicer({ signal });
  const matchedRows = [];
  for (const [index, row] of table.rows.entries()) {
    for (const cells of readEntries(row)) {
      const match = matchRow(cells, options);
      if (match) {
        matchedRows.push({ index: matchedRows.length, rowNumber: row.rowNumber, ...match });
      }
    }
    if (timeSlicer.isYieldDue()) {
      onProgress?.(index / table.rows.length);
      await timeSlicer.yieldToEventLoop();
    }
  }
  return matchedRows;
}
