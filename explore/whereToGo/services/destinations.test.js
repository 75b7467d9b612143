import { DAY_MS } from '../../../common/format/dates';
import { getDistanceM } from '../../../common/geo/distance';
import { runToCompletion } from '../../../common/steps';
import { getHill, getListHills } from '../../../hills/services/hillTable';
import { createTestForecast } from '../../../test/support/createTestForecast';
import { findCandidates, findFairDate, groupNeighbours, rankDestinations } from './destinations';
import { getDayOptions } from './searchOptions';

const NOW = Date.parse('2027-01-08T19:00Z');
const SATURDAY = '2027-01-09';
const [HELVELLYN, CAT_BELLS, BEN_NEVIS] = ['2515', '2490', '278'].map(getHill);

const createForecasts = (entries) =>
  new Map(
    entries.map((entry) => [entry.hill.id, createTestForecast({ fetchedAt: NOW, ...entry })]),
  );

function rankHills(entries, options) {
  const groups = entries.map(({ hill }) => [hill]);
  return rankDestinations({
    groups,
    origin: entries[0].hill,
    forecasts: createForecasts(entries),
    date: SATURDAY,
    now: NOW,
    ...options,
  });
}

describe('candidates', () => {
  const findNearHelvellyn = (isBagged) =>
    runToCompletion(
      findCandidates({
        origin: HELVELLYN,
        maxDistanceM: 500,
        listIds: ['wainwrights', 'birketts'],
        isBagged,
      }),
    ).hills;
  const groupHills = (hills) => runToCompletion(groupNeighbours(hills));

  test('a hill on two lists is found once', () => {
    expect(findNearHelvellyn(() => false)).toEqual([HELVELLYN]);
  });

  test('a bagged hill is left out', () => {
    expect(findNearHelvellyn((hillId) => hillId === HELVELLYN.id)).toEqual([]);
  });

  test('100 hills each have their own forecast', () => {
    expect(groupHills(getListHills('wainwrights').slice(0, 100))).toHaveLength(100);
  });

  test.each(['munros', 'wainwrights', 'marilyns'])(
    'all the %s fit one request, with none dropped',
    (listId) => {
      const groups = groupHills(getListHills(listId));
      expect(groups.length).toBeLessThanOrEqual(100);
      expect(groups.flat()).toHaveLength(getListHills(listId).length);
    },
  );

  test('each Munro shares the forecast of one at least as high within 20 km', () => {
    for (const [first, ...others] of groupHills(getListHills('munros'))) {
      expect(
        others.filter((hill) => hill.heightM > first.heightM || getDistanceM(first, hill) > 20_000),
      ).toEqual([]);
    }
  });
});

describe('ranking', () => {
  test.each([
    ['wind', { windKmh: 35 }],
    ['gusts', { gustKmh: 55 }],
    ['cloud', { lowCloudPercent: 90 }],
    ['rain', { precipitationMm: 0.5 }],
    ['unknown rain', { precipitationMm: null }],
    ['unknown cloud', { lowCloudPercent: null }],
  ])('%s ranks a nearer hill below a fine one', (title, weather) => {
    expect(rankHills([{ hill: HELVELLYN, weather }, { hill: CAT_BELLS }])[0].hill).toBe(CAT_BELLS);
  });

  test('in equal winter weather the longer day ranks first', () => {
    expect(rankHills([{ hill: BEN_NEVIS }, { hill: HELVELLYN }])[0].hill).toBe(HELVELLYN);
  });

  test.each([
    [{}, 'good'],
    [{ visibilityM: 200 }, 'fair'],
    [{ lowCloudPercent: null }, 'fair'],
    [{ precipitationMm: 1, lowCloudPercent: 100 }, 'poor'],
    [{ gustKmh: 70 }, 'severe'],
    [{ weatherCode: 95 }, 'severe'],
  ])('%j is rated %s', (weather, expected) => {
    expect(rankHills([{ hill: HELVELLYN, weather }])[0].rating).toBe(expected);
  });

  test('a hill whose wind is unknown is not ranked', () => {
    expect(rankHills([{ hill: HELVELLYN, weather: { windKmh: null } }])).toEqual([]);
  });

  test('a stale forecast ranks below a fresh one', () => {
    const destinations = rankHills([
      { hill: HELVELLYN, fetchedAt: NOW - 2 * DAY_MS },
      { hill: CAT_BELLS, weather: { windKmh: 35 } },
    ]);
    expect(destinations.map(({ isStale }) => isStale)).toEqual([false, true]);
  });

  test('a group with no forecast for its highest hill uses another', () => {
    const destinations = rankHills([{ hill: CAT_BELLS }], {
      groups: [[HELVELLYN, CAT_BELLS], [BEN_NEVIS]],
    });
    expect(destinations).toMatchObject([{ hill: CAT_BELLS, neighbours: [HELVELLYN] }]);
  });

  test('findFairDate skips a day of gales', () => {
    const forecasts = createForecasts([
      { hill: HELVELLYN, weather: (at) => at < Date.parse('2027-01-10') && { windKmh: 80 } },
    ]);
    expect(
      findFairDate({ dates: [SATURDAY, '2027-01-10'], groups: [[HELVELLYN]], forecasts, now: NOW }),
    ).toBe('2027-01-10');
  });
});

test.each([
  ['07:00', 'Today', '2027-01-08'],
  ['14:00', 'Today', SATURDAY],
  ['19:00', 'Tomorrow', SATURDAY],
])('at %s the first day offered is %s and the default is %s', (time, firstLabel, expectedDate) => {
  const { options, defaultDate } = getDayOptions(HELVELLYN, Date.parse(`2027-01-08T${time}Z`));
  expect([options[0].label, defaultDate]).toEqual([firstLabel, expectedDate]);
});
