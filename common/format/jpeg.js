const START_OF_IMAGE_LENGTH = 2;
const START_OF_SCAN_MARKER = 0xda;
// APP1 holds EXIF and XMP, and APP13 holds IPTC.
const METADATA_MARKERS = [0xe1, 0xed];

/** A copy of the JPEG without the segments that can name a place, a time or a camera. */
export function removeJpegMetadata(bytes) {
  const output = bytes.slice();
  let readOffset = START_OF_IMAGE_LENGTH;
  let writeOffset = START_OF_IMAGE_LENGTH;
  while (bytes[readOffset] === 0xff && bytes[readOffset + 1] !== START_OF_SCAN_MARKER) {
    const payloadLength = (bytes[readOffset + 2] << 8) | bytes[readOffset + 3];
    const segment = bytes.subarray(readOffset, readOffset + 2 + payloadLength);
    if (!METADATA_MARKERS.includes(segment[1])) {
      output.set(segment, writeOffset);
      writeOffset += segment.length;
    }
    readOffset += segment.length;
  }
  output.set(bytes.subarray(readOffset), writeOffset);
  return output.slice(0, writeOffset + bytes.length - readOffset);
}
