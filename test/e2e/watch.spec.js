import {
  callTestApi,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from './support/fixtures';

const NAB_SCAR_ID = '2611';
// The sample walk's first points lead from Ambleside to just past Nab Scar.
const OUTWARD_POINT_COUNT = 274;

const omitTime = ({ lat, lon, eleM }) => ({ lat, lon, eleM });

/** Starts and ends on the watch's first page. */
async function waitUntilSynced(watch) {
  await pressButton(watch, 'Show grid reference');
  await pressButton(watch, 'Show phone');
  await expect(watch.getByText('Up to date')).toBeVisible();
  await pressButton(watch, 'Show start');
}

test('a walk recorded on the watch out of range reaches the phone once', async ({
  page: phone,
  context,
}) => {
  await openApp(phone, { path: '/settings' });
  const outwardPoints = (await callTestApi(phone, 'getSampleWalk')).slice(0, OUTWARD_POINT_COUNT);
  const returnPoints = outwardPoints.map(omitTime).reverse();

  const watch = await context.newPage();
  const face = watch.getByTestId('watch');
  const linkSwitch = watch.getByRole('switch', { name: 'Phone in reach' });
  await watch.goto('/watch');
  await waitUntilSynced(watch);
  await expect(getVisibleText(phone, 'Watch connected')).toBeVisible();

  await test.step('record a summit with the link down', async () => {
    await linkSwitch.click();
    await pressButton(watch, 'Start');
    await expect(face.getByRole('button', { name: 'Pause' })).toBeVisible();
    await callTestApi(watch, 'emitFixes', outwardPoints);
    await expect(face.getByRole('heading', { name: 'Nab Scar' })).toBeVisible();
    await expect(face.getByText('Wainwrights: 1 of 214')).toBeVisible();
    await expect(watch.getByText('Last vibration: success')).toBeVisible();
    await pressButton(watch, 'Walk on');
    await expect(face.getByRole('button', { name: 'Pause' })).toBeVisible();
    await expectAccessible(watch);
  });

  await test.step('reload and find the walk still recording', async () => {
    await watch.reload();
    await pressButton(watch, 'Show track');
    await expect(face.getByText('Nab Scar')).toBeVisible();
    await expectAccessible(watch);
    await pressButton(watch, 'Show grid reference');
    await expect(face.getByText(/NY\s35\d 07\d/)).toBeVisible();
  });

  await test.step('follow back-track to the start', async () => {
    await pressButton(watch, 'Show back-track');
    await pressButton(watch, 'Guide me');
    await expect(face.getByRole('img', { name: 'Arrow at 6 o’clock' })).toBeVisible();
    await expect(face.getByText('3.3 km left')).toBeVisible();
    await expectAccessible(watch);
    await callTestApi(watch, 'emitFixes', returnPoints.slice(0, 150));
    await expect(face.getByRole('img', { name: 'Arrow at 12 o’clock' })).toBeVisible();
    await expect(face.getByText('0 m to path', { exact: true })).toBeVisible();
    await callTestApi(watch, 'emitFixes', returnPoints.slice(150));
    await expect(face.getByText('At the start')).toBeVisible();
  });

  await test.step('finish with the link still down', async () => {
    for (const name of ['Show figures', 'Pause', 'Finish', 'Save', 'Done']) {
      await pressButton(watch, name);
    }
    await expect(face.getByText('1 walk to send')).toBeVisible();
    expect(await callTestApi(phone, 'listRecords', 'walks')).toEqual([]);
  });

  await test.step('restore the link', async () => {
    await linkSwitch.click();
    await waitUntilSynced(watch);
    const walks = await callTestApi(phone, 'listRecords', 'walks');
    expect(walks).toMatchObject([{ source: 'watch' }]);
    expect(await callTestApi(phone, 'listRecords', 'ascents')).toMatchObject([
      { hillId: NAB_SCAR_ID, walkId: walks[0].id, source: 'watch' },
    ]);
    await expect(getVisibleText(phone, 'All its walks are in your logbook.')).toBeVisible();
  });
});
