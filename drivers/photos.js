import { fromBase64 } from '@exodus/bytes/base64.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { UserFacingError } from '../common/errors';
import { removeJpegMetadata } from '../common/format/jpeg';

const MAX_PHOTO_BYTES = 1_000_000;
const PICKER_OPTIONS = { mediaTypes: ['images'] };
// Tried in order until the photo fits.
const ENCODINGS = [
  { maxSide: 2048, compress: 0.7 },
  { maxSide: 1600, compress: 0.6 },
  { maxSide: 1024, compress: 0.5 },
];

async function encodeJpeg({ uri, width, height }, { maxSide, compress }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSide) {
    context.resize(width > height ? { width: maxSide } : { height: maxSide });
  }
  let image;
  try {
    image = await context.renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    return removeJpegMetadata(fromBase64(base64));
  } catch (cause) {
    throw new UserFacingError('That photo could not be read. Try another.', { cause });
  } finally {
    image?.release();
    context.release();
  }
}

async function compressPhoto(asset) {
  for (const encoding of ENCODINGS) {
    const bytes = await encodeJpeg(asset, encoding);
    if (bytes.length <= MAX_PHOTO_BYTES) {
      return bytes;
    }
  }
  throw new UserFacingError('That photo is too large. Try another.');
}

async function pickPhotos({ maxCount = 1 } = {}) {
  const { assets } = await launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  const photos = [];
  // One at a time, because a decoded photo takes about 50 MB.
  for (const asset of (assets ?? []).slice(0, maxCount)) {
    photos.push(await compressPhoto(asset));
  }
  return photos;
}

/** Photos are JPEG bytes, at most MAX_PHOTO_BYTES long, with no EXIF. */
export default {
  pickPhotos,
  /** Opens the camera, or the gallery if it is denied or missing. Null if the walker cancels. */
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    const result = granted && (await launchCameraAsync(PICKER_OPTIONS).catch(console.warn));
    if (!result) {
      return (await pickPhotos())[0] ?? null;
    }
    return result.canceled ? null : compressPhoto(result.assets[0]);
  },
};
