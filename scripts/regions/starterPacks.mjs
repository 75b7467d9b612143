import { copyFileSync, existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MANIFEST_FILE_NAME } from '../../map/services/packManifest';
import { listBuiltPacks, PACK_DIRECTORY } from './packDirectory.mjs';

const STARTER_DIRECTORY = 'assets/map/starter';

/** Copies the built packs that FELLMARK_STARTER_REGIONS names to where Metro bundles them. */
export function bundleStarterPacks() {
  const starterIds = (process.env.FELLMARK_STARTER_REGIONS ?? 'lake-district').split(/[\s,]+/);
  const packs = listBuiltPacks().filter(({ id }) => starterIds.includes(id));
  mkdirSync(STARTER_DIRECTORY, { recursive: true });
  readdirSync(STARTER_DIRECTORY)
    .filter((name) => !packs.some(({ version }) => version === name))
    .forEach((name) => rmSync(path.join(STARTER_DIRECTORY, name), { recursive: true }));

  for (const { id, version, files } of packs) {
    const targetPath = path.join(STARTER_DIRECTORY, version);
    const copyFile = (name, targetName) =>
      copyFileSync(path.join(PACK_DIRECTORY, id, name), path.join(targetPath, targetName));
    if (!existsSync(path.join(targetPath, MANIFEST_FILE_NAME))) {
      mkdirSync(targetPath, { recursive: true });
      // The extension makes Metro treat every file as an asset, JSON included.
      files.forEach(({ name }) => copyFile(name, `${name}.bin`));
      copyFile(MANIFEST_FILE_NAME, MANIFEST_FILE_NAME);
    }
  }
}
