import { randomUUID } from 'node:crypto';
import {
  adminClient,
  createClientAs,
  describeCollection,
  describeServerOnlyCollection,
  isAllowed,
} from './support/ruleTable';

describeCollection({
  name: 'entitlements',
  getPath: ({ ownerId }) => `entitlements/${ownerId}`,
  createData: () => ({ premium: true, expiresAt: Date.parse('2100-01-01'), trialEndsAt: null }),
  allowed: { get: ['owner'] },
});

describeServerOnlyCollection('purchases');
describeServerOnlyCollection('signInCodes');
describeServerOnlyCollection('accountHolders');
describeServerOnlyCollection('claimedAccounts');
describeServerOnlyCollection('passkeys');
describeServerOnlyCollection('passkeyChallenges');
describeServerOnlyCollection('appleTokens');

describe('an account claimed at 100.5 s, whose mark from version 1.0.0 has no address', () => {
  test.each([
    ['password', { auth_time: 99 }, false],
    ['password', { auth_time: 100 }, true],
    ['custom', { auth_time: 101 }, false],
    ['custom', { auth_time: 101, mintedAtS: 99 }, false],
    ['custom', { auth_time: 101, mintedAtS: 100 }, true],
  ])('for a %s session with %j, allows reading: %s', async (provider, times, expected) => {
    const uid = randomUUID();
    const data = { claimedAt: new Date(100_500) };
    await adminClient.commit([{ path: `claimedAccounts/${uid}`, data }]);
    const client = createClientAs(uid, {
      ...times,
      email: 'walker-a@example.test',
      email_verified: true,
      firebase: { sign_in_provider: provider },
    });
    expect(await isAllowed(client.getDocument(`users/${uid}`))).toBe(expected);
  });
});
