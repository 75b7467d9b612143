import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { decodeTrack, encodeTrack, encodeTrackAsync, quantisePoint } from './trackCodec';

test('decodes what it encoded', () => {
  const createNumbers = (min, max) => fc.double({ min, max, noNaN: true });
  const points = fc
    .record({
      lat: createNumbers(-90, 90),
      lon: createNumbers(-180, 180),
      eleM: fc.option(createNumbers(-500, 9000)),
      t: fc.option(createNumbers(0, 2e12)),
    })
    .map(quantisePoint);
  fc.assert(
    fc.property(fc.array(fc.array(points)), (segments) => {
      expect(decodeTrack(encodeTrack(segments))).toEqual(segments);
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
  const points = Array.from({ length: 9000 }, (_, t) => ({ lat: 54, lon: -3, eleM: t % 97, t }));
  const bytes = await encodeTrackAsync([points]);
  expect([bytes, decodeTrack(bytes)]).toEqual([encodeTrack([points]), [points]]);
});

test('explains a damaged track', () => {
  expect(() => decodeTrack(Uint8Array.of(1, 2, 3))).toThrow('track is damaged');
});

test('explains a track from a newer version', () => {
  expect(() => decodeTrack(deflateSync('{"version":2}'))).toThrow('newer Fellmark');
});
