import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { getJob } from '../../../account/sync/services/outbox';
import { CloudError } from '../../../common/cloudError';
import { createShapeRoute, SHAPES } from '../../../test/support/courseWalks';
import { openHillLog } from '../../../test/support/hillLog';
import { routes } from '../../services/collections';
import { findRoute } from './collections';
import { findLinkedRouteId, getAppLink, getWebLink } from './links';
import { addRouteWithdrawalHook, publishRoute, sharedRouteJobs, withdrawRoute } from './publishing';
import { buildSharedRouteDocument, parseSharedRouteDocument } from './sharedRouteDocument';
import { createSharedRoutes } from './sharedRoutes';

const ID = 'ab'.repeat(16);
const ROUTE = createShapeRoute(SHAPES.loop);
const buildDocument = (route) => ({
  ...buildSharedRouteDocument(route, { authorName: 'Walker A', now: 1 }),
  userId: 'a',
});
const DOCUMENT = buildDocument(ROUTE);
const parseFields = (fields) =>
  parseSharedRouteDocument({ id: ID, data: { ...DOCUMENT, ...fields } });

describe('a published copy', () => {
  test('has the same line and figures', () => {
    const { line, distanceM, ascentM, estMinutes } = ROUTE;
    expect(parseFields({})).toMatchObject({ line, distanceM, ascentM, estMinutes });
  });

  test('has no waypoint name, and no position off the line', () => {
    const { lat, lon } = ROUTE.waypoints[0];
    const { waypoints } = buildDocument({
      ...ROUTE,
      waypoints: [{ lat: 53, lon: 1, pointIndex: 0, name: 'Home' }],
    });
    expect(waypoints).toEqual([{ lat, lon, pointIndex: 0 }]);
  });

  test.each([
    ['an empty line', { line: { ...ROUTE.line, positions: '' } }],
    ['a waypoint beyond the line', { waypoints: [{ lat: 0, lon: 0, pointIndex: 99 }] }],
    ['a day break beyond the waypoints', { dayBreaks: [9] }],
    ['a malformed hill id', { hillIds: [{}] }],
  ])('is rejected with %s', (title, fields) => {
    expect(parseFields(fields)).toBeNull();
  });

  test('with arbitrary text for a line is rejected or has finite figures', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 60 }), fc.string(), (positions, heights) => {
        const route = parseFields({ waypoints: [], line: { positions, heights, segments: [] } });
        expect(route === null || Number.isFinite(route.distanceM + route.estMinutes)).toBe(true);
      }),
    );
  });
});

describe('publishing', () => {
  async function publishTestRoute() {
    const { database } = await openHillLog();
    addRouteWithdrawalHook(database);
    const route = await database.put(routes, ROUTE);
    const { id } = await publishRoute({
      database,
      random: { getRandomBytes: randomBytes },
      route,
      authorName: 'Walker A',
    });
    return { database, id };
  }

  test('sends the route as it was previewed, despite a later edit', async () => {
    const { database, id } = await publishTestRoute();
    await database.put(routes, createShapeRoute(SHAPES.straight));
    expect(getJob(database, sharedRouteJobs, id).payload.line).toEqual(ROUTE.line);
  });

  test.each([
    ['withdrawing', (database) => withdrawRoute(database, ROUTE.id)],
    ['deleting the route', (database) => database.remove(routes, ROUTE.id)],
  ])('is undone by %s', async (title, withdraw) => {
    const { database, id } = await publishTestRoute();
    await withdraw(database);
    expect(getJob(database, sharedRouteJobs, id).isWithdrawal).toBe(true);
  });
});

describe('a route that has been opened', () => {
  async function openRoute({ isInUse = false } = {}) {
    const { database } = await openHillLog();
    const cloud = {
      getDocument: jest.fn().mockResolvedValueOnce(DOCUMENT).mockResolvedValue(null),
    };
    const sharedRoutes = createSharedRoutes({ database, cloud, isInUse: () => isInUse });
    await sharedRoutes.refreshRoute(ID);
    return { database, cloud, sharedRoutes };
  }

  test('stays on the phone with no signal', async () => {
    const { database, cloud, sharedRoutes } = await openRoute();
    cloud.getDocument.mockRejectedValue(new CloudError('offline'));
    await expect(sharedRoutes.refreshRoute(ID)).rejects.toMatchObject({ kind: 'offline' });
    expect(findRoute(database, ID).line).toEqual(ROUTE.line);
  });

  test('is removed once it is found to be withdrawn', async () => {
    const { database, sharedRoutes } = await openRoute();
    await sharedRoutes.refreshRoute(ID);
    expect(findRoute(database, ID)).toBeNull();
  });

  test('is not removed while it is being walked', async () => {
    const { database, sharedRoutes } = await openRoute({ isInUse: true });
    await sharedRoutes.refreshRoute(ID);
    expect(findRoute(database, ID).line).toEqual(ROUTE.line);
  });
});

test.each([
  [getWebLink('https://example.test', ID), ID],
  [getAppLink(ID), ID],
  [`Try this: ${getWebLink('https://example.test', ID)}/?from=chat.`, ID],
  [getAppLink(ID).toUpperCase(), ID],
  [getAppLink(ID.slice(1)), null],
  [`https://example.test/gear/${ID}`, null],
])('the route id in “%s” is %s', (text, expected) => {
  expect(findLinkedRouteId(text)).toBe(expected);
});
