import { getSampleTrack } from '../../../test/support/walkTracks';
import { createLiveLine } from './liveLine';

const POINTS = getSampleTrack();

test('leaves the settled part untouched by one more fix', () => {
  const updateLiveLine = createLiveLine();
  const { settled } = updateLiveLine([POINTS.slice(0, 1000)]);
  expect(updateLiveLine([POINTS.slice(0, 1001)]).settled).toBe(settled);
});

test('starts the recent part where the settled part ends', () => {
  const { settled, recent } = createLiveLine()([POINTS]);
  expect(recent[0][0]).toBe(settled.at(-1).at(-1));
});

test('draws no line across a pause', () => {
  const segments = [POINTS.slice(0, 2), POINTS.slice(50, 52)];
  const { settled, recent } = createLiveLine()(segments);
  expect([...settled, ...recent]).toEqual(segments);
});
