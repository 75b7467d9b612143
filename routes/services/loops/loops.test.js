import { CancelledError } from '../../../common/async';
import { buildMemoryPack, createRoutingForPacks } from '../../../dev/routing/memoryPacks';
import { getHill, getListHills } from '../../../hills/services/hillTable';
import { getRoutePoints } from '../routeLine';

const FAIRFIELD_ID = '2521';
const BOX = [-3.015, 54.43, -2.955, 54.503];
const QUERY = { hillId: FAIRFIELD_ID, maxMinutes: 420, listIds: ['wainwrights'] };

// The Fairfield Horseshoe's real summits on a plain slope, with one road and no paths.
const pack = buildMemoryPack({
  region: { id: 'horseshoe', country: 'England' },
  source: {
    coverage: [BOX],
    areas: [],
    nodes: [{ id: 1, tags: { amenity: 'parking', name: 'Valley' }, lat: 54.44, lon: -2.98 }],
    ways: [
      {
        tags: { highway: 'unclassified' },
        nodeIds: [1, 2],
        coordinates: [
          [-2.98, 54.44],
          [-2.96, 54.44],
        ],
      },
    ],
    getHeightM: (lat) => 200 + (lat - 54.43) * 9000,
  },
});
const routing = createRoutingForPacks([pack]);
const hills = getListHills('wainwrights').filter(routing.isCovered);
const hillIds = hills.map(({ id }) => id);

test('a route proposed for a hill goes out and back from a car park', async () => {
  const route = await routing.proposeRoute(getHill(FAIRFIELD_ID));
  expect(route.type).toBe('outAndBack');
  expect(route.waypoints.map(({ name }) => name)).toEqual(['Valley car park', 'Fairfield']);
});

describe('findWalks', () => {
  test('every walk is a closed loop over the hill, within the time', async () => {
    const { walks } = await routing.findWalks(QUERY);
    expect(walks.length).toBeGreaterThan(0);
    for (const walk of walks) {
      const points = getRoutePoints(walk);
      expect(points.at(-1)).toMatchObject({ lat: points[0].lat, lon: points[0].lon });
      expect(walk.hillIds).toContain(FAIRFIELD_ID);
      expect(walk.estMinutes).toBeLessThanOrEqual(QUERY.maxMinutes);
    }
  });

  test.each([
    [2, true],
    [1, false],
  ])('with %i hills left, offering a walk is %s', async (remainingCount, expected) => {
    const baggedIds = hillIds.filter((id) => id !== FAIRFIELD_ID).slice(remainingCount - 1);
    const { walks } = await createRoutingForPacks([pack], { baggedIds }).findWalks(QUERY);
    expect(walks.length > 0).toBe(expected);
  });

  test('a saved route is offered with no pack', async () => {
    const [found] = (await routing.findWalks(QUERY)).walks;
    const savedRoutes = [{ ...found, id: 'saved' }];
    const result = await createRoutingForPacks([], { savedRoutes }).findWalks(QUERY);
    expect(result).toMatchObject({ isCovered: false, walks: [{ routeId: 'saved' }] });
  });

  test('a walk that has been saved is not offered twice', async () => {
    const { walks } = await routing.findWalks(QUERY);
    const savedRoutes = [{ ...walks[0], id: 'saved' }];
    const result = await createRoutingForPacks([pack], { savedRoutes }).findWalks(QUERY);
    expect(result.walks).toHaveLength(walks.length);
  });
});

describe('planRound', () => {
  test.each([30, 240, 480])(
    'with %i-minute days, each hill is on one walk or is named',
    async (maxMinutes) => {
      const { walks, unreached } = await routing.planRound({ hills, maxMinutes });
      const accountedIds = [
        ...walks.flatMap((walk) => walk.newHillIds),
        ...unreached.map(({ hillId }) => hillId),
      ];
      expect(accountedIds.sort()).toEqual([...hillIds].sort());
      for (const walk of walks) {
        expect(walk.estMinutes).toBeLessThanOrEqual(maxMinutes);
        expect(walk.hillIds).toEqual(expect.arrayContaining(walk.newHillIds));
      }
    },
  );

  test('a day long enough for every hill gives one walk', async () => {
    expect((await routing.planRound({ hills, maxMinutes: 720 })).walks).toHaveLength(1);
  });

  test('a hill beyond the day is reported as too far', async () => {
    const { unreached } = await routing.planRound({ hills, maxMinutes: 200 });
    expect(unreached).toContainEqual({ hillId: FAIRFIELD_ID, reason: 'tooFar' });
  });

  test('an aborted signal cancels the plan', async () => {
    const signal = AbortSignal.abort();
    await expect(routing.planRound({ hills, maxMinutes: 480, signal })).rejects.toThrow(
      CancelledError,
    );
  });
});
