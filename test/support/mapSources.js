// Encodes tiny source files for the region builder, and reads back what it builds.
import { deflateSync, gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { PMTiles } from 'pmtiles';

function encodeMessage(writeFields) {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeBlock(type, content) {
  const blob = encodeMessage((writer) => writer.writeBytesField(3, deflateSync(content)));
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Uint8Array.of(0, 0, 0, header.length), header, blob]);
}

const toDeltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

/** Nodes are `{ id, lat, lon }`, ways `{ id, refs }` and relations `{ id, wayIds }`, with `tags`. */
export function encodeOsmPbf({ nodes, ways = [], relations = [], timestampS }) {
  const strings = [''];
  const internString = (text) => strings.push(text) - 1;
  const encodeGroup = (fieldNumber, elements, writeGeometry) =>
    encodeMessage((group) =>
      elements.forEach(({ id, tags = {}, ...geometry }) => {
        const element = encodeMessage((writer) => {
          writer[fieldNumber === 1 ? 'writeSVarintField' : 'writeVarintField'](1, id);
          writer.writePackedVarint(2, Object.keys(tags).map(internString));
          writer.writePackedVarint(3, Object.values(tags).map(internString));
          writeGeometry(geometry, writer);
        });
        group.writeBytesField(fieldNumber, element);
      }),
    );

  const groups = [
    encodeGroup(1, nodes, ({ lat, lon }, writer) => {
      writer.writeSVarintField(8, Math.round(lat * 1e7));
      writer.writeSVarintField(9, Math.round(lon * 1e7));
    }),
    encodeGroup(3, ways, ({ refs }, writer) => writer.writePackedSVarint(8, toDeltas(refs))),
    encodeGroup(4, relations, ({ wayIds }, writer) => {
      writer.writePackedVarint(
        8,
        wayIds.map(() => internString('outer')),
      );
      writer.writePackedSVarint(9, toDeltas(wayIds));
      writer.writePackedVarint(10, Array(wayIds.length).fill(1));
    }),
  ];
  const stringTable = encodeMessage((writer) =>
    strings.forEach((text) => writer.writeStringField(1, text)),
  );
  const header = encodeMessage((writer) => writer.writeVarintField(32, timestampS));
  const data = encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    groups.forEach((group) => writer.writeBytesField(2, group));
  });
  return Buffer.concat([encodeBlock('OSMHeader', header), encodeBlock('OSMData', data)]);
}

/** A gzipped height tile. `rows` run from north to south. */
export const encodeHeightTile = (rows) =>
  gzipSync(Buffer.from(Int16Array.from(rows.flat()).buffer).swap16());

export function openArchive(bytes) {
  return new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}
