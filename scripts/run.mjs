// Usage: node scripts/run.mjs ENTRY [ARGUMENT...]
// App modules use Metro's extensionless imports, which Node cannot resolve, so ENTRY is bundled first.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, stop } from 'esbuild';

const [entryPath] = process.argv.splice(2, 1);
const outputPath = path.resolve(`node_modules/.cache/fellmark/entry-${process.pid}.mjs`);

await build({
  entryPoints: [entryPath],
  outfile: outputPath,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  logLevel: 'error',
});
await stop();
process.on('exit', () => rmSync(outputPath, { force: true }));
await import(pathToFileURL(outputPath));
