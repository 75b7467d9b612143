import { randomInt } from 'node:crypto';
import { signInFreshAccount } from './support/account';
import {
  callTestApi,
  expect,
  expectAccessible,
  getVisibleText,
  goBack,
  openApp,
  pressButton,
  reloadApp,
  test,
} from './support/fixtures';

const HILL_ID = '2486';
const DEGREES_PER_METRE = 1 / 111_318;
const SPACING_M = 20;

/** Points due north along the meridian `lon`, climbing one metre in ten. */
const buildStretch = ({ lon = -3.2, fromM = 0, toM = 1000, speedMps = 1 }) =>
  Array.from({ length: (toM - fromM) / SPACING_M + 1 }, (_, index) => {
    const alongM = fromM + index * SPACING_M;
    return {
      lat: 54.7 + alongM * DEGREES_PER_METRE,
      lon,
      eleM: 100 + alongM / 10,
      offsetS: alongM / speedMps,
    };
  });

const walkStretch = (page, options) => callTestApi(page, 'emitFixes', buildStretch(options));

async function openRoute(page, { lon, ...fields } = {}) {
  await openApp(page, { path: '/routes/ridge' });
  await callTestApi(page, 'addRoute', {
    id: 'ridge',
    name: 'North ridge',
    points: buildStretch({ lon }),
    ...fields,
  });
}

async function startWalk(page) {
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

async function finishWalk(page) {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish and save');
}

async function recordFirstEffort(page, options) {
  await pressButton(page, 'Follow route');
  await startWalk(page);
  await walkStretch(page, options);
  await finishWalk(page);
  await expect(getVisibleText(page, 'Your first time on this line')).toBeVisible();
}

test('check 8: the gap to a ghost updates live, and the summary shows each split', async ({
  page,
}) => {
  await openRoute(page);
  await recordFirstEffort(page, { speedMps: 100 / 80 });
  await goBack(page);
  await pressButton(page, 'Race a ghost');
  await expectAccessible(page);
  await page.getByRole('button', { name: /Your best/ }).click();
  await startWalk(page);

  await walkStretch(page, { toM: 500, speedMps: 100 / 70 });
  await expect(page.getByRole('timer')).toContainText('You are ahead−50 s');
  await expect(getVisibleText(page, '500 m left')).toBeVisible();
  await expect
    .poll(() => callTestApi(page, 'listMapFeatures', 'ghost'))
    .toContainEqual(expect.objectContaining({ label: 'Your best' }));
  await expectAccessible(page);

  await reloadApp(page);
  await walkStretch(page, { fromM: 520, speedMps: 1 });
  await expect(page.getByRole('timer')).toContainText('You are behind+46 s');
  await finishWalk(page);

  await expect(
    page.getByRole('group', { name: 'To 0.30 km, 1 min 10 s, 10 s gained, 30 s ahead' }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'To 1.00 km, 1 min 40 s, 20 s lost, 46 s behind' }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /Chart of the gap/ })).toBeVisible();
  await expectAccessible(page);
});

test('a walker who strays is warned, and back-track leads to the start', async ({ page }) => {
  await openRoute(page);
  await pressButton(page, 'Follow route');
  await startWalk(page);
  const onRoute = buildStretch({ toM: 300 }).map(({ lat, lon }) => ({ lat, lon }));
  const offRoute = [-3.199, -3.198, -3.197].map((lon) => ({ ...onRoute.at(-1), lon }));
  await callTestApi(page, 'emitFixes', [...onRoute, ...offRoute]);
  await expect(page.getByRole('alert').filter({ hasText: 'Off route' })).toContainText(
    '193 m west',
  );

  await pressButton(page, 'Walk options');
  await page.getByRole('button', { name: /^Back-track/ }).click();
  await expect(getVisibleText(page, 'Turn round, to the west')).toBeVisible();
  await callTestApi(page, 'emitFixes', [...onRoute, ...offRoute].reverse());
  await expect(getVisibleText(page, 'Back at the start')).toBeVisible();
  await finishWalk(page);
  await expect(getVisibleText(page, 'No route time')).toBeVisible();
});

test('a published route and time can be raced offline, and the route withdrawn', async ({
  page,
  createDevicePage,
}) => {
  // The emulator may hold routes and times from earlier runs.
  const runNumber = randomInt(100_000);
  const [name, lon] = [`Ridge ${runNumber}`, -3.2 - runNumber / 1e6];
  await openRoute(page, { name, lon, hillIds: [HILL_ID] });
  await signInFreshAccount(page, { displayName: 'Walker A' });
  await recordFirstEffort(page, { lon });
  await page.getByRole('switch', { name: 'Publish this time' }).click();
  await expect(getVisibleText(page, 'can race your time')).toBeVisible();
  await goBack(page);
  await page.getByRole('button', { name: /Publish this route/ }).click();
  await expect(getVisibleText(page, /^Starts at NY/)).toBeVisible();
  await pressButton(page, 'Publish');
  await expect(getVisibleText(page, 'Your route is public')).toBeVisible();
  const link = await getVisibleText(page, /^http/).textContent();
  expect(await (await page.request.get(link)).text()).toContain(name);

  const otherPage = await createDevicePage();
  await openApp(otherPage, { path: `/hills/${HILL_ID}` });
  await otherPage.getByRole('button', { name }).click();
  await expect
    .poll(() => callTestApi(otherPage, 'listRecords', 'cachedLeaderboards'))
    .toHaveLength(1);
  await expectAccessible(otherPage);
  await callTestApi(otherPage, 'setAirplaneMode', true);
  await pressButton(otherPage, 'Race a ghost');
  await otherPage.getByRole('button', { name: /Walker A/ }).click();
  await startWalk(otherPage);
  await walkStretch(otherPage, { lon, toM: 200, speedMps: 1.25 });
  await expect(otherPage.getByRole('timer')).toContainText('Walker AYou are ahead−40 s');
  expect(await callTestApi(otherPage, 'listRecords', 'routes')).toEqual([]);

  await pressButton(page, 'Withdraw route');
  await pressButton(page, 'Withdraw');
  await expect(getVisibleText(page, 'The route has been withdrawn')).toBeVisible();
  expect((await page.request.get(link)).status()).toBe(404);
});
