import { randomBytes } from 'node:crypto';
import { BASE_PORTS } from '../../dev/backend/addresses.mjs';
import { generatePartyCode } from '../../party/services/partyCode';
import { getServerUrl } from '../support/backend';
import { signInFreshAccount } from './support/account';
import {
  callTestApi,
  expect,
  expectAccessible,
  getRow,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/fixtures';

const CAR_PARK = { lat: 54.4355, lon: -2.9655 };
const FORTY_METRES_NORTH = { lat: 54.43586, lon: -2.9655 };
const FIREBASE_ORIGINS = [BASE_PORTS.auth, BASE_PORTS.firestore, BASE_PORTS.functions].map((port) =>
  getServerUrl(port),
);
const WITHIN_60_S = { timeout: 60_000 };

async function openWithNoNetwork(page, { path, position }) {
  await page.route(
    (url) => FIREBASE_ORIGINS.includes(url.origin),
    (route) => route.abort(),
  );
  await openApp(page, { path });
  await callTestApi(page, 'setAirplaneMode', true);
  await callTestApi(page, 'setPosition', position);
}

async function createParty(page, name) {
  await page.getByLabel('Your name').fill(name);
  await pressButton(page, 'Create party');
  return page.getByTestId('party-code').textContent();
}

async function joinParty(page, { name, code }) {
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await page.getByLabel('Party code').fill(code);
  await page.getByLabel('Your name').fill(name);
  await pressButton(page, 'Join party');
}

test('check 9: two phones in a party with no network show each other within 60 s', async ({
  page,
  createDevicePage,
}) => {
  const otherPage = await createDevicePage();
  await Promise.all([
    openWithNoNetwork(page, { path: '/walks', position: CAR_PARK }),
    openWithNoNetwork(otherPage, { path: '/party', position: FORTY_METRES_NORTH }),
  ]);
  await expectAccessible(otherPage);

  await pressButton(page, 'Party');
  const code = await createParty(page, 'Walker A');
  await joinParty(otherPage, { name: 'Walker B', code: code.toLowerCase() });

  await Promise.all([
    expect(getRow(page, 'Walker B')).toHaveAccessibleName(/Seen just now.* 40 m N$/, WITHIN_60_S),
    expect(getRow(otherPage, 'Walker A')).toHaveAccessibleName(
      /Seen just now.* 40 m S$/,
      WITHIN_60_S,
    ),
  ]);
  await expectAccessible(page);

  await openTab(page, 'Map');
  await expect
    .poll(() => callTestApi(page, 'listMapFeatures', 'party'))
    .toContainEqual(expect.objectContaining({ label: 'Walker B' }));
});

test('with Bluetooth off, signal carries a member’s position and departure', async ({
  page,
  createDevicePage,
}) => {
  const code = generatePartyCode(randomBytes);
  async function joinFromLink(devicePage, name) {
    await openApp(devicePage, { path: `/party/${code}` });
    await callTestApi(devicePage, 'setRadioStatus', 'off');
    await signInFreshAccount(devicePage);
    await devicePage.getByLabel('Your name').fill(name);
    await pressButton(devicePage, 'Join party');
  }
  const otherPage = await createDevicePage();
  await Promise.all([joinFromLink(page, 'Walker A'), joinFromLink(otherPage, 'Walker B')]);
  await expect(getVisibleText(page, 'Bluetooth is off', { exact: true })).toBeVisible();
  await expect(getRow(page, 'Walker B')).toBeVisible(WITHIN_60_S);

  await pressButton(otherPage, 'Leave party');
  await pressButton(otherPage, 'Leave');
  await expect(getVisibleText(page, 'Looking for the others')).toBeVisible();
});
