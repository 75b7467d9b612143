import fc from 'fast-check';
import { getRuler, offsetPoint, toLonLat } from './distance';
import { projectOntoSegment } from './projection';

const START = { lat: 54.5, lon: -3 };
const END = offsetPoint(START, { eastM: 100 });

test.each([
  ['beside', { eastM: 25, northM: 40 }, { fraction: 0.25, unclampedFraction: 0.25, offsetM: 40 }],
  ['before', { eastM: -30, northM: 40 }, { fraction: 0, unclampedFraction: -0.3, offsetM: 50 }],
  ['beyond', { eastM: 130, northM: -40 }, { fraction: 1, unclampedFraction: 1.3, offsetM: 50 }],
])('a point %s a segment is projected onto it', (name, offset, expected) => {
  expect(projectOntoSegment(offsetPoint(START, offset), START, END)).toEqual({
    fraction: expect.closeTo(expected.fraction),
    unclampedFraction: expect.closeTo(expected.unclampedFraction),
    offsetM: expect.closeTo(expected.offsetM),
    lengthM: expect.closeTo(100),
  });
});

test('a segment of zero length is measured from its start', () => {
  expect(projectOntoSegment(END, START, START)).toMatchObject({
    unclampedFraction: 0,
    offsetM: expect.closeTo(100),
  });
});

test('the offset agrees with cheap-ruler', () => {
  const offsetArbitrary = fc.integer({ min: -2000, max: 2000 });
  const pointArbitrary = fc
    .record({ eastM: offsetArbitrary, northM: offsetArbitrary })
    .map((offset) => offsetPoint(START, offset));
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (point, from, to) => {
      const expectedM = getRuler(point.lat).pointToSegmentDistance(
        ...[point, from, to].map(toLonLat),
      );
      expect(projectOntoSegment(point, from, to).offsetM).toBeCloseTo(expectedM);
    }),
  );
});
