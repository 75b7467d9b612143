import { HOUR_MS } from '../../common/format/dates';
import { offsetPoint } from '../../common/geo/distance';
import { FLAT_GROUND, getSampleTrack, placePoints } from '../../test/support/walkTracks';
import { analyseTrack } from './analyseTrack';

const summariseTrack = async (points) => (await analyseTrack([points])).summary;

/** 4 km eastwards at 1 m/s, over a hill that rises 300 m from a height of 200 m. */
function walkOverHill({ intervalS = 5 } = {}) {
  const steps = Array.from({ length: 4000 / intervalS + 1 }, (_, index) => {
    const eastM = index * intervalS;
    return [eastM, eastM, { eleM: 500 - Math.abs(eastM - 2000) * 0.15 }];
  });
  return placePoints(FLAT_GROUND, steps);
}

/** Repeatable errors of up to `maxErrorM` in each of the three dimensions. */
const addNoise = (points, maxErrorM) =>
  points.map((point, index) => {
    const [eastM, northM, upM] = [1, 2.3, 3.7].map(
      (rate) => maxErrorM * Math.sin(rate * index ** 2),
    );
    return offsetPoint({ ...point, eleM: point.eleM + upM }, { eastM, northM });
  });

/** Ten minutes northwards from `start`, gaining 120 m. */
const createTravelPoints = (start, speedMps) =>
  placePoints(
    start,
    Array.from({ length: 120 }, (_, index) => {
      const seconds = (index + 1) * 5;
      return [0, seconds, { northM: seconds * speedMps, eleM: start.eleM + index }];
    }),
    start.t,
  );

test.each([1, 5, 10])('ascent is within 10%% with a noisy fix every %i s', async (intervalS) => {
  const { ascentM } = await summariseTrack(addNoise(walkOverHill({ intervalS }), 7));
  expect(Math.abs(ascentM - 300)).toBeLessThan(30);
});

test.each([1, 5])('distance is within 5%% with a noisy fix every %i s', async (intervalS) => {
  const { distanceM } = await summariseTrack(addNoise(walkOverHill({ intervalS }), 7));
  expect(Math.abs(distanceM - 4000)).toBeLessThan(200);
});

test.each([
  ['a long run of heights written as 0', (eleM, index) => (index > 100 && index < 250 ? 0 : eleM)],
  ['an altimeter recalibration', (eleM, index) => (index < 100 ? eleM - 90 : eleM)],
])('ascent leaves out %s', async (description, getHeightM) => {
  const points = walkOverHill().map((point, index) => ({
    ...point,
    eleM: getHeightM(point.eleM, index),
  }));
  expect(Math.abs((await summariseTrack(points)).ascentM - 300)).toBeLessThan(10);
});

test('ascent includes the height gained during a gap in the fixes', async () => {
  const points = walkOverHill({ intervalS: 1 }).filter(
    (point, index) => index < 510 || index > 1500,
  );
  expect(Math.abs((await summariseTrack(points)).ascentM - 300)).toBeLessThan(10);
});

test('an hour that the clock repeats is kept', async () => {
  const points = getSampleTrack();
  const localPoints = points.map((point, index) =>
    index < 300 ? point : { ...point, t: point.t - HOUR_MS },
  );
  expect(await summariseTrack(localPoints)).toEqual(await summariseTrack(points));
});

test('one fix that is an hour old does not move the later ones', async () => {
  const points = walkOverHill().map((point, index) =>
    index === 300 ? { ...point, t: point.t - HOUR_MS } : point,
  );
  expect((await summariseTrack(points)).durationS).toBe(4000);
});

test('a course whose intervals only grow has no times', async () => {
  const steps = Array.from({ length: 100 }, (_, index) => [index * 20, index ** 2 / 5]);
  expect((await summariseTrack(placePoints(FLAT_GROUND, steps))).startedAt).toBeNull();
});

describe('travel after a walk', () => {
  const points = walkOverHill();

  test('is left out at the speed of a car', async () => {
    const { distanceM } = await summariseTrack([
      ...points,
      ...createTravelPoints(points.at(-1), 20),
    ]);
    expect(distanceM).toBeCloseTo(4000, -2);
  });

  test('is kept at the speed of a bicycle', async () => {
    const { distanceM } = await summariseTrack([
      ...points,
      ...createTravelPoints(points.at(-1), 8),
    ]);
    expect(distanceM).toBeCloseTo(8800, -2);
  });
});
