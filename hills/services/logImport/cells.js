import { parsePastDate } from '../../../common/format/parseDate';
import { parseDecimal } from '../../../common/format/parseNumber';
import { METRES_PER_FOOT } from '../../../common/format/units';

const YES_PATTERN = /^(y|yes|x|true|[1-9]\d?|done|climbed|bagged|completed?|tick(ed)?)$/i;
const TICK_SYMBOL_PATTERN = /^([✓✔✅☑☒√]\ufe0f?|\[[x✓]\])$/i;
const NO_PATTERN =
  /^(n|no|false|0|not yet|not done|not climbed|to ?do|planned|n\/?a|none|null|[-–—✗✘❌☐⬜]|\[ ?\])$/i;
const UNCLIMBED_NAME_PATTERN =
  /[✗✘❌☐⬜]|\[ ?\]|\((not (yet|done|climbed)|to ?do|planned|failed|abandoned|turned back)/i;
const UNKNOWN_DATE_PATTERN = /^(\?+|unknown|undated|no date|not known|0000-00-00)$/i;
const HEIGHT_PATTERN = /^([\d\s.,'’]+?)\s*(m|metres|meters|ft|feet|')?$/i;

export const isTickSymbol = (text) => TICK_SYMBOL_PATTERN.test(text);
const isTick = (text) => YES_PATTERN.test(text) || isTickSymbol(text);

function readDateCell(text, dateOptions) {
  if (UNKNOWN_DATE_PATTERN.test(text) || isTick(text)) {
    return { date: null };
  }
  return parsePastDate(text, dateOptions);
}

/**
 * Reads a row's "climbed" and date cells. Each is undefined when the log has no such column.
 * @returns {{ isSkipped: true } | { date: ?string } | { error: string }}
 */
export function readAscentCells({ name, climbed, date }, { countsUndatedRows, ...dateOptions }) {
  if (NO_PATTERN.test(climbed ?? date ?? '') || UNCLIMBED_NAME_PATTERN.test(name)) {
    return { isSkipped: true };
  }
  if (climbed === undefined) {
    return date === '' && !countsUndatedRows
      ? { error: 'It has no date or tick, so it is not counted as climbed.' }
      : readDateCell(date ?? '', dateOptions);
  }
  return readClimbedCell(climbed, NO_PATTERN.test(date) ? '' : date, dateOptions);
}

function readClimbedCell(climbed, date, dateOptions) {
  if (climbed === '') {
    return date ? { error: 'It has a date but is not marked as climbed.' } : { isSkipped: true };
  }
  const climbedResult = climbed.startsWith('?')
    ? { error: 'It is marked “?”, so it may not have been climbed.' }
    : readDateCell(climbed, dateOptions);
  return date && climbedResult.date === null ? readDateCell(date, dateOptions) : climbedResult;
}

/** The heights in metres that a cell could mean: two when neither it nor `unit` says which. */
export function readHeightsM(text = '', unit) {
  const match = HEIGHT_PATTERN.exec(text.slice(0, 20));
  // No hill is one metre high, so the point in "1.034" separates thousands.
  const value = match && parseDecimal(match[1].replace(/^(\d)\.(\d{3})$/, '$1$2'));
  if (!value) {
    return [];
  }
  const knownUnit = match[2] ?? unit;
  if (!knownUnit) {
    return [value, value * METRES_PER_FOOT];
  }
  return [/^m/i.test(knownUnit) ? value : value * METRES_PER_FOOT];
}

export const isTickOrCross = (text) => !/\d/.test(text) && (isTick(text) || NO_PATTERN.test(text));

export const isDate = (text) => Boolean(parsePastDate(text, { today: '2100' }).date);
