import { getListHillIds } from '../../hills/services/hillTable';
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

const PRACTICE_NAME = 'Practice fells (invented)';
const FAIRFIELD = { lat: 54.497054, lon: -2.991648 };
const HART_CRAG = { lat: 54.492752, lon: -2.976954 };
const SNOWDON = { lat: 53.0685, lon: -4.0762 };

const listDrawnHills = (page) => callTestApi(page, 'listMapFeatures', 'hills');

async function listDrawnValues(page, layerId, propertyName) {
  return (await callTestApi(page, 'listStyleFeatures', layerId)).map(
    (feature) => feature[propertyName],
  );
}

test('check 3: a downloaded region is drawn in airplane mode, and other ground shows a placeholder', async ({
  page,
  context,
}) => {
  await openApp(page, { path: '/regions' });
  await pressButton(page, `Download ${PRACTICE_NAME}`);
  await expect(getVisibleText(page, 'On this phone')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => globalThis.fellmark.runtime.services.baseMap.prepare());

  // Only the development server, which stands in for the app's own bundle, answers the reload.
  const appOrigin = new URL(page.url()).origin;
  await callTestApi(page, 'setAirplaneMode', true);
  await context.route(
    (url) => url.origin !== appOrigin,
    (route) => route.abort(),
  );
  await reloadApp(page);
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await page.evaluate(() => document.fonts.load('16px ionicons'));
  await context.route(/^https?:/, (route) => route.abort());

  await openTab(page, 'Map');
  await callTestApi(page, 'moveMap', FAIRFIELD, 13);
  await expect(getVisibleText(page, 'Offline map', { exact: true })).toBeVisible();
  expect(await listDrawnValues(page, 'practice/contours', 'heightM')).toContain(860);
  expect(await listDrawnValues(page, 'practice/contour-labels', 'isIndex')).toContain(true);
  expect(await listDrawnValues(page, 'practice/paths-path', 'kind')).toEqual(['path']);

  await callTestApi(page, 'moveMap', SNOWDON, 12);
  // The rest of the sentence depends on whether that pack has been built.
  await expect(getVisibleText(page, 'the Snowdonia (Eryri) map')).toBeVisible();
  expect(await callTestApi(page, 'listStyleFeatures', 'overview/placeholder')).toHaveLength(1);
  await expectAccessible(page);
});

test('a hill is shown on the map, and tapping its neighbour selects that instead', async ({
  page,
}) => {
  await openApp(page, { path: '/hills/2521' });
  await pressButton(page, 'Show on map');
  await expect(getVisibleText(page, '873 m · NY 358 117')).toBeVisible();
  await pressButton(page, 'Close');
  await callTestApi(page, 'moveMap', FAIRFIELD, 12);

  const { x, y } = await callTestApi(page, 'getMapPixel', HART_CRAG);
  await page.mouse.click(x, y);
  await expect(page.getByRole('heading', { name: 'Hart Crag' })).toBeVisible();
  await expectAccessible(page);
});

test('a list on the map tells bagged hills from remaining ones, and can be searched', async ({
  page,
}) => {
  await openApp(page, { path: '/lists/wainwrights' });
  await callTestApi(page, 'putRecords', 'ascents', [
    { id: 'a1', hillId: '2521', date: '2020-06-01', source: 'manual' },
  ]);
  await pressButton(page, 'Show on map');
  await pressButton(page, 'Search the map');
  await page.getByLabel('Hill, place or grid reference').fill('hart crag');
  await page.getByRole('button', { name: /Hart Crag 823 m/ }).click();
  await expect(page.getByRole('heading', { name: 'Hart Crag' })).toBeVisible();
  const findDrawnHill = async (name) =>
    (await listDrawnHills(page)).find((hill) => hill.name === name);
  await expect.poll(() => findDrawnHill('Fairfield')).toMatchObject({ isBagged: true });

  await page.getByRole('checkbox', { name: 'Remaining' }).click();
  await expect.poll(() => findDrawnHill('Fairfield')).toBeUndefined();
  expect(await findDrawnHill('Hart Crag')).toMatchObject({ isBagged: false });
});

test('a download that drops can be retried, and the map then deleted', async ({
  page,
  context,
}) => {
  await openApp(page, { path: '/regions' });
  await context.route(/\/practice\/terrain\.pmtiles/, (route) => route.abort(), { times: 1 });
  await pressButton(page, `Download ${PRACTICE_NAME}`);
  await expect(page.getByRole('alert')).toContainText('The connection dropped');
  await pressButton(page, `Retry ${PRACTICE_NAME}`);

  await page.getByRole('button', { name: /^Practice fells.*Downloaded/ }).click();
  await expect(getVisibleText(page, 'never walk by this map')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Delete map');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Download', exact: true })).toBeVisible();
});

test('the Map tab follows the walker during a recording', async ({ page }) => {
  await openApp(page, { path: '/record' });
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await openTab(page, 'Map');
  await expect(page.getByRole('button', { name: 'Stop following my position' })).toBeVisible();
});

test('the home map opens on the list that makes up most of the log', async ({ page }) => {
  const hillIds = [...getListHillIds('wainwrights').slice(0, 20), getListHillIds('munros')[0]];
  const ascents = hillIds.map((hillId) => ({ id: hillId, hillId, source: 'manual', date: null }));
  await openApp(page);
  await callTestApi(page, 'putRecords', 'ascents', ascents);

  await pressButton(page, 'Open the map of your hills');

  await expect(page).toHaveURL(/listId=wainwrights/);
});
