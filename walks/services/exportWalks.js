import { Zip, ZipDeflate } from 'fflate';
import { createTimeSlicer } from '../../common/async';
import { encodeText } from '../../common/format/bytes';
import { normalizeText } from '../../common/format/text';
import { writeGpx } from '../../common/trackFiles/writeGpx';
import { getHill } from '../../hills/services/hillTable';
import { mapUserErrorToNull } from './loadTrack';
import { formatLogKeywords } from './logKeywords';
import { getWalkSummits } from './walkSummits';
import { getWalkTitle } from './walkTitle';

const DEFLATE_CHUNK_BYTES = 64 * 1024;

/** The walk as GPX, with a waypoint for each summit, and a file name with no extension. */
export function buildWalkGpx({ progress, walk, segments }) {
  const summits = getWalkSummits(progress, walk);
  const name = getWalkTitle(walk, summits);
  const waypoints = summits
    .map((summit) => getHill(summit.hillId))
    .map((hill) => ({ lat: hill.lat, lon: hill.lon, eleM: hill.heightM, name: hill.name }));
  const hillIds = summits.map((summit) => summit.hillId);
  const keywords = formatLogKeywords({ date: walk.date, hillIds });
  return {
    baseName: normalizeText(`${walk.date ?? 'undated'} ${name}`).replace(/ /g, '-'),
    gpx: writeGpx({ name, notes: walk.notes, keywords, segments, waypoints }),
  };
}

async function addZipEntry(zip, { name, text, timeSlicer }) {
  const entry = new ZipDeflate(name, { level: 1 });
  const bytes = encodeText(text);
  zip.add(entry);
  for (let offset = 0; offset < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
    const end = offset + DEFLATE_CHUNK_BYTES;
    entry.push(bytes.subarray(offset, end), end >= bytes.length);
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
}

/**
 * Passes a zip of one GPX file for each walk to `append`, holding one track at a time. Resolves to
 * the number of walks left out because `loadTrack(walk)` refused.
 */
export async function writeWalksZip({ progress, walks, loadTrack, append, onProgress, signal }) {
  const timeSlicer = createTimeSlicer({ signal });
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    append(chunk);
  });
  const countsByBaseName = new Map();
  let skippedCount = 0;
  for (const [index, walk] of walks.entries()) {
    onProgress?.(index / walks.length);
    const segments = await loadTrack(walk).catch(mapUserErrorToNull);
    if (segments) {
      const { baseName, gpx } = buildWalkGpx({ progress, walk, segments });
      const count = (countsByBaseName.get(baseName) ?? 0) + 1;
      countsByBaseName.set(baseName, count);
      const name = count === 1 ? `${baseName}.gpx` : `${baseName}.${count}.gpx`;
      await addZipEntry(zip, { name, text: gpx, timeSlicer });
    } else {
      skippedCount += 1;
    }
  }
  zip.end();
  return skippedCount;
}
