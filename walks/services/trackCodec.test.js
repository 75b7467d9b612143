import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { sampleEachTurn } from '../../test/support/sampleEachTurn';
import { decodeTrack, encodeTrack, encodeTrackAsync, quantisePoint } from './trackCodec';

const LONG_TRACK = [
  Array.from({ length: 9000 }, (_, t) => ({ lat: 54, lon: -3, eleM: t % 97, t })),
];

test('decodes what it encoded', async () => {
  const createNumbers = (min, max) => fc.double({ min, max, noNaN: true });
  const points = fc
    .record({
      lat: createNumbers(-90, 90),
      lon: createNumbers(-180, 180),
      eleM: fc.option(createNumbers(-500, 9000)),
      t: fc.option(createNumbers(0, 2e12)),
    })
    .map(quantisePoint);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(points)), async (segments) => {
      expect(await decodeTrack(encodeTrack(segments))).toEqual(segments);
    }),
  );
});

test('stores 24 hours of noisy fixes at 1 Hz in under 1 MB', () => {
  const points = Array.from({ length: 86_400 }, (_, index) => ({
    lat: 54 + index * 1e-5 + Math.sin(index ** 2) * 3e-5,
    lon: -3 + Math.cos(index ** 2) * 5e-5,
    eleM: 500 + Math.sin(index ** 3) * 5,
    t: 1.6e12 + index * 1000 + Math.cos(index ** 3) * 40,
  }));
  expect(encodeTrack([points]).length).toBeLessThan(1_000_000);
});

test('encodes a long track to the same bytes with and without yielding', async () => {
  const bytes = await encodeTrackAsync(LONG_TRACK);
  expect([bytes, await decodeTrack(bytes)]).toEqual([encodeTrack(LONG_TRACK), LONG_TRACK]);
});

test('yields while it decodes a long track', async () => {
  const bytes = encodeTrack(LONG_TRACK);
  expect((await sampleEachTurn(() => decodeTrack(bytes))).length).toBeGreaterThan(5);
});

test('reads format 1', async () => {
  const json = '{"version":1,"segments":[[[54000000,1],[-3000000,-2],[null,105],[1000,500]]]}';
  expect(await decodeTrack(deflateSync(json))).toEqual([
    [
      { lat: 54, lon: -3, eleM: null, t: 1000 },
      { lat: 54.000001, lon: -3.000002, eleM: 10.5, t: 1500 },
    ],
  ]);
});

test.each([
  ['no bytes', new Uint8Array(0)],
  ['bytes that are not zlib', Uint8Array.of(1, 2, 3)],
  ['truncated bytes', encodeTrack(LONG_TRACK).subarray(0, -20)],
  ['a missing column', deflateSync('{"version":1,"segments":[[[1],[1],[1]]]}')],
  ['a short column', deflateSync('{"version":1,"segments":[[[1,1],[1,1],[1],[1,1]]]}')],
])('explains that a track with %s is damaged', async (_, bytes) => {
  await expect(decodeTrack(bytes)).rejects.toThrow('track is damaged');
});

test('explains a track from a newer version', async () => {
  await expect(decodeTrack(deflateSync('{"version":2}'))).rejects.toThrow('newer Fellmark');
});
