import { toLonLat } from '../../common/geo/distance';

export function createFeature(type, coordinates, properties = {}) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export const createPointFeature = (point, properties) =>
  createFeature('Point', toLonLat(point), properties);

export const createLineFeature = (points, properties) =>
  createFeature('LineString', points.map(toLonLat), properties);

export const createFeatureCollection = (features) => ({ type: 'FeatureCollection', features });
