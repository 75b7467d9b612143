import { getListHills } from '../../hills/services/hillTable';
import { FILES_CONTRACT } from '../support/filesContract';
import {
  callTestApi,
  chooseFiles,
  downloadFile,
  expect,
  expectAccessible,
  getRow,
  getVisibleText,
  goBack,
  openApp,
  pressButton,
  reloadApp,
  test,
} from './support/fixtures';

const getListRow = (page, listName) => getRow(page, `${listName} `);

const createTextFile = (content) => ({
  name: 'log.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

async function tickHills(page, hillNames) {
  await pressButton(page, 'Tick many');
  for (const name of hillNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: /^Log \d/ }).click();
  await page.getByRole('textbox', { name: 'Date' }).fill('2019');
  await page.getByRole('button', { name: /^Save/ }).click();
}

test('with no account, one summit counts in two lists and survives a reload', async ({ page }) => {
  await openApp(page, { skipsOnboarding: false });
  await pressButton(page, 'Continue offline');
  await page.getByRole('checkbox', { name: 'Wainwrights' }).click();
  await pressButton(page, 'Start bagging');
  await expect(getVisibleText(page, 'No summits yet — log your first')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Search hills');
  await page.getByRole('textbox', { name: 'Search hills' }).fill('catbells');
  await page.getByRole('button', { name: 'Cat Bells' }).click();
  await pressButton(page, 'Log summit');
  await pressButton(page, 'Save');
  await expect.poll(() => callTestApi(page, 'listRecords', 'ascents')).toHaveLength(1);

  await openApp(page, { skipsOnboarding: false });
  await expect(getListRow(page, 'Wainwrights')).toContainText('1 of 214');
  await expect(getListRow(page, 'Birketts')).toContainText('1 of 541');
});

test('check 2: crossing 25% awards one badge, and a duplicate does not award it again', async ({
  page,
}) => {
  const listBadges = async () =>
    (await callTestApi(page, 'listRecords', 'badges')).filter(
      (badge) => badge.listId === 'welsh-3000s',
    );
  await openApp(page, { path: '/lists/welsh-3000s' });
  await tickHills(page, ['Yr Wyddfa', 'Carnedd Llewelyn', 'Carnedd Dafydd']);
  await expect(getVisibleText(page, '3 of 15', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: '25% badge, not reached' })).toBeVisible();

  await tickHills(page, ['Glyder Fawr']);
  await expect(page.getByRole('img', { name: '25% badge, earned' })).toBeVisible();
  await expectAccessible(page);
  const awardedBadges = await listBadges();
  expect(awardedBadges).toHaveLength(1);

  await tickHills(page, ['Glyder Fawr']);
  await expect.poll(() => callTestApi(page, 'listRecords', 'ascents')).toHaveLength(5);
  await reloadApp(page);
  await expect(getVisibleText(page, '4 of 15', { exact: true })).toBeVisible();
  expect(await listBadges()).toEqual(awardedBadges);
});

test('a spreadsheet of 200 Munros imports as 70%, and can be undone', async ({ page }) => {
  const rows = getListHills('munros').map(
    (hill, index) =>
      `${index + 1};${hill.name};${Math.round(hill.heightM)};${index < 200 ? '3/5/2019' : ''}`,
  );
  await openApp(page);
  await pressButton(page, 'Import a log');
  await chooseFiles(
    page,
    'Choose a CSV or TSV file',
    createTextFile(['My Munros', 'No.;Name;Height;Climbed', ...rows].join('\r\n')),
  );
  await pressButton(page, 'Next');
  await pressButton(page, 'Match hills');
  await expect(getVisibleText(page, '2 hills are called “Carn nan Gobhar”.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Killilan to Inverness' }).click();
  await pressButton(page, 'Import 200 ascents');
  await expect(getListRow(page, 'Munros')).toContainText(/200 of 282.*70%/);
  await expect(getListRow(page, 'Marilyns')).toContainText(/1\d\d of 2,009/);

  await openApp(page, { path: '/import-log' });
  await pressButton(page, 'Undo log.csv');
  await pressButton(page, 'Undo import');
  await goBack(page);
  await expect(getListRow(page, 'Munros')).toContainText(/Munros0 of 282/);
});

test('a backup restores the log on another phone', async ({ page, createDevicePage }) => {
  await openApp(page, { path: '/your-data' });
  await callTestApi(page, 'loadSampleLog');
  const backup = await downloadFile(page, /Save a backup/);

  const newPhone = await createDevicePage();
  await openApp(newPhone, { path: '/your-data' });
  await chooseFiles(newPhone, /Restore a backup/, createTextFile(backup));
  await expect(getVisibleText(newPhone, '278 ascents as a CSV file')).toBeVisible();
  await goBack(newPhone);
  await expect(getListRow(newPhone, 'Munros')).toContainText('200 of 282');
});

test('the browser’s files driver meets the files contract', async ({ page }) => {
  await openApp(page, { skipsOnboarding: false });
  for (const { title, run, expected } of FILES_CONTRACT) {
    expect(await page.evaluate(`(${run})(fellmark.runtime.drivers.files)`), title).toEqual(
      expected,
    );
  }
});

test('hills found by two searches of the TuMPs are logged together', async ({ page }) => {
  await openApp(page, { path: '/lists/tumps' });
  await pressButton(page, 'Tick many');
  await pressButton(page, 'Search this list');
  for (const name of ['Ditchling Beacon', 'Mam Tor']) {
    await page.getByLabel('Name or area').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await expectAccessible(page);
  await pressButton(page, 'Log 2 hills');
  await pressButton(page, 'Save 2 summits');
  await pressButton(page, 'Close');
  await expect(getVisibleText(page, '2 of 17,043')).toBeVisible();
});
