import { unzlibSync, Zlib } from 'fflate';
import { splitIntoChunks } from '../../common/arrays';
import { createTimeSlicer } from '../../common/async';
import { UserFacingError } from '../../common/errors';
import { concatenateBytes, decodeText, encodeText } from '../../common/format/bytes';

// A stored track is zlib-compressed JSON. Each segment has one column of integer deltas for each
// key; null is a missing value.
const FORMAT_VERSION = 1;
const COORDINATE_SCALE = 1e6;
const HEIGHT_SCALE = 10;
const POINTS_PER_CHUNK = 2000;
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

function* generateColumnJson(points, { key, scale }) {
  let total = 0;
  function getDelta(point) {
    if (!Number.isFinite(point[key])) {
      return 'null';
    }
    const delta = Math.round(point[key] * scale) - total;
    total += delta;
    return delta;
  }
  for (const [index, chunk] of splitIntoChunks(points, POINTS_PER_CHUNK).entries()) {
    yield `${index > 0 ? ',' : ''}${chunk.map(getDelta).join(',')}`;
  }
}

/** Yields the JSON of `{ version, segments }` in pieces that are each quick to compress. */
function* generateTrackJson(segments) {
  yield `{"version":${FORMAT_VERSION},"segments":[`;
  for (const [segmentIndex, points] of segments.entries()) {
    yield segmentIndex > 0 ? ',[' : '[';
    for (const [columnIndex, column] of COLUMNS.entries()) {
      yield columnIndex > 0 ? ',[' : '[';
      yield* generateColumnJson(points, column);
      yield ']';
    }
    yield ']';
  }
  yield ']}';
}

function createCompressor() {
  const chunks = [];
  const stream = new Zlib({ level: 1 }, (chunk) => chunks.push(chunk));
  return {
    writeText: (text) => stream.push(encodeText(text)),
    finishStream() {
      stream.push(new Uint8Array(0), true);
      return concatenateBytes(chunks);
    },
  };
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

/** For the server and for background work, where there is no screen and timers may not run. */
export function encodeTrack(segments) {
  const compressor = createCompressor();
  for (const text of generateTrackJson(segments)) {
    compressor.writeText(text);
  }
  return compressor.finishStream();
}

/** The same bytes as `encodeTrack`, yielding to the screen on the way. */
export async function encodeTrackAsync(segments, { signal } = {}) {
  const timeSlicer = createTimeSlicer({ signal });
  const compressor = createCompressor();
  for (const text of generateTrackJson(segments)) {
    compressor.writeText(text);
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  return compressor.finishStream();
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
