import { FLAT_GROUND, placePoints } from '../../test/support/walkTracks';
import { buildProfile } from './profile';

test('keeps a one-point peak when it thins a long track', () => {
  const steps = Array.from({ length: 10_000 }, (_, index) => [index, index]);
  const points = placePoints(FLAT_GROUND, steps);
  points[4321].eleM = 50;
  const profile = buildProfile([points]);
  expect(profile.length).toBeLessThanOrEqual(602);
  expect(profile.map((sample) => sample.eleM)).toContain(50);
});

test('adds no distance between segments', () => {
  const segments = [0, 5000].map((startM) =>
    placePoints(FLAT_GROUND, [
      [startM, 0],
      [startM + 100, 1],
    ]),
  );
  expect(buildProfile(segments).at(-1).distanceM).toBeCloseTo(200);
});

test('is empty without heights', () => {
  expect(
    buildProfile([
      placePoints({ ...FLAT_GROUND, eleM: null }, [
        [0, 0],
        [100, 1],
      ]),
    ]),
  ).toEqual([]);
});
