import { sumBy } from '../arrays';
import { UserFacingError } from '../errors';
import { decodeText, MEGABYTE } from '../format/bytes';
import { assertChecksum, inflateBytes } from './decompress';
import { createDamageError } from './errors';
import { assertUnpackedSize } from './limits';

// An account archive can hold gigabytes of photos. fflate's zip readers need every byte, so the
// central directory is read here and only the requested entries are fetched.
const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_LENGTH = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const MAX_DIRECTORY_BYTES = 16 * MEGABYTE;

const toView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const readUint16 = (view, offset) => view.getUint16(offset, true);
const readUint32 = (view, offset) => view.getUint32(offset, true);
const readUint64 = (view, offset) =>
  readUint32(view, offset) + readUint32(view, offset + 4) * 2 ** 32;

function readExactRange(file, offset, length) {
  if (offset + length > file.size) {
    throw createDamageError();
  }
  return file.readRange(offset, length);
}

async function locateDirectory(file) {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH);
  const tail = toView(await readExactRange(file, file.size - tailLength, tailLength));
  let endOffset = tailLength - END_LENGTH;
  while (endOffset >= 0 && readUint32(tail, endOffset) !== END_SIGNATURE) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    throw createDamageError();
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || readUint32(tail, locatorOffset) !== ZIP64_LOCATOR_SIGNATURE) {
    return { length: readUint32(tail, endOffset + 12), offset: readUint32(tail, endOffset + 16) };
  }
  const zip64EndOffset = readUint64(tail, locatorOffset + 8);
  const zip64End = toView(await readExactRange(file, zip64EndOffset, ZIP64_END_LENGTH));
  return { length: readUint64(zip64End, 40), offset: readUint64(zip64End, 48) };
}

/** The Zip64 extra field holds, in this order, only the values that overflowed 32 bits. */
function readZip64Values(entry, extra) {
  const keys = ['size', 'compressedSize', 'headerOffset'].filter(
    (key) => entry[key] === ZIP64_PLACEHOLDER,
  );
  let offset = 0;
  while (keys.length > 0 && readUint16(extra, offset) !== ZIP64_EXTRA_ID) {
    offset += 4 + readUint16(extra, offset + 2);
  }
  return Object.fromEntries(
    keys.map((key, index) => [key, readUint64(extra, offset + 4 + index * 8)]),
  );
}

function parseDirectory(bytes) {
  const view = toView(bytes);
  const entries = [];
  let offset = 0;
  while (offset < bytes.length) {
    if (readUint32(view, offset) !== ENTRY_SIGNATURE) {
      throw createDamageError();
    }
    const nameEnd = offset + ENTRY_HEADER_LENGTH + readUint16(view, offset + 28);
    const extraEnd = nameEnd + readUint16(view, offset + 30);
    const entry = {
      name: decodeText(bytes.subarray(offset + ENTRY_HEADER_LENGTH, nameEnd)),
      isEncrypted: Boolean(readUint16(view, offset + 8) & 1),
      method: readUint16(view, offset + 10),
      checksum: readUint32(view, offset + 16),
      compressedSize: readUint32(view, offset + 20),
      size: readUint32(view, offset + 24),
      headerOffset: readUint32(view, offset + 42),
    };
    entries.push({
      ...entry,
      ...readZip64Values(entry, toView(bytes.subarray(nameEnd, extraEnd))),
    });
    offset = extraEnd + readUint16(view, offset + 32);
  }
  return entries;
}

export async function isZipFile(file) {
  if (file.size < END_LENGTH) {
    return false;
  }
  const [first, second, third] = await file.readRange(0, 3);
  return String.fromCharCode(first, second) === 'PK' && third < 8;
}

/** @returns {Promise<{ name: string, size: number }[]>} entries for `readZipEntry` */
export async function listZipEntries(file) {
  const { offset, length } = await locateDirectory(file);
  if (length > MAX_DIRECTORY_BYTES) {
    throw new UserFacingError('This zip holds too many files. Zip only the tracks and try again.');
  }
  const directory = await readExactRange(file, offset, length);
  let entries;
  try {
    entries = parseDirectory(directory);
  } catch (error) {
    throw createDamageError(error);
  }
  // Entries that share their compressed bytes are the mark of a zip bomb.
  if (sumBy(entries, (entry) => entry.compressedSize) > file.size) {
    throw createDamageError();
  }
  return entries;
}

export async function readZipEntry(file, entry, { timeSlicer }) {
  if (entry.isEncrypted) {
    throw new UserFacingError('This file is locked with a password. Unzip it first.');
  }
  if (entry.method !== STORED_METHOD && entry.method !== DEFLATE_METHOD) {
    throw new UserFacingError('This zip uses an unusual kind of compression. Unzip it first.');
  }
  assertUnpackedSize(entry);
  const header = toView(await readExactRange(file, entry.headerOffset, LOCAL_HEADER_LENGTH));
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER_LENGTH + readUint16(header, 26) + readUint16(header, 28);
  const bytes = await readExactRange(file, dataOffset, entry.compressedSize);
  if (entry.method === DEFLATE_METHOD) {
    return inflateBytes(bytes, { size: entry.size, checksum: entry.checksum, timeSlicer });
  }
  assertChecksum(bytes, entry.checksum);
  return bytes;
}
