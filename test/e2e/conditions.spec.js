import { randomUUID } from 'node:crypto';
import { CONDITIONS_PORT, postControl } from '../../dev/servers/conditions/control';
import { firestore, getServerUrl } from '../support/backend';
import { signInFreshAccount } from './support/account';
import {
  callTestApi,
  chooseFiles,
  expect,
  expectAccessible,
  getVisibleText,
  goBack,
  openApp,
  pressButton,
  reloadApp,
  test,
} from './support/fixtures';

const BEN_NEVIS_PATH = '/hills/278';
const RED_BURN = { lat: 56.8003, lon: -5.0335, eleM: 700 };

const getExactText = (page, text) => getVisibleText(page, text, { exact: true });
const getReportRow = (page, note) => page.getByRole('button', { name: note });
const getPhoto = (page) => page.getByRole('img', { name: 'Photo of the conditions' });

async function submitFloodingReport(page, note) {
  await pressButton(page, 'Report conditions');
  await chooseFiles(page, 'Take a photo', 'assets/icon.png');
  await expect(page.getByRole('button', { name: 'Retake' })).toBeEnabled();
  await page.getByRole('radio', { name: 'Flooding' }).click();
  await page.getByLabel('Note (optional)').fill(note);
  await expect(getVisibleText(page, 'where you are now')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Send report');
}

test('check 7: a report made offline is queued, sent on reconnect and seen by another account', async ({
  page,
  createDevicePage,
}) => {
  const note = `The burn is over the path. ${randomUUID()}`;
  await openApp(page, { path: '/reports' });
  await signInFreshAccount(page, { displayName: 'Walker A' });
  await callTestApi(page, 'setPosition', RED_BURN);
  await callTestApi(page, 'setAirplaneMode', true);
  await submitFloodingReport(page, note);
  await expect(getVisibleText(page, 'It will be sent when you have signal.')).toBeVisible();

  await openApp(page, { path: '/reports' });
  await getReportRow(page, note).click();
  await expect(getPhoto(page)).toHaveCount(1);
  await expect(getExactText(page, 'Queued')).toBeVisible();

  const readerPage = await createDevicePage();
  await openApp(readerPage, { path: BEN_NEVIS_PATH });
  await signInFreshAccount(readerPage, { displayName: 'Walker B' });
  await expect(getReportRow(readerPage, note)).toHaveCount(0);

  await callTestApi(page, 'setAirplaneMode', false);
  await expect(getExactText(page, 'Sent')).toBeVisible();
  await expect(getReportRow(readerPage, note)).toContainText('Flooding');
  await getReportRow(readerPage, note).click();
  await expect(getVisibleText(readerPage, 'by Walker A')).toBeVisible();
  await expect(getPhoto(readerPage)).toHaveCount(1);
  await expectAccessible(readerPage);

  await pressButton(page, 'Delete report');
  await pressButton(page, 'Delete');
  await goBack(readerPage);
  await expect(readerPage.getByRole('button', { name: 'Add a report' })).toBeVisible();
  await expect(getReportRow(readerPage, note)).toHaveCount(0);
});

test('a refused report says why, and is sent by a retry', async ({ page }) => {
  await openApp(page, { path: '/reports' });
  await signInFreshAccount(page, { displayName: 'Wanker' });
  await callTestApi(page, 'setPosition', RED_BURN);
  await submitFloodingReport(page, 'The burn is high.');
  await expect(getVisibleText(page, 'Your display name may offend.')).toBeVisible();

  await callTestApi(page, 'putRecords', 'preferences', [{ id: 'displayName', value: 'Walker A' }]);
  await pressButton(page, 'Try again');

  await expect(getExactText(page, 'Sent')).toBeVisible();
});

test.describe('another walker’s report', () => {
  let note;
  let reportReference;

  test.beforeEach(async ({ page }) => {
    note = randomUUID();
    await openApp(page, { path: BEN_NEVIS_PATH });
    await signInFreshAccount(page);
    const { id } = await postControl(getServerUrl(CONDITIONS_PORT), 'sample-report', {
      ...RED_BURN,
      hillId: null,
    });
    reportReference = firestore.doc(`conditionReports/${id}`);
    await reportReference.update({ note, createdAt: new Date() });
  });

  test('is hidden by Block, which can be undone', async ({ page }) => {
    await getReportRow(page, note).click();
    await pressButton(page, 'Block author');
    await pressButton(page, 'Block');
    await expect(page.getByRole('button', { name: 'Add a report' })).toBeVisible();
    await expect(getReportRow(page, note)).toHaveCount(0);

    await openApp(page, { path: '/reports' });
    await pressButton(page, 'Unblock Walker B');
    await expect(getVisibleText(page, 'Blocked walkers')).toHaveCount(0);
  });

  test('is unpublished by a moderator', async ({ page }) => {
    await callTestApi(page, 'makeModerator');
    await getReportRow(page, note).click();
    await pressButton(page, 'Hide from everyone');
    await pressButton(page, 'Hide');
    await expect(getVisibleText(page, 'Report hidden')).toBeVisible();
    expect((await reportReference.get()).exists).toBe(false);
  });
});

test('a forecast is shown offline after a restart, with its age', async ({ page }) => {
  await openApp(page, { path: BEN_NEVIS_PATH });
  await expect(page.getByRole('radio', { name: /^Today/ })).toBeChecked();
  await expectAccessible(page);

  await callTestApi(page, 'setAirplaneMode', true);
  await callTestApi(page, 'ageForecasts', 25.5);
  await reloadApp(page);
  await expect(
    getVisibleText(page, 'You are offline. This forecast is from 25 h ago.'),
  ).toBeVisible();
  await expect(getExactText(page, 'Out of date')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Hourly forecast' })).toBeVisible();
});

test('Where to go ranks any day from one request', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/getForecasts')) {
      requests.push(request);
    }
  });
  const firstWalkButton = page.getByRole('button', { name: /^Find a walk up/ }).first();
  await openApp(page, { path: '/where-to-go' });
  await expect(firstWalkButton).toBeVisible();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(7).click();
  await expect(getVisibleText(page, 'This far ahead is an outlook.')).toBeVisible();
  await expect(firstWalkButton).toBeVisible();
  await expectAccessible(page);
  expect(requests).toHaveLength(1);
});
