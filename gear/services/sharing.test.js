import { randomBytes } from 'node:crypto';
import { getJob } from '../../account/sync/services/outbox';
import { openHillLog } from '../../test/support/hillLog';
import { gearLists, gearShares } from './collections';
import { createGearList } from './listEdits';
import {
  addShareWithdrawalHook,
  findShare,
  gearShareJobs,
  revokeShares,
  shareGearList,
} from './sharing';

const random = { getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) };

async function openSharedList() {
  const { database } = await openHillLog();
  addShareWithdrawalHook(database);
  await createGearList(database, { id: 'list', name: 'Day pack' });
  await shareGearList({ database, random, gearListId: 'list' });
  const token = findShare(database, 'list').id;
  return { database, getShareJob: () => getJob(database, gearShareJobs, token) };
}

test('sharing queues a link to the list', async () => {
  const { getShareJob } = await openSharedList();
  expect(getShareJob()).toMatchObject({ isWithdrawal: false, payload: { gearListId: 'list' } });
});

test.each([
  ['revoking', (database) => revokeShares(database, 'list')],
  ['deleting the list', (database) => database.remove(gearLists, 'list')],
])('%s queues the withdrawal of its link', async (title, edit) => {
  const { database, getShareJob } = await openSharedList();
  await edit(database);
  expect(getShareJob()).toMatchObject({ isWithdrawal: true, state: 'queued' });
});

test('revoking also removes a link that another phone made', async () => {
  const { database } = await openSharedList();
  await shareGearList({ database, random, gearListId: 'list' });
  await revokeShares(database, 'list');
  expect(database.list(gearShares)).toEqual([]);
});
