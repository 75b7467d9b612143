import { sumBy } from '../../common/arrays';
import { getGeoidHeightM } from '../../common/geo/geoid';
import { visitPoints } from './forEachPoint';
import { SUMMIT_HEIGHT_TOLERANCE_M, SUMMIT_RADIUS_M } from './summitDetector';
import { quantisePoint } from './trackCodec';

// How steeply the ground is assumed to fall away from a top that the track only passes.
const MAX_FLANK_GRADIENT = 0.4;
const CLOSE_PASS_WEIGHT = 3;

function scorePass({ hill, distanceM, eleM }, datumOffsetM) {
  const aboveTopM = eleM - datumOffsetM - hill.heightM;
  const isFit =
    aboveTopM <= SUMMIT_HEIGHT_TOLERANCE_M &&
    aboveTopM >= -SUMMIT_HEIGHT_TOLERANCE_M - distanceM * MAX_FLANK_GRADIENT;
  return Number(isFit) * (distanceM <= SUMMIT_RADIUS_M ? CLOSE_PASS_WEIGHT : 1);
}

/** True if the track's heights fit the tops it passes better as ellipsoid heights than as they are. */
export function hasEllipsoidHeights(passes) {
  const passesWithHeight = passes.filter((pass) => pass.eleM !== null);
  return (
    sumBy(passesWithHeight, (pass) => scorePass(pass, getGeoidHeightM(pass.hill))) >
    sumBy(passesWithHeight, (pass) => scorePass(pass, 0))
  );
}

/** The geoid changes by about a metre in a day's walk, so one value serves a whole segment. */
export async function convertToSeaLevel(segments, { timeSlicer }) {
  const convertedSegments = [];
  for (const points of segments) {
    const geoidHeightM = getGeoidHeightM(points[points.length >> 1]);
    const convertPoint = (point) =>
      point.eleM === null ? point : quantisePoint({ ...point, eleM: point.eleM - geoidHeightM });
    const convertedPoints = [];
    await visitPoints(points, (point) => convertedPoints.push(convertPoint(point)), { timeSlicer });
    convertedSegments.push(convertedPoints);
  }
  return convertedSegments;
}
