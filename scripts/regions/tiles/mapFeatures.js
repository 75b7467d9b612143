import { greatest } from 'd3-array';
import { clipPolygon, clipPolyline } from 'lineclip';
import polylabel from 'polylabel';
import { sumBy } from '../../../common/arrays';
import { getHillLabel } from '../../../hills/layers/hillFeatures';
import { findHillsInBox, findNearestHills } from '../../../hills/services/hillTable';
import { isPointInAnyBox } from '../../../map/services/boxes';
import { getMetresPerPixel } from '../../../map/services/mercator';
import { toMapLabel } from '../../../map/services/style/fonts';
import { getAreaM2 } from '../polygonArea';
import { classifyArea, classifyPoint, classifyWay } from './featureRules';

export const MAX_VECTOR_ZOOM = 13;
const MIN_AREA_SIDE_PX = 3;
const MIN_LABELLED_LAKE_SIDE_PX = 10;
const LABEL_PRECISION_DEGREES = 1e-4;
const SAME_SUMMIT_RADIUS_M = 250;
const UNLISTED_SUMMIT_RANK = 100_000;

export function createTileFeature({ layer, minZoom, name, ...properties }, type, coordinates) {
  const label = name && toMapLabel(name);
  if (label) {
    properties.name = label;
  }
  return { type: 'Feature', properties, geometry: { type, coordinates }, layer, minZoom };
}

/** The zoom from which `polygons` cover a square of `sidePx`. */
function getZoomForSize(polygons, sidePx) {
  const sideAtZoomZeroPx =
    Math.sqrt(sumBy(polygons, getAreaM2)) / getMetresPerPixel(polygons[0][0][0][1], 0);
  return Math.min(MAX_VECTOR_ZOOM, Math.ceil(Math.log2(sidePx / sideAtZoomZeroPx)));
}

function createWayFeature({ tags, coordinates }, bbox) {
  const rule = classifyWay(tags);
  const lines = rule ? clipPolyline(coordinates, bbox) : [];
  if (lines.length === 0) {
    return [];
  }
  const name = rule.layer === 'roads' && /^[MABNR]\d/.test(tags.ref) ? tags.ref : tags.name;
  return createTileFeature({ ...rule, name }, 'MultiLineString', lines);
}

function createAreaFeature({ tags, polygons }, bbox) {
  const rule = classifyArea(tags);
  if (!rule) {
    return [];
  }
  const clipRings = (rings) =>
    rings
      .map((ring) => clipPolygon(ring.slice(1), bbox))
      .filter((ring) => ring.length > 2)
      .map((ring) => [...ring, ring[0]]);
  const clipped = polygons.map(clipRings).filter((rings) => rings.length > 0);
  const minZoom = Math.max(rule.minZoom, getZoomForSize(polygons, MIN_AREA_SIDE_PX));
  return clipped.length > 0 ? createTileFeature({ ...rule, minZoom }, 'MultiPolygon', clipped) : [];
}

function classifyAreaLabel({ tags, polygons }) {
  if (classifyArea(tags)?.layer === 'water' && !tags.waterway && tags.water !== 'river') {
    const minZoom = getZoomForSize(polygons, MIN_LABELLED_LAKE_SIDE_PX);
    return { layer: 'places', kind: 'lake', minZoom: Math.max(9, minZoom) };
  }
  return classifyPoint(tags);
}

function toAreaLabel(area) {
  const rule = classifyAreaLabel(area);
  if (!rule) {
    return [];
  }
  const [lon, lat] = polylabel(greatest(area.polygons, getAreaM2), LABEL_PRECISION_DEGREES);
  return { ...rule, name: area.tags.name, rank: rule.minZoom, lat, lon };
}

function toNodeLabel({ tags, lat, lon }) {
  const rule = classifyPoint(tags);
  if (rule?.layer !== 'summits') {
    return rule ? { ...rule, name: tags.name, rank: rule.minZoom, lat, lon } : [];
  }
  const isListed =
    findNearestHills({ lat, lon }, { maxDistanceM: SAME_SUMMIT_RADIUS_M }).length > 0;
  const heightM = Math.round(parseFloat(tags.ele)) || null;
  return isListed
    ? []
    : { ...rule, name: tags.name, heightM, rank: UNLISTED_SUMMIT_RANK, lat, lon };
}

function toSummitLabel(hill) {
  const { lat, lon, rank, dropM } = hill;
  return {
    layer: 'summits',
    minZoom: MAX_VECTOR_ZOOM - [30, 150, 400].filter((minDropM) => dropM >= minDropM).length,
    name: getHillLabel(hill),
    heightM: Math.round(hill.heightM),
    rank,
    lat,
    lon,
  };
}

/** The points that the map names or marks with a symbol. */
export function listLabels(source, bbox) {
  return [
    ...source.nodes.flatMap(toNodeLabel),
    ...source.areas.flatMap(toAreaLabel),
    ...findHillsInBox(bbox).map(toSummitLabel),
  ].filter(
    (label) =>
      (label.name || label.layer === 'amenities') && isPointInAnyBox(label, source.coverage),
  );
}

export function createMapFeatures({ source, labels, bbox }) {
  return [
    ...source.areas.flatMap((area) => createAreaFeature(area, bbox)),
    ...source.ways.flatMap((way) => createWayFeature(way, bbox)),
    ...labels.map(({ lat, lon, ...rule }) => createTileFeature(rule, 'Point', [lon, lat])),
  ];
}
