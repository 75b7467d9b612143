import { getListHillIds } from '../../hills/services/hillTable';
import { writeGpx } from '../support/writeGpx';
import {
  callTestApi,
  chooseFiles,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/fixtures';

const FAIRFIELD_ID = '2521';

const listRecords = (page, collectionName) => callTestApi(page, 'listRecords', collectionName);
const getRecorderState = (page) =>
  page.evaluate(() => globalThis.fellmark.runtime.services.recorder.getState());

test('check 12: deleting a walk removes its ascents and keeps the completion badge', async ({
  page,
}) => {
  const [lastHillId, ...otherHillIds] = getListHillIds('welsh-3000s');
  const listBadgeIds = async () => (await listRecords(page, 'badges')).map((badge) => badge.id);
  await openApp(page, { path: `/log?hillId=${lastHillId}` });
  await callTestApi(page, 'putRecords', 'preferences', [
    { id: 'followedListIds', value: ['welsh-3000s'] },
  ]);
  await callTestApi(
    page,
    'putRecords',
    'ascents',
    otherHillIds.map((hillId) => ({ id: hillId, hillId, date: '2018', source: 'manual' })),
  );
  await page.getByLabel('Date', { exact: true }).fill('3/5/2019');
  await page.getByLabel('Name', { exact: true }).fill('The last one');
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await expect.poll(listBadgeIds).toContain('milestone.welsh-3000s.100');
  await openTab(page, 'Lists');
  await expect(getVisibleText(page, '100%', { exact: true })).toBeVisible();

  await openTab(page, 'Walks');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^The last one/ }).click();
  await pressButton(page, 'Delete walk');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'The last one')).toHaveCount(0);

  await openTab(page, 'Lists');
  await expect(getVisibleText(page, '93%', { exact: true })).toBeVisible();
  expect(await listRecords(page, 'ascents')).toHaveLength(otherHillIds.length);
  expect(await listBadgeIds()).toContain('milestone.welsh-3000s.100');
});

test('a recording survives a restart half-way and ends with its summits bagged', async ({
  page,
}) => {
  await openApp(page, { path: '/record' });
  const points = await callTestApi(page, 'getSampleWalk');
  const restartIndex = Math.floor(points.length * 0.45);
  await pressButton(page, 'Start');
  await expect(getVisibleText(page, 'Waiting for GPS')).toBeVisible();
  await callTestApi(page, 'emitFixes', points.slice(0, restartIndex));
  const { walkId, distanceM, ascentM, durationS } = await getRecorderState(page);

  await openApp(page);
  await expect(getVisibleText(page, (distanceM / 1000).toFixed(2))).toBeVisible();
  expect(await getRecorderState(page)).toMatchObject({ walkId, distanceM, ascentM, durationS });
  await expectAccessible(page);

  await callTestApi(page, 'emitFixes', points.slice(restartIndex));
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish and save');
  await expect(page.getByRole('heading', { name: '9 summits' })).toBeVisible();
  expect(await listRecords(page, 'ascents')).toContainEqual(
    expect.objectContaining({ hillId: FAIRFIELD_ID, walkId, source: 'gps' }),
  );
  const profile = page.getByRole('slider', { name: 'Elevation profile' });
  await expect(profile).toHaveAttribute('aria-valuetext', /highest 873 m/);
  await expectAccessible(page);
});

test('with location denied, recording is disabled and the manual log is offered', async ({
  page,
}) => {
  await openApp(page, { path: '/walks' });
  await callTestApi(page, 'setLocationPermission', 'denied');
  await pressButton(page, 'Record a walk');
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeDisabled();
  await pressButton(page, 'Log by hand');
  await expect(page.getByRole('button', { name: 'Add hills' })).toBeVisible();
});

test('an import names the bad file, and logs the good one after the review', async ({ page }) => {
  await openApp(page, { path: '/import-tracks' });
  await callTestApi(page, 'putRecords', 'entitlementCache', [
    { id: 'current', premium: true, expiresAt: 4e12 },
  ]);
  const points = (await callTestApi(page, 'getSampleWalk')).map((point) => ({
    ...point,
    t: Date.UTC(2020, 5, 1, 9) + point.offsetS * 1000,
  }));
  await chooseFiles(page, 'Choose files', [
    { name: 'notes.gpx', mimeType: 'text/xml', buffer: Buffer.from('Not a track') },
    {
      name: 'walk.gpx',
      mimeType: 'text/xml',
      buffer: Buffer.from(writeGpx({ segments: [points] })),
    },
  ]);
  await expect(getVisibleText(page, '1 walk, 9 summits, 0 near misses')).toBeVisible();
  await expect(getVisibleText(page, 'notes.gpx')).toBeVisible();
  expect(await listRecords(page, 'walks')).toEqual([]);
  await expectAccessible(page);

  await pressButton(page, 'Import 1 walk');
  await expect(page.getByRole('heading', { name: '9 summits' })).toBeVisible();
});
