import fc from 'fast-check';
import { getDistanceM, offsetPoint } from '../../../common/geo/distance';
import { toRadians } from '../../../common/numbers';
import { addGpsError, SHAPES, toPoint, walkCorners } from '../../../test/support/courseWalks';
import { createBackTrack, getTurnDeg } from './backTrack';
import { buildReturnTree } from './returnTree';

const STRIDE_M = 2;
const MAX_WALK_M = 20_000;
const CORNER = [
  [0, 0],
  [500, 0],
  [500, 500],
];
const CROSSING = [
  [0, 0],
  [600, 0],
  [600, 300],
  [300, 300],
  [300, -200],
];

const collectGuidance = (backTrack, fixes) => fixes.map((fix) => backTrack.updatePosition(fix));
const getGuidance = async (outward, back) =>
  collectGuidance(await createBackTrack(walkCorners(outward)), walkCorners(back)).at(-1);
const getBearingErrorDeg = ({ bearingDeg }, expectedDeg) =>
  Math.abs(getTurnDeg(bearingDeg, expectedDeg));

/** Walks wherever the arrow points. */
async function followArrow(track) {
  const backTrack = await createBackTrack(track);
  let position = track.at(-1);
  let maxOffPathM = 0;
  for (let walkedM = 0; walkedM < MAX_WALK_M; walkedM += STRIDE_M) {
    const { bearingDeg, offPathM, hasArrived } = backTrack.updatePosition(position);
    maxOffPathM = Math.max(maxOffPathM, offPathM);
    if (hasArrived) {
      break;
    }
    const radians = toRadians(bearingDeg);
    position = offsetPoint(position, {
      eastM: STRIDE_M * Math.sin(radians),
      northM: STRIDE_M * Math.cos(radians),
    });
  }
  return { maxOffPathM, toStartM: getDistanceM(position, track[0]) };
}

test('the arrow points along the outward path, not at the start', async () => {
  expect(getBearingErrorDeg(await getGuidance(CORNER, [[500, 500]]), 180)).toBeLessThan(1);
});

test('the distance left is measured along the path', async () => {
  expect(
    (
      await getGuidance(CORNER, [
        [500, 500],
        [500, 300],
      ])
    ).remainingM,
  ).toBeCloseTo(800, -1.3);
});

test('off the path, the arrow points at its nearest part', async () => {
  expect(
    await getGuidance(CORNER, [
      [500, 500],
      [600, 300],
    ]),
  ).toMatchObject({
    isOffPath: true,
    bearingDeg: expect.closeTo(270, 0),
    offPathM: expect.closeTo(100, 0),
    remainingM: expect.closeTo(900, -1.3),
  });
});

test.each([
  [35, false],
  [45, true],
])('at %d m from the path, isOffPath is %s', async (offsetM, expected) => {
  expect((await getGuidance(CORNER, [[500 + offsetM, 400]])).isOffPath).toBe(expected);
});

test('the heading is the course over the ground', async () => {
  expect(
    (
      await getGuidance(CORNER, [
        [500, 500],
        [470, 500],
      ])
    ).headingDeg,
  ).toBeCloseTo(270, 0);
});

test('at a crossing, the arrow turns for the start instead of repeating the loop', async () => {
  const guidance = await getGuidance(CROSSING, [
    [300, -200],
    [300, 0],
  ]);
  expect(getBearingErrorDeg(guidance, 270)).toBeLessThan(5);
  expect(guidance.remainingM).toBeCloseTo(300, -1);
});

test('a walker who retraces the loop anyway is never off the path', async () => {
  const track = walkCorners(CROSSING);
  const guidances = collectGuidance(await createBackTrack(track), [...track].reverse());
  expect(Math.max(...guidances.map(({ offPathM }) => offPathM))).toBeLessThan(5);
});

test('a there-and-back spur is left out', async () => {
  const outward = [
    [0, 0],
    [300, 0],
    [300, 400],
    [300, 0],
    [600, 0],
  ];
  expect((await getGuidance(outward, [[600, 0]])).remainingM).toBeCloseTo(600, -1.3);
});

test('on a zigzag, the arrow keeps to its leg when GPS error puts the next leg nearer', async () => {
  const backTrack = await createBackTrack(walkCorners(SHAPES.zigzag));
  const fixes = walkCorners([
    [0, 180],
    [56, 167.4],
  ]).map((fix) => offsetPoint(fix, { northM: -8 }));
  expect(getBearingErrorDeg(collectGuidance(backTrack, fixes).at(-1), 90)).toBeLessThan(45);
});

test('a gap in the track is reported as unrecorded', async () => {
  const track = [
    ...walkCorners([
      [0, 0],
      [200, 0],
    ]),
    ...walkCorners([
      [700, 0],
      [900, 0],
    ]),
  ];
  const guidances = collectGuidance(
    await createBackTrack(track),
    [
      [800, 0],
      [500, 0],
      [100, 0],
    ].map((corner) => toPoint(corner)),
  );
  expect(guidances.map(({ isUnrecorded }) => isUnrecorded)).toEqual([false, true, false]);
});

test('a night of GPS drift at a camp adds few nodes and little distance', async () => {
  const drift = addGpsError(Array(20_000).fill(toPoint([500, 500])), { errorM: 15, phase: 1 });
  const { distancesM } = await buildReturnTree([...walkCorners(CORNER), ...drift]);
  expect(distancesM.length).toBeLessThan(400);
  expect(distancesM.at(-1)).toBeCloseTo(1000, -2);
});

test('a track of one point has already arrived', async () => {
  expect(await getGuidance([[0, 0]], [[0, 0]])).toMatchObject({ hasArrived: true, remainingM: 0 });
});

test('rebuilding half-way back, as after a restart, gives the same distance left', async () => {
  expect((await getGuidance([...CORNER, [500, 200]], [[500, 200]])).remainingM).toBeCloseTo(
    700,
    -1.3,
  );
});

test.each(Object.keys(SHAPES))(
  'following the arrow on the shape %s reaches the start on the path',
  async (name) => {
    const { toStartM, maxOffPathM } = await followArrow(walkCorners(SHAPES[name]).slice(0, -20));
    expect(toStartM).toBeLessThanOrEqual(15);
    expect(maxOffPathM).toBeLessThan(8);
  },
);

test('following the arrow reaches the start of any track', async () => {
  const coordinate = fc.integer({ min: -200, max: 200 });
  const corners = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(corners, fc.nat(6), fc.nat(1000), async (shape, errorM, phase) => {
      const { toStartM, maxOffPathM } = await followArrow(
        addGpsError(walkCorners(shape), { errorM, phase }),
      );
      expect(toStartM).toBeLessThanOrEqual(15);
      expect(maxOffPathM).toBeLessThan(15);
    }),
    { numRuns: 40 },
  );
});
