import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

// V8 reads the hill table several times faster through JSON.parse than as an object literal.
const jsonParsePlugin = {
  name: 'json-parse',
  setup({ onLoad }) {
    onLoad({ filter: /assets[\\/].*\.json$/ }, async ({ path }) => ({
      contents: `export default JSON.parse(${JSON.stringify(await readFile(path, 'utf8'))});`,
    }));
  },
};

// Bundled CommonJS packages call require() for Node's own modules.
const REQUIRE_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/**
 * Bundles the functions with the app services and packages that they import. A dynamic import
 * becomes a separate chunk, which only the functions that use it load.
 */
export async function bundleFunctions(outputDirectory) {
  const { dependencies } = JSON.parse(await readFile('functions/package.json', 'utf8'));
  await build({
    entryPoints: ['functions/index.js'],
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: REQUIRE_BANNER },
    plugins: [jsonParsePlugin],
    logLevel: 'silent',
  });
}
