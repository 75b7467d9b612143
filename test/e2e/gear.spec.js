import { signInFreshAccount } from './support/account';
import {
  callTestApi,
  chooseFiles,
  downloadFile,
  expect,
  expectAccessible,
  getVisibleText,
  goBack,
  openApp,
  pressButton,
  test,
} from './support/fixtures';

const MARKUP_NAME = '<b>Stove</b><img src=x>';
const CSV_TEXT = [
  'Item Name,Category,desc,qty,weight,unit,url,price,worn,consumable',
  'Tent,Big three,"Green, one person",1,1.25,kilogram,https://example.test/tent,250,,',
  'Oatcakes,Food,,2,150,gram,,,,Consumable',
  '',
].join('\r\n');

const createList = (id, createdAt) => ({
  id,
  name: `List ${id}`,
  createdAt,
  items: [{ id: 'map', name: 'Map', category: 'navigation', weightG: 110 }],
});
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function addItem(page, { name, weight }) {
  await pressButton(page, 'Add item');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Weight of one').fill(weight);
  await pressButton(page, 'Save');
}

test('a shared list opens signed out, shows markup as text, follows edits and can be revoked', async ({
  page,
  createDevicePage,
}) => {
  await openApp(page, { path: '/gear' });
  await signInFreshAccount(page);
  await pressButton(page, 'New list');
  await getField(page, 'List name').fill('Bothy weekend');
  await pressButton(page, 'Create list');
  await addItem(page, { name: MARKUP_NAME, weight: '1,2kg' });
  await pressButton(page, 'Share by link');
  await pressButton(page, 'Create link');
  await expect(getVisibleText(page, 'The link is live.')).toBeVisible();

  const visitorPage = await createDevicePage();
  await visitorPage.goto(await getVisibleText(page, /^http/).textContent());
  await expect(visitorPage.getByText(MARKUP_NAME)).toBeVisible();
  await expect(visitorPage.locator('b, img')).toHaveCount(0);
  await expectAccessible(visitorPage);

  await goBack(page);
  await addItem(page, { name: 'Pan', weight: '14 oz' });
  await pressButton(page, 'Share by link');
  await callTestApi(page, 'syncNow');
  await visitorPage.reload();
  await expect(visitorPage.getByRole('img', { name: 'Total 1.60 kg' })).toBeVisible();

  await pressButton(page, 'Stop sharing');
  await pressButton(page, 'Revoke link');
  await expect(getVisibleText(page, 'The old link no longer works.')).toBeVisible();
  await visitorPage.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(visitorPage.getByText('This gear list is not shared')).toBeVisible();
});

test('a LighterPack file is imported, packed and exported unchanged', async ({ page }) => {
  await openApp(page, { path: '/gear' });
  await chooseFiles(page, 'Import CSV', {
    name: 'Wild_camp.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_TEXT),
  });
  await expect(page.getByRole('group', { name: 'Weights' })).toContainText(
    '1.55 kgTotal1.25 kgBase',
  );
  await page.getByRole('checkbox', { name: 'Packed: Oatcakes' }).click();
  await expect(getVisibleText(page, '1 of 2 packed')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'List options');
  const csvBytes = await downloadFile(page, 'Export LighterPack CSV');
  expect(csvBytes.toString()).toBe(`\ufeff${CSV_TEXT}`);
});

test('a list is copied to a walk', async ({ page }) => {
  await openApp(page, { path: '/walks/walk' });
  await callTestApi(page, 'putRecords', 'gearLists', [createList('A', 1)]);
  await callTestApi(page, 'putRecords', 'walks', [
    { id: 'walk', source: 'manual', date: '2022-06-04' },
  ]);
  await pressButton(page, 'Add a gear list');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^List A/ })
    .click();
  await expect(getVisibleText(page, '110 g · base 110 g')).toBeVisible();
  expect(await callTestApi(page, 'listRecords', 'gearLists')).toMatchObject([
    { walkId: null },
    { walkId: 'walk' },
  ]);
});

test('the free plan refuses a third list, and keeps an existing one read-only', async ({
  page,
}) => {
  await openApp(page, { path: '/gear' });
  await callTestApi(page, 'putRecords', 'gearLists', [createList('A', 1), createList('B', 2)]);
  await pressButton(page, 'New list');
  await expect(page.getByRole('alertdialog', { name: 'Upgrade to Premium' })).toBeVisible();
  await pressButton(page, 'Not now');

  await callTestApi(page, 'putRecords', 'gearLists', [createList('C', 3)]);
  await page.getByRole('button', { name: /^List C.*Read-only/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Packed: Map' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Add item' })).toHaveCount(0);
});
