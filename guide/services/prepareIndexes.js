import { createTimeSlicer } from '../../common/async';
import { findHillsByName } from '../../hills/services/hillSearch';
import { getHillByRank, HILL_COUNT } from '../../hills/services/hillTable';
import { APPROXIMATE_HILL_COUNT, extendSoundIndex } from './language/hillMatcher';
import { getLexicon } from './vocabulary/lexicon';

const HILLS_PER_STEP = 200;

let preparation;

async function buildIndexes() {
  const timeSlicer = createTimeSlicer();
  for (let rank = 0; rank < HILL_COUNT; rank += 1) {
    getHillByRank(rank);
    if (rank % HILLS_PER_STEP === 0) {
      extendSoundIndex(Math.min(rank, APPROXIMATE_HILL_COUNT));
      if (timeSlicer.isYieldDue()) {
        await timeSlicer.yieldToEventLoop();
      }
    }
  }
  await timeSlicer.yieldToEventLoop();
  findHillsByName('');
  await timeSlicer.yieldToEventLoop();
  getLexicon();
}

/** Builds, between frames, the indexes that the first question would otherwise build at once. */
export function prepareIndexes() {
  preparation ??= buildIndexes();
  return preparation;
}
