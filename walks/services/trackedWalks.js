import CRC32 from 'crc-32';
import { removeDuplicates } from '../../common/arrays';
import { MINUTE_MS } from '../../common/format/dates';
import { ascents } from '../../hills/services/collections';
import { analyseTrack } from './analyseTrack';
import { TRACK_FIELDS, walks } from './collections';
import { encodeTrackAsync } from './trackCodec';
import { createTrackTimeSlicer } from './trackTimeSlicer';
import { buildWalkRecords, getWalkAscentId, isSameWalk } from './walkRecords';
import { addTrackSummits, createAscentWriter } from './walkSummits';

/**
 * A walk that is ready to store: a TrackSummary with an `id` and `source`, and optionally a `name`,
 * `notes` and `routeId`. If `summits` omits those already logged, `trackSummits` has them all.
 * @typedef {import('./analyseTrack').TrackSummary} TrackedWalk
 */

const MIN_FULLER_TRACK_RATIO = 1.1;
const MAX_UNCOVERED_MS = 10 * MINUTE_MS;

/** Computed from the content, so that two devices derive the same blob. */
export const getWalkBlobId = (walkId, bytes) =>
  `${walkId}.${(CRC32.buf(bytes) >>> 0).toString(16)}`;

/** True if the other device stopped early, for example with a flat battery, or kept no times. */
export function isFullerTrack(walk, other) {
  if (walk.startedAt === null || other.startedAt === null) {
    return walk.startedAt !== null;
  }
  return (
    walk.startedAt <= other.startedAt + MAX_UNCOVERED_MS &&
    walk.endedAt >= other.endedAt - MAX_UNCOVERED_MS &&
    walk.durationS > other.durationS * MIN_FULLER_TRACK_RATIO &&
    walk.distanceM > other.distanceM * MIN_FULLER_TRACK_RATIO
  );
}

/** One phone cannot record twice at once, so two recordings are always two walks. */
export function findSameWalk(storedWalks, walk) {
  const isMergeable = (stored) => stored.source !== 'gps' || walk.source !== 'gps';
  return storedWalks.find(
    (stored) => stored.id === walk.id || (isSameWalk(stored, walk) && isMergeable(stored)),
  );
}

// A linked service's data goes when the link does, so the walker's own track takes its place.
const replacesServiceTrack = (walk, stored) =>
  stored.externalActivityId !== null && walk.startedAt !== null;

/** What a second track adds to a stored walk. A top that the walker unticked stays unticked. */
export function planMerge({ stored, walk, getStoredAscent }) {
  const isNewHill = (hillId) =>
    !getStoredAscent(getWalkAscentId(stored.id, hillId)) &&
    !stored.sharedSummits.some((summit) => summit.hillId === hillId);
  return {
    newSummits: walk.summits.filter((summit) => isNewHill(summit.hillId)),
    offeredHillIds: removeDuplicates([
      ...stored.offeredHillIds,
      ...walk.offeredHillIds.filter(isNewHill),
    ]),
    replacesTrack: replacesServiceTrack(walk, stored) || isFullerTrack(walk, stored),
  };
}

/** Replaces a linked service's summit times and near misses with those of the walker's own track. */
function replaceServiceSummits(transaction, { progress, stored, walk }) {
  const trackSummits = walk.trackSummits ?? walk.summits;
  const findOwnSummit = (hillId) => trackSummits.find((summit) => summit.hillId === hillId);
  const applyOwnTime = (summit) => ({
    ...summit,
    reachedAt: findOwnSummit(summit.hillId)?.reachedAt ?? null,
  });
  progress
    .getWalkAscents(stored.id)
    .forEach((ascent) => transaction.put(ascents, applyOwnTime(ascent)));
  return {
    ...stored,
    sharedSummits: stored.sharedSummits.map(applyOwnTime),
    offeredHillIds: stored.offeredHillIds.filter(
      (hillId) => walk.offeredHillIds.includes(hillId) || findOwnSummit(hillId),
    ),
  };
}

function mergeWalk(transaction, { stored, walk, ascentWriter }) {
  const { newSummits, offeredHillIds, replacesTrack } = planMerge({
    stored,
    walk,
    getStoredAscent: (ascentId) => transaction.getStored(ascents, ascentId),
  });
  const trackFields = replacesTrack && {
    ...Object.fromEntries(TRACK_FIELDS.map((field) => [field, walk[field]])),
    source: stored.externalActivityId ? walk.source : stored.source,
    externalActivityId: null,
  };
  return transaction.update(walks, stored.id, {
    ...trackFields,
    ...addTrackSummits(ascentWriter, { ...stored, offeredHillIds }, newSummits),
    name: stored.name || walk.name,
    routeId: stored.routeId ?? walk.routeId,
  });
}

export function stageNewWalk(transaction, { walk, ascentWriter }) {
  const records = buildWalkRecords({ walk, getHillAscents: ascentWriter.getHillAscents });
  records.ascents.forEach(ascentWriter.putAscent);
  return transaction.put(walks, records.walk);
}

function stageWalks(transaction, { database, progress, trackedWalks }) {
  const ascentWriter = createAscentWriter(transaction, progress);
  const knownWalks = [...database.list(walks)];
  return trackedWalks.map((walk) => {
    const storedId = findSameWalk(knownWalks, walk)?.id;
    if (storedId) {
      const stored = transaction.get(walks, storedId);
      return mergeWalk(transaction, {
        stored: replacesServiceTrack(walk, stored)
          ? replaceServiceSummits(transaction, { progress, stored, walk })
          : stored,
        walk,
        ascentWriter,
      });
    }
    knownWalks.push(walk);
    return stageNewWalk(transaction, { walk, ascentWriter });
  });
}

/**
 * Stores walks with their ascents in one transaction, merging each into the same walk if the
 * logbook has it. Resolves to the stored walks.
 * @param {{ walk: TrackedWalk, trackBytes: Uint8Array }[]} options.entries
 */
export async function saveTrackedWalks({ database, progress, entries }) {
  const trackedWalks = [];
  try {
    for (const { walk, trackBytes } of entries) {
      const trackBlobId = getWalkBlobId(walk.id, trackBytes);
      trackedWalks.push({ ...walk, trackBlobId });
      if (!(await database.blobs.has(trackBlobId))) {
        await database.blobs.write(trackBlobId, trackBytes);
      }
    }
    return await database.transact((transaction) =>
      stageWalks(transaction, { database, progress, trackedWalks }),
    );
  } finally {
    const usedBlobIds = new Set(database.list(walks).map((walk) => walk.trackBlobId));
    const unusedWalks = trackedWalks.filter((walk) => !usedBlobIds.has(walk.trackBlobId));
    await Promise.allSettled(unusedWalks.map((walk) => database.blobs.remove(walk.trackBlobId)));
  }
}

/** Stores a recorder's track. Resolves to the stored walk, or to null if it has no line. */
export async function saveTrack({ database, progress, segments, ...walkFields }) {
  const timeSlicer = createTrackTimeSlicer();
  const analysis = await analyseTrack(segments, { isSeaLevel: true, timeSlicer });
  if (!analysis) {
    return null;
  }
  const entry = {
    walk: { ...walkFields, ...analysis.summary },
    trackBytes: await encodeTrackAsync(analysis.segments, { timeSlicer }),
  };
  const [walk] = await saveTrackedWalks({ database, progress, entries: [entry] });
  return walk;
}
