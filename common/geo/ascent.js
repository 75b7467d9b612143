export const DEFAULT_THRESHOLD_M = 8;

/**
 * Totals ascent and descent with hysteresis: a reversal smaller than `thresholdM` is noise, and a
 * larger one counts in full from its turning point.
 */
export function createAscentFilter({ thresholdM = DEFAULT_THRESHOLD_M } = {}) {
  let ascentM = 0;
  let descentM = 0;
  let direction = 0;
  let lowM = Infinity;
  let highM = -Infinity;

  function continueFrom(heightM, newDirection) {
    direction = newDirection;
    lowM = heightM;
    highM = heightM;
  }

  return {
    addHeight(heightM) {
      if (heightM - lowM >= (direction > 0 ? 0 : thresholdM)) {
        ascentM += heightM - lowM;
        continueFrom(heightM, 1);
      } else if (highM - heightM >= (direction < 0 ? 0 : thresholdM)) {
        descentM += highM - heightM;
        continueFrom(heightM, -1);
      } else if (direction === 0) {
        lowM = Math.min(lowM, heightM);
        highM = Math.max(highM, heightM);
      }
    },
    setThreshold(newThresholdM) {
      thresholdM = newThresholdM;
    },
    /** The step from the last height to the next one adds nothing. */
    startSegment() {
      direction = 0;
      lowM = Infinity;
      highM = -Infinity;
    },
    getTotals: () => ({ ascentM, descentM }),
  };
}
