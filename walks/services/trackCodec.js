import { unzlibSync, zlibSync } from 'fflate';
import { UserFacingError } from '../../common/errors';
import { decodeText, encodeText } from '../../common/format/bytes';

// A stored track is zlib-compressed JSON. Each segment has one column of integer deltas for each
// key; null is a missing value.
const FORMAT_VERSION = 1;
const COORDINATE_SCALE = 1e6;
const HEIGHT_SCALE = 10;
const COLUMNS = [
  { key: 'lat', scale: COORDINATE_SCALE },
  { key: 'lon', scale: COORDINATE_SCALE },
  { key: 'eleM', scale: HEIGHT_SCALE },
  { key: 't', scale: 1 },
];

// Adding 0 turns -0, which JSON and GPX cannot hold, into 0.
const roundToScale = (value, scale) =>
  Number.isFinite(value) ? Math.round(value * scale) / scale + 0 : null;

/** Rounds to the stored precision, so that a live, a stored and an exported track measure alike. */
export const quantisePoint = ({ lat, lon, eleM, t }) => ({
  lat: roundToScale(lat, COORDINATE_SCALE),
  lon: roundToScale(lon, COORDINATE_SCALE),
  eleM: roundToScale(eleM, HEIGHT_SCALE),
  t: roundToScale(t, 1),
});

function encodeColumn(points, { key, scale }) {
  let total = 0;
  return points.map((point) => {
    if (!Number.isFinite(point[key])) {
      return null;
    }
    const delta = Math.round(point[key] * scale) - total;
    total += delta;
    return delta;
  });
}

function decodeColumn(deltas, { scale }) {
  let total = 0;
  return deltas.map((delta) => {
    total += delta;
    return delta === null ? null : total / scale;
  });
}

function decodeSegment(columns) {
  const [latitudes, longitudes, heightsM, times] = COLUMNS.map((column, index) =>
    decodeColumn(columns[index], column),
  );
  return latitudes.map((lat, index) => ({
    lat,
    lon: longitudes[index],
    eleM: heightsM[index],
    t: times[index],
  }));
}

export function encodeTrack(segments) {
  const json = JSON.stringify({
    version: FORMAT_VERSION,
    segments: segments.map((points) => COLUMNS.map((column) => encodeColumn(points, column))),
  });
  return zlibSync(encodeText(json), { level: 1 });
}

export function decodeTrack(bytes) {
  try {
    const { version, segments } = JSON.parse(decodeText(unzlibSync(bytes)));
    if (version === FORMAT_VERSION) {
      return segments.map(decodeSegment);
    }
  } catch (cause) {
    throw new UserFacingError('This walk’s track is damaged. Its figures and summits are safe.', {
      cause,
    });
  }
  throw new UserFacingError('This track was saved by a newer Fellmark. Update the app to see it.');
}

/** Null if the walk has no track, or its track has not reached this device yet. */
export async function readWalkTrack(database, walk) {
  const bytes = walk.trackBlobId && (await database.blobs.read(walk.trackBlobId));
  return bytes ? decodeTrack(bytes) : null;
}
