import { getRuler } from '../../common/geo/distance';

/** `polygon` is GeoJSON rings of `[lon, lat]`. */
export const getAreaM2 = (polygon) => getRuler(polygon[0][0][1]).area(polygon);
