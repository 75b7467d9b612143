import fc from 'fast-check';
import { clampValue, toRadians } from '../../../common/numbers';
import { getHill } from '../../../hills/services/hillTable';
import { findHazards } from '../../../routes/services/hazards';
import { getRoutePoints } from '../../../routes/services/routeLine';
import { createTestTerrain } from '../../../test/support/testTerrain';
import { toGradient } from './pathHazards';

const PROMINENT_HILL = getHill('5324');
const MINOR_TOP = getHill('16540');
const { createArea, createWay, toPosition } = createTestTerrain(PROMINENT_HILL);

/** Distances along a ridge that falls from the summit towards `bearingDeg`, and across it. */
function toRidgePosition([eastM, northM], bearingDeg) {
  const east = Math.sin(toRadians(bearingDeg));
  const north = Math.cos(toRadians(bearingDeg));
  return {
    alongM: eastM * east + northM * north,
    acrossM: Math.abs(eastM * north - northM * east),
  };
}

/** A route up a pathless hill whose every face is over 35°, and which has one sharp ridge. */
function proposeRoute({
  hill = PROMINENT_HILL,
  bearingDeg = 225,
  ridgeDeg = 24,
  flankDeg = 30,
  ways = [],
  areas = [],
}) {
  const terrain = createTestTerrain(hill);
  function getHeightM(position) {
    const { alongM, acrossM } = toRidgePosition(position, bearingDeg);
    const fallM =
      Math.max(alongM * toGradient(ridgeDeg), -alongM * toGradient(50)) +
      acrossM * toGradient(flankDeg);
    return 700 - clampValue(fallM, 60, 200);
  }
  const road = terrain.createWay({ highway: 'tertiary' }, [-700, -700], [-700, 300]);
  return terrain
    .createTestRouting({
      extentsM: [[-800, -800, 500, 500]],
      getHeightM,
      ways: [road, ...ways],
      areas,
      nodes: [terrain.createNode({ amenity: 'parking' }, [-700, -700])],
    })
    .proposeRoute(hill);
}

test('a hill with steep faces is climbed by the crest of its ridge, at any bearing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.integer({ min: 0, max: 359 })), async (bearingDeg) => {
      const distancesM = getRoutePoints(await proposeRoute({ bearingDeg }))
        .filter(({ eleM }) => eleM > 540 && eleM < 600)
        .map((point) => toRidgePosition(toPosition(point), bearingDeg).acrossM);
      expect(distancesM.length).toBeGreaterThan(0);
      expect(Math.max(...distancesM)).toBeLessThan(40);
    }),
    { numRuns: 5 },
  );
});

test.each([
  ['a narrow crest', {}, ['Narrow ridge']],
  ['a broad ridge', { ridgeDeg: 18, flankDeg: 10 }, []],
])('a route up %s is warned of accordingly', async (name, options, expectedTitles) => {
  const hazards = findHazards(getRoutePoints(await proposeRoute(options)), String);
  const severeHazards = hazards.filter(({ isSevere }) => isSevere);
  expect(severeHazards.map(({ title }) => title)).toEqual(expectedTitles);
});

const createCrestWay = (tags) => createWay(tags, [-120, -120], [-260, -260]);

test.each([
  ['is steeper than 35°', { ridgeDeg: 42 }],
  ['is an arete', { flankDeg: 45 }],
  ['leads to a minor top', { hill: MINOR_TOP }],
  ['is cut by a cliff', { ways: [createWay({ natural: 'cliff' }, [-260, -120], [-120, -260])] }],
  ['is bare rock', { areas: [createArea({ natural: 'bare_rock' }, [-260, -260, -120, -120])] }],
  ['is a graded scramble', { ways: [createCrestWay({ highway: 'path', sac_scale: 'T4' })] }],
  ['is a graded climb', { ways: [createCrestWay({ highway: 'path', sac_scale: 'T6' })] }],
  ['is a via ferrata', { ways: [createCrestWay({ highway: 'via_ferrata' })] }],
])('a crest that %s is not used', async (name, options) => {
  expect(await proposeRoute(options)).toBeNull();
});
