import { encodeText } from '../../common/format/bytes';
import { parseRecordFields } from '../../common/storage/defineCollection';
import { createRoutingForPacks } from '../../dev/routing/memoryPacks';
import { createTestRoute } from '../../test/support/createTestRoute';
import { createTestRouting, createWay, toPoint } from '../../test/support/testTerrain';
import { writeGpx } from '../../test/support/writeGpx';
import { routes } from './collections';
import { findHazards } from './hazards';
import { readRouteFile, writeRouteGpx } from './routeFiles';
import { getRoutePoints } from './routeLine';
import { getGroundShares } from './routeSummary';

const WEST = [0, 0];
const EAST = [1000, 0];
const NORTH = [1000, 800];

function importGpx(text, routing = createRoutingForPacks([])) {
  const bytes = encodeText(text);
  return readRouteFile(routing, {
    name: 'Saturday.gpx',
    size: bytes.length,
    readBytes: async () => bytes,
  });
}

const createGpx = (...segments) =>
  writeGpx({ name: '', segments: segments.map((positions) => positions.map(toPoint)) });

test('an exported route imports with the same name, distance and ascent', async () => {
  const points = [WEST, EAST, NORTH].map((position, index) => ({
    ...toPoint(position),
    eleM: 100 + 150 * index,
  }));
  const { name, distanceM, ascentM, ...route } = createTestRoute({
    name: 'Crags & <tarns>',
    points,
  });
  const pieces = [];
  await writeRouteGpx({ ...route, name }, (text) => pieces.push(text));
  expect(await importGpx(pieces.join(''))).toMatchObject({
    name,
    distanceM,
    ascentM,
  });
});

test('a line that returns to its start is a valid loop named after its file', async () => {
  const route = await importGpx(createGpx([WEST, EAST, NORTH, WEST]));
  expect(parseRecordFields(routes, { ...route, id: 'a', createdAt: 1 })).toMatchObject({
    type: 'loop',
    name: 'Saturday',
  });
});

test('a file with no heights and no pack has unknown ascent', async () => {
  expect((await importGpx(createGpx([WEST, EAST]))).ascentM).toBeNull();
});

test('a line beside a mapped path is timed as that path', async () => {
  const routing = createTestRouting({
    ways: [createWay({ highway: 'track' }, [0, 15], [1000, 15])],
  });
  const points = getRoutePoints(await importGpx(createGpx([WEST, EAST]), routing));
  expect(getGroundShares(points)).toMatchObject([{ ground: 'path', share: 1 }]);
});

test('a line over a cliff is kept, with a warning', async () => {
  const routing = createTestRouting({
    ways: [createWay({ natural: 'cliff' }, [500, -99], [500, 99])],
  });
  const route = await importGpx(createGpx([WEST, EAST]), routing);
  expect(route.distanceM).toBe(1000);
  expect(findHazards(getRoutePoints(route), String)[0]).toMatchObject({
    kind: 'cliff',
    isSevere: true,
  });
});

test.each([
  [
    'do not join up',
    [
      [WEST, EAST],
      [
        [9000, 0],
        [9500, 0],
      ],
    ],
  ],
  ['too long', [[WEST, [0, 601_000]]]],
  ['no line to follow', [[WEST, WEST]]],
])('a file is refused as "%s"', async (message, segments) => {
  await expect(importGpx(createGpx(...segments))).rejects.toThrow(message);
});
