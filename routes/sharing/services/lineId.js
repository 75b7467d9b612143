import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const ID_BYTE_COUNT = 16;
const idsByLine = new WeakMap();

/** The same for routes with the same positions in the same order. It does not reveal them. */
export function getLineId(line) {
  if (!idsByLine.has(line)) {
    idsByLine.set(line, bytesToHex(sha256(utf8ToBytes(line.positions)).subarray(0, ID_BYTE_COUNT)));
  }
  return idsByLine.get(line);
}
