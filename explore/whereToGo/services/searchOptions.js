import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { toBritishDay, toDeviceDay } from '../../../common/format/dates';
import { METRES_PER_MILE } from '../../../common/format/units';
import { definePreference } from '../../../common/storage/preferences';
import { getDaylight } from '../../../conditions/services/daylight';
import { FORECAST_DAY_COUNT } from '../../../conditions/services/forecast/forecast';
import { formatDay } from '../../../conditions/services/forecast/weatherFormatters';

const DISTANCES_BY_UNIT = { km: [25, 50, 100, 200, 400], mi: [15, 30, 60, 120, 250] };
const RELATIVE_DAY_LABELS = ['Today', 'Tomorrow'];

export const distanceIndexPreference = definePreference({
  id: 'whereToGoDistanceIndex',
  scope: 'device',
  schema: v.picklist([...DISTANCES_BY_UNIT.km.keys()]),
  defaultValue: 2,
});

export const listDistanceOptions = (unit) =>
  DISTANCES_BY_UNIT[unit].map((distance, index) => ({
    value: index,
    label: `${distance} ${unit}`,
    distanceM: distance * (unit === 'mi' ? METRES_PER_MILE : 1000),
  }));

/** Today is offered until sunset, and is the default until half of its daylight has gone. */
export function getDayOptions(origin, now) {
  const today = parseISO(toBritishDay(now));
  const options = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => {
    const date = toDeviceDay(addDays(today, index));
    return { value: date, label: RELATIVE_DAY_LABELS[index] ?? formatDay(date, 'EEE d') };
  });
  const { sunriseAt, sunsetAt } = getDaylight(origin, today.getTime());
  return {
    options: now < sunsetAt ? options : options.slice(1),
    defaultDate: options[now < (sunriseAt + sunsetAt) / 2 ? 0 : 1].value,
  };
}
