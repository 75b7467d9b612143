import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { v4 as formatUuid } from 'uuid';

const KEY_BYTES = 32;
const UUID_BYTES = 16;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const ENCRYPTION_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;

// The salt carries the packet format's version, so phones with different formats never connect.
const SALT = 'fellmark-party-v1';
// The highest scrypt cost that keeps joining responsive on a phone with no JIT.
const SCRYPT_OPTIONS = { N: 2 ** 12, r: 8, p: 1, dkLen: KEY_BYTES + UUID_BYTES };

/** @returns {Promise<{ keyHex: string, serviceUuid: string }>} */
export async function derivePartySecrets(code) {
  const bytes = await scryptAsync(code, SALT, SCRYPT_OPTIONS);
  return {
    keyHex: bytesToHex(bytes.subarray(0, KEY_BYTES)),
    serviceUuid: formatUuid({ random: bytes.slice(KEY_BYTES) }),
  };
}

export function encryptPacket(plaintext, { keyHex, getRandomBytes }) {
  const nonce = getRandomBytes(NONCE_BYTES);
  return concatBytes(nonce, chacha20poly1305(hexToBytes(keyHex), nonce).encrypt(plaintext));
}

/** Returns null for a packet that is truncated, altered or encrypted with another key. */
export function decryptPacket(packet, { keyHex }) {
  const key = hexToBytes(keyHex);
  try {
    const cipher = chacha20poly1305(key, packet.subarray(0, NONCE_BYTES));
    return cipher.decrypt(packet.subarray(NONCE_BYTES));
  } catch {
    return null;
  }
}
