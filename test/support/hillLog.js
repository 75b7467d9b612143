import { createDatabase } from '../../common/storage/database';
import { ascents } from '../../hills/services/collections';
import { watchMilestones } from '../../hills/services/milestones';
import { createProgress } from '../../hills/services/progress';
import { createMemoryFiles } from './memoryFiles';

export function rethrowError(error) {
  throw error;
}

/** A database with the progress and milestone services attached, as in the app. */
export async function openHillLog(files = createMemoryFiles()) {
  const database = createDatabase({ files });
  const progress = createProgress(database);
  watchMilestones({ database, progress, onError: rethrowError });
  await database.open();
  let ascentCount = database.listStored(ascents).length;

  const waitForWrites = () => database.transact(() => {});

  async function logAscents(ascentFields) {
    const records = await database.transact((transaction) =>
      ascentFields.map((fields) => {
        ascentCount += 1;
        return transaction.put(ascents, {
          id: `ascent-${ascentCount}`,
          source: 'manual',
          date: '2020-06-01',
          ...fields,
        });
      }),
    );
    await waitForWrites();
    return records;
  }

  return { files, database, progress, logAscents, waitForWrites };
}

/** The PickedFile that the documents driver would return for this content. */
export function createPickedFile(content, name = 'file') {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    size: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  };
}
