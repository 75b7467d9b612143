import {
  DEVELOPMENT_SOURCES,
  findAutolinkingFaults,
  findManifestFaults,
  findSourceFaults,
  PHONE_ONLY_SOURCES,
} from './rules.mjs';

const forbiddenSources = [...DEVELOPMENT_SOURCES, ...PHONE_ONLY_SOURCES];

test.each([
  ['/dev/testLogins.js', 1],
  ['../dev/host.js', 1],
  ['/test/support/memoryFiles.js', 1],
  ['/walks/services/logbook.test.js', 1],
  ['/node_modules/@firebase/app/dist/index.js', 1],
  ['/node_modules/@maplibre/maplibre-react-native/src/index.ts', 1],
  ['/drivers/files.js', 0],
  ['/node_modules/expo/src/dev/index.js', 0],
])('source %s gives %i faults', (source, expectedCount) => {
  const faults = findSourceFaults([source], { forbiddenSources, requiredSources: [] });
  expect(faults).toHaveLength(expectedCount);
});

test('a change in the form of source paths is a fault', () => {
  const options = { forbiddenSources, requiredSources: ['/index.js'] };
  expect(findSourceFaults(['/home/app/index.js'], options)).toHaveLength(1);
});

test('a manifest entry that is missing, removed or has another value is a fault', () => {
  const manifest = {
    'uses-permission': [
      { $: { 'android:name': 'A' } },
      { $: { 'android:name': 'B', 'tools:node': 'remove' } },
    ],
    application: [{ 'meta-data': [{ $: { 'android:name': 'C', 'android:value': 'false' } }] }],
  };
  const faultyEntries = ['uses-permission B', 'meta-data C=true', 'uses-feature D'];
  expect(findManifestFaults(manifest, ['uses-permission A', ...faultyEntries])).toEqual(
    faultyEntries.map((entry) => expect.stringContaining(entry)),
  );
});

test('a bundled native package that is not linked is a fault', () => {
  const sources = ['/node_modules/expo-haptics/index.js', '/node_modules/fflate/index.js'];
  const isNative = (name) => name === 'expo-haptics';
  expect(findAutolinkingFaults([], { sources, forbiddenSources, isNative })).toEqual([
    expect.stringContaining('package=expo-haptics'),
  ]);
});

test('a linked phone-only package is a fault', () => {
  const linkedPackages = ['expo', '@maplibre/maplibre-react-native'];
  expect(findAutolinkingFaults(linkedPackages, { sources: [], forbiddenSources })).toEqual([
    expect.stringContaining('package=@maplibre'),
  ]);
});
