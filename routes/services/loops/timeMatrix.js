import { groupBy } from '../../../common/arrays';
import { visitNearestTargets } from '../search/graphSearch';
import { yieldIfDue } from '../timeSlicing';

/** Longer than any day, but finite, so that times can be subtracted. */
const UNREACHABLE_MINUTES = 100_000;
// No good loop spends more than this share of the day on one leg, unless car parks are scarce.
const LEG_SHARE_OF_DAY = 0.42;
const REMOTE_LEG_SHARE_OF_DAY = 0.6;
const MIN_CAR_PARK_COUNT = 4;

/**
 * Walking minutes between stops, in square arrays indexed by `from * size + to`.
 * @typedef {object} TimeMatrix
 * @property {number} size
 * @property {Float32Array} hopMinutes
 * @property {Float32Array} closingMinutes down from one stop to a car park and up to another
 * @property {Float32Array} closingCosts those minutes, weighted against hazards
 * @property {Uint16Array} closingCarParks the index of that car park
 */

/** Compares car parks by weighted cost, so that one below a very steep face is not preferred. */
function addClosingTimes(matrix, { carParkIndex, visits, maxMinutes }) {
  const { size, closingCosts, closingMinutes, closingCarParks } = matrix;
  for (const first of visits) {
    const meanWeight = first.outwardMinutes > 0 ? first.outwardCost / first.outwardMinutes : 1;
    for (const last of visits) {
      const cell = last.stopIndex * size + first.stopIndex;
      const cost = last.outwardCost + first.returnMinutes * meanWeight;
      const minutes = last.outwardMinutes + first.returnMinutes;
      if (minutes <= maxMinutes && cost < closingCosts[cell]) {
        closingCosts[cell] = cost;
        closingMinutes[cell] = minutes;
        closingCarParks[cell] = carParkIndex;
      }
    }
  }
}

/** @returns {Promise<TimeMatrix>} */
export async function buildTimeMatrix(graph, { stops, maxMinutes, timeSlicer, onProgress }) {
  const size = stops.length;
  const matrix = {
    size,
    hopMinutes: new Float32Array(size * size).fill(UNREACHABLE_MINUTES),
    closingMinutes: new Float32Array(size * size).fill(UNREACHABLE_MINUTES),
    closingCosts: new Float32Array(size * size).fill(Infinity),
    closingCarParks: new Uint16Array(size * size),
  };
  const stopsByNode = groupBy(stops.keys(), (index) => stops[index].node);
  const carParksByNode = new Map(Array.from(graph.carParkNodes, (node, index) => [node, index]));
  const isTarget = new Uint8Array(graph.nodeLats.length);
  for (const node of [...stopsByNode.keys(), ...carParksByNode.keys()]) {
    isTarget[node] = 1;
  }
  const carParkVisits = [];

  function searchFromStop(stopIndex) {
    let carParkCount = 0;
    function visitTarget(node, times) {
      stopsByNode.get(node)?.forEach((other) => {
        matrix.hopMinutes[stopIndex * size + other] = times.outwardMinutes;
      });
      if (carParksByNode.has(node)) {
        carParkCount += 1;
        carParkVisits.push({ carParkIndex: carParksByNode.get(node), stopIndex, ...times });
      }
      const share = carParkCount < MIN_CAR_PARK_COUNT ? REMOTE_LEG_SHARE_OF_DAY : LEG_SHARE_OF_DAY;
      return times.outwardMinutes <= maxMinutes * share;
    }
    visitNearestTargets(graph, { startNode: stops[stopIndex].node, isTarget, visitTarget });
  }

  for (const stopIndex of stops.keys()) {
    searchFromStop(stopIndex);
    if (timeSlicer.isYieldDue()) {
      onProgress?.(stopIndex / size);
      await timeSlicer.yieldToEventLoop();
    }
  }
  for (const [carParkIndex, visits] of groupBy(carParkVisits, (visit) => visit.carParkIndex)) {
    addClosingTimes(matrix, { carParkIndex, visits, maxMinutes });
    await yieldIfDue(timeSlicer);
  }
  return matrix;
}
