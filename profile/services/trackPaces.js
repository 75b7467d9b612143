import * as v from 'valibot';
import { splitIntoChunks } from '../../common/arrays';
import { createTimeSlicer } from '../../common/async';
import { UserFacingError } from '../../common/errors';
import { defineCollection } from '../../common/storage/defineCollection';
import { walks } from '../../walks/services/collections';
import { readWalkTrack } from '../../walks/services/trackCodec';
import { measureTrackPace } from './pace';

const TRACKS_PER_COMMIT = 25;

/** Results of `measureTrackPace` by track blob id, so that each track is read only once. */
export const trackPaces = defineCollection({
  name: 'trackPaces',
  isSynced: false,
  fields: { distancesM: v.array(v.number()), durationsS: v.array(v.number()) },
});

/** Null if the track has not been downloaded. A damaged track counts as an empty one. */
async function measureWalk(database, walk) {
  try {
    const segments = await readWalkTrack(database, walk);
    return segments && measureTrackPace(segments);
  } catch (error) {
    if (error instanceof UserFacingError) {
      return measureTrackPace([]);
    }
    throw error;
  }
}

function storePaces(database, measurements) {
  return database.transact((transaction) => {
    for (const { walk, pace } of measurements) {
      if (pace && transaction.get(walks, walk.id)?.trackBlobId === walk.trackBlobId) {
        transaction.put(trackPaces, { id: walk.trackBlobId, ...pace });
      }
    }
  });
}

export async function measureNewTracks(database, { signal, onProgress } = {}) {
  const timeSlicer = createTimeSlicer({ signal });
  const newWalks = database
    .list(walks)
    .filter(({ trackBlobId }) => trackBlobId && !database.get(trackPaces, trackBlobId));
  let doneCount = 0;
  for (const chunk of splitIntoChunks(newWalks, TRACKS_PER_COMMIT)) {
    onProgress?.({ doneCount, totalCount: newWalks.length });
    const measurements = [];
    for (const walk of chunk) {
      measurements.push({ walk, pace: await measureWalk(database, walk) });
      if (timeSlicer.isYieldDue()) {
        await timeSlicer.yieldToEventLoop();
      }
    }
    await storePaces(database, measurements);
    doneCount += chunk.length;
  }
}

/** Deletes a track's figures in the commit that deletes or replaces the track. */
export function addTrackPaceCleanupHook(database) {
  database.addBeforeCommitHook((transaction) => {
    for (const { collection, previous, next } of transaction.getChanges()) {
      if (
        collection === walks &&
        previous?.trackBlobId &&
        previous.trackBlobId !== next?.trackBlobId
      ) {
        transaction.remove(trackPaces, previous.trackBlobId);
      }
    }
  });
}
