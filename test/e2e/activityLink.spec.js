import {
  createAthlete,
  HELVELLYN_BLOCK,
  runCommand,
  waitUntilIdle,
} from '../support/activityService';
import { signInFreshAccount } from './support/account';
import {
  callTestApi,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/fixtures';

/** Signs in and connects a new athlete from Settings. Resolves to the athlete's id. */
async function connectAthlete(page, { history, untickedLabel } = {}) {
  const athleteId = await createAthlete(history);
  await openApp(page, { path: '/settings' });
  await signInFreshAccount(page);
  await page.getByRole('button', { name: /^Strava/ }).click();
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Connect with Strava');
  const popup = await popupPromise;
  await expectAccessible(page);
  await popup.getByLabel('Athlete').selectOption(athleteId);
  if (untickedLabel) {
    await popup.getByLabel(untickedLabel).uncheck();
  }
  await pressButton(popup, 'Authorise');
  await expect(getVisibleText(page, 'Connected as Athlete C')).toBeVisible();
  return athleteId;
}

async function expectWainwrightCount(page, count) {
  await openTab(page, 'Lists');
  await expect(page.getByRole('button', { name: /^Wainwrights/ })).toContainText(`${count} of 214`);
}

test('check 11: a hike finished on Strava ticks the lists and gains the progress line', async ({
  page,
}) => {
  const athleteId = await connectAthlete(page);

  await callTestApi(page, 'setAirplaneMode', true);
  const { id: activityId } = await runCommand('createActivity', {
    athleteId,
    hikeId: 'helvellyn',
    description: 'Windy on top.',
  });
  await waitUntilIdle(athleteId);
  expect((await runCommand('getAthlete', { athleteId })).activities).toMatchObject([
    { description: `Windy on top.\n\n${HELVELLYN_BLOCK}` },
  ]);
  await callTestApi(page, 'setAirplaneMode', false);

  await page.getByRole('button', { name: /^Helvellyn from Glenridding.*2 summits/ }).click();
  await expect(page.getByRole('link', { name: 'View on Strava' })).toBeVisible();
  await expectWainwrightCount(page, 2);

  await runCommand('deleteActivity', { activityId });
  await waitUntilIdle(athleteId);
  await pressButton(page, 'Keep as my own');
  await expect(getVisibleText(page, '2 summits kept')).toBeVisible();
  await expectWainwrightCount(page, 2);
});

test('a scan with limited access finds past summits, which can be removed on disconnecting', async ({
  page,
}) => {
  const athleteId = await connectAthlete(page, {
    history: [
      { hikeId: 'catBells', ageDays: 40 },
      { hikeId: 'helvellyn', ageDays: 50, isPrivate: true },
    ],
    untickedLabel: 'View your private activities',
  });
  await expect(getVisibleText(page, '“Only you” are not imported')).toBeVisible();

  await pressButton(page, 'Scan my past activities');
  await expect(getVisibleText(page, '1 walk and 1 summit added.')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Disconnect Strava');
  await pressButton(page.getByRole('alertdialog'), 'Disconnect');
  await expect(page.getByRole('button', { name: 'Connect with Strava' })).toBeVisible();
  expect((await runCommand('getAthlete', { athleteId })).isAuthorized).toBe(false);
  await pressButton(page, 'Remove');
  await pressButton(page.getByRole('alertdialog'), 'Remove');
  await expect.poll(() => callTestApi(page, 'listRecords', 'ascents')).toEqual([]);
});
