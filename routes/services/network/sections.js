import { decodeText, encodeText } from '../../../common/format/bytes';
import { UserFacingError } from '../../../common/errors';

const FORMAT_VERSION = 2;
const PREFIX_BYTE_COUNT = 8;
const ALIGNMENT = 8;
const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
};

const alignOffset = (offset) => Math.ceil(offset / ALIGNMENT) * ALIGNMENT;

/** Packs named typed arrays: version, header length, JSON header, then the aligned arrays. */
export function encodeSections(arraysByName) {
  const entries = Object.entries(arraysByName);
  const header = encodeText(
    JSON.stringify(entries.map(([name, array]) => [name, array.constructor.name, array.length])),
  );
  let offset = alignOffset(PREFIX_BYTE_COUNT + header.length);
  const bytes = new Uint8Array(
    entries.reduce((size, [, array]) => size + alignOffset(array.byteLength), offset),
  );
  new Uint32Array(bytes.buffer, 0, 2).set([FORMAT_VERSION, header.length]);
  bytes.set(header, PREFIX_BYTE_COUNT);
  for (const [, array] of entries) {
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
    offset += alignOffset(array.byteLength);
  }
  return bytes;
}

/** Returns views on `fileBytes`, which is copied only if it is not aligned. */
export function decodeSections(fileBytes) {
  const bytes = fileBytes.byteOffset % ALIGNMENT === 0 ? fileBytes : new Uint8Array(fileBytes);
  const [version, headerLength] = new Uint32Array(bytes.buffer, bytes.byteOffset, 2);
  if (version !== FORMAT_VERSION) {
    throw new UserFacingError(
      'This region was made for another version of Fellmark. Update it to plan routes here.',
    );
  }
  const headerEnd = PREFIX_BYTE_COUNT + headerLength;
  const header = JSON.parse(decodeText(bytes.subarray(PREFIX_BYTE_COUNT, headerEnd)));
  const arraysByName = {};
  let offset = bytes.byteOffset + alignOffset(headerEnd);
  for (const [name, typeName, length] of header) {
    arraysByName[name] = new ARRAY_TYPES[typeName](bytes.buffer, offset, length);
    offset += alignOffset(arraysByName[name].byteLength);
  }
  return arraysByName;
}
