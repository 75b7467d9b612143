import path from 'node:path';

export function resolveDataPath(...segments) {
  return path.resolve(process.env.FELLMARK_DATA ?? '../shared/data', ...segments);
}
