import { toPoint } from '../../test/support/testTerrain';
import { createPace } from './pace';

// 4.5 km with 400 m of ascent: 100 minutes at the standard pace.
const SEGMENTS = [
  [
    { ...toPoint([0, 0]), eleM: 100 },
    { ...toPoint([4500, 0]), eleM: 500 },
  ],
];

function getPaceFactor(durationsMinutes, readTrack = async () => SEGMENTS) {
  const walks = durationsMinutes.map((minutes, startedAt) => ({
    trackBlobId: 'track',
    durationS: minutes * 60,
    startedAt,
  }));
  return createPace({ listWalks: () => walks, readTrack }).getPaceFactor();
}

test('four recorded walks give no pace', async () => {
  expect(await getPaceFactor([120, 120, 120, 120])).toBeNull();
});

test('five recorded walks give the median ratio to the standard time', async () => {
  expect(await getPaceFactor([90, 110, 120, 130, 290])).toBeCloseTo(1.2, 3);
});

test('a recording left running overnight does not count', async () => {
  expect(await getPaceFactor([120, 120, 120, 120, 1000])).toBeNull();
});

test('a damaged track is skipped', async () => {
  const readTrack = jest
    .fn()
    .mockRejectedValueOnce(new Error('damaged'))
    .mockResolvedValue(SEGMENTS);
  expect(await getPaceFactor(Array(6).fill(80), readTrack)).toBeCloseTo(0.8, 3);
});

test('concurrent calls read a track once', async () => {
  const walks = [{ trackBlobId: 'track', durationS: 7200, startedAt: 0 }];
  const readTrack = jest.fn().mockResolvedValue(SEGMENTS);
  const pace = createPace({ listWalks: () => walks, readTrack });
  await Promise.all([pace.getPaceFactor(), pace.getPaceFactor()]);
  expect(readTrack).toHaveBeenCalledTimes(1);
});
