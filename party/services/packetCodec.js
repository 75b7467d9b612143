import { bytesToUtf8, concatBytes, createView, utf8ToBytes } from '@noble/ciphers/utils.js';
import { MAX_PACKET_BYTES } from '../../common/radioLimits';
import { ENCRYPTION_OVERHEAD_BYTES } from './encryption';

/**
 * What one member last said about itself.
 * @typedef {object} Report
 * @property {number} memberId random, chosen on joining
 * @property {number} version the member's own party clock; the highest is the newest
 * @property {string} name
 * @property {?{ lat: number, lon: number }} position
 * @property {number} ageMs age of the fix, or of the report if it has no position
 * @property {number} hopCount links crossed so far
 * @property {boolean} hasLeft
 */

const HEADER_OFFSETS = { senderId: 0, timestampMs: 4, remainingMinutes: 8 };
const HEADER_BYTES = 10;
const REPORT_OFFSETS = {
  memberId: 0,
  version: 4,
  ageMs: 8,
  lat: 12,
  lon: 16,
  flags: 20,
  nameLength: 21,
  name: 22,
};
const MAX_BODY_BYTES = MAX_PACKET_BYTES - ENCRYPTION_OVERHEAD_BYTES - HEADER_BYTES;
const UNITS_PER_DEGREE = 1e6;
const HOP_COUNT_MASK = 0b0011;
const HAS_POSITION_FLAG = 0b0100;
const HAS_LEFT_FLAG = 0b1000;

function encodeReport({ memberId, version, name, position, ageMs, hopCount, hasLeft }) {
  const nameBytes = utf8ToBytes(name);
  const fields = new Uint8Array(REPORT_OFFSETS.name);
  const view = createView(fields);
  view.setUint32(REPORT_OFFSETS.memberId, memberId);
  view.setUint32(REPORT_OFFSETS.version, version);
  view.setUint32(REPORT_OFFSETS.ageMs, ageMs);
  if (position) {
    view.setInt32(REPORT_OFFSETS.lat, Math.round(position.lat * UNITS_PER_DEGREE));
    view.setInt32(REPORT_OFFSETS.lon, Math.round(position.lon * UNITS_PER_DEGREE));
  }
  view.setUint8(
    REPORT_OFFSETS.flags,
    hopCount | (position ? HAS_POSITION_FLAG : 0) | (hasLeft ? HAS_LEFT_FLAG : 0),
  );
  view.setUint8(REPORT_OFFSETS.nameLength, nameBytes.length);
  return concatBytes(fields, nameBytes);
}

function decodeReport(bytes) {
  const view = createView(bytes);
  const flags = view.getUint8(REPORT_OFFSETS.flags);
  const lat = view.getInt32(REPORT_OFFSETS.lat) / UNITS_PER_DEGREE;
  const lon = view.getInt32(REPORT_OFFSETS.lon) / UNITS_PER_DEGREE;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    return null;
  }
  return {
    memberId: view.getUint32(REPORT_OFFSETS.memberId),
    version: view.getUint32(REPORT_OFFSETS.version),
    name: bytesToUtf8(bytes.subarray(REPORT_OFFSETS.name)),
    position: flags & HAS_POSITION_FLAG ? { lat, lon } : null,
    ageMs: view.getUint32(REPORT_OFFSETS.ageMs),
    hopCount: flags & HOP_COUNT_MASK,
    hasLeft: Boolean(flags & HAS_LEFT_FLAG),
  };
}

/** Splits `reports`, in order, into groups that each fit one encrypted packet. */
export function splitReports(reports) {
  const groups = [];
  let freeBytes = 0;
  for (const report of reports) {
    const byteCount = REPORT_OFFSETS.name + utf8ToBytes(report.name).length;
    if (byteCount > freeBytes) {
      groups.push([]);
      freeBytes = MAX_BODY_BYTES;
    }
    groups.at(-1).push(report);
    freeBytes -= byteCount;
  }
  return groups;
}

/** `remainingMinutes` is 0 while the sender does not know when the party expires. */
export function encodeMessage({ senderId, timestampMs, remainingMinutes, reports }) {
  const header = new Uint8Array(HEADER_BYTES);
  const view = createView(header);
  view.setUint32(HEADER_OFFSETS.senderId, senderId);
  view.setUint32(HEADER_OFFSETS.timestampMs, timestampMs);
  view.setUint16(HEADER_OFFSETS.remainingMinutes, remainingMinutes);
  return concatBytes(header, ...reports.map(encodeReport));
}

/** Returns null if `bytes` is malformed. */
export function decodeMessage(bytes) {
  const reports = [];
  let offset = HEADER_BYTES;
  while (offset + REPORT_OFFSETS.name <= bytes.length) {
    const end = offset + REPORT_OFFSETS.name + bytes[offset + REPORT_OFFSETS.nameLength];
    reports.push(decodeReport(bytes.subarray(offset, end)));
    offset = end;
  }
  if (offset !== bytes.length || reports.includes(null)) {
    return null;
  }
  const view = createView(bytes);
  return {
    senderId: view.getUint32(HEADER_OFFSETS.senderId),
    timestampMs: view.getUint32(HEADER_OFFSETS.timestampMs),
    remainingMinutes: view.getUint16(HEADER_OFFSETS.remainingMinutes),
    reports,
  };
}
