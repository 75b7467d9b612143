import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const BYTE_COUNT = 16;

/** Matches a share id or a token. */
export const HEX_ID_PATTERN = /^[0-9a-f]{32}$/;

export const createShareId = (random) => bytesToHex(random.getRandomBytes(BYTE_COUNT));

/** The server derives the token from the caller's uid, so no account can write another's link. */
export const deriveToken = (uid, shareId) =>
  bytesToHex(sha256(utf8ToBytes(`${shareId}:${uid}`)).subarray(0, BYTE_COUNT));
