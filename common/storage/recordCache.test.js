import { createMemoryFiles } from '../../test/support/memoryFiles';
import { createDatabase } from './database';
import { defineCollection } from './defineCollection';
import { putCachedRecord } from './recordCache';

test('the least recently written record is evicted', async () => {
  const collection = defineCollection({ name: 'cache', scope: 'device', fields: {} });
  let now = 0;
  const database = await createDatabase({ files: createMemoryFiles(), getNow: () => now }).open();
  for (const id of ['a', 'b', 'a', 'c']) {
    now += 1;
    await putCachedRecord(database, { collection, record: { id }, maxCount: 2 });
  }
  expect(database.list(collection).map(({ id }) => id)).toEqual(['a', 'c']);
});
