import { readFileSync } from 'node:fs';
import { removeDuplicates } from '../../common/arrays';

function listMatchedNames(pattern) {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(pattern);
  return removeDuplicates([...matches].map(([, name]) => name));
}

export const listTopLevelCollectionNames = () => listMatchedNames(/^ {4}match \/(\w+)\//gm);
export const listPrivateCollectionNames = () =>
  listMatchedNames(/match \/users\/\{\w+\}\/(\w+)\//g);
