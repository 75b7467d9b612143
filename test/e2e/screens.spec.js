import { callTestApi, expect, expectAccessible, openApp, test } from './support/fixtures';

const GEAR_LIST = {
  id: 'winter-day',
  name: 'Winter day',
  createdAt: 0,
  items: [{ id: 'axe', name: 'Ice axe', category: 'safety', weightG: 450 }],
};

// Every screen whose registered path has parameters needs an example here.
const EXAMPLES_BY_SCREEN_NAME = {
  CompletionCard: { path: 'completions/welsh-3000s' },
  GearList: { path: `gear/${GEAR_LIST.id}` },
  HillDetail: { path: 'hills/2359', title: 'Scafell Pike' },
  Legal: { path: 'legal/privacy', title: /Privacy/ },
  ListDetail: { path: 'lists/munros', title: 'Munros' },
  Party: { path: 'party/K7M2QX' },
  RoundPlanner: { path: 'lists/wainwrights/plan' },
  RouteDetail: { path: 'routes/level-path' },
  SharedRoute: { path: 'route/unpublished' },
  WalkDetail: { path: 'walks/sample-0' },
};

async function listLinkedScreens(page) {
  const screens = await page.evaluate(() =>
    globalThis.fellmark.runtime.screens.map(({ name, path, title }) => ({ name, path, title })),
  );
  return screens
    .filter(({ path }) => path !== undefined)
    .map((screen) => ({ ...screen, ...EXAMPLES_BY_SCREEN_NAME[screen.name] }));
}

/** React Navigation handles a history event as it does an incoming link, with no page load. */
function followDeepLink(page, path) {
  return page.evaluate((url) => {
    globalThis.history.pushState(null, '', url);
    globalThis.dispatchEvent(new Event('popstate'));
  }, `/${path}`);
}

async function addSampleRecords(page) {
  await callTestApi(page, 'saveLevelRoutes', ['path']);
  await callTestApi(page, 'putRecords', 'gearLists', [GEAR_LIST]);
  await callTestApi(page, 'loadSampleLog');
  await callTestApi(page, 'completeList', { listId: 'welsh-3000s', completedOn: '2020-06-01' });
}

test('every deep link opens its screen, with no serious accessibility fault', async ({ page }) => {
  test.slow();
  await openApp(page, { path: '/profile' });
  await addSampleRecords(page);

  for (const { name, path, title } of await listLinkedScreens(page)) {
    await test.step(name, async () => {
      expect(path).not.toContain(':');
      await followDeepLink(page, path);
      await expect(page).toHaveTitle(title);
      await expectAccessible(page);
    });
  }
});
