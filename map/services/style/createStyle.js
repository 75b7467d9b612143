import { SHADING_FILE_NAME, VECTOR_FILE_NAME } from '../packManifest';
import { GROUND_LAYERS } from './groundLayers';
import { LABEL_LAYERS } from './labelLayers';
import { createOverviewLabelLayers, OVERVIEW_LAYERS } from './overviewLayers';
import { mapColors } from './palette';
import { WAY_LAYERS } from './wayLayers';

/** Bottom to top. An overlay is inserted just below the hidden anchor layer of its level. */
export const OVERLAY_LEVELS = ['areas', 'lines', 'hills', 'pins', 'position'];
export const getAnchorId = (level) => `anchor/${level}`;

const createAnchor = (level) => ({
  id: getAnchorId(level),
  type: 'background',
  layout: { visibility: 'none' },
});

function listSources({ id, url }) {
  return [
    [`${id}/vector`, { type: 'vector', url: `pmtiles://${url}/${VECTOR_FILE_NAME}` }],
    [`${id}/raster`, { type: 'raster', url: `pmtiles://${url}/${SHADING_FILE_NAME}` }],
  ];
}

function bindLayers(layers, tileSets) {
  return tileSets.flatMap(({ id }) =>
    layers.map((layer) => ({
      ...layer,
      id: `${id}/${layer.id}`,
      source: `${id}/${layer.type === 'raster' ? 'raster' : 'vector'}`,
    })),
  );
}

/** The MapLibre style. `overviewUrl` and each pack's `url` name a directory on the device. */
export function createStyle({ overviewUrl, packs }) {
  const overview = { id: 'overview', url: overviewUrl };
  const [areasAnchor, linesAnchor, ...topAnchors] = OVERLAY_LEVELS.map(createAnchor);
  return {
    version: 8,
    glyphs: `${overviewUrl}/{fontstack}-{range}.pbf`,
    sprite: `${overviewUrl}/sprite`,
    transition: { duration: 0 },
    sources: Object.fromEntries([overview, ...packs].flatMap(listSources)),
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': mapColors.water } },
      ...bindLayers(OVERVIEW_LAYERS, [overview]),
      ...bindLayers(GROUND_LAYERS, packs),
      areasAnchor,
      ...bindLayers(WAY_LAYERS, packs),
      linesAnchor,
      ...bindLayers(createOverviewLabelLayers(packs.flatMap(({ coverage }) => coverage)), [
        overview,
      ]),
      ...LABEL_LAYERS.flatMap((layer) => bindLayers([layer], packs)),
      ...topAnchors,
    ],
  };
}
