import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { build } from 'esbuild';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

// A new context already lacks everything that Node adds, such as Buffer, crypto and process.
const REMOVE_V8_FEATURES = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry']) {
    delete globalThis[name];
  }
  globalThis.Intl = { DateTimeFormat: Intl.DateTimeFormat };
  delete Array.prototype.toSorted;
  globalThis.global = globalThis.self = globalThis.window = globalThis;
`;
const INSTALL_EXPO_DECODER = `
  import { TextDecoder } from './node_modules/expo/src/winter/TextDecoder';
  globalThis.TextDecoder = TextDecoder;
`;

// Metro prefers name.native.js to name.js.
const nativeVariantPlugin = {
  name: 'native-variants',
  setup({ onLoad }) {
    onLoad({ filter: /\.js$/ }, (file) => {
      const nativePath = file.path.replace(/\.js$/, '.native.js');
      return existsSync(nativePath) ? { contents: readFileSync(nativePath, 'utf8') } : null;
    });
  },
};

async function bundleSource(contents) {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: ROOT_DIRECTORY },
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'bundleExports',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    plugins: [nativeVariantPlugin],
  });
  return outputFiles[0].text;
}

/**
 * Loads the exports of `modulePaths`, with each dependency's React Native build, into a context
 * that has only a phone's globals. Resolves to those exports, and `toContextBytes` for arguments.
 */
export async function createPhoneContext(modulePaths) {
  const context = createContext({ HermesInternal: {}, atob, btoa, setTimeout, clearTimeout });
  const ContextUint8Array = runInContext('Uint8Array', context);
  context.TextEncoder = class {
    encode = (text) => new ContextUint8Array(new TextEncoder().encode(text));
  };
  runInContext(REMOVE_V8_FEATURES, context);
  runInContext(await bundleSource(INSTALL_EXPO_DECODER), context);
  const source = modulePaths.map((modulePath) => `export * from './${modulePath}';`).join('\n');
  runInContext(await bundleSource(source), context);
  return { ...context.bundleExports, toContextBytes: (bytes) => new ContextUint8Array(bytes) };
}
