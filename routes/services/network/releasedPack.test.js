import { readFileSync } from 'node:fs';
import path from 'node:path';
import { offsetPoint } from '../../../common/geo/distance';
import { createRoutingForPacks } from '../../../dev/routing/memoryPacks';
import { getHill } from '../../../hills/services/hillTable';
import { getPaddedBox } from '../geometry';
import { STEP_FLAGS } from '../routeLine';

// Written by the first released builder, and never to be rebuilt: level ground at 400 m, with a
// 1 km path from a car park to the summit.
const FIXTURE_DIRECTORY = 'test/fixtures/routingFormat2';
const PINHAW_BEACON = getHill('5324');

const bbox = getPaddedBox([PINHAW_BEACON], 800);
const routing = createRoutingForPacks([
  {
    id: 'released',
    bbox,
    coverage: [bbox],
    readFile: (name) => new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name))),
  },
]);

test('a released pack proposes a route along its paths', async () => {
  const route = await routing.proposeRoute(PINHAW_BEACON);
  expect(route.waypoints[0].name).toBe('Moor car park');
  expect(route.distanceM).toBeCloseTo(2000, -1);
});

test('a released pack routes over its open hill', async () => {
  const to = offsetPoint(PINHAW_BEACON, { eastM: 400 });
  const points = await routing.routeLeg({ from: PINHAW_BEACON, to });
  expect(points.at(-1)).toMatchObject({ eleM: 400, flags: STEP_FLAGS.offPath });
});
