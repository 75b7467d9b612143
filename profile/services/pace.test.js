import { offsetPoint } from '../../common/geo/distance';
import { openHillLog } from '../../test/support/hillLog';
import { sampleEachTurn } from '../../test/support/sampleEachTurn';
import { walks } from '../../walks/services/collections';
import { encodeTrack } from '../../walks/services/trackCodec';
import { getPaceByGradient, measureTrackPace } from './pace';
import { addTrackPaceCleanupHook, measureNewTracks, trackPaces } from './trackPaces';

const START = { lat: 54.45, lon: -3 };

function createSlope({ gradient, speedMps }) {
  return Array.from({ length: 150 }, (_, index) => {
    const northM = index * 7;
    return {
      ...offsetPoint(START, { northM }),
      eleM: 500 + northM * gradient,
      t: (northM / speedMps) * 1000,
    };
  });
}

const listSpeeds = async (segments) =>
  getPaceByGradient([await measureTrackPace(segments)]).map(({ label, speedMps }) => [
    label,
    Number(speedMps.toFixed(2)),
  ]);

const levelPoints = createSlope({ gradient: 0, speedMps: 1.25 });

test.each([
  [-0.26, 'Over 25% down'],
  [-0.24, '12–25% down'],
  [-0.05, '4–12% down'],
  [0.039, 'Level'],
  [0.041, '4–12% up'],
  [0.13, '12–25% up'],
  [0.26, 'Over 25% up'],
])('gradient %d is in the band %s', async (gradient, expectedLabel) => {
  expect(await listSpeeds([createSlope({ gradient, speedMps: 0.8 })])).toEqual([
    [expectedLabel, 0.8],
  ]);
});

test('a rest does not slow the pace', async () => {
  const points = levelPoints.map((point, index) => ({
    ...point,
    t: point.t + (index > 70 ? 1_200_000 : 0),
  }));
  expect(await listSpeeds([points])).toEqual([['Level', 1.25]]);
});

test.each([
  ['no times', levelPoints.map((point) => ({ ...point, t: null }))],
  ['no heights', levelPoints.map((point) => ({ ...point, eleM: null }))],
  ['the speed of a car', createSlope({ gradient: 0, speedMps: 15 })],
])('a track with %s has no pace', async (title, points) => {
  expect(await listSpeeds([points])).toEqual([]);
});

test('measuring a long track yields to the screen', async () => {
  const segments = [Array(20).fill(levelPoints).flat()];
  expect((await sampleEachTurn(() => measureTrackPace(segments))).length).toBeGreaterThan(1);
});

describe('stored paces', () => {
  async function openMeasuredLog(trackBytes) {
    const { database } = await openHillLog();
    addTrackPaceCleanupHook(database);
    await database.blobs.write('track', trackBytes);
    await database.put(walks, {
      id: 'walk',
      source: 'gps',
      date: '2020-06-01',
      trackBlobId: 'track',
    });
    await measureNewTracks(database);
    return database;
  }

  test('a track is read only once', async () => {
    const database = await openMeasuredLog(encodeTrack([levelPoints]));
    const readBlob = jest.spyOn(database.blobs, 'read');
    await measureNewTracks(database);
    expect(readBlob).not.toHaveBeenCalled();
  });

  test('a damaged track counts as an empty one', async () => {
    const database = await openMeasuredLog(new Uint8Array([1, 2, 3]));
    expect(database.list(trackPaces)).toMatchObject([await measureTrackPace([])]);
  });

  test('a pace is deleted with its walk', async () => {
    const database = await openMeasuredLog(encodeTrack([levelPoints]));
    await database.remove(walks, 'walk');
    expect(database.list(trackPaces)).toEqual([]);
  });
});
