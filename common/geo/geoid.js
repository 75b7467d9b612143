import { clampValue, interpolateValue } from '../numbers';

const SOUTH_LAT = 49;
const WEST_LON = -11;
const GRID_MARGIN_DEG = 4;

// The EGM96 geoid (NGA and NASA, public domain) at whole degrees, south to north and west to east.
const GEOID_HEIGHTS_M = [
  [58.2, 57.6, 56.0, 55.0, 53.9, 52.8, 51.7, 50.8, 50.4, 49.1, 48.3, 47.0, 45.5, 44.6],
  [59.1, 58.4, 57.6, 56.1, 54.9, 53.8, 52.9, 52.0, 50.2, 48.1, 46.2, 45.0, 45.0, 44.9],
  [59.5, 59.0, 57.8, 56.1, 54.8, 54.5, 54.0, 52.9, 50.6, 48.1, 46.1, 45.3, 44.9, 44.4],
  [59.4, 58.4, 57.8, 56.5, 55.7, 54.5, 54.0, 53.9, 51.9, 49.2, 47.8, 46.3, 45.4, 44.5],
  [60.0, 58.6, 57.5, 56.9, 55.9, 55.8, 54.6, 54.6, 52.8, 50.8, 48.5, 46.4, 45.0, 44.1],
  [59.4, 58.8, 58.2, 57.5, 56.9, 56.3, 55.3, 53.9, 52.6, 51.2, 48.1, 45.8, 44.0, 42.7],
  [56.1, 57.9, 58.4, 57.6, 57.2, 55.8, 55.1, 54.4, 53.0, 50.9, 48.3, 46.2, 44.4, 43.0],
  [55.8, 56.8, 57.8, 58.1, 57.1, 55.8, 55.0, 54.0, 52.2, 50.0, 48.1, 46.7, 45.3, 44.6],
  [55.9, 55.8, 57.7, 58.1, 57.0, 55.6, 54.9, 53.7, 52.3, 50.1, 48.5, 47.3, 46.4, 45.5],
  [55.6, 55.7, 58.1, 57.3, 57.1, 55.9, 55.2, 52.8, 50.3, 49.0, 48.6, 47.8, 47.1, 45.8],
  [55.4, 56.2, 55.3, 55.4, 56.5, 55.9, 54.5, 53.6, 52.5, 50.5, 48.5, 46.9, 46.7, 46.0],
  [56.6, 55.5, 55.6, 55.6, 55.4, 55.4, 54.2, 53.7, 52.9, 51.0, 49.2, 48.2, 47.4, 46.8],
  [58.8, 58.2, 58.1, 56.9, 56.6, 55.4, 53.2, 51.7, 50.7, 51.0, 50.6, 49.5, 47.7, 47.0],
];

const isNearGrid = (values, position) =>
  position >= -GRID_MARGIN_DEG && position <= values.length - 1 + GRID_MARGIN_DEG;

function interpolateItems(items, position, getValue) {
  const clampedPosition = clampValue(position, 0, items.length - 1);
  const lowerValue = getValue(items[Math.floor(clampedPosition)]);
  const upperValue = getValue(items[Math.ceil(clampedPosition)]);
  return interpolateValue(lowerValue, upperValue, clampedPosition % 1);
}

/** Subtract this from an ellipsoid height for sea level. It is 0 far from Britain and Ireland. */
export function getGeoidHeightM({ lat, lon }) {
  const row = lat - SOUTH_LAT;
  const column = lon - WEST_LON;
  if (!isNearGrid(GEOID_HEIGHTS_M, row) || !isNearGrid(GEOID_HEIGHTS_M[0], column)) {
    return 0;
  }
  return interpolateItems(GEOID_HEIGHTS_M, row, (heightsM) =>
    interpolateItems(heightsM, column, Number),
  );
}
