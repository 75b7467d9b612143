import { normalizeText } from '../../../common/format/text';
import { removeQualifiers } from '../hillNames';
import { isTickSymbol } from './cells';

const HILL =
  '(hill|peak|mountain|summit|fell|top|munro|corbett|graham|donald|wainwright|birkett|ethel|hewitt|nuttall|marilyn|arderin)s?';
const HEIGHT = '(height|ht|elev|elevation|alt|altitude)';
const CLIMBED =
  '(climbed|done|bagged|complea?ted?|tick(ed)?(off)?|visited|ascended|summitt?ed|walked|hiked|conquered|achieved|reached|finished|been(up)?|status)';
const ORDINAL = '(1st|2nd|3rd|\\dth|first|second|third|last|latest)';

const DOBIH_FLAG_PATTERN = /^(Ma|Hu|Tu|Sim|MT|Mur|Hew|CoH)$/;
const REPEAT_DATE_HEADER_PATTERN = new RegExp(
  `^((date|ascent|round)(\\d|${ORDINAL}${CLIMBED}?)|${ORDINAL}(date|ascent|round|${CLIMBED}))$`,
);

/** `headerPattern` is tested on a header in lower case with only its letters and digits. */
export const COLUMN_ROLES = [
  ['name', 'Hill name', `${HILL}(name)?|name(of${HILL})?`],
  ['number', 'DoBIH number', '(dobih|hill|dobihhill)(number|num|no|id)|dobih'],
  [
    'date',
    'Date',
    `(ascent|first|climb|${CLIMBED})?dates?(of)?(first)?(ascent|${CLIMBED})?|when|${CLIMBED}on`,
  ],
  ['climbed', 'Climbed (tick or date)', `${CLIMBED}(yn|yesno)?`],
  ['metres', 'Height in metres', `${HEIGHT}?(in)?(m|metres|meters)`],
  ['feet', 'Height in feet', `${HEIGHT}?(in)?(ft|feet)`],
  ['height', 'Height (either unit)', HEIGHT],
  ['gridRef', 'Grid reference', '(os)?grid(ref|reference)?(10|xy)?|n?gr|osref'],
  ['area', 'Area', 'area|region|location|range'],
  ['notes', 'Notes', '(my)?(notes?|comments?|remarks?)'],
  ['month', 'Month (beside a year)'],
  ['day', 'Day of the month'],
].map(([id, label, pattern]) => ({
  id,
  label,
  headerPattern: pattern && new RegExp(`^(${pattern})$`),
}));

export const toHeaderKey = (header) => normalizeText(header).replace(/ /g, '');

function findRoleByKey(key) {
  if (REPEAT_DATE_HEADER_PATTERN.test(key)) {
    return 'date';
  }
  return COLUMN_ROLES.find((role) => role.headerPattern?.test(key))?.id ?? null;
}

/** A hint in brackets, as in "Date (dd/mm/yy)", is ignored unless it gives a unit. */
export const getRoleForHeader = (header) =>
  findRoleByKey(toHeaderKey(header)) ?? findRoleByKey(toHeaderKey(removeQualifiers(header)));

export const isNumberHeader = (header) => /^(number|id)$/.test(toHeaderKey(header));

export const isTickHeader = (header) => isTickSymbol(header) || toHeaderKey(header) === 'yn';

export const isAscentCountHeader = (header) =>
  /\b(ascents|visits|climbs|times)\b/.test(normalizeText(header));

/** True for a column of dates that are not those of ascents. */
export const isOtherDateHeader = (header) =>
  /\b(plan|target|due|revis|updat|modif|added|creat|survey)/.test(normalizeText(header));

/** True for a yes-or-no column that describes the hill, such as "Munro" or "Trig point". */
export const isHillFlagHeader = (header) =>
  getRoleForHeader(header) === 'name' ||
  DOBIH_FLAG_PATTERN.test(header) ||
  /\b(trig|cairn|humps?|tumps?|(county|munro) tops?)\b/.test(normalizeText(header));
