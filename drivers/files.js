import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { encodeText } from '../common/format/bytes';

const getFile = (path) => new File(Paths.document, path);

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function readFileRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

// On a full iPhone, `file.write(content, { append: true })` raises an Objective-C exception that
// ends the process. A handle throws a JavaScript error instead.
export function appendToFile(file, content) {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === 'string' ? encodeText(content) : content);
  } finally {
    handle.close();
  }
}

/**
 * The app's private files. Paths are relative and use '/'. Content is a string or a Uint8Array.
 * Reading a missing file gives null, and writing creates parent directories.
 */
export default {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  readRange: async (path, offset, length) => readFileRange(getFile(path), offset, length),

  /** Not atomic: a kill can leave part of the content. */
  async write(path, content) {
    prepareFile(path).write(content);
  },

  async append(path, content) {
    const file = prepareFile(path);
    if (!file.exists) {
      file.create();
    }
    appendToFile(file, content);
  },

  /** Moves a file. An existing target is deleted first, in a separate step. */
  async move(sourcePath, targetPath) {
    await getFile(sourcePath).move(prepareFile(targetPath), { overwrite: true });
  },

  /** Removes a file, or a directory with its contents, if it exists. */
  async remove(path) {
    [getFile(path), new Directory(Paths.document, path)].find((entry) => entry.exists)?.delete();
  },

  /** The names of a directory's files and subdirectories. */
  async list(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  getUri: async (path) => getFile(path).uri,
  getFreeBytes: async () => Paths.availableDiskSpace,
};
