/**
 * A day loop over stops of a TimeMatrix. Its car park is whichever best joins its two ends.
 * @typedef {{ stops: number[], minutes: number }} Tour
 */

/** @returns {Tour} */
export function createTour({ size, hopMinutes, closingMinutes }, stops) {
  let minutes = stops.length > 0 ? closingMinutes[stops[stops.length - 1] * size + stops[0]] : 0;
  for (let index = 1; index < stops.length; index += 1) {
    minutes += hopMinutes[stops[index - 1] * size + stops[index]];
  }
  return { stops, minutes };
}

/** Where `stop` adds the least time to a tour that has at least one stop. */
export function findCheapestInsertion({ size, hopMinutes, closingMinutes }, { stops }, stop) {
  const first = stops[0];
  const lastRow = stops[stops.length - 1] * size;
  const stopRow = stop * size;
  const closing = closingMinutes[lastRow + first];
  const atStart = hopMinutes[stopRow + first] + closingMinutes[lastRow + stop] - closing;
  const atEnd = hopMinutes[lastRow + stop] + closingMinutes[stopRow + first] - closing;
  let index = atStart < atEnd ? 0 : stops.length;
  let addedMinutes = atStart < atEnd ? atStart : atEnd;
  for (let position = 1; position < stops.length; position += 1) {
    const previousRow = stops[position - 1] * size;
    const next = stops[position];
    const minutes =
      hopMinutes[previousRow + stop] + hopMinutes[stopRow + next] - hopMinutes[previousRow + next];
    if (minutes < addedMinutes) {
      addedMinutes = minutes;
      index = position;
    }
  }
  return { stop, index, addedMinutes };
}

export function applyInsertion(tour, { stop, index, addedMinutes }) {
  const stops = tour.stops.slice();
  stops.splice(index, 0, stop);
  return { stops, minutes: tour.minutes + addedMinutes };
}

function rotateToBestStart(matrix, stops) {
  const { size, hopMinutes, closingMinutes } = matrix;
  let bestIndex = 0;
  let bestMinutes = Infinity;
  let previous = stops[stops.length - 1];
  for (let index = 0; index < stops.length; index += 1) {
    const cell = previous * size + stops[index];
    if (closingMinutes[cell] - hopMinutes[cell] < bestMinutes) {
      bestMinutes = closingMinutes[cell] - hopMinutes[cell];
      bestIndex = index;
    }
    previous = stops[index];
  }
  return createTour(matrix, stops.slice(bestIndex).concat(stops.slice(0, bestIndex)));
}

/** The same circuit, in its quicker direction and with the car park at its best position. */
export function reorientTour(matrix, { stops }) {
  const forwards = rotateToBestStart(matrix, stops);
  const backwards = rotateToBestStart(matrix, stops.slice().reverse());
  return backwards.minutes < forwards.minutes ? backwards : forwards;
}
