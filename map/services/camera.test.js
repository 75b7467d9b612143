import fc from 'fast-check';
import { getBoundingBox } from '../../common/geo/distance';
import { isPointInBox } from './boxes';
import {
  BRITAIN_AND_IRELAND_BOX,
  getCameraForBox,
  getCameraForPoint,
  getVisibleBox,
} from './camera';

const PHONE = { width: 390, height: 700 };
const SCAFELL_PIKE = { lat: 54.4542, lon: -3.2116 };
const pointArbitrary = fc.record({
  lat: fc.double({ min: 49, max: 61, noNaN: true }),
  lon: fc.double({ min: -11, max: 2, noNaN: true }),
});

test('a fitted box shows all its points', () => {
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { minLength: 1 }),
      fc.nat(250),
      fc.nat(250),
      (points, top, bottom) => {
        const camera = getCameraForBox(getBoundingBox(points), {
          ...PHONE,
          padding: { top, bottom },
        });
        expect(
          points.filter((point) => !isPointInBox(point, getVisibleBox(camera, PHONE))),
        ).toEqual([]);
      },
    ),
  );
});

test('the box of one point is fitted at walking scale', () => {
  expect(getCameraForBox(getBoundingBox([SCAFELL_PIKE]), PHONE).zoom).toBe(14);
});

test('the box of no points shows Britain and Ireland', () => {
  expect(getCameraForBox(getBoundingBox([]), PHONE)).toEqual(
    getCameraForBox(BRITAIN_AND_IRELAND_BOX, PHONE),
  );
});

test('a point is centred in the space above a sheet', () => {
  const camera = getCameraForPoint(SCAFELL_PIKE, 14, { ...PHONE, padding: { bottom: 350 } });
  const [, south, , north] = getVisibleBox(camera, PHONE);
  expect((north - SCAFELL_PIKE.lat) / (north - south)).toBeCloseTo(0.25);
});
