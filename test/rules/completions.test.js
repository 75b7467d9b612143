import { describeCollection, describeServerOnlyCollection, SERVER_TIME } from './support/ruleTable';

describeServerOnlyCollection('completions', ({ ownerId }) => `completions/munros.${ownerId}`);

describeCollection({
  name: 'rankings',
  createData: () => ({ changedAt: SERVER_TIME }),
  allowed: { get: ['owner', 'other'] },
});
