import { describeCollection, describeServerOnlyCollection } from './support/ruleTable';

describeCollection({
  name: 'entitlements',
  getPath: ({ ownerId }) => `entitlements/${ownerId}`,
  createData: () => ({ premium: true, expiresAt: Date.parse('2100-01-01'), trialEndsAt: null }),
  allowed: { get: ['owner'] },
});

describeServerOnlyCollection('purchases');
describeServerOnlyCollection('signInCodes');
describeServerOnlyCollection('claimedAccounts');
describeServerOnlyCollection('passkeys');
describeServerOnlyCollection('passkeyChallenges');
describeServerOnlyCollection('appleTokens');
