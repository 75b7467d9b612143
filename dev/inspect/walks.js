import { removeDuplicates, sumBy } from '../../common/arrays';
import { UserFacingError } from '../../common/errors';
import { readCandidates } from '../../walks/importing/services/readCandidates';
import { applyAnswers } from '../../walks/importing/services/review';
import { openPickedFile, printJson } from './io';

function printRefusal(message) {
  console.error(message);
  process.exitCode = 1;
}

const listSummitIds = ({ summits }) => summits.map((summit) => summit.hillId);

/** `bagged` is what the review logs by default. */
function summariseCandidates(candidates) {
  const bagged = removeDuplicates(applyAnswers(candidates, {}).flatMap(listSummitIds));
  const offered = removeDuplicates(
    candidates.flatMap((candidate) => [...listSummitIds(candidate), ...candidate.offeredHillIds]),
  );
  return {
    distanceM: sumBy(candidates, (candidate) => candidate.distanceM),
    ascentM: sumBy(candidates, (candidate) => candidate.ascentM ?? 0),
    bagged,
    offered: offered.filter((hillId) => !bagged.includes(hillId)),
  };
}

async function inspectTrackFile(filePath) {
  const candidates = [];
  const failures = await readCandidates({
    pickedFiles: [await openPickedFile(filePath)],
    onCandidate: (candidate) => candidates.push(candidate),
  });
  failures.forEach(({ fileName, reason }) => printRefusal(`${fileName}: ${reason}`));
  if (candidates.length > 0) {
    printJson(summariseCandidates(candidates));
  }
}

export default {
  /** Prints a line for each file. The walks in an archive or a many-day log are added together. */
  async track(filePaths) {
    if (filePaths.length === 0) {
      throw new UserFacingError('Usage: inspect track FILE...');
    }
    for (const filePath of filePaths) {
      await inspectTrackFile(filePath).catch((error) => printRefusal(error.message));
    }
  },
};
