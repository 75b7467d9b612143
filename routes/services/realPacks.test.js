import { getDistanceM } from '../../common/geo/distance';
import { createRoutingForPacks } from '../../dev/routing/memoryPacks';
import { openBuiltPack } from '../../dev/routing/openBuiltPack';
import { getHill, getListHills } from '../../hills/services/hillTable';
import { listBuiltPacks } from '../../scripts/regions/packDirectory.mjs';
import { hasFlag } from '../../test/support/testTerrain';
import { getRoutePoints, isPathlessCrest, STEP_FLAGS } from './routeLine';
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

const getClosestApproachM = (points, target) =>
  Math.min(...points.map((point) => getDistanceM(point, target)));

const findWainwright = (name) => getListHills('wainwrights').find((hill) => hill.name === name);

describeWithPack('lake-district', (routing) => {
  test('the route proposed for Scafell Pike goes by Lingmell Col', async () => {
    const lingmellCol = { lat: 54.4587, lon: -3.2196 };
    const points = getRoutePoints(await routing.proposeRoute(SCAFELL_PIKE));
    expect(getClosestApproachM(points, lingmellCol)).toBeLessThan(50);
  });

  test('the route proposed for Troutbeck Tongue keeps to paths through the fields', async () => {
    const route = await routing.proposeRoute(findWainwright('Troutbeck Tongue'));
    expect(hasFlag(getRoutePoints(route), STEP_FLAGS.offPath)).toBe(false);
  });

  test('Wasdale Head to Scafell Pike is 4.4 km with 900 m of ascent', async () => {
    const figures = measureLine(
      await routeSnapped(routing, { lat: 54.4655, lon: -3.256 }, SCAFELL_PIKE),
    );
    expect(Math.abs(figures.distanceM - 4400)).toBeLessThan(100);
    expect(Math.abs(figures.ascentM - 900)).toBeLessThan(30);
  });

  test('Scafell Pike to Scafell keeps off Broad Stand', async () => {
    const aboveBroadStand = { lat: 54.4499, lon: -3.2207 };
    const points = await routeSnapped(routing, SCAFELL_PIKE, getHill('2360'));
    expect(getClosestApproachM(points, aboveBroadStand)).toBeGreaterThan(50);
    expect(hasFlag(points, UNSAFE_FLAGS)).toBe(false);
  });

  test('Catstye Cam to Helvellyn takes Swirral Edge only when scrambles are allowed', async () => {
    const [from, to] = await Promise.all(
      ['Catstye Cam', 'Helvellyn'].map((name) => routing.snapWaypoint(findWainwright(name))),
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

describeWithPack('snowdonia', (routing) => {
  test('Pen-y-Pass to Snowdon keeps off Crib Goch', async () => {
    const points = await routeSnapped(routing, { lat: 53.0806, lon: -4.0208 }, getHill('1963'));
    expect(getClosestApproachM(points, getHill('1976'))).toBeGreaterThan(200);
  });

  test('the only Hewitts left out of a plan are the scrambles, Tryfan and Crib Goch', async () => {
    const hills = getListHills('hewitts').filter(routing.isCovered);
    expect((await routing.planRound({ hills, maxMinutes: 480 })).unreached).toEqual([
      { hillId: '1977', reason: 'scramble' },
      { hillId: '1976', reason: 'scramble' },
    ]);
  });
});

describeWithPack('torridon', (routing) => {
  test('Ruadh-stac Mor, beyond a narrow col, has a proposed route', async () => {
    expect((await routing.proposeRoute(getHill('955'))).hillIds).toContain('955');
  });

  test.each([
    ['Beinn an Eoin', '974'],
    ['Beinn Dearg', '970'],
    ['Ruadh-stac Beag', '971'],
  ])(
    '%s, above a narrow crest, has a proposed route that marks the crest',
    async (name, hillId) => {
      const route = await routing.proposeRoute(getHill(hillId));
      expect(route.hillIds).toContain(hillId);
      expect(getRoutePoints(route).some(isPathlessCrest)).toBe(true);
    },
  );

  test('the route proposed for Beinn Dearg keeps off the rock tower of its east top', async () => {
    const points = getRoutePoints(await routing.proposeRoute(getHill('970')));
    expect(getClosestApproachM(points, getHill('7856'))).toBeGreaterThan(100);
  });
});

describeWithPack('kerry', (routing) => {
  test('Carrauntoohil to Beenkeragh does not cross the pinnacles of Na Cnamha', async () => {
    const points = await routeSnapped(routing, getHill('20001'), getHill('20002'));
    expect(getClosestApproachM(points, getHill('20007'))).toBeGreaterThan(50);
  });
});

describeWithPack('glen-coe', (routing) => {
  test('Sgurr Choinnich Mor has a proposed route', async () => {
    expect((await routing.proposeRoute(getHill('296'))).hillIds).toContain('296');
  });

  test('the route proposed for Sgorr nam Fiannaidh avoids its south face', async () => {
    expect((await routing.proposeRoute(getHill('178'))).waypoints[0].name).toMatch('Glencoe');
  });

  test('Glen Nevis to Ben Nevis is about 8 km', async () => {
    const points = await routeSnapped(routing, { lat: 56.8107, lon: -5.0767 }, getHill('278'));
    expect(Math.abs(measureLine(points).distanceM - 8000)).toBeLessThan(300);
  });
});
