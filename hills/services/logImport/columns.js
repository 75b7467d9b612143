import { normalizeText } from '../../../common/format/text';
import { parseGridReference } from '../../../common/geo/gridReference';
import { isDate, isTickOrCross, readHeightsM } from './cells';
import { doesNameFitHill, findNamesakes, getHillByNumber } from './matchHill';

const SAMPLE_ROW_COUNT = 40;
const HILL =
  '(hill|peak|mountain|summit|fell|top|munro|corbett|graham|donald|wainwright|birkett|ethel|hewitt|nuttall|marilyn|arderin)s?';
const HEIGHT = '(height|ht|elev|elevation|alt|altitude)';
const CLIMBED =
  '(climbed|done|bagged|completed?|tick(ed)?|visited|ascended|summited|walked|status)';

const REPEAT_DATE_HEADER_PATTERN =
  /^((date|ascent|round)\d|(1st|2nd|3rd|\dth|first|second|third)(date|ascent|round))$/;

/** `headerPattern` is tested on a header in lower case with only its letters and digits. */
export const COLUMN_ROLES = [
  ['name', 'Hill name', `${HILL}(name)?|name(of${HILL})?`],
  ['number', 'DoBIH number', '(dobih|hill|dobihhill)(number|num|no|id)|dobih'],
  [
    'date',
    'Date',
    `(ascent|first|climb|${CLIMBED})?dates?(of)?(first)?(ascent|${CLIMBED})?|when|${CLIMBED}on|first(ascent|${CLIMBED})`,
  ],
  ['climbed', 'Climbed (tick or date)', CLIMBED],
  ['metres', 'Height in metres', `${HEIGHT}?(in)?(m|metres|meters)`],
  ['feet', 'Height in feet', `${HEIGHT}?(in)?(ft|feet)`],
  ['height', 'Height (either unit)', HEIGHT],
  ['gridRef', 'Grid reference', '(os)?grid(ref|reference)?(10|xy)?|n?gr|osref'],
  ['area', 'Area', 'area|region|location|range'],
  ['notes', 'Notes', '(my)?(notes?|comments?|remarks?)'],
].map(([id, label, pattern]) => ({ id, label, headerPattern: new RegExp(`^(${pattern})$`) }));

const toHeaderKey = (header) => normalizeText(header).replace(/ /g, '');

export function getRoleForHeader(header) {
  const key = toHeaderKey(header);
  if (REPEAT_DATE_HEADER_PATTERN.test(key)) {
    return 'date';
  }
  return COLUMN_ROLES.find((role) => role.headerPattern.test(key))?.id ?? null;
}

export const isNumberHeader = (header) => /^(number|id)$/.test(toHeaderKey(header));
export const isHillName = (text) => /[a-z]/i.test(text) && findNamesakes(text).length > 0;

const isMajority = (items, predicate) => items.filter(predicate).length > items.length / 2;

function getSampleRows({ rows }, columnIndex) {
  return rows.filter((row) => row.cells[columnIndex]?.trim()).slice(0, SAMPLE_ROW_COUNT);
}

const getSampleValues = (table, columnIndex) =>
  getSampleRows(table, columnIndex).map((row) => row.cells[columnIndex].trim());

function assignRole(roles, role, fitsColumn) {
  const columnIndex = roles.includes(role)
    ? -1
    : roles.findIndex((current, index) => !current && fitsColumn(index));
  if (columnIndex >= 0) {
    roles[columnIndex] = role;
  }
}

/** A "No." column is often the rank by height, so it counts only if it agrees with the names. */
function holdsHillNumbers(table, columnIndex, nameIndex) {
  if (nameIndex < 0) {
    return isNumberHeader(table.headers[columnIndex]);
  }
  return isMajority(getSampleRows(table, columnIndex), ({ cells }) => {
    const hill = getHillByNumber(cells[columnIndex].trim());
    return hill && doesNameFitHill(cells[nameIndex] ?? '', hill);
  });
}

function assignRolesByContent(table, roles) {
  const holds = (predicate) => (index) => isMajority(getSampleValues(table, index), predicate);
  const isUnlabelled = (index) => table.headers[index] === '';

  assignRole(roles, 'name', holds(isHillName));
  assignRole(
    roles,
    'name',
    (index) => isUnlabelled(index) && getSampleValues(table, index).some(isHillName),
  );
  assignRole(roles, 'number', (index) => holdsHillNumbers(table, index, roles.indexOf('name')));
  assignRole(roles, 'gridRef', holds(parseGridReference));
  assignRole(roles, 'date', (index) => /^year/.test(toHeaderKey(table.headers[index])));
  // Beside a "Climbed" column, other dates are something else, such as DoBIH's "Revision".
  if (!roles.includes('climbed')) {
    assignRole(roles, 'date', holds(isDate));
    assignRole(
      roles,
      'climbed',
      (index) => (isUnlabelled(index) || !roles.includes('date')) && holds(isTickOrCross)(index),
    );
  }
  assignRole(
    roles,
    'height',
    (index) => isUnlabelled(index) && holds((text) => readHeightsM(text)[0] > 100)(index),
  );
}

/** A "Hill" or "Munro" column can hold numbers or flags, beside a "Name" column. */
function selectNameColumn(table, headerRoles) {
  const nameCounts = headerRoles.map((role, index) =>
    role === 'name' ? getSampleValues(table, index).filter(isHillName).length : -1,
  );
  return nameCounts.indexOf(Math.max(...nameCounts));
}

/** @returns {(?string)[]} each column's role id, or null to ignore it. Only 'date' can repeat */
export function guessColumnRoles(table) {
  const isDobihSheet = table.headers.some((header) => toHeaderKey(header) === 'colgridref');
  // That sheet's "Comments" are its editors' and not the walker's.
  const headerRoles = table.headers.map((header) =>
    isDobihSheet && toHeaderKey(header) === 'comments' ? null : getRoleForHeader(header),
  );
  const nameIndex = selectNameColumn(table, headerRoles);
  const roles = headerRoles.map((role, index) => {
    const chosenIndex = role === 'name' ? nameIndex : headerRoles.indexOf(role);
    return role === 'date' || index === chosenIndex ? role : null;
  });
  assignRolesByContent(table, roles);
  return roles;
}

/** True when several dates make sense only month first, and none makes sense only day first. */
export function guessIsMonthFirst({ rows }, roles) {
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
