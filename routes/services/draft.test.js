import fc from 'fast-check';
import { createRoutingForPacks } from '../../dev/routing/memoryPacks';
import { createTestRoute } from '../../test/support/createTestRoute';
import { createTestRouting, toPoint } from '../../test/support/testTerrain';
import { applyDraftAction, createDraft, createDraftHistory } from './draft';
import { createDraftRouter } from './draftRouter';
import { getRoutePoints, STEP_FLAGS } from './routeLine';
import { splitIntoDays } from './routeSummary';

const waypoints = [
  { ...toPoint([0, 0]), name: 'A' },
  { ...toPoint([300, 0]), name: 'B' },
  { ...toPoint([300, 400]), name: 'C' },
];
const position = { ...toPoint([9, 9]), name: 'X' };

const routeDraft = (
  initialRoute,
  { draft = createDraft(initialRoute), routing = createRoutingForPacks([]) } = {},
) => createDraftRouter({ routing, initialRoute })(draft);

const EDIT_CASES = [
  ['oneWay', { type: 'addWaypoint', position }, 'ABCX'],
  ['oneWay', { type: 'addWaypoint', position, afterId: 0 }, 'AXBC'],
  ['oneWay', { type: 'updateWaypoint', id: 1, fields: position }, 'AXC'],
  ['oneWay', { type: 'removeWaypoint', id: 1 }, 'AC'],
  ['oneWay', { type: 'reorderWaypoint', fromIndex: 0, toIndex: 2 }, 'BCA'],
  ['oneWay', { type: 'reverse' }, 'CBA'],
  ['loop', { type: 'reverse' }, 'ACB'],
];

test.each(EDIT_CASES)('on a %s route, %j gives %s', (type, action, expected) => {
  const { draft } = applyDraftAction(createDraftHistory({ type, waypoints }), action);
  expect(draft.waypoints.map(({ name }) => name).join('')).toBe(expected);
});

test('undoing every edit restores the first draft', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...EDIT_CASES.map(([, action]) => action))), (actions) => {
      const initial = createDraftHistory({ waypoints });
      const undoActions = actions.map(() => ({ type: 'undo' }));
      expect([...actions, ...undoActions].reduce(applyDraftAction, initial)).toEqual(initial);
    }),
  );
});

test.each([
  ['oneWay', 700],
  ['loop', 1200],
  ['outAndBack', 1400],
])('a %s route over a 300 m and a 400 m leg is %i m', async (type, expectedM) => {
  expect((await routeDraft({ type, waypoints })).distanceM).toBe(expectedM);
});

test('a day break splits the figures', async () => {
  const route = await routeDraft({ type: 'multiDay', waypoints, dayBreaks: [1] });
  expect(splitIntoDays(route, getRoutePoints(route)).map((day) => day.distanceM)).toEqual([
    300, 400,
  ]);
});

test('a day break at the finish is dropped', async () => {
  expect((await routeDraft({ type: 'multiDay', waypoints, dayBreaks: [2] })).dayBreaks).toEqual([]);
});

test('reversing a saved route with no pack keeps its line and heights', async () => {
  const saved = createTestRoute({
    points: waypoints.map((point, index) => ({ ...point, eleM: 300 - 100 * index })),
  });
  const { draft } = applyDraftAction(createDraftHistory(saved), { type: 'reverse' });
  expect(await routeDraft(saved, { draft })).toMatchObject({ distanceM: 700, ascentM: 200 });
});

test('a route planned with no pack gains its heights when edited with one', async () => {
  const saved = await routeDraft({ type: 'oneWay', waypoints });
  expect((await routeDraft(saved, { routing: createTestRouting({}) })).ascentM).toBe(0);
});

test('a line imported with no pack keeps its course and gains heights when edited with one', async () => {
  const saved = createTestRoute({
    points: waypoints.map((point) => ({ ...point, eleM: null, flags: STEP_FLAGS.unmapped })),
  });
  expect(await routeDraft(saved, { routing: createTestRouting({}) })).toMatchObject({
    distanceM: 700,
    ascentM: 0,
  });
});
