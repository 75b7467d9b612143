import { Unzlib, Zlib } from 'fflate';
import { splitIntoChunks } from '../../common/arrays';
import { createTimeSlicer } from '../../common/async';
import { UserFacingError } from '../../common/errors';
import { concatenateBytes, decodeText, encodeText } from '../../common/format/bytes';
import { runInSlices } from '../../common/steps';

// A stored track is zlib-compressed JSON. Each segment has one column of integer deltas for each
// key; null is a missing value.
const FORMAT_VERSION = 1;
const JSON_PREFIX = `{"version":${FORMAT_VERSION},"segments":[`;
const JSON_SUFFIX = ']}';
const COORDINATE_SCALE = 1e6;
const HEIGHT_SCALE = 10;
const POINTS_PER_CHUNK = 2000;
const COMPRESSED_CHUNK_BYTES = 256;
const JSON_CHUNK_LENGTH = 4096;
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
  yield JSON_PREFIX;
  for (const [segmentIndex, points] of segments.entries()) {
    yield segmentIndex > 0 ? ',[' : '[';
    for (const [columnIndex, column] of COLUMNS.entries()) {
      yield columnIndex > 0 ? ',[' : '[';
      yield* generateColumnJson(points, column);
      yield ']';
    }
    yield ']';
  }
  yield JSON_SUFFIX;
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

/** For the server and for background work, where there is no screen and timers may not run. */
export function encodeTrack(segments) {
  const compressor = createCompressor();
  for (const text of generateTrackJson(segments)) {
    compressor.writeText(text);
  }
  return compressor.finishStream();
}

/** The same bytes as `encodeTrack`, yielding to the screen on the way. */
export async function encodeTrackAsync(segments, { timeSlicer = createTimeSlicer() } = {}) {
  const compressor = createCompressor();
  for (const text of generateTrackJson(segments)) {
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
    compressor.writeText(text);
  }
  return compressor.finishStream();
}

function* decompressJson(bytes) {
  let json = '';
  // The JSON is ASCII, so no character spans two chunks.
  const stream = new Unzlib((chunk) => {
    json += decodeText(chunk);
  });
  for (let offset = 0; offset < bytes.length; offset += COMPRESSED_CHUNK_BYTES) {
    const end = offset + COMPRESSED_CHUNK_BYTES;
    stream.push(bytes.subarray(offset, end), end >= bytes.length);
    yield;
  }
  return json;
}

/** Fills one key of `points` from a column's comma-separated deltas, and returns their count. */
function* decodeColumn(text, { key, scale }, points) {
  let total = 0;
  let count = 0;
  for (let offset = 0; offset < text.length;) {
    const commaIndex = text.indexOf(',', offset + JSON_CHUNK_LENGTH);
    const end = commaIndex < 0 ? text.length : commaIndex;
    for (const delta of JSON.parse(`[${text.slice(offset, end)}]`)) {
      total += delta;
      points[count] ??= { lat: null, lon: null, eleM: null, t: null };
      points[count][key] = delta === null ? null : total / scale;
      count += 1;
    }
    offset = end + 1;
    yield;
  }
  return count;
}

function* decodeSegment(text) {
  const columnTexts = text.split('],[');
  const points = [];
  const counts = [];
  for (const [index, column] of COLUMNS.entries()) {
    counts.push(yield* decodeColumn(columnTexts[index], column, points));
  }
  if (counts.some((count) => count !== points.length)) {
    throw new SyntaxError(`Track columns differ in length: counts=${counts}.`);
  }
  return points;
}

/** Returns null for a newer format. JSON.parse cannot yield, so it gets one chunk at a time. */
function* decodeSegments(bytes) {
  const json = yield* decompressJson(bytes);
  if (!json.startsWith(JSON_PREFIX) || !json.endsWith(JSON_SUFFIX)) {
    if (JSON.parse(json).version > FORMAT_VERSION) {
      return null;
    }
    throw new SyntaxError(`Track JSON does not have the layout of version=${FORMAT_VERSION}.`);
  }
  const body = json.slice(JSON_PREFIX.length, -JSON_SUFFIX.length);
  const segmentTexts = body === '' ? [] : body.slice('[['.length, -']]'.length).split(']],[[');
  const segments = [];
  for (const text of segmentTexts) {
    segments.push(yield* decodeSegment(text));
  }
  return segments;
}

export async function decodeTrack(bytes) {
  const segments = await runInSlices(decodeSegments(bytes)).catch((cause) => {
    throw new UserFacingError('This walk’s track is damaged. Its figures and summits are safe.', {
      cause,
    });
  });
  if (!segments) {
    throw new UserFacingError(
      'This track was saved by a newer Fellmark. Update the app to see it.',
    );
  }
  return segments;
}

/** Null if the walk has no track, or its track has not reached this device yet. */
export async function readWalkTrack(database, walk) {
  const bytes = walk.trackBlobId && (await database.blobs.read(walk.trackBlobId));
  return bytes ? decodeTrack(bytes) : null;
}
