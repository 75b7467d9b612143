import { Zip, ZipDeflate } from 'fflate';
import { encodeText } from '../../common/format/bytes';
import { normalizeText } from '../../common/format/text';
import { runInSlices } from '../../common/steps';
import { writeGpxInSteps } from '../../common/trackFiles/writeGpx';
import { getHill } from '../../hills/services/hillTable';
import { mapUserErrorToNull } from './loadTrack';
import { formatLogKeywords } from './logKeywords';
import { createTrackTimeSlicer } from './trackTimeSlicer';
import { getWalkSummits } from './walkSummits';
import { getWalkTitle } from './walkTitle';

/** A file name with no extension, and `writeContent(append)` for the walk and its summits as GPX. */
export function prepareWalkGpx({ progress, walk, segments }) {
  const summits = getWalkSummits(progress, walk);
  const name = getWalkTitle(walk, summits);
  const waypoints = summits
    .map((summit) => getHill(summit.hillId))
    .map((hill) => ({ lat: hill.lat, lon: hill.lon, eleM: hill.heightM, name: hill.name }));
  const hillIds = summits.map((summit) => summit.hillId);
  const keywords = formatLogKeywords({ date: walk.date, hillIds });
  const track = { name, notes: walk.notes, keywords, segments, waypoints };
  return {
    baseName: normalizeText(`${walk.date ?? 'undated'} ${name}`).replace(/ /g, '-'),
    writeContent: (append, options) => runInSlices(writeGpxInSteps(track, append), options),
  };
}

async function addZipEntry(zip, { name, writeContent, signal }) {
  const entry = new ZipDeflate(name, { level: 1 });
  zip.add(entry);
  await writeContent((text) => entry.push(encodeText(text)), { signal });
  entry.push(new Uint8Array(0), true);
}

/**
 * Passes a zip of one GPX file for each walk to `append`, holding one track at a time. Resolves to
 * the number of walks left out because `loadTrack(walk)` refused.
 */
export async function writeWalksZip({ progress, walks, loadTrack, append, onProgress, signal }) {
  const timeSlicer = createTrackTimeSlicer({ signal });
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
      const { baseName, writeContent } = prepareWalkGpx({ progress, walk, segments });
      const count = (countsByBaseName.get(baseName) ?? 0) + 1;
      countsByBaseName.set(baseName, count);
      const name = count === 1 ? `${baseName}.gpx` : `${baseName}.${count}.gpx`;
      await addZipEntry(zip, { name, writeContent, signal });
    } else {
      skippedCount += 1;
    }
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  zip.end();
  return skippedCount;
}
