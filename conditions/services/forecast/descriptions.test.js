import { createUnitFormatters, DEFAULT_UNITS } from '../../../common/format/units';
import { describeWalkingConditions, describeWeather, listHazards } from './descriptions';
import { summariseHours } from './summary';
import { selectRepresentativeCode } from './weatherCodes';
import {
  createWeatherFormatters,
  describePrecipitation,
  formatPercent,
  omitUnit,
} from './weatherFormatters';

const UNKNOWN_DAY = {
  ...summariseHours([]),
  wholeDayPrecipitationMm: null,
  wholeDaySnowfallCm: null,
};
const formatters = createWeatherFormatters(createUnitFormatters());

test.each([
  [{}, []],
  [{ gustKmh: 61 }, []],
  [{ gustKmh: 62 }, ['Gale-force gusts']],
  [{ snowfallCm: 1, windKmh: 38 }, []],
  [{ snowfallCm: 1, windKmh: 39 }, ['Blizzard']],
  [{ visibilityM: 1000 }, []],
  [{ visibilityM: 999 }, ['Poor visibility']],
  [{ feelsLikeC: -15 }, []],
  [{ feelsLikeC: -16 }, ['Severe wind chill']],
  [{ wholeDayPrecipitationMm: 25 }, ['Rivers may be high']],
  [{ wholeDayPrecipitationMm: 25, wholeDaySnowfallCm: 17.5 }, ['Deep new snow']],
  [{ weatherCode: 95 }, ['Lightning']],
])('the hazards of %j are %j', (weather, expected) => {
  expect(listHazards({ ...UNKNOWN_DAY, ...weather }).map(({ label }) => label)).toEqual(expected);
});

test.each([
  ['one wet hour', [0, 0, 1, 1, 61], 1],
  ['two wet hours', [0, 0, 0, 51, 63], 63],
  ['one hour of thunder', [0, 0, 0, 0, 95], 95],
  ['heavy snow with showers, whose code is higher', [75, 80], 75],
  ['unknown codes', [42], null],
])('the day’s weather code with %s', (title, codes, expected) => {
  expect(selectRepresentativeCode(codes)).toBe(expected);
});

test.each([
  [{ precipitationMm: 0, snowfallCm: 0 }, 'Dry'],
  [{ precipitationMm: 0.1, snowfallCm: null }, '0.1 mm rain'],
  [{ precipitationMm: 12, snowfallCm: 0.7 }, '12 mm rain'],
  [{ precipitationMm: 4, snowfallCm: 2.8 }, '2.8 cm snow'],
])('%j is "%s"', (weather, expected) => {
  expect(describePrecipitation(weather)).toBe(expected);
});

test.each([
  ['precipitation', () => describePrecipitation(UNKNOWN_DAY)],
  ['wind', () => formatters.formatWind(UNKNOWN_DAY)],
  ['temperature range', () => formatters.formatTemperatureRange(UNKNOWN_DAY)],
  ['visibility', () => omitUnit(formatters.formatVisibility(null))],
  ['percentage', () => formatPercent(null)],
])('a null %s is a dash', (title, formatNull) => {
  expect(formatNull()).toBe('–');
});

test('unknown weather is not described as calm or dry', () => {
  expect(describeWeather(UNKNOWN_DAY)).toBe('Not forecast yet');
  expect(describeWalkingConditions(UNKNOWN_DAY)).toBe('Wind unknown, rain unknown, cloud unknown');
});

test('visibility follows the walker’s distance unit', () => {
  const { formatVisibility } = createWeatherFormatters(
    createUnitFormatters({ ...DEFAULT_UNITS, distance: 'mi' }),
  );
  expect([40, 800, 32_000].map(formatVisibility)).toEqual(['<0.1 mi', '0.5 mi', '20 mi']);
});
