import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { UserFacingError } from '../../common/errors';
import { getRegionDefinition } from '../../scripts/regions/definitions.mjs';
import { listBuiltPacks, PACK_DIRECTORY } from '../../scripts/regions/packDirectory.mjs';
import { createPracticeSource, PRACTICE_REGION } from '../practiceRegion/practiceSource';
import { buildMemoryPack } from './memoryPacks';

const findManifest = (regionId) => listBuiltPacks().find(({ id }) => id === regionId);

/** A region's pack, built first if it is missing. */
export function openBuiltPack(regionId) {
  if (regionId === PRACTICE_REGION.id) {
    return buildMemoryPack({ region: PRACTICE_REGION, source: createPracticeSource() });
  }
  const { id } = getRegionDefinition(regionId);
  if (!findManifest(id)) {
    // In a child process, because the benchmark runs without a JIT and inspect owns stdout.
    spawnSync(process.execPath, ['scripts/run.mjs', 'scripts/buildRegions.mjs', id], {
      stdio: ['ignore', process.stderr, process.stderr],
    });
  }
  const manifest = findManifest(id);
  if (!manifest) {
    throw new UserFacingError(`The pack for region "${id}" could not be built.`);
  }
  return { ...manifest, readFile: (name) => readFile(path.join(PACK_DIRECTORY, id, name)) };
}
