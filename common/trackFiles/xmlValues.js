const UTC_SECONDS_LENGTH = '2019-05-03T10:00:00Z'.length;
const TIMESTAMP_PATTERN =
  /^\s*(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d):(\d\d)(?::(\d\d(?:[.,]\d+)?))? ?(?:Z|UTC|GMT|([+-])(\d\d):?(\d\d)?)?\s*$/i;

/** NaN for blank or unreadable text. Some exporters write their locale's decimal comma. */
export function parseXmlNumber(text = '') {
  return Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')));
}

/** NaN for unreadable text. A time with no zone is UTC, as GPX defines it. */
export function parseXmlTimestamp(text) {
  if (text.length === UTC_SECONDS_LENGTH && text[10] === 'T' && text[19] === 'Z') {
    return Date.parse(text);
  }
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) {
    return NaN;
  }
  const [, year, month, day, hour, minute, seconds = '0', sign, zoneHours = 0, zoneMinutes = 0] =
    match;
  const offsetMinutes = (sign === '-' ? -1 : 1) * (zoneHours * 60 + Number(zoneMinutes));
  return (
    Date.UTC(year, month - 1, day, hour, minute - offsetMinutes) +
    Math.round(parseXmlNumber(seconds) * 1000)
  );
}
