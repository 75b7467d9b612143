import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {
  CATALOGUE_FILE_NAME,
  MANIFEST_FILE_NAME,
  parseManifest,
} from '../../map/services/packManifest';

export const PACK_DIRECTORY = 'build/hosting/regions';

export function listBuiltPacks(directory = PACK_DIRECTORY) {
  return (existsSync(directory) ? readdirSync(directory) : [])
    .filter((name) => !name.startsWith('.'))
    .map((name) => path.join(directory, name, MANIFEST_FILE_NAME))
    .filter(existsSync)
    .flatMap((filePath) => parseManifest(readFileSync(filePath, 'utf8')) ?? []);
}

/** Replaces a pack and refreshes the catalogue. An interrupted write leaves no partial pack. */
export function writePack({ manifest, contentsByName }, directory = PACK_DIRECTORY) {
  const stagingPath = path.join(directory, `.${manifest.id}-${process.pid}`);
  const packPath = path.join(directory, manifest.id);
  mkdirSync(stagingPath, { recursive: true });
  Object.entries({ ...contentsByName, [MANIFEST_FILE_NAME]: JSON.stringify(manifest) }).forEach(
    ([name, content]) => writeFileSync(path.join(stagingPath, name), content),
  );
  rmSync(packPath, { recursive: true, force: true });
  renameSync(stagingPath, packPath);
  writeFileSync(
    path.join(directory, CATALOGUE_FILE_NAME),
    JSON.stringify({ packs: listBuiltPacks(directory) }),
  );
}
