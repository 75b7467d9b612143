import { getBoundingBox } from '../../common/geo/distance';
import { buildProfile } from '../../common/geo/profile';
import { runInSlices } from '../../common/steps';
import { loadTrack } from './loadTrack';
import { thinSegmentsInSteps } from './thinTrack';
import { createTrackTimeSlicer } from './trackTimeSlicer';
import { measureTrack } from './trackTotals';

/** What the summary and the map draw of a walk's track. */
export async function loadTrackView(runtime, { trackBlobId }) {
  const timeSlicer = createTrackTimeSlicer();
  const segments = await loadTrack(runtime, { trackBlobId });
  const drawnSegments = await runInSlices(thinSegmentsInSteps(segments));
  const totals = await measureTrack(segments, { timeSlicer });
  // The profile is built in one step, so it gets a time slice of its own.
  await timeSlicer.yieldToEventLoop();
  return {
    totals,
    drawnSegments,
    box: getBoundingBox(drawnSegments.flat()),
    profile: buildProfile(drawnSegments, { totalDistanceM: totals.distanceM }),
  };
}
