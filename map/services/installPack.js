import CRC32 from 'crc-32';
import { CancelledError, createTimeSlicer } from '../../common/async';
import { createStorageError, UserFacingError } from '../../common/errors';
import { MEGABYTE } from '../../common/format/bytes';
import { formatFileSize } from './formatFileSize';
import { MANIFEST_FILE_NAME } from './packManifest';
import { getPackFilePath } from './packStore';

const CHUNK_BYTES = MEGABYTE / 2;

// A map must never take the last of the space that a recording needs.
const RESERVED_BYTES = 20 * MEGABYTE;

async function computeChecksum({ files, path, sizeBytes, signal }) {
  const timeSlicer = createTimeSlicer({ signal });
  let checksum = 0;
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    const bytes = await files.readRange(path, offset, Math.min(CHUNK_BYTES, sizeBytes - offset));
    checksum = CRC32.buf(bytes, checksum);
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  return checksum;
}

async function verifyFile({ files, file, path, signal }) {
  const { sizeBytes, crc32 } = file;
  const isIntact =
    (await files.getSize(path)) === sizeBytes &&
    (await computeChecksum({ files, path, sizeBytes, signal })) === crc32;
  if (!isIntact) {
    await files.remove(path);
    throw new UserFacingError('Part of the map arrived damaged and was thrown away. Try again.', {
      code: 'damaged',
    });
  }
}

async function downloadFile({ files, server, pack, file, path, signal, onProgress }) {
  let offset = (await files.getSize(path)) ?? 0;
  while (offset < file.sizeBytes) {
    if (signal.aborted) {
      throw new CancelledError();
    }
    const length = Math.min(CHUNK_BYTES, file.sizeBytes - offset);
    const bytes = await server.fetchRange({ pack, file, offset, length, signal });
    await files.append(path, bytes);
    offset += bytes.length;
    onProgress(offset);
  }
}

async function checkFreeSpace({ files, store, pack }) {
  const neededBytes = pack.sizeBytes - (await store.getStoredBytes(pack)) + RESERVED_BYTES;
  const missingBytes = neededBytes - (await files.getFreeBytes());
  if (missingBytes > 0) {
    throw new UserFacingError(
      `There is not enough room on your phone. Free ${formatFileSize(missingBytes + MEGABYTE)} and try again.`,
      { code: 'disk-full' },
    );
  }
}

/** Downloads, resumes or copies a pack, verifies what reached the disk, and only then uses it. */
export async function installPack({ files, store, server, bundledMaps, pack, signal, onProgress }) {
  try {
    // A damaged copy still has its manifest, which would mark an unverified repair as installed.
    await files.remove(getPackFilePath(pack, MANIFEST_FILE_NAME));
    await store.prune(pack.id, pack.version);
    await checkFreeSpace({ files, store, pack });
    let finishedBytes = 0;
    const reportOffset = (offset) => onProgress(finishedBytes + offset);
    for (const file of pack.files) {
      const path = getPackFilePath(pack, file.name);
      if (pack.isBundled) {
        await bundledMaps.copyStarterFile(pack, file.name, path);
      } else {
        await downloadFile({ files, server, pack, file, path, signal, onProgress: reportOffset });
      }
      await verifyFile({ files, file, path, signal });
      finishedBytes += file.sizeBytes;
    }
    await store.commit(pack);
  } catch (error) {
    const isExplained = error instanceof UserFacingError || error instanceof CancelledError;
    throw isExplained ? error : createStorageError(error);
  }
}
