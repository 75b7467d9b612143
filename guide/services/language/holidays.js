import { easter as getEasterSunday } from 'date-easter';
import { addDaysTo } from '../periods';

/** The month and day of each fixed holiday. */
export const HOLIDAYS = {
  'christmas eve': '12-24',
  'christmas day': '12-25',
  'boxing day': '12-26',
  'st stephens day': '12-26',
  'stephens day': '12-26',
  hogmanay: '12-31',
  'new years eve': '12-31',
  'new years day': '01-01',
  neerday: '01-01',
  'burns night': '01-25',
  'valentines day': '02-14',
  'st davids day': '03-01',
  'st patricks day': '03-17',
  'paddys day': '03-17',
  'midsummers day': '06-24',
  'summer solstice': '06-21',
  'winter solstice': '12-21',
  halloween: '10-31',
  'bonfire night': '11-05',
  'st andrews day': '11-30',
};

/** The first and last day of each, counted from Easter Sunday. */
export const EASTER_OFFSETS = {
  'good friday': [-2, -2],
  'easter sunday': [0, 0],
  'easter monday': [1, 1],
  'easter weekend': [-2, 1],
  easter: [-2, 1],
};

export function getEasterPeriod(name, year) {
  const sunday = getEasterSunday(year).toString();
  const [from, to] = EASTER_OFFSETS[name].map((offset) => addDaysTo(sunday, offset));
  return { from, to };
}
