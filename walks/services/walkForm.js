import { parsePastDate } from '../../common/format/parseDate';
import { parseDecimal } from '../../common/format/parseNumber';
import { formatNumber } from '../../common/format/text';
import { METRES_PER_FOOT, METRES_PER_MILE } from '../../common/format/units';

const METRES_BY_UNIT = { km: 1000, mi: METRES_PER_MILE, m: 1, ft: METRES_PER_FOOT };

const getAmountRules = (units) => ({
  distance: { scale: METRES_BY_UNIT[units.distance], max: 2_000_000, example: '12.5' },
  ascent: { scale: METRES_BY_UNIT[units.height], max: 100_000, example: '950' },
  hours: { scale: 3600, max: 3600 * 1000, example: '5' },
  minutes: { scale: 60, max: 60 * 6000, example: '30' },
});

function parseAmount(text, { scale, max, example }) {
  if (text.trim() === '') {
    return { value: null };
  }
  const amount = parseDecimal(text);
  if (amount === null) {
    return { error: `Enter a number, such as ${example}.` };
  }
  return amount * scale > max
    ? { error: `The most is ${formatNumber(Math.floor(max / scale))}.` }
    : { value: amount * scale };
}

const toAmountText = (value, scale, decimalCount) =>
  Number.isFinite(value) ? String(Number((value / scale).toFixed(decimalCount))) : '';

/** The walk's figures as the form's texts, in the walker's units. */
export function toFigureTexts({ distanceM, ascentM, durationS }, units) {
  const totalMinutes = Math.round((durationS ?? NaN) / 60);
  return {
    distance: toAmountText(distanceM, METRES_BY_UNIT[units.distance], 2),
    ascent: toAmountText(ascentM, METRES_BY_UNIT[units.height], 0),
    hours: toAmountText(Math.floor(totalMinutes / 60), 1, 0),
    minutes: toAmountText(totalMinutes % 60, 1, 0),
  };
}

function toFigures({ distance, ascent, hours, minutes }) {
  const hasDuration = hours.value !== null || minutes.value !== null;
  return {
    distanceM: distance.value,
    ascentM: ascent.value,
    durationS: hasDuration ? hours.value + minutes.value : null,
  };
}

/**
 * Reads the form's `values`. The figures of a walk with a track are measured, never typed.
 * @returns {{ fields: object, errors: Object<string, string>, isValid: boolean }}
 */
export function parseWalkForm(values, { units, hasTrack }) {
  const amounts = Object.fromEntries(
    Object.entries(getAmountRules(units)).map(([key, rule]) => [
      key,
      parseAmount(values[key], rule),
    ]),
  );
  const parsedDate = parsePastDate(values.date);
  const fields = {
    date: parsedDate.date,
    name: values.name.trim(),
    notes: values.notes.trim(),
    ...(!hasTrack && toFigures(amounts)),
  };
  const errors = Object.fromEntries(
    Object.entries({ date: parsedDate, ...(!hasTrack && amounts) })
      .filter(([, result]) => result.error)
      .map(([key, result]) => [key, result.error]),
  );
  if (!hasTrack && values.hillIds.length === 0 && !fields.name && !values.distance.trim()) {
    errors.hillIds = 'Add a hill, or give the walk a name or a distance.';
  }
  return { fields, errors, isValid: Object.keys(errors).length === 0 };
}
