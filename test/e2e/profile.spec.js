import { decode } from 'fast-png';
import { deleteCompletions } from '../support/deleteCompletions';
import { makePremium, signInFreshAccount } from './support/account';
import {
  callTestApi,
  downloadFile,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  test,
} from './support/fixtures';

const RANKED_LIST_ID = 'london-tops';

const getButton = (page, name) => page.getByRole('button', { name });

async function openNewCompletion(page, { listId = RANKED_LIST_ID, completedOn }) {
  await callTestApi(page, 'completeList', { listId, completedOn });
  await getButton(page, /\d+ hills ·/).click();
}

test('three accounts are ranked by completion date, although the earliest arrives last', async ({
  createDevicePage,
}) => {
  await deleteCompletions(RANKED_LIST_ID);
  const [first, second, earliest] = await Promise.all(
    ['Walker A', 'Walker B', 'Walker C'].map(async (displayName) => {
      const page = await createDevicePage();
      await openApp(page, { path: '/profile' });
      await signInFreshAccount(page, { displayName });
      return page;
    }),
  );
  await callTestApi(earliest, 'setAirplaneMode', true);
  await openNewCompletion(earliest, { completedOn: '2012-08-04' });
  await expect(getVisibleText(earliest, 'Rank pending')).toBeVisible();

  // The first walker is ranked without opening the card.
  await callTestApi(first, 'completeList', { listId: RANKED_LIST_ID, completedOn: '2020-05-01' });
  await expect
    .poll(() => callTestApi(first, 'listRecords', 'completionRanks'))
    .toMatchObject([{ rank: 1 }]);
  await openNewCompletion(second, { completedOn: '2023-09-16' });
  await expect(getVisibleText(second, '#2 of 2')).toBeVisible();

  await callTestApi(earliest, 'setAirplaneMode', false);
  await expect(getVisibleText(earliest, '#1 of 3')).toBeVisible();
  await expect(getVisibleText(second, '#3 of 3')).toBeVisible();
  await getButton(first, /\d+ hills ·/).click();
  await expect(getVisibleText(first, '#2 of 3')).toBeVisible();
});

test('a signed-out walker shares a completion card as an image', async ({ page }) => {
  await openApp(page, { path: '/profile' });
  await openNewCompletion(page, { listId: 'welsh-3000s', completedOn: '2021-07-10' });
  for (const text of [
    '10 Jul 2021',
    'Snowdon - Yr Wyddfa',
    '4 months',
    'Rank pending',
    'among Fellmark’s walkers',
  ]) {
    await expect(getVisibleText(page, text, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);

  const image = decode(await downloadFile(page, 'Share image'));
  expect(image.width).toBeGreaterThan(300);
  expect(new Set(image.data).size).toBeGreaterThan(100);
});

test('a walk earns badges, with one celebration that goes by itself', async ({ page }) => {
  await openApp(page, { path: '/profile' });
  await callTestApi(page, 'putRecords', 'walks', [
    { id: 'walk', source: 'manual', date: '2022-06-04', distanceM: 50_000 },
  ]);
  const celebration = page.getByRole('note', { name: 'Celebration' });
  await expect(celebration).toContainText('2 new badges');
  await expectAccessible(page);

  await getButton(page, /^Achievements/).click();
  await expect(getButton(page, 'Boots Broken In')).toContainText('4 Jun 2022');
  await expect(page.getByLabel('West Highland Way')).toHaveAttribute('aria-valuenow', '32');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(getButton(page, 'Mountain Marathon')).toBeVisible();
  await expect(page.getByText('Dawn Patrol')).toHaveCount(0);
  await expect(celebration).toBeHidden();
});

test('analytics open with Premium', async ({ page }) => {
  await openApp(page, { path: '/analytics' });
  await callTestApi(page, 'putRecords', 'walks', [
    { id: 'short', source: 'manual', date: '2022-06-04', distanceM: 8000, ascentM: 400 },
    { id: 'long', source: 'manual', date: '2022-06-18', distanceM: 21_500, ascentM: 1100 },
  ]);
  await expect(getButton(page, 'See Premium')).toBeVisible();
  await expect(page.getByText('Longest walk')).toHaveCount(0);

  await signInFreshAccount(page);
  await makePremium(page);
  await expect(page.getByRole('radio', { name: 'Jun 2022: 29.5 km' })).toBeChecked();
  await expect(getVisibleText(page, '2 hill days in Jun 2022')).toBeVisible();
  await expect(getButton(page, /^Longest walk/)).toContainText('21.5 km');
  await expectAccessible(page);

  await test.step('touch targets are as large as a 320 px screen allows', async () => {
    await page.setViewportSize({ width: 320, height: 568 });
    const getSize = async (locator) => {
      const { width, height } = await locator.boundingBox();
      return { width: Math.round(width), height: Math.round(height) };
    };
    await expect
      .poll(() => getSize(getButton(page, '18 Jun 2022, a hill day')))
      .toEqual({ width: 46, height: 48 });
    expect(await getSize(page.getByRole('radio', { name: 'May 2022' }))).toMatchObject({
      width: 48,
    });
  });
});
