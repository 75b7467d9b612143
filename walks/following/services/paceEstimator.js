import { MINUTE_MS } from '../../../common/format/dates';
import { measureStretch } from './course';

const SAMPLE_LENGTH_M = 100;
// The standard pace counts as this much walking, so the first slope does not set the day's pace.
const PRIOR_MINUTES = 45;
// Short rests recur, so they are part of the pace. Lunch and a night in a tent are not.
const MAX_REST_MINUTES = 10;

/** Estimates the walker's time over the standard time from their matches on the course so far. */
export function createPaceEstimator(course) {
  let actualMinutes = PRIOR_MINUTES;
  let standardMinutes = PRIOR_MINUTES;
  let sampleStart = null;

  function addSample(from, to) {
    const gainM = to.alongM - from.alongM;
    const wasWalked = gainM > 0 && gainM < to.walkedM - from.walkedM + SAMPLE_LENGTH_M;
    // The first sample includes the wait before setting off.
    if (wasWalked && from.walkedM > 0 && !to.followsDetour) {
      const { minutes } = measureStretch(course, from.alongM, to.alongM);
      standardMinutes += minutes;
      actualMinutes += Math.min(Math.abs(to.t - from.t) / MINUTE_MS, minutes + MAX_REST_MINUTES);
    }
  }

  return {
    addMatch(match) {
      sampleStart ??= match;
      if (match.followsDetour || Math.abs(match.alongM - sampleStart.alongM) >= SAMPLE_LENGTH_M) {
        addSample(sampleStart, match);
        sampleStart = match;
      }
    },
    getPaceFactor: () => actualMinutes / standardMinutes,
  };
}
