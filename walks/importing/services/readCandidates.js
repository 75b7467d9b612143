import CRC32 from 'crc-32';
import { CancelledError } from '../../../common/async';
import { UserFacingError } from '../../../common/errors';
import { truncateText } from '../../../common/format/text';
import { readTrackFile } from '../../../common/trackFiles/readTrackFile';
import { MAX_NOTES_LENGTH } from '../../../hills/services/collections';
import { analyseCleanTrack } from '../../services/analyseTrack';
import { cleanTrack } from '../../services/cleanTrack';
import { MAX_WALK_NAME_LENGTH } from '../../services/collections';
import { applyLogEntry, parseLogKeywords } from '../../services/logKeywords';
import { createTrackTimeSlicer } from '../../services/trackTimeSlicer';
import { listTrackSources } from './importSources';
import { findImportWarning } from './importWarnings';
import { splitIntoOutings } from './outings';

/**
 * A TrackedWalk that awaits the walker's review.
 * @typedef {import('../../services/trackedWalks').TrackedWalk} Candidate
 * @property {string} fileName
 * @property {?string} warning see findImportWarning
 */

// Auto-generated track names are dropped, so that the walk is titled by its hills.
const DEVICE_NAME_PATTERN =
  /^((current )?track|active log|(new )?route|untitled( path)?)?[\d\s:./#_+TZ-]*$/i;

// Computed from the track, so that the same file imported on two phones syncs to one walk.
const getImportedWalkId = ({ startedAt, outline }) =>
  `track.${startedAt ?? 'untimed'}.${(CRC32.str(outline) >>> 0).toString(16)}`;

function describeSource({ name: fileName, labels }, trackFile) {
  const name = (labels?.name || trackFile.name).replace(/\s+/g, ' ');
  return {
    fileName,
    source: 'import',
    name: DEVICE_NAME_PATTERN.test(name) ? '' : truncateText(name, MAX_WALK_NAME_LENGTH),
    notes: truncateText(trackFile.notes, MAX_NOTES_LENGTH),
    sport: `${labels?.sport ?? ''} ${trackFile.sport}`,
  };
}

async function analyseExportedWalk(cleanSegments, logEntry, options) {
  const { segments, summary } = await analyseCleanTrack(cleanSegments, {
    ...options,
    isSeaLevel: true,
  });
  return { segments, summary: applyLogEntry(summary, logEntry), warning: null };
}

async function analyseOutings(cleanSegments, sport, options) {
  const analyses = [];
  for (const outing of splitIntoOutings(cleanSegments)) {
    const analysis = await analyseCleanTrack(outing, options);
    const warning = await findImportWarning({ ...analysis, sport }, options);
    analyses.push({ ...analysis, warning });
  }
  return analyses;
}

async function analyseSource(source, options) {
  const trackFile = await readTrackFile(source, options);
  const cleanSegments = await cleanTrack(trackFile.segments, options);
  if (cleanSegments.length === 0) {
    throw new UserFacingError('This file has too few GPS points to make a track.');
  }
  const { sport, ...description } = describeSource(source, trackFile);
  const logEntry = parseLogKeywords(trackFile.keywords);
  const analyses = logEntry
    ? [await analyseExportedWalk(cleanSegments, logEntry, options)]
    : await analyseOutings(cleanSegments, sport, options);
  return analyses.map(({ segments, summary, warning }) => ({
    candidate: { ...description, ...summary, id: getImportedWalkId(summary), warning },
    segments,
  }));
}

/**
 * Reads picked files and archives one track at a time, and awaits
 * `onCandidate(candidate, segments, { timeSlicer })` for each walk. A bad file stops no other.
 * @returns {Promise<{ fileName: string, reason: string }[]>} the files that were refused
 */
export async function readCandidates({ pickedFiles, onCandidate, onProgress, onError, signal }) {
  const timeSlicer = createTrackTimeSlicer({ signal });
  const failures = [];

  function recordFailure(file, error) {
    if (error instanceof CancelledError) {
      throw error;
    }
    onError?.(error);
    const isExplained = error instanceof UserFacingError;
    failures.push({
      fileName: file.name,
      reason: isExplained ? error.message : 'This file could not be read.',
    });
    return [];
  }

  const sourceLists = [];
  for (const file of pickedFiles) {
    sourceLists.push(
      await listTrackSources(file, { timeSlicer }).catch((error) => recordFailure(file, error)),
    );
  }
  const sources = sourceLists.flat();
  for (const [index, source] of sources.entries()) {
    onProgress?.({ doneCount: index, totalCount: sources.length });
    if (signal?.aborted || timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
    const results = await analyseSource(source, { timeSlicer }).catch((error) =>
      recordFailure(source, error),
    );
    for (const { candidate, segments } of results) {
      await onCandidate(candidate, segments, { timeSlicer });
    }
  }
  return failures;
}
