import { createEmitter } from '../../common/emitter';
import { UserFacingError } from '../../common/errors';
import { installPack } from './installPack';
import { isNewerPack } from './packManifest';
import { listRegions } from './regionList';
import { createTransfers } from './transfers';

const STARTER_MARKER_DIRECTORY = 'starterPacks';
const DAMAGED_STATE = {
  status: 'error',
  errorMessage: 'This map’s files are damaged. Download it again.',
};

/** Downloads, updates and deletes packs, and holds each region's status for the screens. */
export function createRegionDownloads({ files, store, catalogue, server, bundledMaps, onError }) {
  const emitter = createEmitter();
  let regions = null;

  function publishChange() {
    regions = null;
    emitter.emit();
  }
  const transfers = createTransfers({ onChange: publishChange, onError });
  store.subscribe(publishChange);
  catalogue.subscribe(publishChange);

  const isNewerThanInstalled = (pack) => isNewerPack(pack, store.getInstalled(pack.id));

  async function installIfNewer(pack, transferOptions) {
    if (isNewerThanInstalled(pack)) {
      await installPack({ files, store, server, bundledMaps, pack, ...transferOptions });
    }
  }

  async function resolvePack(regionId, { signal }) {
    // The server keeps only its newest files, so a cached manifest may no longer match them.
    if (!catalogue.getPacksById().get(regionId)?.isBundled) {
      await catalogue.refresh({ signal });
    }
    const pack = catalogue.getPacksById().get(regionId);
    if (!pack) {
      throw new UserFacingError('This map has not been published yet.');
    }
    return pack;
  }

  async function restorePausedDownloads() {
    const packsById = catalogue.getPacksById();
    const storedPacks = (await store.listStoredIds()).flatMap((id) => packsById.get(id) ?? []);
    for (const pack of storedPacks.filter(isNewerThanInstalled)) {
      const receivedBytes = await store.getStoredBytes(pack);
      if (receivedBytes > 0) {
        transfers.setState(pack.id, { status: 'paused', receivedBytes });
      }
    }
  }

  return {
    subscribe: emitter.subscribe,

    /** @returns {import('./regionList').Region[]} the same array until something changes */
    listRegions() {
      regions ??= listRegions({
        installedPacks: store.listInstalled(),
        cataloguePacksById: catalogue.getPacksById(),
        isCatalogueKnown: catalogue.isKnown(),
        getTransfer: transfers.getState,
      });
      return regions;
    },

    async load() {
      const [damagedPacks] = await Promise.all([store.load(), catalogue.load()]);
      await restorePausedDownloads();
      damagedPacks.forEach(({ id }) => transfers.setState(id, DAMAGED_STATE));
    },

    /** Installs each starter pack once, so that one which the walker deletes stays deleted. */
    async installStarterPacks() {
      const handledVersions = await files.list(STARTER_MARKER_DIRECTORY);
      const packs = catalogue
        .listStarterPacks()
        .filter(({ version }) => !handledVersions.includes(version));
      for (const pack of packs) {
        await transfers.start(pack.id, (options) => installIfNewer(pack, options));
        if (store.getInstalled(pack.id)) {
          await files.write(`${STARTER_MARKER_DIRECTORY}/${pack.version}`, '');
        }
      }
    },

    /** Starts, resumes or updates. It never rejects: a failure becomes the region's status. */
    download: (regionId) =>
      transfers.start(regionId, async (options) =>
        installIfNewer(await resolvePack(regionId, options), options),
      ),
    pause: transfers.pause,

    /** Discards an unfinished download and keeps any installed version. */
    cancel: (regionId) => transfers.discard(regionId, store.prune),
    remove: (regionId) => transfers.discard(regionId, store.remove),
  };
}
