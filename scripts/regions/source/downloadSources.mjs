import { createWriteStream, mkdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { UserFacingError } from '../../../common/errors';
import { getGeofabrikExtract } from './extracts.mjs';
import { listHeightTileNames } from './heights.mjs';

const CREDITS = [
  '© OpenStreetMap contributors (ODbL)',
  'Heights from Terrain Tiles by Mapzen: SRTM (U.S. Geological Survey), EU-DEM (produced using Copernicus data and information funded by the European Union) and © Environment Agency copyright and/or database right 2015',
];

async function saveResponse(response, filePath, onProgress) {
  const totalBytes = Number(response.headers.get('content-length'));
  let receivedBytes = 0;
  async function* countBytes(chunks) {
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      onProgress(totalBytes ? receivedBytes / totalBytes : undefined);
      yield chunk;
    }
  }
  await pipeline(response.body, countBytes, createWriteStream(filePath));
}

/** Replaces `filePath` if the server has a newer file. A failure keeps the existing file. */
async function downloadFile({ url, filePath, onProgress }) {
  const partialPath = `${filePath}.partial`;
  const modifiedAt = statSync(filePath, { throwIfNoEntry: false })?.mtime;
  const headers = modifiedAt ? { 'If-Modified-Since': modifiedAt.toUTCString() } : {};
  mkdirSync(path.dirname(filePath), { recursive: true });
  try {
    const response = await fetch(url, { headers });
    if (response.ok) {
      const step = `Downloading ${path.basename(filePath)}`;
      await saveResponse(response, partialPath, (fraction) => onProgress(step, fraction));
      renameSync(partialPath, filePath);
    } else if (response.status !== 304) {
      throw new Error(`HTTP ${response.status}`);
    }
  } catch (cause) {
    rmSync(partialPath, { force: true });
    throw new UserFacingError(`Could not download ${url}: ${cause.message}.`, { cause });
  }
}

/** Fetches a region's OpenStreetMap extract and height tiles into `directory`, for `loadSource`. */
export async function downloadSources({ region, directory, osmUrl, heightsUrl, onProgress }) {
  const extract = getGeofabrikExtract(region);
  await downloadFile({
    url: `${osmUrl}/${extract.urlPath}`,
    filePath: path.join(directory, 'osm', `${extract.name}.osm.pbf`),
    onProgress,
  });
  for (const name of listHeightTileNames(region.bbox)) {
    await downloadFile({
      url: `${heightsUrl}/${name.slice(0, 3)}/${name}`,
      filePath: path.join(directory, 'hgt', name),
      onProgress,
    });
  }
  writeFileSync(path.join(directory, 'credits.json'), JSON.stringify(CREDITS));
}
