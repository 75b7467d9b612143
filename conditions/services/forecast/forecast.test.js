import fc from 'fast-check';
import { formatBritishTime, DAY_MS, HOUR_MS } from '../../../common/format/dates';
import { createTestForecast } from '../../../test/support/createTestForecast';
import {
  getForecastDay,
  isForecastStale,
  listChartHours,
  listForecastDays,
  listForecastHours,
  needsRefresh,
} from './forecast';

const FRIDAY_EVENING = Date.parse('2027-01-08T19:30Z');
const SATURDAY = '2027-01-09';

const getSaturday = (weather, now = FRIDAY_EVENING) =>
  getForecastDay(createTestForecast({ fetchedAt: FRIDAY_EVENING, weather }), SATURDAY, now);
const overrideWeatherAt = (time, weather) => (at) =>
  at === Date.parse(`${SATURDAY}T${time}Z`) && weather;

function listChartTimes({ fetchedAt, date }) {
  const forecast = createTestForecast({ fetchedAt });
  const day = getForecastDay(forecast, date, fetchedAt);
  return listChartHours(forecast, day, fetchedAt).map(({ at }) => formatBritishTime(at));
}

describe('age', () => {
  test.each([
    [3 * HOUR_MS - 1, false],
    [3 * HOUR_MS, true],
    [-1, true],
  ])('at ageMs=%i, needsRefresh is %s', (ageMs, expected) => {
    expect(needsRefresh({ fetchedAt: 0 }, ageMs)).toBe(expected);
  });

  test.each([
    [DAY_MS, false],
    [DAY_MS + 1, true],
  ])('at ageMs=%i, isForecastStale is %s', (ageMs, expected) => {
    expect(isForecastStale({ fetchedAt: 0 }, ageMs)).toBe(expected);
  });
});

describe('days', () => {
  test('any fetch time gives 14 days and at least 72 hours ahead', () => {
    const fetchTimes = fc.integer({ min: FRIDAY_EVENING, max: FRIDAY_EVENING + 365 * DAY_MS });
    fc.assert(
      fc.property(fetchTimes, (fetchedAt) => {
        const forecast = createTestForecast({ fetchedAt });
        expect(listForecastDays(forecast, fetchedAt)).toHaveLength(14);
        expect(
          listForecastHours(forecast, { from: fetchedAt, to: Infinity }).length,
        ).toBeGreaterThanOrEqual(72);
      }),
      {
        numRuns: 30,
        examples: [[Date.parse('2027-10-31T23:59Z')], [Date.parse('2027-03-28T23:59+01:00')]],
      },
    );
  });

  test('the forecast’s sixth day starts the outlook, however old the forecast is', () => {
    const days = listForecastDays(
      createTestForecast({ fetchedAt: FRIDAY_EVENING }),
      FRIDAY_EVENING + 3 * DAY_MS,
    );
    expect(days.find((day) => day.isOutlook).date).toBe('2027-01-13');
  });

  test('a day is dropped at its midnight', () => {
    const forecast = createTestForecast({ fetchedAt: FRIDAY_EVENING });
    expect(listForecastDays(forecast, Date.parse(SATURDAY))[0]).toMatchObject({
      date: SATURDAY,
      isToday: true,
    });
  });

  test.each([
    ['03:00', 10],
    ['08:00', 90],
    ['12:00', 90],
    ['21:00', 10],
  ])('a gale at %s gives a daytime wind of %i km/h', (time, expected) => {
    expect(getSaturday(overrideWeatherAt(time, { windKmh: 90 })).windKmh).toBe(expected);
  });

  test('snow in the night counts only toward the whole day', () => {
    expect(getSaturday(overrideWeatherAt('03:00', { snowfallCm: 12 }))).toMatchObject({
      snowfallCm: 0,
      wholeDaySnowfallCm: 12,
    });
  });

  test('today leaves out the hours that have passed', () => {
    expect(
      getSaturday(overrideWeatherAt('09:00', { windKmh: 90 }), Date.parse(`${SATURDAY}T10:00Z`))
        .windKmh,
    ).toBe(10);
  });

  test('after dark, today covers the evening', () => {
    const day = getSaturday(
      overrideWeatherAt('21:00', { windKmh: 90 }),
      Date.parse(`${SATURDAY}T19:00Z`),
    );
    expect(day).toMatchObject({ windKmh: 90, isAfterDark: true });
  });

  test('in the evening the chart runs past midnight', () => {
    const times = listChartTimes({ fetchedAt: FRIDAY_EVENING, date: '2027-01-08' });
    expect([times[0], times.at(-1)]).toEqual(['19:00', '07:00']);
  });
});

describe('clock changes', () => {
  test.each([
    ['2027-03-27', '2027-03-28', 23, ['00:00', '02:00', '03:00']],
    ['2027-10-30', '2027-10-31', 25, ['00:00', '01:00', '01:00']],
    ['2027-10-30', '2027-11-01', 24, ['00:00', '01:00', '02:00']],
  ])('fetched on %s, %s has %i hours', (fetchDate, date, hourCount, firstTimes) => {
    const times = listChartTimes({ fetchedAt: Date.parse(`${fetchDate}T12:00Z`), date });
    expect(times).toHaveLength(hourCount);
    expect(times.slice(0, 3)).toEqual(firstTimes);
  });

  test('a day with one stored hour has no chart', () => {
    expect(
      listChartTimes({ fetchedAt: Date.parse('2027-03-27T12:00Z'), date: '2027-03-31' }),
    ).toEqual([]);
  });
});

describe('nulls', () => {
  test.each([
    'weatherCode',
    'feelsLikeC',
    'windKmh',
    'gustKmh',
    'precipitationMm',
    'snowfallCm',
    'lowCloudPercent',
    'visibilityM',
    'freezingLevelM',
  ])('a null %s stays null', (field) => {
    expect(getSaturday({ [field]: null })[field]).toBeNull();
  });

  test('one null hour does not become the minimum', () => {
    expect(getSaturday(overrideWeatherAt('12:00', { freezingLevelM: null })).freezingLevelM).toBe(
      2500,
    );
  });

  test('a figure that ends at noon is unknown for the day', () => {
    expect(
      getSaturday((at) => at > Date.parse(`${SATURDAY}T12:00Z`) && { precipitationMm: null })
        .precipitationMm,
    ).toBeNull();
  });
});
