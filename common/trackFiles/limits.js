import { UserFacingError } from '../errors';
import { MEGABYTE } from '../format/bytes';
import { formatNumber } from '../format/text';

const MAX_FILE_BYTES = 64 * MEGABYTE;
const MAX_POINT_COUNT = 500_000;
// Track files compress by 5 to 30 times.
const MAX_COMPRESSION_RATIO = 200;

export function assertFileSize(byteCount, maxByteCount = MAX_FILE_BYTES) {
  if (byteCount > maxByteCount) {
    throw new UserFacingError(
      `This file is too large. The limit is ${maxByteCount / MEGABYTE} MB once unpacked.`,
    );
  }
}

export function assertUnpackedSize({ size, compressedSize }) {
  assertFileSize(Math.max(size, compressedSize));
  if (size > compressedSize * MAX_COMPRESSION_RATIO) {
    throw new UserFacingError(
      `This file unpacks to over ${MAX_COMPRESSION_RATIO} times its size, which no track does.`,
    );
  }
}

export function assertPointCount(pointCount) {
  if (pointCount > MAX_POINT_COUNT) {
    throw new UserFacingError(
      `This file has more than ${formatNumber(MAX_POINT_COUNT)} points. Split it and try again.`,
    );
  }
}
