import { getScaleBar } from './scaleBar';

// At 60° north, a pixel at zoom 13 is 4.777 m.
test.each([
  [13, 'km', '200 m', 41.9],
  [10, 'km', '2 km', 52.3],
  [13, 'mi', '200 yd', 38.3],
  [10, 'mi', '2 mi', 84.2],
])('zoom %d in %s gives a bar of %s', (zoom, unit, label, widthPx) => {
  expect(getScaleBar({ center: { lat: 60, lon: -1 }, zoom }, unit)).toEqual({
    label,
    widthPx: expect.closeTo(widthPx, 1),
  });
});
