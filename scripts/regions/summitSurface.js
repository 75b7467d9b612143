import KDBush from 'kdbush';
import { getRuler } from '../../common/geo/distance';

/**
 * Estimates terrain from summit heights alone, and returns `getHeightM(lat, lon)`. Each hill is a
 * cone of the given `gradient`, with its tip rounded over `tipRadiusM`.
 */
export function createSummitSurface({ hills, gradient, tipRadiusM, floorHeightM }) {
  const index = new KDBush(hills.length);
  hills.forEach(({ lat, lon }) => index.add(lon, lat));
  index.finish();
  const maxHeightM = hills.reduce((max, hill) => Math.max(max, hill.heightM), 0);
  const searchRadiusM = maxHeightM / gradient + tipRadiusM;

  return function getHeightM(lat, lon) {
    const ruler = getRuler(lat);
    const position = [lon, lat];
    let heightM = floorHeightM;
    for (const hillIndex of index.range(...ruler.bufferPoint(position, searchRadiusM))) {
      const hill = hills[hillIndex];
      if (hill.heightM > heightM) {
        const distanceM = ruler.distance(position, [hill.lon, hill.lat]);
        const fallM = gradient * (Math.sqrt(distanceM ** 2 + tipRadiusM ** 2) - tipRadiusM);
        heightM = Math.max(heightM, hill.heightM - fallM);
      }
    }
    return heightM;
  };
}
