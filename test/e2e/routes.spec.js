import {
  callTestApi,
  chooseFiles,
  downloadFile,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  pressButton,
  reloadApp,
  test,
} from './support/fixtures';

const FAIRFIELD_ID = '2521';
const CAR_PARK = { lat: 54.4355, lon: -2.9655 };
const NAB_SCAR = { lat: 54.456414, lon: -2.995849 };
const LOW_PIKE = { lat: 54.46206, lon: -2.967985 };
const PREMIUM = { id: 'current', premium: true, expiresAt: 4e12 };

const listRoutes = (page) => callTestApi(page, 'listRecords', 'routes');

async function openWithPracticeRegion(page, path) {
  await openApp(page, { path });
  await callTestApi(page, 'installRegion');
}

async function tapWaypoints(page, points) {
  await callTestApi(page, 'waitForMap');
  await callTestApi(page, 'moveMap', { lat: 54.445, lon: -2.975 }, 11.5);
  await callTestApi(page, 'waitForMap');
  for (const [index, point] of points.entries()) {
    const { x, y } = await callTestApi(page, 'getMapPixel', point);
    await page.mouse.click(x, y);
    await expect(page.getByRole('img', { name: `Waypoint ${index + 1}` })).toBeVisible();
  }
}

async function saveRoute(page) {
  await pressButton(page, 'Save');
  await pressButton(page, 'Save route');
  await expect(page.getByRole('button', { name: 'Edit route' })).toBeVisible();
}

test('check 3: a route planned in airplane mode shows on the map after a restart', async ({
  page,
}) => {
  await openWithPracticeRegion(page, '/routes');
  await callTestApi(page, 'setAirplaneMode', true);
  await pressButton(page, 'Plan a route');
  await tapWaypoints(page, [CAR_PARK, NAB_SCAR, LOW_PIKE]);
  await expect(getVisibleText(page, /^Loop · \d summits, \d\snew$/)).toBeVisible();
  await expectAccessible(page);
  await saveRoute(page);

  await reloadApp(page);

  await expect(page.getByRole('slider', { name: 'Elevation profile' })).toBeVisible();
  await callTestApi(page, 'waitForMap');
  await expect.poll(() => callTestApi(page, 'listMapFeatures', 'route')).not.toEqual([]);
  const [{ waypoints }] = await listRoutes(page);
  expect(waypoints.map(({ name }) => name)).toEqual(['Practice car park', 'Nab Scar', 'Low Pike']);
  await expectAccessible(page);
});

test('check 5: a level route over scree takes 1.5 times as long as the same on a path', async ({
  page,
}) => {
  await openApp(page, { path: '/routes' });
  await callTestApi(page, 'saveLevelRoutes', ['path', 'scree']);

  await expect(page.getByRole('button', { name: /Level path/ })).toContainText(
    '9.0 km · 0 m up · 2 h',
  );
  await expect(page.getByRole('button', { name: /Level scree/ })).toContainText(
    '9.0 km · 0 m up · 3 h',
  );
  await expectAccessible(page);
});

test('check 6: a free walker’s fourth route gets the upgrade prompt and is not saved', async ({
  page,
}) => {
  await openWithPracticeRegion(page, `/hills/${FAIRFIELD_ID}`);
  await callTestApi(page, 'saveLevelRoutes', ['path', 'bog', 'scree']);
  await pressButton(page, 'Find walks');
  await expect(getVisibleText(page, /car park$/).first()).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Open in planner');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alertdialog', { name: 'Upgrade to Premium' })).toBeVisible();
  await pressButton(page, 'Not now');
  await expect(page.getByRole('img', { name: 'Waypoint 2' })).toBeVisible();
  expect(await listRoutes(page)).toHaveLength(3);
});

test('a route past the free limit is kept, but cannot be edited', async ({ page }) => {
  await openApp(page, { path: '/routes' });
  await callTestApi(page, 'saveLevelRoutes', ['path', 'bog', 'scree', 'heather']);
  await page.getByRole('button', { name: /Level heather/ }).click();

  await pressButton(page, 'Edit route');

  await expect(page.getByRole('alertdialog', { name: 'Upgrade to Premium' })).toBeVisible();
});

test('a Premium walker exports a route as GPX and imports it again', async ({ page }) => {
  await openApp(page, { path: '/routes' });
  await callTestApi(page, 'putRecords', 'entitlementCache', [PREMIUM]);
  await callTestApi(page, 'saveLevelRoutes', ['path']);
  await page.getByRole('button', { name: /Level path/ }).click();
  const buffer = await downloadFile(page, 'Export GPX');
  await pressButton(page, 'Delete route');
  await pressButton(page, 'Delete');

  await chooseFiles(page, 'Import GPX', {
    name: 'route.gpx',
    mimeType: 'application/gpx+xml',
    buffer,
  });

  await expect
    .poll(() => listRoutes(page))
    .toMatchObject([{ name: 'Level path', distanceM: 9000 }]);
});
