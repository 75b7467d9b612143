import CRC32 from 'crc-32';
import { splitIntoChunks } from '../arrays';
import { encodeText } from '../format/bytes';
import { runToCompletion } from '../steps';

// A log file is a series of entries: a newline, 8 hex digits of CRC-32, a space, then JSON.
const CHECKSUM_LENGTH = 8;
const WRITES_PER_STEP = 500;

export const LOG_FORMAT_VERSION = 1;

/**
 * @typedef {[string, string, ?object]} LogWrite collection name, id, and record (null removes it)
 * @typedef {{ version: number, sequence: number, writes: LogWrite[] }} LogEntry
 */

// With no JIT, CRC32.buf takes under half the time of CRC32.str.
const extendCrc = (text, crc = 0) => CRC32.buf(encodeText(text), crc);
const formatChecksum = (crc) => (crc >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
const computeChecksum = (json) => formatChecksum(extendCrc(json));

// iOS refuses to read text that ends in half a UTF-8 character, so entries are pure ASCII.
function escapeNonAscii(json) {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Serialises a LogEntry a chunk of writes at a time. */
export function* encodeEntryInSteps(sequence, writes) {
  const parts = [`{"version":${LOG_FORMAT_VERSION},"sequence":${sequence},"writes":[`];
  let crc = extendCrc(parts[0]);
  for (const [index, chunk] of splitIntoChunks(writes, WRITES_PER_STEP).entries()) {
    if (index > 0) {
      yield;
    }
    const elementsJson = escapeNonAscii(JSON.stringify(chunk)).slice(1, -1);
    parts.push(index > 0 ? `,${elementsJson}` : elementsJson);
    crc = extendCrc(parts.at(-1), crc);
  }
  return `\n${formatChecksum(extendCrc(']}', crc))} ${parts.join('')}]}`;
}

export const encodeEntry = (sequence, writes) =>
  runToCompletion(encodeEntryInSteps(sequence, writes));

const splitLines = (text) => text.split('\n').filter((line) => line !== '');
const getJson = (line) => line.slice(CHECKSUM_LENGTH + 1);
const parseLine = (line) => JSON.parse(getJson(line));
const isLineValid = (line) => line.startsWith(`${computeChecksum(getJson(line))} {`);

// Identical copies verify each other, which keeps checksums off the start-up path.
function parseIdenticalCopies(primary, mirror) {
  if (primary !== mirror) {
    return null;
  }
  try {
    return splitLines(primary).map(parseLine);
  } catch {
    return null;
  }
}

/** The primary is written first, so an interrupted append leaves it at most one entry ahead. */
function isInterruptedAppend(primary, mirror) {
  return (
    primary.startsWith(mirror) &&
    primary.lastIndexOf('\n') <= mirror.length &&
    primary.startsWith('\n') &&
    primary !== mirror
  );
}

/**
 * Decodes one segment from its two copies. An entry survives if either copy holds it intact.
 * @returns {{ entries: LogEntry[], status: 'intact'|'interrupted'|'repaired'|'lossy' }}
 */
export function decodeSegment(primary, mirror) {
  const intactEntries = parseIdenticalCopies(primary, mirror);
  if (intactEntries) {
    return { entries: intactEntries, status: 'intact' };
  }
  const copies = [primary, mirror].map(splitLines);
  const validLines = new Set([...new Set(copies.flat())].filter(isLineValid));
  const entries = [...validLines].map(parseLine).sort((a, b) => a.sequence - b.sequence);
  if (
    isInterruptedAppend(primary, mirror) &&
    copies[0].slice(0, -1).every((line) => validLines.has(line))
  ) {
    return { entries, status: 'interrupted' };
  }
  const hasIntactCopy = copies.some(
    (lines) => lines.length > 0 && lines.every((line) => validLines.has(line)),
  );
  return { entries, status: hasIntactCopy ? 'repaired' : 'lossy' };
}
