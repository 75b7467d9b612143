import { sumBy } from '../../common/arrays';
import { formatCount } from '../../common/format/text';
import { isPathlessCrest, STEP_FLAGS } from './routeLine';
import { findStretches } from './routeSummary';
import { measureLine } from './timing';

// Most serious first. `describe` takes the formatted length and the number of stretches. Without
// `isAffected`, a hazard applies to the steps that have the flag named by `kind`.
const HAZARDS = [
  {
    kind: 'unrouted',
    isSevere: true,
    title: 'No safe way found',
    describe: () =>
      'The red dotted line is only a straight line, not a way to walk. Move or add a waypoint.',
  },
  {
    kind: 'cliff',
    isSevere: true,
    title: 'Crags',
    describe: (length, count) =>
      `The line crosses or skirts crags in ${formatCount(count, 'place')}.`,
  },
  {
    kind: 'scramble',
    isSevere: true,
    title: 'Scrambling',
    describe: (length) => `${length} is, or may be, a scramble or a knife-edge ridge.`,
  },
  {
    kind: 'crest',
    isAffected: isPathlessCrest,
    isSevere: true,
    title: 'Narrow ridge',
    describe: (length) =>
      `${length} follows a crest between very steep slopes, with no mapped path. It may have rock steps or scrambling. Check a guidebook.`,
  },
  {
    kind: 'water',
    isSevere: true,
    title: 'Water',
    describe: (length, count) =>
      `The line crosses or skirts a lake or river, off any path, in ${formatCount(count, 'place')}.`,
  },
  {
    kind: 'steep',
    title: 'Steep ground',
    describe: (length) => `${length}, edged in orange on the map.`,
  },
  {
    kind: 'ford',
    title: 'Fords',
    describe: (length, count) =>
      `${formatCount(count, 'crossing')} with no mapped bridge. Rivers rise quickly after rain.`,
  },
  {
    kind: 'unmapped',
    title: 'No detailed map',
    describe: (length) =>
      `${length} was planned without a downloaded region, so its ground has not been checked.`,
  },
  {
    kind: 'offPath',
    excludedFlags: STEP_FLAGS.unmapped | STEP_FLAGS.unrouted,
    title: 'Pathless ground',
    describe: (length) =>
      `${length}, drawn dotted. Small crags, walls and fences may not be mapped.`,
  },
  {
    kind: 'ungraded',
    excludedFlags: STEP_FLAGS.offPath,
    title: 'Ungraded paths',
    describe: (length) => `The map does not say how hard ${length} of path is. Check a guidebook.`,
  },
];

/** What a walker should know about a line: `{ kind, title, message, isSevere }`, worst first. */
export function findHazards(points, formatDistance) {
  return HAZARDS.flatMap((hazard) => {
    const { kind, title, describe, excludedFlags = 0, isSevere = false } = hazard;
    const hasFlag = ({ flags }) => flags & STEP_FLAGS[kind] && !(flags & excludedFlags);
    const stretches = findStretches(points, hazard.isAffected ?? hasFlag);
    const length = formatDistance(sumBy(stretches, (stretch) => measureLine(stretch).distanceM));
    return stretches.length > 0
      ? [{ kind, title, isSevere, message: describe(length, stretches.length) }]
      : [];
  });
}
