import { unzipSync } from 'fflate';
import { createStorageError } from '../../common/errors';
import { SHADING_FILE_NAME, VECTOR_FILE_NAME } from './packManifest';

export const RESOURCES_FILE_NAME = 'resources.zip';
const ROOT_DIRECTORY = 'overview';

async function installBaseMap({ files, bundledMaps }) {
  const directory = `${ROOT_DIRECTORY}/${bundledMaps.getOverviewVersion()}`;
  const markerPath = `${directory}/complete`;
  if ((await files.getSize(markerPath)) !== null) {
    return directory;
  }
  await files.remove(ROOT_DIRECTORY);
  for (const name of [VECTOR_FILE_NAME, SHADING_FILE_NAME, RESOURCES_FILE_NAME]) {
    await bundledMaps.copyOverviewFile(name, `${directory}/${name}`);
  }
  const resourcesPath = `${directory}/${RESOURCES_FILE_NAME}`;
  const resources = Object.entries(unzipSync(await files.readBytes(resourcesPath)));
  await Promise.all(resources.map(([name, bytes]) => files.write(`${directory}/${name}`, bytes)));
  await files.remove(resourcesPath);
  await files.write(markerPath, '');
  return directory;
}

/** The overview, glyphs and symbols. MapLibre cannot read them from the app bundle. */
export function createBaseMap({ files, bundledMaps }) {
  let installation = null;
  return {
    /** Copies them to disk once, and resolves to their directory. A failure can be retried. */
    prepare() {
      installation ??= installBaseMap({ files, bundledMaps }).catch((error) => {
        installation = null;
        throw createStorageError(error);
      });
      return installation;
    },
  };
}
