import { getDistanceM } from '../../common/geo/distance';
import { createRoutingForPacks } from '../../dev/routing/memoryPacks';
import { openBuiltPack } from '../../dev/routing/openBuiltPack';
import { getHill, getListHills } from '../../hills/services/hillTable';
import { listBuiltPacks } from '../../scripts/regions/packDirectory.mjs';
import { hasFlag } from '../../test/support/testTerrain';
import { getRoutePoints, STEP_FLAGS } from './routeLine';
import { measureLine } from './timing';

const SCAFELL_PIKE = getHill('2359');
const UNSAFE_FLAGS =
  STEP_FLAGS.scramble | STEP_FLAGS.cliff | STEP_FLAGS.water | STEP_FLAGS.unrouted;

/** Runs only after `npm run regions -- REGION`, because building a pack takes too long for a test. */
function describeWithPack(regionId, defineTests) {
  const isBuilt = listBuiltPacks().some(({ id }) => id === regionId);
  (isBuilt ? describe : describe.skip)(regionId, () =>
    defineTests(isBuilt && createRoutingForPacks([openBuiltPack(regionId)])),
  );
}

const routeSnapped = async (routing, from, to) =>
  routing.routeLeg({ from: await routing.snapWaypoint(from), to: await routing.snapWaypoint(to) });

describeWithPack('lake-district', (routing) => {
  test('Wasdale Head to Scafell Pike is 4.2 to 4.8 km with 900 m of ascent', async () => {
    const figures = measureLine(
      await routeSnapped(routing, { lat: 54.4655, lon: -3.256 }, SCAFELL_PIKE),
    );
    expect(Math.abs(figures.distanceM - 4500)).toBeLessThan(300);
    expect(Math.abs(figures.ascentM - 900)).toBeLessThan(30);
  });

  test('Scafell Pike to Scafell keeps off Broad Stand', async () => {
    const aboveBroadStand = { lat: 54.4499, lon: -3.2207 };
    const points = await routeSnapped(routing, SCAFELL_PIKE, getHill('2360'));
    expect(
      Math.min(...points.map((point) => getDistanceM(point, aboveBroadStand))),
    ).toBeGreaterThan(50);
    expect(hasFlag(points, UNSAFE_FLAGS)).toBe(false);
  });

  test('Catstye Cam to Helvellyn takes Swirral Edge only when scrambles are allowed', async () => {
    const [from, to] = await Promise.all(
      ['Catstye Cam', 'Helvellyn'].map((name) =>
        routing.snapWaypoint(getListHills('wainwrights').find((hill) => hill.name === name)),
      ),
    );
    const getLegM = async (allowsScrambles) =>
      measureLine(await routing.routeLeg({ from, to, allowsScrambles })).distanceM;
    expect(await getLegM(true)).toBeLessThan(1300);
    expect(await getLegM(false)).toBeGreaterThan(2500);
  });

  test('the first six-hour walk over Fairfield is its horseshoe', async () => {
    const { walks } = await routing.findWalks({
      hillId: '2521',
      maxMinutes: 360,
      listIds: ['wainwrights'],
    });
    expect(walks[0].startName).toMatch(/Rydal|Ambleside/);
    expect(walks[0].newHillIds.map((hillId) => getHill(hillId).name)).toEqual(
      expect.arrayContaining([
        'Nab Scar',
        'Great Rigg',
        'Fairfield',
        'Hart Crag',
        'Dove Crag',
        'Low Pike',
      ]),
    );
  });

  test('all the Wainwrights fit in 36 safe loops of 8 hours', async () => {
    const { walks, unreached } = await routing.planRound({
      hills: getListHills('wainwrights'),
      maxMinutes: 480,
    });
    expect(unreached).toEqual([]);
    expect(walks.length).toBeLessThanOrEqual(36);
    expect(Math.max(...walks.map((walk) => walk.estMinutes))).toBeLessThanOrEqual(480);
    expect(hasFlag(walks.flatMap(getRoutePoints), UNSAFE_FLAGS)).toBe(false);
  });
});

describeWithPack('glen-coe', (routing) => {
  test('Glen Nevis to Ben Nevis is about 8 km', async () => {
    const points = await routeSnapped(routing, { lat: 56.8107, lon: -5.0767 }, getHill('278'));
    expect(Math.abs(measureLine(points).distanceM - 8000)).toBeLessThan(300);
  });
});
