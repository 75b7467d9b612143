import CRC32 from 'crc-32';
import { Gunzip, Inflate } from 'fflate';
import { createDamageError } from './errors';
import { assertUnpackedSize } from './limits';

// Deflate expands at most 1,032 times, which bounds the output of one chunk.
const INPUT_CHUNK_BYTES = 2048;
const MAX_DEFLATE_RATIO = 1032;
const GZIP_TRAILER_BYTES = 8;

export function assertChecksum(bytes, checksum) {
  if (CRC32.buf(bytes) >>> 0 !== checksum) {
    throw createDamageError();
  }
}

/** Stops at the declared `size`, so a false declaration cannot exhaust memory. */
async function decompressBytes(Decompressor, bytes, { size, checksum, timeSlicer }) {
  assertUnpackedSize({ size, compressedSize: bytes.length });
  const output = new Uint8Array(size);
  let outputLength = 0;
  let outputChecksum = 0;
  const stream = new Decompressor((chunk) => {
    if (outputLength + chunk.length > size) {
      throw new RangeError(`Output exceeds the declared size=${size}.`);
    }
    output.set(chunk, outputLength);
    outputLength += chunk.length;
    outputChecksum = CRC32.buf(chunk, outputChecksum);
  });
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES;
    try {
      stream.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch (error) {
      throw createDamageError(error);
    }
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  if (outputLength !== size || outputChecksum >>> 0 !== checksum) {
    throw createDamageError();
  }
  return output;
}

export const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

export const inflateBytes = (bytes, options) => decompressBytes(Inflate, bytes, options);

export async function gunzipBytes(bytes, { timeSlicer }) {
  if (bytes.length < GZIP_TRAILER_BYTES) {
    throw createDamageError();
  }
  const trailer = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - GZIP_TRAILER_BYTES);
  const size = trailer.getUint32(4, true);
  if (size > bytes.length * MAX_DEFLATE_RATIO) {
    throw createDamageError();
  }
  return decompressBytes(Gunzip, bytes, { size, checksum: trailer.getUint32(0, true), timeSlicer });
}
