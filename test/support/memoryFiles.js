import { removeDuplicates } from '../../common/arrays';

const toBytes = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content);

/**
 * An in-memory files driver with fault injection.
 * - `setFreeBytes(n)`: later writes store what fits, then fail with ENOSPC.
 * - `killAfter(n)`: after n more steps (one per byte, removal or rename) every change fails, as if
 *   the process had died. `restart()` ends both faults.
 */
export function createMemoryFiles() {
  const chunksByPath = new Map();
  let freeBytes = Infinity;
  let stepsUntilKill = Infinity;

  const readBuffer = (path) =>
    chunksByPath.has(path) ? Buffer.concat(chunksByPath.get(path)) : null;

  function takeStep() {
    if (stepsUntilKill <= 0) {
      throw new Error('The simulated process was killed.');
    }
    stepsUntilKill -= 1;
  }

  async function append(path, content) {
    takeStep();
    const bytes = toBytes(content);
    const storedLength = Math.min(bytes.length, freeBytes, stepsUntilKill);
    freeBytes -= storedLength;
    stepsUntilKill -= storedLength;
    if (!chunksByPath.has(path)) {
      chunksByPath.set(path, []);
    }
    chunksByPath.get(path).push(bytes.subarray(0, storedLength));
    if (storedLength < bytes.length) {
      takeStep();
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
  }

  async function remove(path) {
    takeStep();
    [...chunksByPath.keys()]
      .filter((candidate) => candidate === path || candidate.startsWith(`${path}/`))
      .forEach((candidate) => chunksByPath.delete(candidate));
  }

  return {
    append,
    remove,
    readText: async (path) => readBuffer(path)?.toString('utf8') ?? null,
    readBytes: async (path) => (chunksByPath.has(path) ? new Uint8Array(readBuffer(path)) : null),
    readRange: async (path, offset, length) =>
      new Uint8Array(readBuffer(path).subarray(offset, offset + length)),
    getSize: async (path) => readBuffer(path)?.length ?? null,
    getUri: async (path) => `memory:///${path}`,
    getFreeBytes: async () => freeBytes,
    async write(path, content) {
      await remove(path);
      await append(path, content);
    },
    async move(sourcePath, targetPath) {
      await remove(targetPath);
      takeStep();
      chunksByPath.set(targetPath, chunksByPath.get(sourcePath));
      chunksByPath.delete(sourcePath);
    },
    async list(directory) {
      const prefix = `${directory}/`;
      const paths = [...chunksByPath.keys()].filter((path) => path.startsWith(prefix));
      return removeDuplicates(paths.map((path) => path.slice(prefix.length).split('/')[0]));
    },

    listAllPaths: () => [...chunksByPath.keys()],
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    killAfter(stepCount) {
      stepsUntilKill = stepCount;
    },
    restart() {
      freeBytes = Infinity;
      stepsUntilKill = Infinity;
    },
  };
}
