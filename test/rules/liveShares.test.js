import { describeServerOnlyCollection } from './support/ruleTable';

describeServerOnlyCollection('liveShares', ({ id }) => `liveShares/${id.replaceAll('-', '')}`);
