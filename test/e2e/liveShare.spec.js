import { HOUR_MS } from '../../common/format/dates';
import { formatGridReference } from '../../common/geo/gridReference';
import { POLL_INTERVAL_MS, SEND_INTERVAL_MS } from '../../walks/liveShare/services/limits';
import { signInFreshAccount } from './support/account';
import {
  callTestApi,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from './support/fixtures';

const DISPLAY_NAME = '<script>alert(1)</script>';
const CARRAUNTOOHIL = { lat: 51.99945, lon: -9.74269, eleM: 1038 };

const getHeadline = (watcher) => watcher.getByRole('heading', { level: 1 });

test('check 10: a watcher sees the position within 30 s, and "ended" after expiry', async ({
  page,
  createDevicePage,
}) => {
  // The phone's clock is three hours slow throughout.
  await page.clock.install({ time: Date.now() - 3 * HOUR_MS });
  await openApp(page, { path: '/live-share' });
  await signInFreshAccount(page, { displayName: DISPLAY_NAME });
  await page.getByRole('switch', { name: 'Share my walk live' }).click();
  await expect(getVisibleText(page, 'Live share is waiting for a walk')).toBeVisible();
  await expect(getVisibleText(page, 'Check your phone’s clock')).toBeVisible();
  await page.getByRole('switch', { name: 'Due-back time' }).click();
  await expectAccessible(page);
  const url = await getVisibleText(page, /^http/).textContent();

  const points = await callTestApi(page, 'getSampleWalk');
  await pressButton(page, 'Go to Record');
  await pressButton(page, 'Start');
  await expect(getVisibleText(page, 'Sharing live')).toBeVisible();
  await callTestApi(page, 'emitFixes', points.slice(0, 50));
  await callTestApi(page, 'sendLiveShare');

  const watcher = await createDevicePage();
  await watcher.clock.install();
  await watcher.goto(url);
  await expect(getHeadline(watcher)).toHaveText(`${DISPLAY_NAME} is out walking`);
  await expect(watcher.locator('.reference')).toHaveText(formatGridReference(points[49]));
  await expectAccessible(watcher);

  await test.step('a new position arrives by itself', async () => {
    await callTestApi(page, 'emitFixes', points.slice(50, 200));
    const expectedReference = formatGridReference(points[199]);
    // The clocks are advanced, so that a busy machine cannot fail the test.
    await page.clock.fastForward(SEND_INTERVAL_MS);
    await expect.poll(async () => (await fetch(url)).text()).toContain(expectedReference);
    await watcher.clock.fastForward(POLL_INTERVAL_MS);
    await expect(watcher.locator('.reference')).toHaveText(expectedReference);
    expect(SEND_INTERVAL_MS + POLL_INTERVAL_MS).toBeLessThan(30_000);
  });

  await test.step('a disconnected page says so, and still advises at the due-back time', async () => {
    await watcher.context().setOffline(true);
    await expect(watcher.getByRole('alert')).toContainText('This page cannot reach Fellmark');
    await expect(watcher.getByRole('button', { name: 'Copy these details' })).toBeHidden();
    await watcher.clock.fastForward(8 * HOUR_MS);
    await expect(watcher.getByRole('button', { name: 'Copy these details' })).toBeVisible();
    await watcher.context().setOffline(false);
    await expect(watcher.getByRole('alert')).toBeHidden();
  });

  await callTestApi(page, 'expireLiveShare');
  await expect(getVisibleText(page, 'Live share has expired')).toBeVisible();
  await watcher.clock.fastForward(POLL_INTERVAL_MS);
  await expect(getHeadline(watcher)).toHaveText('This live share has ended');
  await expect(watcher.getByRole('main')).not.toContainText(/NY \d|alert\(1\)/);
});

test('Emergency is one tap from Record, and works offline', async ({ page }) => {
  await openApp(page, { path: '/record' });
  await callTestApi(page, 'setAirplaneMode', true);
  await callTestApi(page, 'setPosition', CARRAUNTOOHIL);
  await pressButton(page, 'Emergency');
  await pressButton(page, 'Allow location');
  await expect(getVisibleText(page, 'V 803 844', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Call 112');
  expect(await callTestApi(page, 'getLastPhoneEvent')).toBe('Call to 112');
  await pressButton(page, 'Text 112');
  expect(await callTestApi(page, 'getLastPhoneEvent')).toMatch(
    /^Text to 112: .*Irish Grid V 803 844.*Carrauntoohil/,
  );
});
