import { formatCompassPoint } from '../../../common/format/units';

const UNIT_WORDS = {
  km: 'kilometre',
  m: 'metre',
  mi: 'mile',
  yd: 'yard',
  h: 'hour',
  min: 'minute',
  s: 'second',
};
const COMPASS_WORDS = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** A speech engine may read "m" as a letter, or as minutes. */
export const expandUnits = (text) =>
  text.replace(
    /([\d.,]+) (km|min|mi|m|yd|h|s)\b/g,
    (phrase, amount, unit) => `${amount} ${UNIT_WORDS[unit]}${amount === '1' ? '' : 's'}`,
  );

/** "north-east". */
export const describeDirection = (bearingDeg) =>
  [...formatCompassPoint(bearingDeg)].map((letter) => COMPASS_WORDS[letter]).join('-');
