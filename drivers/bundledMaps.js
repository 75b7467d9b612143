import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

async function copyAssetToDisk(assetModule, path) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  const target = new File(Paths.document, path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(asset.localUri).copy(target, { overwrite: true });
}

/**
 * The map files inside the app. `context` is Metro's `require.context` over assets/map, because
 * the starter packs in it vary from build to build. Target paths are those of the files driver.
 */
export default function createBundledMaps({ context, copyAsset = copyAssetToDisk }) {
  return {
    getOverviewVersion: () => context('./overview.json').version,
    copyOverviewFile: (fileName, path) => copyAsset(context(`./${fileName}`), path),
    listStarterPacks: () =>
      context
        .keys()
        .filter((key) => key.endsWith('/manifest.json'))
        .map((key) => context(key)),
    copyStarterFile: (pack, fileName, path) =>
      copyAsset(context(`./starter/${pack.version}/${fileName}.bin`), path),
  };
}
