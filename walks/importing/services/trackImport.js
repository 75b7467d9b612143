import { removeDuplicates, splitIntoChunks } from '../../../common/arrays';
import { createTimeSlicer } from '../../../common/async';
import { createStorageError } from '../../../common/errors';
import { ascents } from '../../../hills/services/collections';
import { excludedTracks } from '../../ghosts/services/collections';
import { matchNewTrack } from '../../ghosts/services/matchedEfforts';
import { walks } from '../../services/collections';
import { decodeTrack, encodeTrackAsync } from '../../services/trackCodec';
import {
  findSameWalk,
  isFullerTrack,
  planMerge,
  saveTrackedWalks,
} from '../../services/trackedWalks';
import { readCandidates } from './readCandidates';

// Tracks wait here for the review, so that memory does not grow with the size of an archive.
const STAGING_DIRECTORY = 'trackImports';
const WALKS_PER_TRANSACTION = 20;

/** Without `importId`, clears every import, such as one that a kill left behind. */
export const clearStagedTracks = (files, importId) =>
  files.remove(importId ? `${STAGING_DIRECTORY}/${importId}` : STAGING_DIRECTORY);

/** Two files of one walk become the fuller track, with the tops of both. */
function mergeCandidates(first, second) {
  const [kept, other] = isFullerTrack(second, first) ? [second, first] : [first, second];
  const summitsByHillId = new Map(
    [...other.summits, ...kept.summits].map((summit) => [summit.hillId, summit]),
  );
  return {
    ...kept,
    name: kept.name || other.name,
    summits: [...summitsByHillId.values()].sort((a, b) => a.reachedAt - b.reachedAt),
    offeredHillIds: removeDuplicates([...kept.offeredHillIds, ...other.offeredHillIds]).filter(
      (hillId) => !summitsByHillId.has(hillId),
    ),
  };
}

/** Leaves out the candidates that would change nothing, and marks those that extend a stored walk. */
function selectNewCandidates(database, candidates) {
  const storedAscentsById = new Map(database.listStored(ascents).map((item) => [item.id, item]));
  return candidates.flatMap((candidate) => {
    const stored = findSameWalk(database.list(walks), candidate);
    if (!stored) {
      return [candidate];
    }
    const { newSummits, offeredHillIds, replacesTrack } = planMerge({
      stored,
      walk: candidate,
      getStoredAscent: (ascentId) => storedAscentsById.get(ascentId),
    });
    const addition = {
      ...candidate,
      summits: newSummits,
      trackSummits: candidate.summits,
      offeredHillIds: candidate.offeredHillIds.filter((hillId) => offeredHillIds.includes(hillId)),
      warning: null,
      extendsStoredWalk: true,
    };
    return newSummits.length > 0 || replacesTrack ? [addition] : [];
  });
}

/**
 * Reads the files and stages their tracks. Nothing is logged until `commitImport`.
 * @returns {Promise<{ candidates: object[], duplicateCount: number, failures: object[] }>}
 */
export async function prepareImport({ database, files, importId, ...readOptions }) {
  const distinctCandidates = [];
  let readCount = 0;

  async function stageCandidate(readCandidate, segments, { timeSlicer }) {
    readCount += 1;
    const stagedPath = `${STAGING_DIRECTORY}/${importId}/${readCount}`;
    const trackBytes = await encodeTrackAsync(segments, { timeSlicer });
    await files.write(stagedPath, trackBytes).catch((error) => {
      throw createStorageError(error);
    });
    const candidate = { ...readCandidate, stagedPath };
    const same = findSameWalk(distinctCandidates, candidate);
    if (same) {
      distinctCandidates[distinctCandidates.indexOf(same)] = mergeCandidates(same, candidate);
    } else {
      distinctCandidates.push(candidate);
    }
  }

  const failures = await readCandidates({ ...readOptions, onCandidate: stageCandidate });
  const candidates = selectNewCandidates(database, distinctCandidates).sort(
    (a, b) => b.startedAt - a.startedAt,
  );
  return { candidates, duplicateCount: readCount - candidates.length, failures };
}

async function saveEntries({ database, progress, entries }) {
  const storedWalks = await saveTrackedWalks({ database, progress, entries });
  for (const [index, { walk: candidate, trackBytes }] of entries.entries()) {
    const walk = storedWalks[index];
    // The walker may log a ride or a planner's invented times, but neither is a time on foot.
    if (candidate.warning === 'not-on-foot') {
      await database.put(excludedTracks, { id: walk.trackBlobId });
    } else if (!candidate.warning) {
      await matchNewTrack({ database, walk, loadSegments: () => decodeTrack(trackBytes) });
    }
  }
  return storedWalks;
}

/** Stores reviewed candidates and resolves to the stored walks. Repeating it adds nothing. */
export async function commitImport({ database, progress, files, candidates, onProgress, signal }) {
  const timeSlicer = createTimeSlicer({ signal });
  const storedWalks = [];
  for (const chunk of splitIntoChunks(candidates, WALKS_PER_TRANSACTION)) {
    onProgress?.({ doneCount: storedWalks.length, totalCount: candidates.length });
    await timeSlicer.yieldToEventLoop();
    const entries = await Promise.all(
      chunk.map(async (walk) => ({ walk, trackBytes: await files.readBytes(walk.stagedPath) })),
    );
    storedWalks.push(...(await saveEntries({ database, progress, entries })));
  }
  return storedWalks;
}
