import { createAscentFilter } from '../../common/geo/ascent';
import { getDistanceM } from '../../common/geo/distance';

const HEIGHT_ERROR_M = 10;
const MAX_WALKABLE_GRADIENT = 0.8;
const MAX_GLITCH_LENGTH_M = 300;
const MAX_GLITCH_POINT_COUNT = 15;
const RECOVERY_RATIO = 0.3;

/**
 * The ascent filter, without altimeter glitches. Heights after a change too steep to walk are held:
 * they are dropped if the height soon returns, and counted if it does not.
 */
export function createClimbTotals() {
  const filter = createAscentFilter();
  let lastPoint = null;
  let heldPoints = [];
  let excursionM = 0;

  function acceptPoints(points) {
    points.forEach((point) => filter.addHeight(point.eleM));
    lastPoint = points[points.length - 1];
    heldPoints = [];
    excursionM = 0;
  }

  function addPoint(point) {
    const changeM = point.eleM - (lastPoint ?? point).eleM;
    const distanceM = getDistanceM(lastPoint ?? point, point);
    const isWalkable = Math.abs(changeM) <= HEIGHT_ERROR_M + distanceM * MAX_WALKABLE_GRADIENT;
    if (distanceM > MAX_GLITCH_LENGTH_M || heldPoints.length === MAX_GLITCH_POINT_COUNT) {
      acceptPoints([...heldPoints, point]);
    } else if (isWalkable && (excursionM === 0 || changeM / excursionM < RECOVERY_RATIO)) {
      acceptPoints([point]);
    } else {
      heldPoints.push(point);
      excursionM = Math.abs(changeM) > Math.abs(excursionM) ? changeM : excursionM;
    }
  }

  return {
    addPoint,
    getTotals: filter.getTotals,
    endSegment() {
      acceptPoints(heldPoints);
      lastPoint = null;
      filter.startSegment();
    },
  };
}
