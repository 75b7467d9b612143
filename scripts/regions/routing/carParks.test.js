import {
  createNode,
  createTestRouting,
  createWay,
  toPoint,
} from '../../../test/support/testTerrain';
import { isPublicCarPark } from './accessRules';

const SERVICE = { highway: 'service' };
const JUNCTION = [0, 0];
const GATE = [20, 0];
const mainRoad = createWay({ highway: 'secondary' }, [0, -400], JUNCTION, [0, 400]);

/** Whether walks can start from a car park at the end of an approach road from the main road. */
async function isWalkStart({ approachTags, approachM = 600, gateTags, lastRoadTags = SERVICE }) {
  const site = [approachM + 30, 0];
  const routing = createTestRouting({
    extentsM: [[-200, -500, 2000, 500]],
    ways: [
      mainRoad,
      ...(approachTags ? [createWay(approachTags, JUNCTION, GATE, [approachM, 0])] : []),
      createWay(lastRoadTags, [approachM, 0], site),
      createWay({ highway: 'path' }, site, [approachM, 400], [0, 400]),
    ],
    nodes: [
      createNode({ amenity: 'parking' }, site),
      ...(gateTags ? [createNode(gateTags, GATE)] : []),
    ],
  });
  const { graph } = await routing.loadNetworkAround([toPoint(site)], 0);
  return graph.carParkNodes.length > 0;
}

describe('the road to a car park', () => {
  test.each([
    [SERVICE, true],
    [{ highway: 'track' }, true],
    [{ ...SERVICE, access: 'destination' }, true],
    [{ ...SERVICE, access: 'private', motor_vehicle: 'permissive' }, true],
    [{ ...SERVICE, access: 'private' }, false],
    [{ ...SERVICE, access: 'customers' }, false],
    [{ ...SERVICE, service: 'driveway' }, false],
    [{ highway: 'unclassified', access: 'private', foot: 'yes' }, false],
    [{ highway: 'tertiary', motor_vehicle: 'no' }, false],
    [{ highway: 'cycleway' }, false],
  ])('tagged %j gives a start: %s', async (approachTags, expected) => {
    expect(await isWalkStart({ approachTags })).toBe(expected);
  });

  test.each([
    [{ barrier: 'gate' }, true],
    [{ barrier: 'gate', locked: 'yes' }, false],
    [{ barrier: 'lift_gate', motor_vehicle: 'private' }, false],
    [{ barrier: 'bollard' }, false],
  ])('through a barrier tagged %j gives a start: %s', async (gateTags, expected) => {
    expect(await isWalkStart({ approachTags: SERVICE, gateTags })).toBe(expected);
  });

  test('gives no start if the source omits it, as some do with private roads', async () => {
    expect(await isWalkStart({ approachTags: null })).toBe(false);
  });

  test('gives no start if it is a long track', async () => {
    expect(await isWalkStart({ approachTags: { highway: 'track' }, approachM: 1500 })).toBe(false);
  });

  test('gives no start if it is private, however short', async () => {
    const approachTags = { ...SERVICE, access: 'private' };
    expect(await isWalkStart({ approachTags, approachM: 30 })).toBe(false);
  });

  test('gives no start if a private section comes before a minor road', async () => {
    const approachTags = { ...SERVICE, access: 'private' };
    const lastRoadTags = { highway: 'unclassified' };
    expect(await isWalkStart({ approachTags, lastRoadTags })).toBe(false);
  });

  test('gives a start if it is a minor road that joins no other, as on an island', async () => {
    const lastRoadTags = { highway: 'unclassified' };
    expect(await isWalkStart({ approachTags: null, lastRoadTags })).toBe(true);
  });
});

test.each([
  [{}, true],
  [{ name: 'Finnich Glen' }, true],
  [{ name: 'Sun Inn', access: 'yes' }, true],
  [{ name: 'Sun Inn' }, false],
  [{ name: 'Parking for Toilets Only' }, false],
  [{ access: 'private' }, false],
  [{ access: 'customers' }, false],
  [{ access: 'yes', motorcar: 'no' }, false],
  [{ motor_vehicle: 'customers' }, false],
  [{ parking: 'garage_boxes' }, false],
])('a car park tagged %j is public: %s', (tags, expected) => {
  expect(isPublicCarPark({ amenity: 'parking', ...tags })).toBe(expected);
});
