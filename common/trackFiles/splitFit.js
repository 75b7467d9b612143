// fit-file-parser decodes a whole file synchronously. Splitting a file into small ones, each with
// the message definitions in force at its start, lets the caller yield between them.
import { sumBy } from '../arrays';
import { concatenateBytes } from '../format/bytes';
import { createDamageError } from './errors';

const CHUNK_BYTES = 4096;
const DATA_SIZE_OFFSET = 4;
const CHECKSUM_BYTES = 2;
const COMPRESSED_TIME_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const LOCAL_TYPE_MASK = 0x0f;
const FIELD_COUNT_OFFSET = 5;
const FIELD_DEFINITION_BYTES = 3;
const TIMESTAMP_FIELD_NUMBER = 253;

export const isFit = (bytes) => String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

function readFieldTable(data, offset) {
  const fields = Array.from({ length: data[offset] }, (_, index) => {
    const fieldOffset = offset + 1 + index * FIELD_DEFINITION_BYTES;
    return { number: data[fieldOffset], size: data[fieldOffset + 1] };
  });
  return { fields, endOffset: offset + 1 + fields.length * FIELD_DEFINITION_BYTES };
}

function readDefinition(data, offset) {
  const standard = readFieldTable(data, offset + FIELD_COUNT_OFFSET);
  const developer =
    data[offset] & DEVELOPER_FIELDS_FLAG
      ? readFieldTable(data, standard.endOffset)
      : { fields: [], endOffset: standard.endOffset };
  return {
    bytes: data.subarray(offset, developer.endOffset),
    messageSize: 1 + sumBy([...standard.fields, ...developer.fields], (field) => field.size),
    hasTimestamp: standard.fields.some((field) => field.number === TIMESTAMP_FIELD_NUMBER),
  };
}

/** The checksums are left stale, which the parser accepts with `force`. */
function buildFitFile(header, dataParts) {
  const dataSize = sumBy(dataParts, (part) => part.length);
  const bytes = concatenateBytes([header, ...dataParts, new Uint8Array(CHECKSUM_BYTES)]);
  new DataView(bytes.buffer).setUint32(DATA_SIZE_OFFSET, dataSize, true);
  return bytes;
}

/** Yields FIT files that together hold the messages of one entry from `listFitFiles`. */
export function* splitFitFile({ header, data }) {
  const definitionsByLocalType = new Map();
  let inheritedDefinitions = [];
  let chunkOffset = 0;
  let offset = 0;
  // A compressed time depends on the messages before it, so from there on the file stays whole.
  while (offset < data.length && !(data[offset] & COMPRESSED_TIME_FLAG)) {
    const localType = data[offset] & LOCAL_TYPE_MASK;
    if (data[offset] & DEFINITION_FLAG) {
      definitionsByLocalType.set(localType, readDefinition(data, offset));
      offset += definitionsByLocalType.get(localType).bytes.length;
      continue;
    }
    const definition = definitionsByLocalType.get(localType);
    if (!definition) {
      break;
    }
    if (definition.hasTimestamp && offset - chunkOffset >= CHUNK_BYTES) {
      yield buildFitFile(header, [...inheritedDefinitions, data.subarray(chunkOffset, offset)]);
      inheritedDefinitions = [...definitionsByLocalType.values()].map(({ bytes }) => bytes);
      chunkOffset = offset;
    }
    offset += definition.messageSize;
  }
  yield buildFitFile(header, [...inheritedDefinitions, data.subarray(chunkOffset)]);
}

/** Yields `{ header, data }` for each of the FIT files chained in `bytes`. */
export function* listFitFiles(bytes) {
  let remainder = bytes;
  while (isFit(remainder)) {
    const [headerSize] = remainder;
    const view = new DataView(remainder.buffer, remainder.byteOffset);
    const endOffset = headerSize + view.getUint32(DATA_SIZE_OFFSET, true);
    const header = remainder.subarray(0, headerSize);
    if (!isFit(header) || endOffset > remainder.length) {
      throw createDamageError();
    }
    yield { header, data: remainder.subarray(headerSize, endOffset) };
    remainder = remainder.subarray(endOffset + CHECKSUM_BYTES);
  }
}
