import { splitIntoChunks } from '../../../common/arrays';
import { createTimeSlicer } from '../../../common/async';
import { createStorageError } from '../../../common/errors';
import { decodeText } from '../../../common/format/bytes';

// One file for each recording. An entry is a newline and a JSON array, so an entry cut short does
// not parse and does not damage the next one.
const DIRECTORY = 'recordings';
const EXTENSION = '.v1.jsonl';
const LINES_PER_BATCH = 250;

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
    /**
     * Passes the stored entries to `onEntries` in batches, yielding to the screen between them.
     * Android suspends timers in the background, but runs them during the location task.
     */
    async replayEntries(onEntries) {
      const lines = decodeText(await files.readBytes(path)).split('\n');
      const timeSlicer = createTimeSlicer();
      for (const batch of splitIntoChunks(lines, LINES_PER_BATCH)) {
        if (timeSlicer.isYieldDue()) {
          await timeSlicer.yieldToEventLoop();
        }
        onEntries(batch.map(parseEntry).filter(Array.isArray));
      }
    },
    remove: () => files.remove(path),
  };
}
