import createBundledMaps from './bundledMaps';
import files from './files';

// Each asset module is the URI that expo-asset would unpack it to.
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (localUri) => ({ downloadAsync: async () => ({ localUri }) }) },
}));

function createDriver(modulesByKey) {
  const context = Object.assign((key) => modulesByKey[key], {
    keys: () => Object.keys(modulesByKey),
  });
  return createBundledMaps({ context });
}

test('the starter packs are the bundled manifests', () => {
  const driver = createDriver({
    './overview.json': { version: 'a' },
    './starter/b/manifest.json': { id: 'mull' },
  });
  expect(driver.listStarterPacks()).toEqual([{ id: 'mull' }]);
});

test('a starter file replaces a partial copy', async () => {
  await files.write('unpacked/paths', 'whole');
  await files.write('regions/mull/b/paths.bin', 'wh');
  const driver = createDriver({
    './starter/b/paths.bin.bin': await files.getUri('unpacked/paths'),
  });
  await driver.copyStarterFile({ version: 'b' }, 'paths.bin', 'regions/mull/b/paths.bin');
  expect(await files.readText('regions/mull/b/paths.bin')).toBe('whole');
});
