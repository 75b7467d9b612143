// Noise is measured as the mean distance of a point from the line between its two neighbours.
import { getDistanceM } from '../../common/geo/distance';
import { interpolateValue } from '../../common/numbers';

const INITIAL_SAMPLE_COUNT = 4;
const MAX_SAMPLE_COUNT = 40;
// One corner or crag must not count as a noisy sensor.
const MAX_DEVIATION_M = 10;
// Over a longer span, a deviation is the shape of the path or of the ground.
const MAX_POSITION_SPAN_MS = 12_000;
const MAX_HEIGHT_SPAN_M = 120;
// Heights closer together than this share their error.
const MIN_HEIGHT_SPACING_M = 15;

function createMovingMean() {
  let meanM = 0;
  let sampleCount = INITIAL_SAMPLE_COUNT;
  return {
    addSample(deviationM) {
      sampleCount = Math.min(sampleCount + 1, MAX_SAMPLE_COUNT);
      meanM += (Math.min(deviationM, MAX_DEVIATION_M) - meanM) / sampleCount;
    },
    getMeanM: () => meanM,
  };
}

export function createPositionNoiseMeter() {
  const mean = createMovingMean();
  return {
    getNoiseM: mean.getMeanM,
    /** Takes three consecutive fixes. */
    addFixes(first, middle, last) {
      const isTimed = first?.t && middle.t && last.t;
      if (isTimed && last.t - first.t <= MAX_POSITION_SPAN_MS) {
        const fraction = (middle.t - first.t) / (last.t - first.t || 1);
        const lat = interpolateValue(first.lat, last.lat, fraction);
        const lon = interpolateValue(first.lon, last.lon, fraction);
        mean.addSample(getDistanceM(middle, { lat, lon }));
      }
    },
  };
}

export function createHeightNoiseMeter() {
  const mean = createMovingMean();
  let first = null;
  let middle = null;
  let firstSpacingM = Infinity;
  return {
    getNoiseM: mean.getMeanM,
    addPoint(last) {
      const spacingM = middle ? getDistanceM(middle, last) : Infinity;
      if (spacingM < MIN_HEIGHT_SPACING_M) {
        return;
      }
      const spanM = firstSpacingM + spacingM;
      if (spanM <= MAX_HEIGHT_SPAN_M) {
        const expectedM = interpolateValue(first.eleM, last.eleM, firstSpacingM / spanM);
        mean.addSample(Math.abs(middle.eleM - expectedM));
      }
      first = middle;
      middle = last;
      firstSpacingM = spacingM;
    },
  };
}
