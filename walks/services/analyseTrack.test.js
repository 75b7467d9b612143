import fc from 'fast-check';
import {
  crossHill,
  FAIRFIELD_ID,
  FLAT_GROUND,
  getSampleTrack,
  getSummitPoint,
  placePoints,
} from '../../test/support/walkTracks';
import { analyseTrack } from './analyseTrack';

const SUMMIT = getSummitPoint(FAIRFIELD_ID);

const summariseTrack = async (...segments) => (await analyseTrack(segments)).summary;

/** A kilometre eastwards, with a fix every 10 m and 8 s. */
const walkKilometre = (getFields = () => ({})) =>
  placePoints(
    FLAT_GROUND,
    Array.from({ length: 101 }, (_, index) => [index * 10, index * 8, getFields(index)]),
  );

async function getOutcome(segments, hillId = FAIRFIELD_ID) {
  const { summits, offeredHillIds } = await summariseTrack(...segments);
  if (summits.some((summit) => summit.hillId === hillId)) {
    return 'bagged';
  }
  return offeredHillIds.includes(hillId) ? 'offered' : 'ignored';
}

describe('distance', () => {
  test.each([
    ['clean fixes', () => ({})],
    ['one wild fix', (index) => ({ northM: index === 50 ? 400 : 0 })],
    ['a burst of wild fixes', (index) => ({ northM: index >= 50 && index < 54 ? 3000 : 0 })],
    ['a fix at 0, 0', (index) => (index === 50 ? { lat: 0, lon: 0 } : {})],
    ['one time a year late', (index) => (index === 50 ? { t: Date.UTC(2021, 5) } : {})],
  ])('is 1 km with %s', async (kind, getFields) => {
    expect(await summariseTrack(walkKilometre(getFields))).toMatchObject({
      distanceM: 1000,
      durationS: 800,
    });
  });

  test('drops an outlier as the first fix', async () => {
    const points = walkKilometre((index) => ({ northM: index === 0 ? 2000 : 0 }));
    expect((await summariseTrack(points)).distanceM).toBe(990);
  });

  test('leaves out repeated and out-of-order fixes', async () => {
    const points = walkKilometre();
    const repeated = [...points.slice(0, 60), ...points.slice(30)];
    expect((await summariseTrack(repeated)).distanceM).toBe(1000);
  });

  test('leaves out the ground and time between segments', async () => {
    const points = walkKilometre();
    expect(await summariseTrack(points.slice(0, 31), points.slice(70))).toMatchObject({
      distanceM: 600,
      durationS: 480,
    });
  });

  test('keeps sustained fast travel', async () => {
    const steps = Array.from({ length: 21 }, (_, index) => [index * 200, index * 10]);
    expect((await summariseTrack(placePoints(FLAT_GROUND, steps))).distanceM).toBe(4000);
  });

  test('is zero, with no ascent, for a walker standing still', async () => {
    const noise = fc.integer({ min: -7, max: 7 });
    const samples = fc.array(fc.tuple(noise, noise, noise), {
      minLength: 2,
      maxLength: 200,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(samples, async (errors) => {
        const steps = errors.map(([eastM, northM, eleM], index) => [
          eastM,
          index,
          { northM, eleM: 50 + eleM },
        ]);
        expect(await summariseTrack(placePoints(FLAT_GROUND, steps))).toMatchObject({
          distanceM: 0,
          ascentM: 0,
        });
      }),
    );
  });
});

describe('ascent', () => {
  test('is zero on a flat kilometre with heights alternating by 2 m', async () => {
    const points = walkKilometre((index) => ({ eleM: 100 + (index % 2) * 2 }));
    expect((await summariseTrack(points)).ascentM).toBe(0);
  });

  test.each([10, 100, 250, 2000])(
    'is 900 for 100, 600, 300, 700 at %i m apart',
    async (spacingM) => {
      const steps = [100, 600, 300, 700].map((eleM, index) => [
        index * spacingM,
        index * 3000,
        { eleM },
      ]);
      expect((await summariseTrack(placePoints(FLAT_GROUND, steps))).ascentM).toBe(900);
    },
  );

  test('leaves out an altimeter dropout', async () => {
    const heightsByIndex = { 40: 420, 41: 300, 42: 360, 43: 440 };
    const points = walkKilometre((index) => ({ eleM: heightsByIndex[index] ?? 500 }));
    expect((await summariseTrack(points)).ascentM).toBe(0);
  });

  test('skips missing heights', async () => {
    const heightsByIndex = { 40: { eleM: null }, 41: { eleM: NaN } };
    const points = walkKilometre((index) => heightsByIndex[index] ?? { eleM: 100 + index });
    expect((await summariseTrack(points)).ascentM).toBe(100);
  });

  test('leaves out height gained between segments', async () => {
    const points = walkKilometre((index) => ({ eleM: index < 50 ? 100 : 600 }));
    expect((await summariseTrack(points.slice(0, 50), points.slice(50))).ascentM).toBe(0);
  });

  test('is unknown when every height is 0', async () => {
    expect((await summariseTrack(walkKilometre(() => ({ eleM: 0 })))).ascentM).toBeNull();
  });
});

describe('summit rule', () => {
  test.each([
    [{ northM: 48 }, 'bagged'],
    [{ northM: 52 }, 'offered'],
    [{ northM: 148 }, 'offered'],
    [{ northM: 152 }, 'ignored'],
    [{ aboveM: -19 }, 'bagged'],
    [{ aboveM: -21 }, 'offered'],
    [{ aboveM: 21 }, 'offered'],
    [{ speedMps: 9.5 }, 'bagged'],
    [{ speedMps: 10.5 }, 'offered'],
  ])('a pass with %j is %s', async (options, expected) => {
    expect(await getOutcome([crossHill(FAIRFIELD_ID, options)])).toBe(expected);
  });

  test.each([
    [9, 'offered'],
    [10, 'bagged'],
  ])('standing on the top for %i s is %s', async (seconds, expected) => {
    expect(
      await getOutcome([
        placePoints(SUMMIT, [
          [0, 0],
          [0, seconds],
        ]),
      ]),
    ).toBe(expected);
  });

  test('interpolates between fixes on either side of the top', async () => {
    expect(await getOutcome([crossHill(FAIRFIELD_ID, { spacingM: 500 })])).toBe('bagged');
  });

  test('only offers a top in the middle of a long gap', async () => {
    const points = crossHill(FAIRFIELD_ID, { reachM: 800, spacingM: 2000 });
    expect(await getOutcome([points])).toBe('offered');
  });

  test('does not interpolate across a pause', async () => {
    const points = crossHill(FAIRFIELD_ID);
    expect(await getOutcome([points.slice(0, 3), points.slice(-3)])).toBe('ignored');
  });

  test('skips the height test without heights', async () => {
    const points = crossHill(FAIRFIELD_ID).map((point) => ({ ...point, eleM: null }));
    expect(await getOutcome([points])).toBe('bagged');
  });

  test('only offers tops on a track with no times', async () => {
    const points = crossHill(FAIRFIELD_ID).map((point) => ({ ...point, t: null }));
    expect(await getOutcome([points])).toBe('offered');
  });

  test('only offers a top that needs a rock climb', async () => {
    expect(await getOutcome([crossHill('1240')], '1240')).toBe('offered');
  });

  test('counts a position only toward the nearest top', async () => {
    const onPinnacle = placePoints(getSummitPoint('1240'), [
      [0, 0],
      [0, 600],
    ]);
    expect(await getOutcome([onPinnacle], '1241')).toBe('offered');
  });

  test('dates a summit by the British day on which it was reached', async () => {
    const points = crossHill(FAIRFIELD_ID, { startTime: Date.UTC(2020, 5, 1, 22, 59) });
    expect(await summariseTrack(points)).toMatchObject({
      date: '2020-06-01',
      summits: [{ date: '2020-06-02' }],
    });
  });
});

describe('height datum', () => {
  test('converts ellipsoid heights to sea level', async () => {
    const { segments } = await analyseTrack([crossHill(FAIRFIELD_ID, { aboveM: 53 })]);
    expect(segments[0][0].eleM).toBeCloseTo(SUMMIT.eleM, 0);
  });

  test('applies no other offset', async () => {
    expect(await getOutcome([crossHill(FAIRFIELD_ID, { aboveM: 100 })])).toBe('offered');
  });

  test('keeps one datum for the whole track', async () => {
    const points = getSampleTrack().map((point) =>
      point.eleM > 840 ? { ...point, eleM: point.eleM + 53 } : point,
    );
    expect(await getOutcome([points])).toBe('offered');
  });
});
