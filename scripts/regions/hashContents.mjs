import { createHash } from 'node:crypto';

/** A short version string that changes when any of `contents` does. */
export function hashContents(contents) {
  const hash = createHash('sha256');
  contents.forEach((bytes) => hash.update(bytes));
  return hash.digest('hex').slice(0, 12);
}
