import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createStorageError } from '../common/errors';
import { appendToFile, readFileRange } from './files';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} size in bytes
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readRange
 */

function toPickedFile({ name, uri }) {
  const file = new File(uri);
  return {
    name,
    size: file.size,
    readBytes: () => file.bytes(),
    readRange: async (offset, length) => readFileRange(file, offset, length),
  };
}

export default {
  /** @returns {Promise<PickedFile[]>} empty if the walker cancelled */
  async pickFiles({ allowsMultiple = false } = {}) {
    // No type filter: phones have no agreed MIME type for GPX, FIT or TSV, and would hide them.
    const result = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    return result.canceled ? [] : result.assets.map(toPickedFile);
  },

  /** Opens the share sheet on a new file, which `writeContent(append)` fills piece by piece. */
  async shareFile({ name, mimeType, writeContent }) {
    const file = new File(Paths.cache, 'shared', name.replace(/[^\w.-]+/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    await writeContent((content) => {
      try {
        appendToFile(file, content);
      } catch (error) {
        throw createStorageError(error);
      }
    });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
