import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export const MEGABYTE = 1024 * 1024;

/** Reads UTF-8, or UTF-16 with a byte-order mark. */
export const decodeText = (bytes) => legacyHookDecode(bytes, 'utf-8');

export const encodeText = (text) => new TextEncoder().encode(text);
