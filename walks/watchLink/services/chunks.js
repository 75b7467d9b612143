import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import CRC32 from 'crc-32';

export const MAX_CHUNK_LENGTH = 3000;

/**
 * @typedef {object} Chunk
 * @property {number} checksum CRC-32 of the whole payload's text, which also identifies the payload
 * @property {number} chunkCount
 * @property {number} index
 * @property {string} data base64url
 */

/** @returns {Chunk[]} */
export function splitPayload(bytes) {
  const text = toBase64url(bytes);
  const checksum = CRC32.bstr(text);
  const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => ({
    checksum,
    chunkCount,
    index,
    data: text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH),
  }));
}

/** Collects one payload's chunks, in any order and with any repeats. */
export function createPayloadAssembler({ checksum, chunkCount }) {
  const parts = new Array(chunkCount).fill(null);
  let nextIndex = 0;
  return {
    addChunk({ index, data }) {
      parts[index] = data;
      while (nextIndex < chunkCount && parts[nextIndex] !== null) {
        nextIndex += 1;
      }
    },
    /** The index of the first missing chunk. */
    getNextIndex: () => nextIndex,
    isComplete: () => nextIndex === chunkCount,
    /** Null if the chunks do not match `checksum`. */
    getBytes() {
      const text = parts.join('');
      return CRC32.bstr(text) === checksum ? fromBase64url(text) : null;
    },
  };
}
