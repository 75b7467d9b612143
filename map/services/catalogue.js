import { createEmitter } from '../../common/emitter';
import { createStorageError } from '../../common/errors';
import { isNewerPack, isUsableManifest, parseCatalogue } from './packManifest';

const CACHE_PATH = 'regionCatalogue.json';

/** The packs that can be installed: the app's starter packs, and the server's as last seen. */
export function createCatalogue({ files, server, bundledMaps }) {
  const emitter = createEmitter();
  let starterPacks = [];
  let serverPacks = null;

  return {
    subscribe: emitter.subscribe,
    hasServer: Boolean(server),
    isKnown: () => serverPacks !== null,
    listStarterPacks: () => starterPacks,

    /** The newest pack of each region. */
    getPacksById() {
      const packsById = new Map();
      for (const pack of [...starterPacks, ...(serverPacks ?? [])]) {
        if (isNewerPack(pack, packsById.get(pack.id))) {
          packsById.set(pack.id, pack);
        }
      }
      return packsById;
    },

    async load() {
      starterPacks = bundledMaps
        .listStarterPacks()
        .filter(isUsableManifest)
        .map((pack) => ({ ...pack, isBundled: true }));
      serverPacks = server ? parseCatalogue(await files.readText(CACHE_PATH)) : [];
      emitter.emit();
    },

    async refresh({ signal } = {}) {
      if (!server) {
        return;
      }
      serverPacks = await server.fetchCatalogue({ signal });
      emitter.emit();
      await files.write(CACHE_PATH, JSON.stringify({ packs: serverPacks })).catch((error) => {
        throw createStorageError(error);
      });
    },
  };
}
