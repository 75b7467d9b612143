import fc from 'fast-check';
import { getDistanceM, offsetPoint } from '../../../common/geo/distance';
import { WALKER_POSITION } from '../../../test/support/liveShareFixtures';
import { MAX_LINE_POINT_COUNT } from './limits';
import { createLineEncoder, decodeLine } from './sharedLine';

function createSegments(pointCounts, spacingM) {
  let index = 0;
  const createPoint = () => offsetPoint(WALKER_POSITION, { northM: spacingM * index++ });
  return pointCounts.map((length) => Array.from({ length }, createPoint));
}

const thinSegments = (segments) => decodeLine(createLineEncoder()(segments));

test('a pause stays a gap', () => {
  expect(thinSegments(createSegments([3, 4], 30)).map((points) => points.length)).toEqual([3, 4]);
});

test('a 200 km track stays within the point limit and reaches its end', () => {
  const segments = createSegments([20_000], 10);
  const [points] = thinSegments(segments);
  expect(points.length).toBeLessThanOrEqual(MAX_LINE_POINT_COUNT);
  expect(getDistanceM(points.at(-1), segments[0].at(-1))).toBeLessThan(400);
});

test('a line encoded as it grows equals the same line encoded once', () => {
  const pointCountsArbitrary = fc.array(fc.integer({ min: 1, max: 600 }), { maxLength: 5 });
  fc.assert(
    fc.property(pointCountsArbitrary, fc.integer({ min: 1, max: 60 }), (pointCounts, spacingM) => {
      const segments = createSegments(pointCounts, spacingM);
      const encodeLine = createLineEncoder();
      segments.forEach((points, index) =>
        encodeLine([...segments.slice(0, index), points.slice(0, 7)]),
      );
      expect(encodeLine(segments)).toEqual(createLineEncoder()(segments));
    }),
    { numRuns: 30 },
  );
});
