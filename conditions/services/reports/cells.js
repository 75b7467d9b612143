import { offsetPoint } from '../../../common/geo/distance';

// A cell is 1/4° of latitude by 1/2° of longitude, about 30 km square. firestore.rules repeats this.
const ROW_STRIDE = 1000;
const getRow = (lat) => Math.floor(lat * 4);
const getColumn = (lon) => Math.floor(lon * 2) + 360;

export const getCell = ({ lat, lon }) => getRow(lat) * ROW_STRIDE + getColumn(lon);

/** Every cell within `radiusM` of any of the points, ascending. */
export function listCellsNear(points, radiusM) {
  if (points.length === 0) {
    return [];
  }
  // A degree of longitude is shortest at the northernmost point, so its margin covers the others.
  const maxLat = points.reduce((max, point) => Math.max(max, point.lat), -Infinity);
  const corner = offsetPoint({ lat: maxLat, lon: 0 }, { eastM: radiusM, northM: radiusM });
  const [latMargin, lonMargin] = [corner.lat - maxLat, corner.lon];

  const cells = new Set();
  for (const { lat, lon } of points) {
    const lastRow = getRow(lat + latMargin);
    const lastColumn = getColumn(lon + lonMargin);
    for (let row = getRow(lat - latMargin); row <= lastRow; row += 1) {
      for (let column = getColumn(lon - lonMargin); column <= lastColumn; column += 1) {
        cells.add(row * ROW_STRIDE + column);
      }
    }
  }
  return [...cells].sort((a, b) => a - b);
}
