import { groupBy } from '../../../common/arrays';
import { visitNearestTargets } from '../search/graphSearch';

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
 * @property {Uint16Array} closingCarParks the index of that car park
 */

function addClosingTimes({ size, closingMinutes, closingCarParks }, carParkIndex, visits) {
  for (const last of visits) {
    for (const first of visits) {
      const cell = last.stopIndex * size + first.stopIndex;
      const minutes = last.outwardMinutes + first.returnMinutes;
      if (minutes < closingMinutes[cell]) {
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
    addClosingTimes(matrix, carParkIndex, visits);
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  return matrix;
}
