import { cross, range } from 'd3-array';
import { clipPolyline } from 'lineclip';
import { removeDuplicates } from '../../../common/arrays';
import { toLonLat } from '../../../common/geo/distance';
import { formatGridReference, parseGridReference } from '../../../common/geo/gridReference';
import { isPointInAnyBox } from '../../../map/services/boxes';
import { createTileFeature } from './mapFeatures';

// About 450 m each way, so that every kilometre square holds a sample.
const LAT_STEP = 0.004;
const LON_STEP = 0.007;

function createSquareFeatures(squareReference, bbox) {
  const [letters, easting, northing] = squareReference.split(' ');
  const getCoordinates = (eastDigits, northDigits) =>
    toLonLat(parseGridReference(`${letters} ${easting}${eastDigits} ${northing}${northDigits}`));
  const southWest = getCoordinates('000', '000');
  const edges = clipPolyline(
    [getCoordinates('000', '999'), southWest, getCoordinates('999', '000')],
    bbox,
  );
  return [
    createTileFeature({ layer: 'grid', minZoom: 12 }, 'MultiLineString', edges),
    createTileFeature(
      { layer: 'gridLabels', minZoom: 13, name: squareReference },
      'Point',
      southWest,
    ),
  ];
}

/** The kilometre squares of the British or Irish grid, each named at its south-west corner. */
export function createGridFeatures({ coverage, bbox }) {
  const [west, south, east, north] = bbox;
  const samples = cross(range(south, north, LAT_STEP), range(west, east, LON_STEP), (lat, lon) => ({
    lat,
    lon,
  }));
  const references = samples
    .filter((point) => isPointInAnyBox(point, coverage))
    .flatMap((point) => formatGridReference(point, 4) ?? []);
  return removeDuplicates(references).flatMap((reference) => createSquareFeatures(reference, bbox));
}
