// Writes PMTiles version 3. The `pmtiles` package only reads the format.
import { gzipSync } from 'node:zlib';
import { extent } from 'd3-array';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
const MAX_ROOT_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;

function encodeDirectory(entries) {
  const writer = new PbfWriter();
  const columns = [
    (entry, index) => entry.tileId - (entries[index - 1]?.tileId ?? 0),
    () => 1, // Run length.
    (entry) => entry.bytes.length,
    (entry, index) => (index === 0 ? 1 : 0), // Offset plus one, or 0 for "after the last tile".
  ];
  writer.writeVarint(entries.length);
  columns
    .flatMap((getValue) => entries.map(getValue))
    .forEach((value) => writer.writeVarint(value));
  const directory = gzipSync(writer.finish());
  if (directory.length > MAX_ROOT_DIRECTORY_BYTES) {
    throw new RangeError(`${entries.length} tiles overflow the root directory. Split the region.`);
  }
  return directory;
}

function encodeHeader({ sections, tiles, tileType, bbox }) {
  const header = Buffer.alloc(HEADER_BYTES);
  const writeDegrees = (degrees, offset) => header.writeInt32LE(Math.round(degrees * 1e7), offset);
  const [minZoom, maxZoom] = extent(tiles, (tile) => tile.zoom);
  const tileCompression = tileType === TileType.Mvt ? Compression.Gzip : Compression.None;

  header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(sectionOffset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    sectionOffset += section.length;
  });
  // Addressed tiles, directory entries and tile contents.
  [72, 80, 88].forEach((offset) => header.writeBigUInt64LE(BigInt(tiles.length), offset));
  const isClustered = 1;
  header.set([isClustered, Compression.Gzip, tileCompression, tileType, minZoom, maxZoom], 96);
  bbox.forEach((degrees, index) => writeDegrees(degrees, 102 + index * 4));
  header[118] = minZoom;
  writeDegrees((bbox[0] + bbox[2]) / 2, 119);
  writeDegrees((bbox[1] + bbox[3]) / 2, 123);
  return header;
}

/** `tiles` are `{ zoom, x, y, bytes }`, uncompressed, in any order. */
export function encodeArchive({ tiles, tileType, bbox, metadata = {} }) {
  const entries = tiles
    .map(({ zoom, x, y, bytes }) => ({
      tileId: zxyToTileId(zoom, x, y),
      bytes: tileType === TileType.Mvt ? gzipSync(bytes) : bytes,
    }))
    .sort((a, b) => a.tileId - b.tileId);
  const leafDirectories = Buffer.alloc(0);
  const sections = [
    encodeDirectory(entries),
    gzipSync(JSON.stringify(metadata)),
    leafDirectories,
    Buffer.concat(entries.map((entry) => entry.bytes)),
  ];
  return Buffer.concat([encodeHeader({ sections, tiles, tileType, bbox }), ...sections]);
}
