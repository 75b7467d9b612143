import { splitIntoChunks } from './arrays';
import { createTimeSlicer } from './async';

// "Steps" are a generator that yields between small units of work and returns its result, so the
// same code can run at once or in time slices. A job of one step never yields.

const ITEMS_PER_STEP = 200;
const COMPARISONS_PER_STEP = 1000;
// Leaves room for one slow step and a garbage collection within 50 ms.
const SLICE_DURATION_MS = 16;

export function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Resolves to the result of `steps`. Rejects with CancelledError once `signal` is aborted. */
export async function runInSlices(steps, { signal } = {}) {
  const timeSlicer = createTimeSlicer({ signal, sliceDurationMs: SLICE_DURATION_MS });
  let step = steps.next();
  while (!step.done) {
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
    step = steps.next();
  }
  return step.value;
}

export function* forEachInSteps(items, handleItem) {
  for (let index = 0; index < items.length; index += 1) {
    if (index > 0 && index % ITEMS_PER_STEP === 0) {
      yield;
    }
    handleItem(items[index], index);
  }
}

export function* mapInSteps(items, mapItem) {
  const results = [];
  yield* forEachInSteps(items, (item, index) => results.push(mapItem(item, index)));
  return results;
}

export function* filterInSteps(items, isIncluded) {
  const results = [];
  yield* forEachInSteps(items, (item) => isIncluded(item) && results.push(item));
  return results;
}

export function* findInSteps(items, isMatch) {
  for (const [index, chunk] of splitIntoChunks(items, ITEMS_PER_STEP).entries()) {
    if (index > 0) {
      yield;
    }
    const matchIndex = chunk.findIndex(isMatch);
    if (matchIndex >= 0) {
      return chunk[matchIndex];
    }
  }
  return undefined;
}

function* mergeSorted(left, right, compare) {
  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    if (compare(left[leftIndex], right[rightIndex]) <= 0) {
      merged.push(left[leftIndex]);
      leftIndex += 1;
    } else {
      merged.push(right[rightIndex]);
      rightIndex += 1;
    }
    if (merged.length % COMPARISONS_PER_STEP === 0) {
      yield;
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/** A stable merge sort that returns a copy. */
export function* sortInSteps(items, compare) {
  if (items.length <= 2 * ITEMS_PER_STEP) {
    return [...items].sort(compare);
  }
  const halves = [];
  for (const half of splitIntoChunks(items, Math.ceil(items.length / 2))) {
    halves.push(yield* sortInSteps(half, compare));
    yield;
  }
  return yield* mergeSorted(halves[0], halves[1], compare);
}
