import { assembleRoute } from '../assembleRoute';
import { reversePoints } from '../routeLine';
import { routeBetweenNodes } from '../search/approach';
import { getCarPark } from '../search/snapping';
import { getLineMinutes } from '../timing';

/** Turns a tour over `stops` into an unsaved route that takes no longer than the tour. */
export function buildLoopRoute(graph, { matrix, stops, tour }) {
  const closingCell = tour.stops.at(-1) * matrix.size + tour.stops[0];
  const waypoints = [
    getCarPark(graph, matrix.closingCarParks[closingCell]),
    ...tour.stops.map((stop) => stops[stop]),
  ];
  const getLine = (from, to) => routeBetweenNodes(graph, [from], to).points;
  const legs = waypoints.map((from, index) => getLine(from, waypoints[index + 1] ?? waypoints[0]));
  // The matrix timed the first leg as the descent to the car park, walked backwards.
  const reversedDescent = reversePoints(getLine(waypoints[1], waypoints[0]));
  if (getLineMinutes(reversedDescent) < getLineMinutes(legs[0])) {
    legs[0] = reversedDescent;
  }
  return assembleRoute({ type: 'loop', waypoints, legs });
}
