import GeoJSONVT from 'geojson-vt';
import { TileType } from 'pmtiles';
import vtPbf from 'vt-pbf';
import { groupBy } from '../../../common/arrays';
import { createFeatureCollection } from '../../../map/services/geoJson';
import { encodeArchive } from './archive';

export const GEOMETRY_TYPES = { line: 2, polygon: 3 };

/**
 * Indexes GeoJSON features that carry a `layer` name and a `minZoom`.
 * Returns `getLayers(tile)`, which gives each layer's features in tile coordinates.
 */
export function createFeatureIndex(features, { maxZoom, tolerance = 3 }) {
  const groups = groupBy(features, ({ layer, minZoom }) => `${layer}/${minZoom}`);
  const indexes = [...groups.values()].map((group) => ({
    layer: group[0].layer,
    minZoom: group[0].minZoom,
    // geojson-vt does not simplify its own top zoom.
    index: new GeoJSONVT(createFeatureCollection(group), { maxZoom: maxZoom + 1, tolerance }),
  }));
  return function getLayers({ zoom, x, y }) {
    const layers = {};
    for (const { layer, index } of indexes.filter(({ minZoom }) => minZoom <= zoom)) {
      layers[layer] = (layers[layer] ?? []).concat(index.getTile(zoom, x, y)?.features ?? []);
    }
    return layers;
  };
}

export function buildVectorArchive({ tiles, bbox, getLayers, onProgress }) {
  const layerNames = new Set();
  const encodedTiles = tiles.map((tile, index) => {
    onProgress?.(index / tiles.length);
    const layers = Object.entries(getLayers(tile))
      .filter(([, features]) => features.length > 0)
      .map(([name, features]) => [name, { features }]);
    layers.forEach(([name]) => layerNames.add(name));
    return { ...tile, bytes: vtPbf.fromGeojsonVt(Object.fromEntries(layers), { version: 2 }) };
  });
  return encodeArchive({
    tiles: encodedTiles.filter(({ bytes }) => bytes.length > 0),
    tileType: TileType.Mvt,
    bbox,
    metadata: { vector_layers: [...layerNames].map((id) => ({ id, fields: {} })) },
  });
}
