/**
 * An index that is built on first use, or ahead of it in time slices.
 * `buildIndex` is a generator function that yields between small steps and returns the index.
 */
export function createLazyIndex(buildIndex) {
  const steps = buildIndex();
  let step = { done: false };
  return {
    getIndex() {
      while (!step.done) {
        step = steps.next();
      }
      return step.value;
    },

    async prepareIndex(timeSlicer) {
      while (!step.done) {
        step = steps.next();
        if (timeSlicer.isYieldDue()) {
          await timeSlicer.yieldToEventLoop();
        }
      }
    },
  };
}
