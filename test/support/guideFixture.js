import { HOUR_MS } from '../../common/format/dates';
import { offsetPoint } from '../../common/geo/distance';
import { cachedReports } from '../../conditions/services/reports/collections';
import { gearLists } from '../../gear/services/collections';
import { findHillsByName } from '../../hills/services/hillSearch';
import { routes } from '../../routes/services/collections';
import { getLineId } from '../../routes/sharing/services/lineId';
import { efforts } from '../../walks/ghosts/services/collections';
import { walks } from '../../walks/services/collections';
import { createTestForecast } from './createTestForecast';
import { createTestRoute } from './createTestRoute';
import { createGuideSources } from './guideSources';
import { openHillLog } from './hillLog';
import { createTestReport } from './reportFixtures';

// Small enough that the expected answers in test/guideQuestions can be worked out by reading it.
const TODAY = '2027-01-07';
const NOW = new Date(`${TODAY}T09:00`).getTime();
const AMBLESIDE = { lat: 54.4329, lon: -2.9627, eleM: 60, accuracyM: 8 };

// Each row: date, hills, and for a walk its kilometres, metres of ascent, hours and route.
const LOG = [
  [null, ['Ben Lawers']],
  ['2018', ['Snowdon']],
  ['2019-05-03', ['Ben Lomond']],
  ['2024-07-20', ['Ben Nevis'], 17, 1350, 7],
  ['2025-03-15', ['Schiehallion'], 10, 730, 4],
  ['2025-06-21', ['Carrauntoohil'], 12, 1000, 6],
  ['2025-08-09', ['The Cobbler'], 11, 920, 5],
  ['2026-02-14', ['Ben Lomond'], 12, 990, 5],
  ['2026-04-05', ['Ben Ledi'], 10, 760, 4],
  ['2026-06-13', ["Spidean a' Choire Leith", 'Mullach an Rathain'], 11, 1300, 9],
  ['2026-08-01', ['Scafell Pike', 'Scafell', 'Great End'], 20, 1500, 8],
  ['2026-11-14', ['Cat Bells'], 6, 400, 2],
  ['2026-12-05', ['Kinder Scout'], 14, 600, 4, 'kinder'],
  ['2026-12-26', ['Helvellyn'], 13, 900, 5],
  ['2026-12-30', ['Cat Bells'], 6, 400, 2],
  ['2027-01-02', ['Ben Lomond'], 12, 990, 5],
];
// Each row: id, name, hills, the ground of each kilometre, metres of ascent and minutes.
const ROUTES = [
  ['kinder', 'Kinder Loop', ['Kinder Scout'], { path: 5, bog: 3, other: 2 }, 500, 210],
  [
    'steall',
    'Ring of Steall',
    ['An Gearanach', "Stob Coire a' Chairn", 'Am Bodach', "Sgurr a' Mhaim"],
    { path: 12, scree: 4 },
    1600,
    540,
  ],
  [
    'fairfield',
    'Fairfield Horseshoe',
    ['Fairfield', 'Hart Crag', 'Dove Crag'],
    { path: 17 },
    1000,
    360,
  ],
];
const GEAR = {
  'Winter kit': [
    ['Ice axe', 'safety', 450],
    ['Crampons', 'safety', 900],
    ['Flask', 'food', 650],
  ],
  'Summer camp': [
    ['Tent', 'shelter', 1200],
    ['Sleeping bag', 'sleep', 800],
    ['Stove', 'food', 300],
  ],
};

const findHill = (name) => findHillsByName(name)[0];

function createRoute([id, name, hillNames, kilometresByGround, ascentM, estMinutes], createdAt) {
  const hills = hillNames.map(findHill);
  const grounds = Object.entries(kilometresByGround).flatMap(([ground, count]) =>
    Array(count).fill(ground),
  );
  const start = { lat: hills[0].lat, lon: hills[0].lon, eleM: 500 };
  const points = ['path', ...grounds].map((ground, index) => ({
    ...offsetPoint(start, { eastM: index * 1000 }),
    ground,
  }));
  return createTestRoute({
    id,
    name,
    points,
    createdAt,
    ascentM,
    estMinutes,
    hillIds: hills.map((hill) => hill.id),
  });
}

function createReport(hillName, category, ageHours, note) {
  const { id, lat, lon } = findHill(hillName);
  return createTestReport({
    id: category,
    hillId: id,
    lat,
    lon,
    category,
    note,
    createdAt: NOW - ageHours * HOUR_MS,
  });
}

function putRecords(transaction) {
  LOG.filter((row) => row.length > 2).forEach(([date, , distanceKm, ascentM, hours, routeId]) =>
    transaction.put(walks, {
      id: date,
      date,
      source: 'manual',
      distanceM: distanceKm * 1000,
      ascentM,
      durationS: hours * 3600,
      routeId,
    }),
  );
  const [kinder] = ROUTES.map(createRoute).map((route) => transaction.put(routes, route));
  transaction.put(efforts, {
    id: 'effort',
    walkId: '2026-12-05',
    routeId: kinder.id,
    routeName: kinder.name,
    lineId: getLineId(kinder.line),
    date: '2026-12-05',
    lengthM: 10_000,
    totalSeconds: 14_400,
    splits: Array.from({ length: 100 }, (_, index) => (index + 1) * 144),
  });
  Object.entries(GEAR).forEach(([name, rows], createdAt) => {
    const items = rows.map(([itemName, category, weightG], index) => ({
      id: `item-${index}`,
      name: itemName,
      category,
      weightG,
    }));
    transaction.put(gearLists, { id: `gear-${createdAt}`, name, createdAt, items });
  });
}

function createForecasts() {
  const createForecast = (hillName, ageHours, weather) =>
    createTestForecast({ hill: findHill(hillName), fetchedAt: NOW - ageHours * HOUR_MS, weather });
  return [
    createForecast('Ben Nevis', 2, {
      windKmh: 80,
      gustKmh: 100,
      temperatureC: -5,
      precipitationMm: 1,
    }),
    createForecast('Helvellyn', 2, (at) => ({ windKmh: new Date(at).getDay() === 0 ? 8 : 32 })),
    createForecast('Creag Meagaidh', 2, { windKmh: 16, freezingLevelM: 600 }),
    createForecast('Buachaille Etive Mor', 2, (at) => ({
      windKmh: new Date(at).getHours() === 14 ? 48 : 56,
    })),
    createForecast('Fairfield', 30, { windKmh: 40 }),
  ];
}

/** GuideSources for a walker in Ambleside on Thursday 7 January 2027. */
export async function openGuideFixture() {
  const log = await openHillLog();
  await log.database.transact(putRecords);
  await log.database.transact((transaction) => {
    transaction.put(
      cachedReports,
      createReport('Helvellyn', 'snow', 3, 'Cornice on the east face'),
    );
    transaction.put(cachedReports, createReport('Slioch', 'bridgeOut', 50, 'Footbridge gone'));
  });
  await log.logAscents(
    LOG.flatMap(([date, hillNames, distanceKm]) =>
      hillNames.map((name, sequence) => ({
        hillId: findHill(name).id,
        date,
        sequence,
        walkId: distanceKm ? date : null,
      })),
    ),
  );
  return createGuideSources(log, {
    today: TODAY,
    position: AMBLESIDE,
    forecasts: createForecasts(),
  });
}
