import { sumBy } from '../../common/arrays';
import { sleep } from '../../common/async';
import { createEmitter } from '../../common/emitter';
import { UserFacingError } from '../../common/errors';
import { doBoxesIntersect, isPointInAnyBox } from './boxes';
import { MANIFEST_FILE_NAME, parseManifest } from './packManifest';

const ROOT_DIRECTORY = 'regions';

// MapLibre can crash if an archive vanishes while it is open, so maps get time to drop it.
const DEFAULT_RELEASE_DELAY_MS = 500;

export const getPackDirectory = ({ id, version }) => `${ROOT_DIRECTORY}/${id}/${version}`;
export const getPackFilePath = (pack, fileName) => `${getPackDirectory(pack)}/${fileName}`;

/**
 * The packs on this device. Each version has its own directory, and counts as installed once its
 * manifest is written there, so an unfinished update never touches the version in use.
 */
export function createPackStore({ files, releaseDelayMs = DEFAULT_RELEASE_DELAY_MS }) {
  const emitter = createEmitter();
  let packs = [];

  function setPack(regionId, pack) {
    packs = packs
      .filter(({ id }) => id !== regionId)
      .concat(pack ?? [])
      // An invented pack is drawn under real ones.
      .sort((a, b) => b.isInvented - a.isInvented || (a.id < b.id ? -1 : 1));
    emitter.emit();
  }

  const getInstalled = (regionId) => packs.find(({ id }) => id === regionId) ?? null;
  const listStoredIds = () => files.list(ROOT_DIRECTORY);
  const listVersions = (regionId) => files.list(`${ROOT_DIRECTORY}/${regionId}`);

  async function readNewestManifest(id) {
    const texts = await Promise.all(
      (await listVersions(id)).map((version) =>
        files.readText(getPackFilePath({ id, version }, MANIFEST_FILE_NAME)),
      ),
    );
    return texts
      .flatMap((text) => parseManifest(text) ?? [])
      .sort((a, b) => b.builtAt - a.builtAt)[0];
  }

  async function getStoredBytes(pack) {
    const sizes = await Promise.all(
      pack.files.map(({ name }) => files.getSize(getPackFilePath(pack, name))),
    );
    return sumBy(sizes, (size) => size ?? 0);
  }

  /** Deletes a region's files, apart from the installed version and `keptVersion`. */
  async function prune(id, keptVersion) {
    for (const version of await listVersions(id)) {
      if (version !== keptVersion && version !== getInstalled(id)?.version) {
        await files.remove(getPackDirectory({ id, version }));
      }
    }
  }

  async function replacePack(regionId, pack) {
    const wasInUse = getInstalled(regionId) !== null;
    setPack(regionId, pack);
    if (wasInUse) {
      await sleep(releaseDelayMs);
    }
    await prune(regionId);
  }

  return {
    subscribe: emitter.subscribe,
    listInstalled: () => packs,
    getInstalled,
    findCovering: (point) => packs.filter(({ coverage }) => isPointInAnyBox(point, coverage)),
    findIntersecting: (box) =>
      packs.filter(({ coverage }) => coverage.some((part) => doBoxesIntersect(part, box))),
    listStoredIds,
    getStoredBytes,
    prune,

    /** Resolves to the packs that were left out because their files are incomplete. */
    async load() {
      const manifests = await Promise.all((await listStoredIds()).map(readNewestManifest));
      const damagedPacks = [];
      for (const pack of manifests.filter(Boolean)) {
        if ((await getStoredBytes(pack)) === pack.sizeBytes) {
          setPack(pack.id, pack);
        } else {
          damagedPacks.push(pack);
        }
      }
      return damagedPacks;
    },

    async readFile(pack, fileName) {
      const bytes = await files.readBytes(getPackFilePath(pack, fileName));
      if (!bytes) {
        throw new UserFacingError(
          `Part of the ${pack.name} map is missing. Delete it and download it again.`,
        );
      }
      return bytes;
    },

    /** Starts using a pack whose files are complete and verified. */
    async commit(pack) {
      await files.write(getPackFilePath(pack, MANIFEST_FILE_NAME), JSON.stringify(pack));
      await replacePack(pack.id, pack);
    },

    async remove(regionId) {
      for (const version of await listVersions(regionId)) {
        await files.remove(getPackFilePath({ id: regionId, version }, MANIFEST_FILE_NAME));
      }
      await replacePack(regionId, null);
    },
  };
}
