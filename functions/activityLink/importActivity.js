import { createBlobDeletions, getChunkCount } from '../../account/sync/services/blobDocuments';
import { toBritishDay } from '../../common/format/dates';
import { ascents } from '../../hills/services/collections';
import { activityImports } from '../../walks/activityLink/services/collections';
import { analyseTrack } from '../../walks/services/analyseTrack';
import { walks } from '../../walks/services/collections';
import { encodeTrack } from '../../walks/services/trackCodec';
import { firestore } from '../common/admin';
import { listRecords, transactRecords, writeBlob } from '../common/syncedRecords';
import { getImportId, isImportId, readRecord } from './records';
import { getServiceTrackId } from './serviceTracks';
import { stageWalk } from './stageWalk';
import { getActivityUrl } from './strava/settings';

/** A track's own measurements take precedence, so that every walk is measured alike. */
function buildWalkFields(activity, summary) {
  const { name, startedAt, endedAt, durationS, distanceM, ascentM } = activity;
  const measuredEntries = Object.entries(summary ?? {}).filter(([, value]) => value !== null);
  return {
    name,
    source: 'import',
    externalActivityId: activity.id,
    date: toBritishDay(Math.min(startedAt, Date.now())),
    startedAt,
    endedAt,
    durationS,
    distanceM,
    ascentM,
    summits: [],
    offeredHillIds: [],
    ...Object.fromEntries(measuredEntries),
  };
}

const buildImportRecord = (id, activity) => ({
  id,
  activityId: activity.id,
  startedAt: activity.startedAt,
  name: activity.name,
  url: getActivityUrl(activity.id),
  deviceName: activity.deviceName,
});

/** Resolves to null if the activity has been deleted since a scan listed it. */
async function fetchTrack(api, activity) {
  if (!activity.hasTrack) {
    return [];
  }
  const segments = await api.getTrackSegments(activity);
  return segments.length > 0 || (await api.getActivity(activity.id)) ? segments : null;
}

/** The entry that remains of the same outing if an earlier upload of it was deleted, or null. */
async function findKeptWalkId(uid, summits) {
  if (summits.length === 0) {
    return null;
  }
  const hillIds = summits.map((summit) => summit.hillId);
  const dayAscents = await listRecords(uid, ascents, [['date', '==', summits[0].date]]);
  const ascent = dayAscents.find(
    ({ walkId, hillId }) => isImportId(walkId) && hillIds.includes(hillId),
  );
  const walk = ascent && (await readRecord(uid, walks, ascent.walkId));
  return walk?.source === 'manual' ? walk.id : null;
}

async function writeTrack(uid, walkId, segments) {
  const bytes = encodeTrack(segments);
  const blobId = getServiceTrackId(walkId, bytes);
  await writeBlob(uid, { collection: walks, recordId: walkId, blobId, bytes });
  return { blobId, chunkCount: getChunkCount(bytes) };
}

function deleteTrack(uid, { blobId, chunkCount }) {
  const deletions = createBlobDeletions(uid, blobId, { chunkCount });
  return Promise.all(deletions.map(({ path }) => firestore.doc(path).delete()));
}

async function saveWalk(uid, { walk, segments, importRecord }) {
  const track = segments && (await writeTrack(uid, walk.id, segments));
  const { trackBlobId, gains } = await transactRecords(uid, async (transaction) => {
    const { savedWalk, ascentIds } = await stageWalk(transaction, {
      ...walk,
      trackBlobId: track?.blobId,
    });
    const isDuplicate = savedWalk.externalActivityId !== walk.externalActivityId;
    transaction.put(activityImports, {
      ...importRecord,
      walkId: savedWalk.id,
      isDuplicate,
      ascentIds,
    });
    return {
      trackBlobId: savedWalk.trackBlobId,
      gains: { walkCount: isDuplicate ? 0 : 1, summitCount: ascentIds.length },
    };
  });
  if (track && track.blobId !== trackBlobId) {
    await deleteTrack(uid, track);
  }
  return gains;
}

/** Resolves to the `{ walkCount, summitCount }` that the logbook gained, or to null if skipped. */
export async function importActivity({ link: { uid }, api }, { activity, isHillWalksOnly }) {
  const id = getImportId(uid, activity.id);
  const rawSegments = await fetchTrack(api, activity);
  if (!rawSegments) {
    return null;
  }
  const analysis = await analyseTrack(rawSegments);
  const walk = buildWalkFields(activity, analysis?.summary);
  const importRecord = buildImportRecord(id, activity);
  if (isHillWalksOnly && walk.summits.length + walk.offeredHillIds.length === 0) {
    await transactRecords(uid, (transaction) => transaction.put(activityImports, importRecord));
    return null;
  }
  const walkId = (await findKeptWalkId(uid, walk.summits)) ?? id;
  return saveWalk(uid, {
    walk: { ...walk, id: walkId },
    segments: analysis?.segments,
    importRecord,
  });
}
