import { randomUUID } from 'node:crypto';
import { firestore } from '../support/backend';
import { listPrivateCollectionNames } from '../support/rulePaths';
import { signInAccount, signInFreshAccount } from './support/account';
import {
  callTestApi,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  reloadApp,
  test,
} from './support/fixtures';

const putAscent = (page, hillId) =>
  callTestApi(page, 'putRecords', 'ascents', [
    { id: randomUUID(), hillId, date: '2020', source: 'manual' },
  ]);

async function listHillIds(page) {
  return (await callTestApi(page, 'listRecords', 'ascents')).map(({ hillId }) => hillId).sort();
}

test('changes wait in airplane mode and reach the other phone afterwards', async ({
  page,
  createDevicePage,
}) => {
  const otherPage = await createDevicePage();
  await Promise.all([openApp(page, { path: '/settings' }), openApp(otherPage)]);
  await signInAccount(otherPage, await signInFreshAccount(page));
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();

  await callTestApi(page, 'setAirplaneMode', true);
  await Promise.all([putAscent(page, '278'), putAscent(otherPage, '2515')]);
  await callTestApi(otherPage, 'syncNow');
  await callTestApi(page, 'syncNow');
  await expect(getVisibleText(page, /^\d+ changes? waiting$/)).toBeVisible();
  expect([await listHillIds(page), await listHillIds(otherPage)]).toEqual([['278'], ['2515']]);
  await expectAccessible(page);

  await callTestApi(page, 'setAirplaneMode', false);
  for (const device of [page, otherPage]) {
    await expect.poll(() => listHillIds(device)).toEqual(['2515', '278']);
  }
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
});

test('a fault in airplane mode is reported after a restart, without its position', async ({
  page,
}) => {
  const code = `test-${randomUUID()}`;
  await openApp(page);
  await callTestApi(page, 'setAirplaneMode', true);
  await page.evaluate((errorCode) => {
    const error = Object.assign(new Error('No hill at latitude=54.527'), { code: errorCode });
    globalThis.fellmark.runtime.reportError(error);
  }, code);
  await expect.poll(() => callTestApi(page, 'listRecords', 'outboxJobs')).toHaveLength(1);
  await reloadApp(page);
  await callTestApi(page, 'setAirplaneMode', false);

  const query = firestore.collection('crashReports').where('code', '==', code);
  await expect.poll(async () => (await query.get()).size).toBe(1);
  expect(JSON.stringify((await query.get()).docs[0].data())).not.toContain('latitude');
});

// The deletion test in test/functions covers each private collection that the rules name.
test('every synced collection is a private collection in the rules', async ({ page }) => {
  await openApp(page);
  const syncedNames = await page.evaluate(() =>
    globalThis.fellmark.runtime.collections
      .filter(({ isSynced }) => isSynced)
      .map(({ name }) => name),
  );
  expect(syncedNames.filter((name) => !listPrivateCollectionNames().includes(name))).toEqual([]);
});
