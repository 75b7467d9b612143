import { cacheEntitlement } from '../../../account/services/entitlementCache';
import { onboardedPreference, setPreference } from '../../../common/storage/preferences';
import { cachedReports } from '../../../conditions/services/reports/collections';
import { createBlankItem, gearLists } from '../../../gear/services/collections';
import { ascents, followedListsPreference } from '../../../hills/services/collections';
import { getListHillIds } from '../../../hills/services/hillTable';
import { routes } from '../../../routes/services/collections';
import { cachedSharedRoutes } from '../../../routes/sharing/services/collections';
import { efforts } from '../../../walks/ghosts/services/collections';
import { walks } from '../../../walks/services/collections';
import { saveTrack } from '../../../walks/services/trackedWalks';
import { createTestRoute } from '../../support/createTestRoute';
import { createTestDraft, createTestReport } from '../../support/reportFixtures';
import { crossHill, FAIRFIELD_ID } from '../../support/walkTracks';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Every parameter that a screen reads, each naming a record of the sample log. */
export const SCREEN_PARAMS = {
  ascentId: `ascent-${FAIRFIELD_ID}`,
  blobId: 'photo-1',
  gearListId: 'gear-1',
  hillId: FAIRFIELD_ID,
  hillIds: [FAIRFIELD_ID],
  itemId: 'item-1',
  listId: 'wainwrights',
  page: 'privacy',
  regionId: 'lake-district',
  reportId: 'report-1',
  routeId: 'route-1',
  walkId: 'walk-1',
  channel: 'email',
  address: 'walker-a@example.com',
  sentAt: 0,
};

export const getSamplePoints = (startTime) => crossHill(FAIRFIELD_ID, { reachM: 800, startTime });

const createSplits = (intervalS) =>
  Array.from({ length: 16 }, (_, index) => (index + 1) * intervalS);

function addRecords(transaction) {
  const { blobId, gearListId, hillIds, itemId, listId, routeId, walkId } = SCREEN_PARAMS;
  for (const hillId of getListHillIds(listId)) {
    const ascent = { id: `ascent-${hillId}`, hillId, date: '2019-05-03', source: 'manual' };
    transaction.put(ascents, ascent);
  }
  const route = createTestRoute({ id: routeId, hillIds, points: getSamplePoints() });
  transaction.put(routes, route);
  transaction.put(cachedSharedRoutes, { ...route, userId: 'walker-b', authorName: 'Walker B' });
  transaction.put(gearLists, {
    id: gearListId,
    name: 'Winter day',
    createdAt: 1,
    items: [createBlankItem({ id: itemId, name: 'Ice axe', weightG: 450 })],
  });
  transaction.put(efforts, {
    id: 'effort-1',
    walkId,
    routeId,
    routeName: route.name,
    lineId: 'line-1',
    date: '2020-06-01',
    lengthM: 1600,
    totalSeconds: 1440,
    splits: createSplits(90),
    ghost: { id: 'effort-2', name: 'Walker B', lineId: 'line-1', splits: createSplits(95) },
  });
  transaction.update(walks, walkId, { photoBlobIds: [blobId] });
}

/** Stores a completed list and one record of each main kind. A signed-in walker gets Premium. */
export async function storeSampleLog({ database, services: { progress, session } }) {
  const { blobId, hillId, listId, reportId, walkId } = SCREEN_PARAMS;
  const uid = session.getUser()?.uid;
  if (uid) {
    const entitlement = { premium: true, expiresAt: Date.now() + YEAR_MS };
    await cacheEntitlement({ database, session, uid, entitlement });
  }
  await saveTrack({ database, progress, id: walkId, source: 'gps', segments: [getSamplePoints()] });
  await database.blobs.write(blobId, createTestDraft().photo);
  await database.transact(addRecords);
  await database.put(cachedReports, createTestReport({ id: reportId, hillId }));
  await setPreference(database, followedListsPreference, [listId, 'munros']);
  await setPreference(database, onboardedPreference, true);
}
