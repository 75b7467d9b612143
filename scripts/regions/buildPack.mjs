import CRC32 from 'crc-32';
import { sumBy } from '../../common/arrays';
import { encodeText } from '../../common/format/bytes';
import { doBoxesIntersect, mergeBoxes } from '../../map/services/boxes';
import {
  PACK_FORMAT_VERSION,
  PLACES_FILE_NAME,
  SHADING_FILE_NAME,
  VECTOR_FILE_NAME,
} from '../../map/services/packManifest';
import { encodePlaces } from '../../map/services/places';
import { PACK_MIN_ZOOM } from '../../map/services/style/zooms';
import { hashContents } from './hashContents.mjs';
import { buildRoutingFiles } from './routing/index.mjs';
import { generaliseLayers } from './tiles/generalise';
import { createGridFeatures } from './tiles/gridFeatures';
import { createMapFeatures, listLabels, MAX_VECTOR_ZOOM } from './tiles/mapFeatures';
import { buildReliefLayers } from './tiles/reliefLayers';
import { buildShadingArchive } from './tiles/shadingArchive';
import { getTileBox, listTiles } from './tiles/tileGrid';
import { buildVectorArchive, createFeatureIndex } from './tiles/vectorArchive';

const MAX_SHADING_ZOOM = 11;

function listCoveredTiles({ coverage }, maxZoom) {
  return listTiles(mergeBoxes(coverage), PACK_MIN_ZOOM, maxZoom).filter((tile) =>
    coverage.some((box) => doBoxesIntersect(box, getTileBox(tile))),
  );
}

function buildVectorFile({ source, labels, bbox, onProgress }) {
  const getFeatureLayers = createFeatureIndex(
    [
      ...createMapFeatures({ source, labels, bbox }),
      ...createGridFeatures({ coverage: source.coverage, bbox }),
    ],
    { maxZoom: MAX_VECTOR_ZOOM, tolerance: 2 },
  );
  function getLayers(tile) {
    const layers = getFeatureLayers(tile);
    // Only the top zoom is magnified far enough to show fine detail.
    const isTopZoom = tile.zoom === MAX_VECTOR_ZOOM;
    return {
      ...buildReliefLayers({ tile, source }),
      ...(isTopZoom ? layers : generaliseLayers(layers)),
    };
  }
  return buildVectorArchive({
    tiles: listCoveredTiles(source, MAX_VECTOR_ZOOM),
    bbox,
    getLayers,
    onProgress: (fraction) => onProgress('Drawing tiles', fraction),
  });
}

function buildMapFiles({ source, bbox, onProgress }) {
  const labels = listLabels(source, bbox);
  return {
    [VECTOR_FILE_NAME]: buildVectorFile({ source, labels, bbox, onProgress }),
    [SHADING_FILE_NAME]: buildShadingArchive({
      tiles: listCoveredTiles(source, MAX_SHADING_ZOOM),
      bbox,
      source,
      blurRadius: 0.2,
      // Coarser samples flatten slopes.
      getExaggeration: (zoom) => 1.15 * 1.3 ** (MAX_SHADING_ZOOM - zoom),
      onProgress: (fraction) => onProgress('Shading hills', fraction),
    }),
    [PLACES_FILE_NAME]: encodeText(
      encodePlaces(labels.filter(({ name, layer }) => name && layer !== 'summits')),
    ),
  };
}

/** @returns {Promise<{ manifest: object, contentsByName: Object<string, Uint8Array> }>} */
export async function buildPack({ region, source, onProgress = () => {} }) {
  const bbox = mergeBoxes(source.coverage);
  const mapFiles = buildMapFiles({ source, bbox, onProgress });
  onProgress('Building the path graph');
  const routingFiles = await buildRoutingFiles({ region: { ...region, bbox }, source });
  const contentsByName = { ...mapFiles, ...routingFiles };
  const files = Object.entries(contentsByName).map(([name, bytes]) => ({
    name,
    sizeBytes: bytes.length,
    crc32: CRC32.buf(bytes),
  }));
  const manifest = {
    formatVersion: PACK_FORMAT_VERSION,
    ...region,
    version: hashContents(Object.values(contentsByName)),
    builtAt: Date.now(),
    bbox,
    coverage: source.coverage,
    sourceDate: source.sourceDate,
    credits: source.credits,
    hasPathGrades: source.hasPathGrades,
    isInvented: source.isInvented ?? false,
    sizeBytes: sumBy(files, (file) => file.sizeBytes),
    files,
  };
  return { manifest, contentsByName };
}
