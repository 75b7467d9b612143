import { createSerialQueue } from '../../common/async';
import { getMedian } from '../../common/numbers';
import { getLineMinutes } from './timing';
import { thinTrack } from './trackLine';

const MIN_WALK_COUNT = 5;
const MAX_WALK_COUNT = 15;
const MAX_EXAMINED_WALK_COUNT = 40;
const MIN_WALK_MINUTES = 20;
// Outside these ratios a recording was a drive, or was left running overnight.
const MIN_PACE_FACTOR = 0.3;
const MAX_PACE_FACTOR = 3;

/** A recorded walk's time, stops included, over the standard time for it; null if implausible. */
function measurePaceFactor(walk, segments) {
  const points = segments.flat();
  if (points.length < 2) {
    return null;
  }
  const line = thinTrack(points).map((point) => ({ ...point, ground: 'path' }));
  const standardMinutes = getLineMinutes(line);
  const factor = walk.durationS / 60 / standardMinutes;
  const isUsable = line[0].eleM !== null && standardMinutes >= MIN_WALK_MINUTES;
  return isUsable && factor >= MIN_PACE_FACTOR && factor <= MAX_PACE_FACTOR ? factor : null;
}

/** `readTrack(walk)` resolves to the segments of one of `listWalks()`, or to null. */
export function createPace({ listWalks, readTrack }) {
  const factorsByWalk = new WeakMap();
  // Calls run in order, so that those made together share the factors that the first one caches.
  const enqueue = createSerialQueue();

  async function getWalkFactor(walk) {
    if (!factorsByWalk.has(walk)) {
      // One damaged track must not hide the pace that the other walks give.
      const [{ value: segments }] = await Promise.allSettled([readTrack(walk)]);
      if (segments) {
        factorsByWalk.set(walk, measurePaceFactor(walk, segments));
      }
    }
    return factorsByWalk.get(walk);
  }

  async function computePaceFactor() {
    const walks = listWalks()
      .filter((walk) => walk.trackBlobId && walk.durationS)
      .sort((a, b) => b.startedAt - a.startedAt)
      .slice(0, MAX_EXAMINED_WALK_COUNT);
    const factors = [];
    for (const walk of walks) {
      const factor = factors.length < MAX_WALK_COUNT && (await getWalkFactor(walk));
      if (factor) {
        factors.push(factor);
      }
    }
    return factors.length >= MIN_WALK_COUNT ? getMedian(factors) : null;
  }

  return {
    /** The median over the latest recorded walks, or null with fewer than five. */
    getPaceFactor: () => enqueue(computePaceFactor),
  };
}
