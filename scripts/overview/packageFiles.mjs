import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export const resolvePackageFile = createRequire(import.meta.url).resolve;

export const readPackageJson = (specifier) =>
  JSON.parse(readFileSync(resolvePackageFile(specifier), 'utf8'));
