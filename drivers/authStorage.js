import { createSerialQueue } from '../common/async';

const getCopyPaths = (key) =>
  ['a', 'b'].map((copy) => `auth/${key.replace(/\W/g, '_')}.${copy}.json`);

function isCompleteJson(text) {
  try {
    return JSON.parse(text) !== null;
  } catch {
    return false;
  }
}

/**
 * The key-value store in which Firebase Auth keeps its user as JSON. A file write is not atomic,
 * so each value is written twice: whenever the app is killed, one copy is complete.
 */
export default function createAuthStorage(files) {
  const enqueue = createSerialQueue();

  async function readCopies(key) {
    const readCopy = async (path) => {
      const text = await files.readText(path);
      return { path, text, isComplete: isCompleteJson(text) };
    };
    return Promise.all(getCopyPaths(key).map(readCopy));
  }

  /** Applies `change` to each copy, ending on the one that `getItem` currently reads. */
  async function changeCopies(key, change) {
    const [first, second] = await readCopies(key);
    for (const { path } of first.isComplete ? [second, first] : [first, second]) {
      await change(path);
    }
  }

  return {
    getItem: (key) =>
      enqueue(async () => (await readCopies(key)).find((copy) => copy.isComplete)?.text ?? null),
    setItem: (key, text) => enqueue(() => changeCopies(key, (path) => files.write(path, text))),
    removeItem: (key) => enqueue(() => changeCopies(key, files.remove)),
  };
}
