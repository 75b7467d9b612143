// fit-file-parser decodes a whole file synchronously. Splitting a file into small ones, each with
// the definitions and the timestamp in force at its start, lets the caller yield between them.
import { sumBy } from '../arrays';
import { concatenateBytes } from '../format/bytes';
import { createDamageError } from './errors';

const CHUNK_BYTES = 2048;
const DATA_SIZE_OFFSET = 4;
const CHECKSUM_BYTES = 2;
const COMPRESSED_TIME_FLAG = 0x80;
const COMPRESSED_LOCAL_TYPE_MASK = 0x60;
const COMPRESSED_TIME_BIT_COUNT = 5;
const COMPRESSED_TIME_MASK = 0x1f;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const LOCAL_TYPE_MASK = 0x0f;
const ARCHITECTURE_OFFSET = 2;
const FIELD_COUNT_OFFSET = 5;
const FIELD_DEFINITION_BYTES = 3;
const TIMESTAMP_FIELD_NUMBER = 253;
const TIMESTAMP_BYTES = 4;
const INVALID_TIMESTAMP = 0xffffffff;
const RECORD_MESSAGE_NUMBER = 20;
const UINT32_TYPE = 0x86;
// Defines local type 0 as a little-endian record whose only field is a timestamp.
const TIMESTAMP_DEFINITION = Uint8Array.of(
  ...[DEFINITION_FLAG, 0, 0, RECORD_MESSAGE_NUMBER, 0, 1],
  ...[TIMESTAMP_FIELD_NUMBER, TIMESTAMP_BYTES, UINT32_TYPE],
);

export const isFit = (bytes) => String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

function readFieldTable(data, offset) {
  const fields = Array.from({ length: data[offset] }, (_, index) => {
    const fieldOffset = offset + 1 + index * FIELD_DEFINITION_BYTES;
    return { number: data[fieldOffset], size: data[fieldOffset + 1] };
  });
  return { fields, endOffset: offset + 1 + fields.length * FIELD_DEFINITION_BYTES };
}

/** Includes the message's header byte. */
const getMessageSize = (fields) => 1 + sumBy(fields, (field) => field.size);

function readDefinition(data, offset) {
  const standard = readFieldTable(data, offset + FIELD_COUNT_OFFSET);
  const developer =
    data[offset] & DEVELOPER_FIELDS_FLAG
      ? readFieldTable(data, standard.endOffset)
      : { fields: [], endOffset: standard.endOffset };
  const timestampIndex = standard.fields.findIndex(
    ({ number, size }) => number === TIMESTAMP_FIELD_NUMBER && size === TIMESTAMP_BYTES,
  );
  return {
    bytes: data.subarray(offset, developer.endOffset),
    messageSize: getMessageSize([...standard.fields, ...developer.fields]),
    timestampOffset:
      timestampIndex < 0 ? null : getMessageSize(standard.fields.slice(0, timestampIndex)),
    startsWithTimestamp: timestampIndex === 0,
    isLittleEndian: data[offset + ARCHITECTURE_OFFSET] === 0,
  };
}

/** The checksums are left stale, which the parser accepts with `force`. */
function buildFitFile(header, dataParts) {
  const dataSize = sumBy(dataParts, (part) => part.length);
  const bytes = concatenateBytes([header, ...dataParts, new Uint8Array(CHECKSUM_BYTES)]);
  new DataView(bytes.buffer).setUint32(DATA_SIZE_OFFSET, dataSize, true);
  return bytes;
}

/** Steps through messages, and tracks the state that later ones depend on. */
class MessageScanner {
  offset = 0;
  timestamp = INVALID_TIMESTAMP;
  definitionsByLocalType = new Map();

  constructor(data) {
    this.data = data;
    this.view = new DataView(data.buffer, data.byteOffset, data.length);
  }

  skipMessage() {
    const header = this.data[this.offset];
    if (header & COMPRESSED_TIME_FLAG) {
      this.skipCompressedMessage(header);
    } else if (header & DEFINITION_FLAG) {
      const definition = readDefinition(this.data, this.offset);
      this.definitionsByLocalType.set(header & LOCAL_TYPE_MASK, definition);
      this.offset += definition.bytes.length;
    } else {
      this.skipDataMessage(header);
    }
  }

  requireDefinition(localType) {
    const definition = this.definitionsByLocalType.get(localType);
    if (!definition) {
      throw createDamageError();
    }
    return definition;
  }

  skipDataMessage(header) {
    const { messageSize, timestampOffset, isLittleEndian } = this.requireDefinition(
      header & LOCAL_TYPE_MASK,
    );
    if (timestampOffset !== null && this.offset + messageSize <= this.data.length) {
      this.timestamp = this.view.getUint32(this.offset + timestampOffset, isLittleEndian);
    }
    this.offset += messageSize;
  }

  /** The header holds the low bits of the time, and replaces a leading timestamp field. */
  skipCompressedMessage(header) {
    const localType = (header & COMPRESSED_LOCAL_TYPE_MASK) >> COMPRESSED_TIME_BIT_COUNT;
    const { messageSize, startsWithTimestamp } = this.requireDefinition(localType);
    if (this.timestamp !== INVALID_TIMESTAMP) {
      this.timestamp += (header - this.timestamp) & COMPRESSED_TIME_MASK;
    }
    this.offset += messageSize - (startsWithTimestamp ? TIMESTAMP_BYTES : 0);
  }

  /** Messages that put a new parser in the present state. */
  buildStateMessages() {
    const timestampMessage = new Uint8Array(1 + TIMESTAMP_BYTES);
    new DataView(timestampMessage.buffer).setUint32(1, this.timestamp, true);
    const definitions = [...this.definitionsByLocalType.values()].map(({ bytes }) => bytes);
    return [TIMESTAMP_DEFINITION, timestampMessage, ...definitions];
  }
}

/** Yields FIT files that together hold the messages of one entry from `listFitFiles`. */
export function* splitFitFile({ header, data }) {
  const scanner = new MessageScanner(data);
  while (scanner.offset < data.length) {
    const stateMessages = scanner.buildStateMessages();
    const startOffset = scanner.offset;
    const minEndOffset = Math.min(startOffset + CHUNK_BYTES, data.length);
    while (scanner.offset < minEndOffset) {
      scanner.skipMessage();
    }
    yield buildFitFile(header, [...stateMessages, data.subarray(startOffset, scanner.offset)]);
  }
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
