// Highest layer first. A directory imports only from the layers after its own.
const LAYERS = [
  ['watch'],
  ['shell'],
  ['guide'],
  ['profile', 'explore'],
  ['walks'],
  ['routes'],
  ['hills'],
  ['conditions', 'party', 'gear'],
  ['account', 'map', 'bridges'],
  ['common'],
];
const APP_DIRECTORIES = LAYERS.flat();
const NODE_FILES = ['*.config.js', '.*.js', '*.mjs', 'scripts/**', 'functions/**'];
const DEVELOPMENT_FILES = ['*.test.js', 'test/**', 'dev/**'];

const createZone = (target, sources) => ({
  target: `./${target}`,
  from: sources.map((source) => `./${source}`),
});

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => {
    const sameOrHigher = LAYERS.slice(0, layerIndex + 1).flat();
    const entryOnly = directory === 'watch' ? [] : ['drivers'];
    const forbidden = [...sameOrHigher, ...entryOnly, 'dev', 'test', 'scripts', 'functions'];
    return createZone(
      directory,
      forbidden.filter((source) => source !== directory),
    );
  }),
);

const zones = [
  ...layerZones,
  createZone('drivers', [...APP_DIRECTORIES.filter((name) => name !== 'common'), 'dev', 'test']),
  createZone('functions', ['dev', 'test', 'drivers', 'shell']),
  createZone('scripts', ['dev', 'test', 'drivers', 'shell']),
  createZone('index.js', ['dev', 'test']),
];

const MISSING_ON_HERMES = 'This API is not dependable on Hermes.';
const MISSING_GLOBALS = [
  ...['crypto', 'DOMParser', 'WebAssembly', 'Buffer', 'CompressionStream', 'DecompressionStream'],
  ...['window', 'document', 'navigator', 'localStorage', 'indexedDB', 'Worker'],
  ...['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry', 'Iterator'],
];
const MISSING_STATIC_PROPERTIES = {
  Array: ['fromAsync'],
  Intl: ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  // These Valibot actions use Intl.Segmenter.
  v: ['graphemes', 'maxGraphemes', 'minGraphemes', 'words', 'maxWords', 'minWords'],
};
const MISSING_METHODS = [
  ...['throwIfAborted', 'toSorted', 'isWellFormed', 'toWellFormed', 'formatRange'],
  ...['intersection', 'difference', 'symmetricDifference'],
  ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
];
const MISSING_PROPERTIES = [
  ...Object.entries(MISSING_STATIC_PROPERTIES).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
  ...MISSING_METHODS.map((property) => ({ property })),
];
const MISSING_SYNTAX = [
  // Iterator helpers, such as `map.values().filter(…)`. Metro's `context.keys()` is an array.
  'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0]' +
    '[callee.property.name=/^(keys|values|entries)$/][callee.object.name!="context"]',
  'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name="matchAll"]',
  'Literal[regex.flags=/v/]',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  globals: {
    TextEncoder: 'readonly',
    TextDecoder: 'readonly',
    structuredClone: 'readonly',
    performance: 'readonly',
  },
  ignorePatterns: ['dist/', '/build/', '/functions/lib/', '/android/', '/ios/', '!.*.js'],
  settings: { 'import/ignore': ['node_modules', '\\.json$'] },
  rules: {
    'max-lines': ['error', 300],
    'max-lines-per-function': ['error', 120],
    complexity: ['error', 10],
    'max-depth': ['error', 4],
    'no-console': ['error', { allow: ['warn', 'error'] }],
    'no-empty': 'error',
    'no-bitwise': 'off',
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/named': 'error',
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    {
      files: ['*.js', '*.mjs'],
      excludedFiles: DEVELOPMENT_FILES,
      rules: { 'import/no-restricted-paths': ['error', { zones, basePath: __dirname }] },
    },
    {
      files: ['*.js'],
      excludedFiles: [...NODE_FILES, ...DEVELOPMENT_FILES],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_HERMES })),
        ],
        'no-restricted-syntax': [
          'error',
          ...MISSING_SYNTAX.map((selector) => ({ selector, message: MISSING_ON_HERMES })),
          {
            selector:
              'ImportDeclaration[source.value=/^@noble/] > [imported.name=/^(randomBytes|managedNonce)$/]',
            message: 'This needs the crypto global. Use the random driver.',
          },
          {
            selector:
              'ImportDeclaration[source.value="fflate"] > [imported.name=/^(Async.*|[a-z]+)$/]',
            message: 'This needs a Worker. Use the synchronous or streaming form.',
          },
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_ON_HERMES })),
          { object: 'Alert', property: 'alert', message: 'Use confirm from useFeedback.' },
        ],
      },
    },
    {
      // The phone, the watch, the functions and the scripts all run these modules.
      files: ['**/services/**', 'common/{storage,geo,format}/**'],
      excludedFiles: [...DEVELOPMENT_FILES, 'functions/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              '/react',
              '/react-*',
              '@react-*/*',
              '/expo',
              '/expo-*',
              '/firebase',
              '/firebase/*',
            ],
          },
        ],
      },
    },
    {
      files: [...NODE_FILES, ...DEVELOPMENT_FILES],
      env: { node: true, browser: true },
      rules: { 'no-console': 'off' },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
