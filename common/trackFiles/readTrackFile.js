import { createTimeSlicer } from '../async';
import { UserFacingError } from '../errors';
import { decodeText } from '../format/bytes';
import { gunzipBytes, isGzip } from './decompress';
import { assertFileSize } from './limits';
import { parseFit } from './parseFit';
import { parseXml } from './parseXml';
import { isFit } from './splitFit';

/**
 * @typedef {object} TrackFile
 * @property {string} name
 * @property {string} notes
 * @property {string} keywords
 * @property {string} sport in the exporter's own words; may be empty
 * @property {boolean} isRoute a planned line, whose points have no times
 * @property {import('../geo/distance').Point[][]} segments none is empty
 */

function describeMissingTrack({ builder, hasWaypoints }) {
  if (builder.getPointCount() > 0) {
    return 'No point in this file has a readable latitude and longitude.';
  }
  return hasWaypoints
    ? 'This file holds only waypoints, with no track or route.'
    : 'This file holds no track: it has no GPS points.';
}

const removeTimes = (points) => points.map((point) => ({ ...point, t: null }));

async function parseContent(bytes, { timeSlicer }) {
  const plainBytes = isGzip(bytes) ? await gunzipBytes(bytes, { timeSlicer }) : bytes;
  if (plainBytes.length === 0) {
    throw new UserFacingError('This file is empty.');
  }
  return isFit(plainBytes)
    ? parseFit(plainBytes, { timeSlicer })
    : parseXml(decodeText(plainBytes), { timeSlicer });
}

/**
 * Reads a picked GPX, TCX, FIT or KML file, plain or gzipped. Its content decides the format.
 * @returns {Promise<TrackFile>}
 */
export async function readTrackFile(
  file,
  { signal, timeSlicer = createTimeSlicer({ signal }) } = {},
) {
  assertFileSize(file.size);
  const content = await parseContent(await file.readBytes(), { timeSlicer });
  const { builder, isRoute, name = '', notes = '', keywords = '', sport = '' } = content;
  if (builder.segments.length === 0) {
    throw new UserFacingError(describeMissingTrack(content));
  }
  const segments = isRoute ? builder.segments.map(removeTimes) : builder.segments;
  return { name, notes, keywords, sport: String(sport), isRoute, segments };
}
