import { createEmailAddress, createPhoneNumber, readInbox, readNewestCode } from '../support/inbox';
import { endPremium, signInAccount, signInFreshAccount } from './support/account';
import {
  callTestApi,
  expect,
  expectAccessible,
  getRow,
  getVisibleText,
  goBack,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  test,
} from './support/fixtures';

const HELVELLYN_ASCENT = { id: 'ascent-1', hillId: '2515', date: '2024-05-04', source: 'manual' };

const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
const expectSignedInAs = (page, address) =>
  expect(getVisibleText(page, `Signed in${address}`)).toBeVisible();

async function enterCode(page, address) {
  await expect(getVisibleText(page, 'We sent a 6-digit code')).toBeVisible();
  await fillField(page, 'Code', await readNewestCode(address));
}

async function signInByEmailCode(page, email) {
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'E-mail me a code');
  await enterCode(page, email);
}

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');
}

async function signInByConsentPage(page, { providerName, email }) {
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, `Continue with ${providerName}`);
  const popup = await popupPromise;
  await fillField(popup, 'E-mail address', email);
  await pressButton(popup, 'Continue');
}

test('check 1: after sign-in, one ascent counts on both lists and reaches a second phone', async ({
  page,
  createDevicePage,
}) => {
  const email = createEmailAddress();
  const secondPage = await createDevicePage();
  await Promise.all([page, secondPage].map((phone) => openApp(phone, { skipsOnboarding: false })));
  await signInByEmailCode(page, email);
  await page.getByRole('checkbox', { name: /^Wainwrights/ }).click();
  await page.getByRole('checkbox', { name: /^Birketts/ }).click();
  await pressButton(page, 'Start bagging');

  await pressButton(page, 'Search hills');
  await page.getByRole('textbox').fill('Helvellyn');
  await page.getByRole('button', { name: 'Helvellyn' }).first().click();
  await pressButton(page, 'Log summit');
  await pressButton(page, 'Save');
  await expect.poll(() => callTestApi(page, 'listRecords', 'ascents')).toHaveLength(1);
  await openTab(page, 'Lists');

  await signInByEmailCode(secondPage, email);
  await pressButton(secondPage, 'Start bagging');

  for (const phone of [page, secondPage]) {
    await expect(getRow(phone, 'Wainwrights')).toContainText('1 of 214');
    await expect(getRow(phone, 'Birketts')).toContainText('1 of 541');
  }
});

test('the log stays open through a revoked session and a password reset', async ({ page }) => {
  const email = createEmailAddress();
  await openApp(page, { path: '/settings' });
  await callTestApi(page, 'putRecords', 'ascents', [HELVELLYN_ASCENT]);
  await pressButton(page, 'Sign in');
  await expectAccessible(page);
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Use a password');
  await page.getByRole('radio', { name: 'I am new' }).click();
  await fillField(page, 'Password', 'first password');
  await pressButton(page, 'Create account');
  await expect.poll(() => readInbox(email)).toHaveLength(1);
  await callTestApi(page, 'revokeSession');

  await pressButton(page.getByRole('alertdialog', { name: 'You have been signed out' }), 'Sign in');
  expect(await callTestApi(page, 'listRecords', 'ascents')).toMatchObject([HELVELLYN_ASCENT]);
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Use a password');
  await fillField(page, 'Password', 'second password');
  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, 'do not match an account')).toBeVisible();
  await pressButton(page, 'Forgotten your password?');
  await pressButton(page, 'Send reset code');
  await enterCode(page, email);
  await fillField(page, 'New password', 'second password');
  await expectAccessible(page);
  await pressButton(page, 'Save and sign in');

  await expectSignedInAs(page, email);
  expect(await callTestApi(page, 'listRecords', 'ascents')).toMatchObject([HELVELLYN_ASCENT]);
});

test('Google and Apple sign in through their consent pages', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  for (const providerName of ['Google', 'Apple']) {
    const email = createEmailAddress();
    await pressButton(page, 'Sign in');
    await signInByConsentPage(page, { providerName, email });
    await expectSignedInAs(page, email);
    await signOut(page);
  }
});

test('a passkey added to a phone account signs in to it', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const phoneNumber = createPhoneNumber();
  await openApp(page, { path: '/settings' });
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use a phone number');
  await fillField(page, 'Mobile number', phoneNumber.replace('+44', '0'));
  await pressButton(page, 'Text me a code');
  await enterCode(page, phoneNumber);
  await getRow(page, 'Passkeys').click();
  await pressButton(page, 'Add a passkey');
  await expect(getVisibleText(page, 'Not used yet')).toBeVisible();
  await goBack(page);
  await signOut(page);

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use a passkey');

  await expectSignedInAs(page, phoneNumber);
});

test('a free trial outlasts a restart with no signal, and ends with a refund', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  const { email } = await signInFreshAccount(page);
  await getRow(page, 'Free plan').click();
  await expect(getVisibleText(page, '14 days free, then £19.99 a year')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Start free trial');
  await expect(getVisibleText(page, 'Premium is on')).toBeVisible();
  await goBack(page);
  // A history traversal that is still pending would abort the reload.
  await expect(page).toHaveURL('/settings');

  await callTestApi(page, 'setAirplaneMode', true);
  await page.route(/identitytoolkit|securetoken/, (route) => route.abort());
  await reloadApp(page);
  await expectSignedInAs(page, email);
  await expect(getRow(page, 'Premium, free trial')).toBeVisible();

  await page.unrouteAll();
  await callTestApi(page, 'setAirplaneMode', false);
  await endPremium(page);
  await expect(getRow(page, 'Free plan')).toBeVisible();
});

test('a deleted account leaves no log and cannot sign in', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  const account = await signInFreshAccount(page);
  await callTestApi(page, 'putRecords', 'ascents', [HELVELLYN_ASCENT]);
  await expectAccessible(page);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(getVisibleText(page, 'Sign in to back up your log')).toBeVisible();
  expect(await callTestApi(page, 'listRecords', 'ascents')).toEqual([]);
  await expect(signInAccount(page, account)).rejects.toThrow('do not match an account');
});
