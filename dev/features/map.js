import { Asset } from 'expo-asset';
import bundledMapContext from '../../drivers/bundledMapContext';
import createBundledMaps from '../../drivers/bundledMaps';
import { getDevUrl } from '../backend/appSettings';
import browserFiles from '../drivers/browserFiles';
import { mapTestApi } from '../drivers/browserMap/inspection';
import { IS_BROWSER } from '../host';

const PACK_SERVER_PORT = 8701;

async function copyAssetInBrowser(assetModule, path) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) {
    throw new Error(`Metro responded to url=${response.url} with status=${response.status}.`);
  }
  await browserFiles.write(path, new Uint8Array(await response.arrayBuffer()));
}

function createBrowserDrivers() {
  const bundledMaps = createBundledMaps({
    context: bundledMapContext,
    copyAsset: copyAssetInBrowser,
  });
  return {
    map: require('../drivers/browserMap').default,
    // Browser tests must not depend on which packs happen to have been built.
    bundledMaps: navigator.webdriver ? { ...bundledMaps, listStarterPacks: () => [] } : bundledMaps,
  };
}

// Each renderer fails at import on the other's platform.
const createPhoneDrivers = () => ({
  map: require('../../drivers/map').default,
  bundledMaps: createBundledMaps({ context: bundledMapContext }),
});

export default {
  config: { regionsUrl: getDevUrl(PACK_SERVER_PORT) },
  createDrivers: IS_BROWSER ? createBrowserDrivers : createPhoneDrivers,
  createTestApi: ({ services: { baseMap, regionDownloads } }) => ({
    ...mapTestApi,
    async installRegion(regionId = 'practice') {
      await Promise.all([baseMap.prepare(), regionDownloads.download(regionId)]);
      const region = regionDownloads.listRegions().find(({ id }) => id === regionId);
      if (region?.status !== 'ready') {
        throw new Error(`Region ${regionId} was not installed: ${region?.errorMessage}`);
      }
    },
  }),
};
