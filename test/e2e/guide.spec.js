import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import {
  callTestApi,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  test,
} from './support/fixtures';

async function askGuide(page, question) {
  await page.getByLabel('Your question').filter({ visible: true }).fill(question);
  await pressButton(page, 'Ask');
}

/** Three hills last month, one of them twice, and one hill in each month beside it. */
async function logAscents(page) {
  const today = new Date(await page.evaluate(() => new Date().toDateString()));
  const ascents = [
    ['278', 1, '01'],
    ['32', 1, '10'],
    ['32', 1, '17'],
    ['2515', 1, '28'],
    ['103', 2, '28'],
    ['2319', 0, '01'],
  ].map(([hillId, monthsAgo, day], index) => ({
    id: `ascent-${index}`,
    hillId,
    source: 'manual',
    date: `${format(subMonths(today, monthsAgo), 'yyyy-MM')}-${day}`,
  }));
  await callTestApi(page, 'putRecords', 'ascents', ascents);
}

test('check 4: in airplane mode the guide counts last month’s hills, and makes no request', async ({
  page,
  context,
}) => {
  await openApp(page);
  await logAscents(page);
  // A phone has the icon font in its bundle, and the browser fetches it.
  await expect(page.getByRole('tab', { name: 'Guide' })).toBeVisible();
  await page.waitForFunction(() => [...document.fonts].some((font) => font.status === 'loaded'));
  await callTestApi(page, 'setAirplaneMode', true);
  await context.setOffline(true);
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));

  await openTab(page, 'Guide');
  await askGuide(page, 'how many hills did I do last month');
  await expect(getVisibleText(page, /^You logged 3 hills in/)).toBeVisible();
  await askGuide(page, 'name them');
  await expect(getVisibleText(page, 'Ben Nevis, Ben Lomond and Helvellyn.')).toBeVisible();

  expect(requestUrls).toEqual([]);
  await expectAccessible(page);
});

test('the citation of a disambiguated hill opens a chat about that hill', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await askGuide(page, 'how high is ben more');
  await page.getByRole('button', { name: /^Ben More, 966 m/ }).click();
  await page.getByRole('link', { name: 'Ben More' }).click();
  await pressButton(page, 'Ask the guide');
  await expect(getVisibleText(page, 'Ask about Ben More')).toBeVisible();

  await askGuide(page, 'where is it');

  await expect(getVisibleText(page, /^Ben More: Mull/)).toBeVisible();
});

test('an answer that waited for GPS leaves a later emergency in view', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await page.evaluate(() => {
    const { promise, resolve } = Promise.withResolvers();
    globalThis.fellmark.runtime.drivers.location.getCurrentPosition = () => promise;
    globalThis.deliverFix = () => resolve({ lat: 54.43, lon: -2.96, accuracyM: 8, t: Date.now() });
  });
  await askGuide(page, 'tell me about ben nevis');
  await askGuide(page, 'nearest hills to me');
  await askGuide(page, 'my friend has fallen and is unconscious');
  await expect.poll(() => callTestApi(page, 'listRecords', 'guideMessages')).toHaveLength(2);

  await page.evaluate(() => globalThis.deliverFix());

  await expect.poll(() => callTestApi(page, 'listRecords', 'guideMessages')).toHaveLength(3);
  await expect(page.getByText(/^(nearest hills to me|my friend has fallen)/)).toHaveText([
    'nearest hills to me',
    'my friend has fallen and is unconscious',
  ]);
  await expect(page.getByRole('button', { name: 'Open Emergency' })).toBeInViewport();
});

test('history persists across a restart until it is cleared', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await pressButton(page, 'Is the Cobbler a Munro?');
  await expect.poll(() => callTestApi(page, 'listRecords', 'guideMessages')).toHaveLength(1);
  await reloadApp(page);
  await expect(getVisibleText(page, 'No, The Cobbler is not a Munro.')).toBeVisible();

  await pressButton(page, 'Clear chat');
  await pressButton(page, 'Clear');

  await expect(getVisibleText(page, 'Ask about the hills')).toBeVisible();
  expect(await callTestApi(page, 'listRecords', 'guideMessages')).toEqual([]);
  await expectAccessible(page);
});
