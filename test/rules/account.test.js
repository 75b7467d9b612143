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
    [99, false],
    [100, true],
  ])('for a session that began at %i s, allows reading: %s', async (authTimeS, expected) => {
    const uid = randomUUID();
    const data = { claimedAt: new Date(100_500) };
    await adminClient.commit([{ path: `claimedAccounts/${uid}`, data }]);
    const client = createClientAs(uid, {
      auth_time: authTimeS,
      email: 'walker-a@example.test',
      email_verified: true,
    });
    expect(await isAllowed(client.getDocument(`users/${uid}`))).toBe(expected);
  });
});
