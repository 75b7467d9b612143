import { createStorageError } from '../../../common/errors';
import { decodeText } from '../../../common/format/bytes';

// One file for each recording. An entry is a newline and a JSON array, so an entry cut short does
// not parse and does not damage the next one.
const DIRECTORY = 'recordings';
const EXTENSION = '.v1.jsonl';

function parseEntry(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

export async function listJournalIds(files) {
  const names = await files.list(DIRECTORY);
  return names
    .filter((name) => name.endsWith(EXTENSION))
    .map((name) => name.slice(0, -EXTENSION.length));
}

export function openJournal(files, walkId) {
  const path = `${DIRECTORY}/${walkId}${EXTENSION}`;
  let unwrittenText = '';
  return {
    /** After a failure the entries are kept, and written with the next ones. */
    async append(entries) {
      unwrittenText += entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');
      try {
        await files.append(path, unwrittenText);
        unwrittenText = '';
      } catch (error) {
        throw createStorageError(error);
      }
    },
    async readEntries() {
      const text = decodeText(await files.readBytes(path));
      return text.split('\n').map(parseEntry).filter(Array.isArray);
    },
    remove: () => files.remove(path),
  };
}
