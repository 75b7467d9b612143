// A watch or a file does not say which route was followed, so its track is matched to the routes.
import { groupBy, removeDuplicates } from '../../../common/arrays';
import { runInSlices } from '../../../common/steps';
import { isLive } from '../../../common/storage/transaction';
import { routes } from '../../../routes/services/collections';
import { cachedSharedRoutes } from '../../../routes/sharing/services/collections';
import { getLineId } from '../../../routes/sharing/services/lineId';
import { findImportWarning } from '../../importing/services/importWarnings';
import { walks } from '../../services/collections';
import { mapUserErrorToNull } from '../../services/loadTrack';
import { readWalkTrack } from '../../services/trackCodec';
import { createTrackTimeSlicer } from '../../services/trackTimeSlicer';
import { effortPublications, efforts, excludedTracks, routeChecks } from './collections';
import { findFollowedRoute, findNearbyRoutes } from './routeMatching';
import { saveEffort } from './saveEffort';

// The rest of the id is the walk's, so two phones derive the same effort.
const MATCHED_ID_SUFFIX = '.matched';

/** A linked service's data must stay removable, so its walks make no effort. */
const hasOwnTimedTrack = (walk) =>
  Boolean(walk.trackBlobId && walk.outline) &&
  walk.startedAt !== null &&
  walk.externalActivityId === null;

const getWalkIdsWithEffort = (database) =>
  new Set(database.list(efforts).map(({ walkId }) => walkId));

const getRouteCheckId = (route, walk) => `${getLineId(route.line)}.${walk.trackBlobId}`;

async function saveBestMatch({ database, walk, segments, candidateRoutes, signal }) {
  const match = await runInSlices(findFollowedRoute(segments, candidateRoutes), { signal });
  if (match) {
    await saveEffort(database, { ...match, id: walk.id + MATCHED_ID_SUFFIX, walk, ghost: null });
  }
}

/** Saves an effort if the stored `walk` has none and the track from `loadSegments()` makes one. */
export async function matchNewTrack({ database, walk, loadSegments }) {
  if (!hasOwnTimedTrack(walk) || getWalkIdsWithEffort(database).has(walk.id)) {
    return;
  }
  const allRoutes = [...database.list(routes), ...database.list(cachedSharedRoutes)];
  const candidateRoutes = await runInSlices(findNearbyRoutes(walk, allRoutes));
  if (candidateRoutes.length > 0) {
    await saveBestMatch({ database, walk, segments: await loadSegments(), candidateRoutes });
  }
}

async function matchStoredTrack({ database, walk, route, timeSlicer, signal }) {
  const segments = await readWalkTrack(database, walk).catch(mapUserErrorToNull);
  if (!segments) {
    return;
  }
  const hasWarning =
    walk.source === 'import' &&
    (await findImportWarning({ summary: walk, segments }, { timeSlicer }));
  if (!hasWarning) {
    await saveBestMatch({ database, walk, segments, candidateRoutes: [route], signal });
  }
  await database.put(routeChecks, { id: getRouteCheckId(route, walk) });
}

/** For the watch and imported walks that were stored before `route` had its line. */
export async function matchEarlierWalks({ database, route, signal }) {
  const timeSlicer = createTrackTimeSlicer({ signal });
  const walkIdsWithEffort = getWalkIdsWithEffort(database);
  const uncheckedWalks = database
    .list(walks)
    .filter(
      (walk) => walk.source !== 'gps' && hasOwnTimedTrack(walk) && !walkIdsWithEffort.has(walk.id),
    )
    .filter((walk) => !database.get(excludedTracks, walk.trackBlobId))
    .filter((walk) => !database.get(routeChecks, getRouteCheckId(route, walk)));
  for (const walk of uncheckedWalks) {
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
    if ((await runInSlices(findNearbyRoutes(walk, [route]))).length > 0) {
      await matchStoredTrack({ database, walk, route, timeSlicer, signal });
    }
  }
}

const isMatched = ({ id }) => id.endsWith(MATCHED_ID_SUFFIX);

/**
 * A before-commit hook. When two tracks of one walk merge, a matched effort yields to a recorded one
 * or to a matched one with a lower id, unless it is public.
 */
export function removeRedundantEfforts(transaction, database) {
  const changedEfforts = transaction
    .getChanges()
    .filter(({ collection, next }) => collection === efforts && isLive(next));
  if (changedEfforts.length === 0) {
    return;
  }
  const effortIds = removeDuplicates(
    [...database.list(efforts), ...changedEfforts].map(({ id }) => id),
  );
  const liveEfforts = effortIds.flatMap((id) => transaction.get(efforts, id) ?? []);
  for (const walkEfforts of groupBy(liveEfforts, ({ walkId }) => walkId).values()) {
    const isRedundant = ({ id }) => walkEfforts.some((other) => !isMatched(other) || other.id < id);
    walkEfforts
      .filter((effort) => isMatched(effort) && isRedundant(effort))
      .filter(({ id }) => !transaction.get(effortPublications, id))
      .forEach(({ id }) => transaction.remove(efforts, id));
  }
}
