import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import files from '../../drivers/files';
import { defineAppTests } from './support/defineAppTests';
import { mountApp } from './support/launchApp';

const FIREBASE = { projectId: 'demo-fellmark', apiKey: 'test-key', appId: 'test-app' };
// The form in which Firebase Auth stores its user.
const STORED_USER = {
  uid: 'walker-a',
  email: 'walker-a@example.com',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: 0 },
};

// Firestore logs each failed connection as an error.
setLogLevel('silent');
setLiteLogLevel('silent');
files.write('auth/firebase_authUser_test_key__DEFAULT_.a.json', JSON.stringify(STORED_USER));

const { app, collectScreenFaults } = defineAppTests({
  extra: { appVersion: '1.0.0', firebase: FIREBASE, webUrl: 'https://fellmark.example' },
  unreachableScreenNames: ['SignIn'],
});

test('the stored user stays signed in when no request succeeds', () => {
  expect(app.runtime.services.session.getUser()).toMatchObject({ uid: STORED_USER.uid });
});

test.each([
  ['getDocument', 'entitlements/walker-a'],
  ['call', 'deleteAccount'],
])('cloud.%s reports a failed request as offline', async (methodName, argument) => {
  await expect(app.runtime.drivers.cloud[methodName](argument)).rejects.toMatchObject({
    kind: 'offline',
  });
});

test('the sign-in screen renders once the walker is signed out', async () => {
  await app.runtime.services.session.applyIdentity(null);
  expect(await collectScreenFaults(await mountApp(app, 'Lists'), 'SignIn')).toEqual([]);
});
