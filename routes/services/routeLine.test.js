import fc from 'fast-check';
import { createScaledArbitrary } from '../../test/support/arbitraries';
import { GROUND_TYPES } from './ground';
import { encodeRouteLine, getRoutePoints, reversePoints } from './routeLine';
import { getLineMinutes } from './timing';

const pointArbitrary = fc.record({
  lat: createScaledArbitrary(49, 61, 1e6),
  lon: createScaledArbitrary(-11, 2, 1e6),
  eleM: fc.option(createScaledArbitrary(-10, 1400, 10)),
  ground: fc.constantFrom(...GROUND_TYPES),
  flags: fc.nat(511),
});

// No step arrives at the first point, so it repeats the attributes of the second.
const lineArbitrary = fc
  .array(pointArbitrary, { minLength: 2, maxLength: 40 })
  .map(([first, ...others]) => [
    { ...first, ground: others[0].ground, flags: others[0].flags },
    ...others,
  ]);

test('a stored line keeps every position, height, ground and flag', () => {
  fc.assert(
    fc.property(lineArbitrary, (points) => {
      const line = JSON.parse(JSON.stringify(encodeRouteLine(points)));
      expect(getRoutePoints({ line })).toEqual(points);
    }),
  );
});

test('a level line takes the same time in reverse', () => {
  fc.assert(
    fc.property(lineArbitrary, (points) => {
      const level = points.map((point) => ({ ...point, eleM: 0 }));
      expect(getLineMinutes(reversePoints(level))).toBeCloseTo(getLineMinutes(level), 5);
    }),
  );
});
