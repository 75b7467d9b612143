// Serves region packs as Firebase Hosting does, with the practice region beside the built ones.
import { spawn } from 'node:child_process';
import http from 'node:http';
import { constants, setPriority } from 'node:os';
import sirv from 'sirv';
import { CATALOGUE_FILE_NAME } from '../../map/services/packManifest';
import { buildPack } from '../../scripts/regions/buildPack.mjs';
import { listBuiltPacks, PACK_DIRECTORY, writePack } from '../../scripts/regions/packDirectory.mjs';
import { listen } from '../backend/listen';
import { createPracticeSource, PRACTICE_REGION } from '../practiceRegion/practiceSource';

function buildMissingPacks() {
  const child = spawn(
    process.execPath,
    ['scripts/run.mjs', 'scripts/buildRegions.mjs', '--all', '--missing', '--quiet'],
    { stdio: 'inherit' },
  );
  setPriority(child.pid, constants.priority.PRIORITY_LOW);
  process.once('exit', () => child.kill());
}

function createRequestHandler(directories) {
  const fileHandlers = directories.map((directory) => sirv(directory, { dev: true }));
  return (request, response) => {
    const tryDirectory = (index) =>
      index < fileHandlers.length
        ? fileHandlers[index](request, response, () => tryDirectory(index + 1))
        : response.writeHead(404).end();

    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url === `/${CATALOGUE_FILE_NAME}`) {
      response.end(
        JSON.stringify({ packs: directories.flatMap((directory) => listBuiltPacks(directory)) }),
      );
    } else {
      tryDirectory(0);
    }
  };
}

export default {
  port: 8701,
  async start(context) {
    // Outside the Hosting directory, so that it cannot be deployed or bundled.
    const practiceDirectory = `build/practice/${context.mode}`;
    await listen(
      http.createServer(createRequestHandler([PACK_DIRECTORY, practiceDirectory])),
      context,
    );
    const pack = await buildPack({ region: PRACTICE_REGION, source: createPracticeSource() });
    writePack(pack, practiceDirectory);
    if (context.mode === 'dev' && process.env.FELLMARK_BUILD_REGIONS !== 'no') {
      buildMissingPacks();
    }
  },
};
