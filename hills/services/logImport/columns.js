import { parseGridReference } from '../../../common/geo/gridReference';
import { isDate, isTickOrCross, readHeightsM } from './cells';
import {
  getRoleForHeader,
  isAscentCountHeader,
  isHillFlagHeader,
  isNumberHeader,
  isOtherDateHeader,
  isTickHeader,
  toHeaderKey,
} from './headers';
import { getHillByNumber } from './matchHill';
import { doesNameFitHill, findNamesakes, isHillName } from './names';

const SAMPLE_ROW_COUNT = 40;
const MAX_HEIGHT_ERROR_M = 2;

const isMajority = (items, predicate) => items.filter(predicate).length > items.length / 2;

/** A column's header and its first cells that are not empty. */
function sampleColumn({ headers, rows }, columnIndex) {
  const samples = [];
  for (const { cells } of rows) {
    const text = cells[columnIndex]?.trim();
    if (text && samples.push({ text, cells }) === SAMPLE_ROW_COUNT) {
      break;
    }
  }
  return { header: headers[columnIndex], samples };
}

const doMostSamplesMatch = ({ samples }, predicate) =>
  isMajority(samples, ({ text }) => predicate(text));

const doAllSamplesMatch = ({ samples }, pattern) =>
  samples.length > 0 && samples.every(({ text }) => pattern.test(text));

const hasRankValues = ({ samples }) =>
  samples.length > 1 && samples.every(({ text }, index) => Number(text) === index + 1);

/** A "No." column is often the rank by height, so it counts only if it agrees with the names. */
function isHillNumberColumn({ header, samples }, roles) {
  if (!roles.includes('name')) {
    return isNumberHeader(header) || getRoleForHeader(header) === 'number';
  }
  return isMajority(samples, ({ text, cells }) => {
    const hill = getHillByNumber(text);
    return hill && doesNameFitHill(cells[roles.indexOf('name')] ?? '', hill);
  });
}

/** Tells a height of 1,970 ft from a year. */
const isHeightColumn = ({ samples }, roles) =>
  !roles.includes('metres') &&
  isMajority(samples, ({ text, cells }) =>
    readHeightsM(text).some((heightM) =>
      findNamesakes(cells[roles.indexOf('name')] ?? '').some(
        (hill) => Math.abs(hill.heightM - heightM) <= MAX_HEIGHT_ERROR_M,
      ),
    ),
  );

function isTickColumn(column, roles) {
  const isTickOrDate = (text) => isTickOrCross(text) || isDate(text);
  // Beside dates, a labelled yes-or-no column is something else, such as "Solo".
  return roles.includes('date')
    ? column.header === '' && doMostSamplesMatch(column, isTickOrCross)
    : !isHillFlagHeader(column.header) &&
        column.samples.some(({ text }) => isTickOrCross(text)) &&
        doMostSamplesMatch(column, isTickOrDate);
}

const isAscentCountColumn = (column, roles) =>
  !roles.includes('date') &&
  !isHillFlagHeader(column.header) &&
  (isAscentCountHeader(column.header) || doAllSamplesMatch(column, /^[01]$/));

// Beside a "Climbed" column, other dates are something else, such as DoBIH's "Revision".
const isAscentDateColumn = (column, roles) =>
  !roles.includes('climbed') &&
  !isOtherDateHeader(column.header) &&
  (column.samples.length > 0 ? doMostSamplesMatch(column, isDate) : /\bdate/i.test(column.header));

// In order of priority. Each role that no header names goes to the first free column that fits.
const CONTENT_RULES = [
  ['name', (column) => doMostSamplesMatch(column, isHillName)],
  ['name', ({ header, samples }) => header === '' && samples.some(({ text }) => isHillName(text))],
  ['number', isHillNumberColumn],
  ['gridRef', (column) => doMostSamplesMatch(column, parseGridReference)],
  ['date', ({ header }) => toHeaderKey(header).startsWith('year')],
  ['height', isHeightColumn],
  ['date', isAscentDateColumn],
  ['month', ({ header }) => toHeaderKey(header) === 'month'],
  ['day', ({ header }) => toHeaderKey(header) === 'day'],
  ['climbed', ({ header }) => isTickHeader(header)],
  ['climbed', isTickColumn],
  ['climbed', isAscentCountColumn],
  [
    'height',
    (column) =>
      column.header === '' && doMostSamplesMatch(column, (text) => readHeightsM(text)[0] > 100),
  ],
];

/** A "Hill" or "Munro" column can hold numbers or flags, beside a "Name" column. */
function selectNameColumn(columns, headerRoles) {
  const nameCounts = columns.map(({ samples }, index) =>
    headerRoles[index] === 'name' ? samples.filter(({ text }) => isHillName(text)).length : -1,
  );
  return nameCounts.indexOf(Math.max(...nameCounts));
}

function getRolesFromHeaders(columns) {
  const isDobihSheet = columns.some(({ header }) => toHeaderKey(header) === 'colgridref');
  // That sheet's "Comments" are its editors' and not the walker's.
  const headerRoles = columns.map(({ header }) =>
    isDobihSheet && toHeaderKey(header) === 'comments' ? null : getRoleForHeader(header),
  );
  const nameIndex = selectNameColumn(columns, headerRoles);
  const roles = headerRoles.map((role, index) => {
    const chosenIndex = role === 'name' ? nameIndex : headerRoles.indexOf(role);
    return role === 'date' || index === chosenIndex ? role : null;
  });
  const isRankColumn = (column) => hasRankValues(column) && !isHillNumberColumn(column, roles);
  return roles.map((role, index) =>
    role === 'number' && isRankColumn(columns[index]) ? null : role,
  );
}

/** @returns {(?string)[]} each column's role id, or null to ignore it. Only 'date' can repeat */
export function inferColumnRoles(table) {
  const columns = table.headers.map((header, index) => sampleColumn(table, index));
  const roles = getRolesFromHeaders(columns);
  for (const [role, fitsColumn] of CONTENT_RULES) {
    const columnIndex = roles.includes(role)
      ? -1
      : columns.findIndex((column, index) => !roles[index] && fitsColumn(column, roles));
    if (columnIndex >= 0) {
      roles[columnIndex] = role;
    }
  }
  return roles;
}

/** True when several dates make sense only month first, and none makes sense only day first. */
export function inferIsMonthFirst({ rows }, roles) {
  const columnIndexes = [roles.indexOf('date'), roles.indexOf('climbed')];
  const numberPairs = rows
    .flatMap((row) =>
      columnIndexes.map((index) => /^\s*(\d\d?)[/.-](\d\d?)[/.-]/.exec(row.cells[index])),
    )
    .filter(Boolean);
  return (
    numberPairs.every((pair) => pair[1] <= 12) &&
    numberPairs.filter((pair) => pair[2] > 12).length > 1
  );
}
