import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { sumBy } from '../arrays';

export const MEGABYTE = 1024 * 1024;

/** Reads UTF-8, or UTF-16 with a byte-order mark. */
export const decodeText = (bytes) => legacyHookDecode(bytes, 'utf-8');

export const encodeText = (text) => new TextEncoder().encode(text);

export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
