import { sumBy } from '../../common/arrays';
import { getDistanceM } from '../../common/geo/distance';
import { filterInSteps, forEachInSteps, runInSlices } from '../../common/steps';

const GRADIENT_BANDS = [
  { label: 'Over 25% down', maxGradient: -0.25 },
  { label: '12–25% down', maxGradient: -0.12 },
  { label: '4–12% down', maxGradient: -0.04 },
  { label: 'Level', maxGradient: 0.04 },
  { label: '4–12% up', maxGradient: 0.12 },
  { label: '12–25% up', maxGradient: 0.25 },
  { label: 'Over 25% up', maxGradient: Infinity },
];
// A step is longer than GPS drift, and a stretch is long enough for height noise to cancel out.
const MIN_STEP_M = 20;
const MIN_STRETCH_M = 100;
// Slower is a rest, and faster is a vehicle.
const MIN_SPEED_MPS = 0.15;
const MAX_SPEED_MPS = 6;
const MIN_BAND_DISTANCE_M = 300;

const createStretch = () => ({ distanceM: 0, riseM: 0, durationS: 0 });

const hasHeightAndTime = (point) => Number.isFinite(point.eleM) && Number.isFinite(point.t);

function* listMovingStretches(points) {
  const stretches = [];
  let stretch = createStretch();
  let [stepStart] = points;
  yield* forEachInSteps(points, (point) => {
    const distanceM = getDistanceM(stepStart, point);
    if (distanceM < MIN_STEP_M) {
      return;
    }
    const durationS = (point.t - stepStart.t) / 1000;
    if (distanceM / durationS >= MIN_SPEED_MPS && distanceM / durationS <= MAX_SPEED_MPS) {
      stretch.distanceM += distanceM;
      stretch.riseM += point.eleM - stepStart.eleM;
      stretch.durationS += durationS;
    }
    if (stretch.distanceM >= MIN_STRETCH_M) {
      stretches.push(stretch);
      stretch = createStretch();
    }
    stepStart = point;
  });
  return stretches;
}

function* measurePaceInSteps(segments) {
  const stretchLists = [];
  for (const points of segments) {
    const measuredPoints = yield* filterInSteps(points, hasHeightAndTime);
    stretchLists.push(yield* listMovingStretches(measuredPoints));
    yield;
  }
  const distancesM = GRADIENT_BANDS.map(() => 0);
  const durationsS = GRADIENT_BANDS.map(() => 0);
  for (const stretch of stretchLists.flat()) {
    const bandIndex = GRADIENT_BANDS.findIndex(
      (band) => stretch.riseM / stretch.distanceM < band.maxGradient,
    );
    distancesM[bandIndex] += stretch.distanceM;
    durationsS[bandIndex] += stretch.durationS;
  }
  return { distancesM: distancesM.map(Math.round), durationsS: durationsS.map(Math.round) };
}

/** Resolves to the distance walked and the moving time in each gradient band. */
export const measureTrackPace = (segments) => runInSlices(measurePaceInSteps(segments));

/** Combines results of `measureTrackPace`. A band with too little distance is left out. */
export function getPaceByGradient(paces) {
  return GRADIENT_BANDS.map(({ label }, bandIndex) => {
    const distanceM = sumBy(paces, (pace) => pace.distancesM[bandIndex]);
    return {
      label,
      distanceM,
      speedMps: distanceM / sumBy(paces, (pace) => pace.durationsS[bandIndex]),
    };
  }).filter((band) => band.distanceM >= MIN_BAND_DISTANCE_M);
}
