import { useEffect, useMemo, useRef, useState } from 'react';
import { runInSlices } from '../steps';

// Enough for a list of several hundred hills, which then needs no loading state.
const MAX_STEPS_DURING_RENDER = 16;

function runFirstSteps(steps) {
  let step = steps.next();
  for (let stepCount = 1; stepCount < MAX_STEPS_DURING_RENDER && !step.done; stepCount += 1) {
    step = steps.next();
  }
  return step;
}

/**
 * `useMemo` for work that can be long. `createSteps` returns steps (see common/steps.js) and must
 * come from `useCallback`. Short work finishes during the render. Longer work restarts in time
 * slices, and while it `isPending`, `value` is the previous result or `initialValue`.
 */
export default function useSlicedMemo({ createSteps, initialValue }) {
  const renderStep = useMemo(() => runFirstSteps(createSteps()), [createSteps]);
  const [outcome, setOutcome] = useState(null);
  const previousValueRef = useRef(initialValue);

  useEffect(() => {
    if (renderStep.done) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    const publishOutcome = (fields) => !signal.aborted && setOutcome({ createSteps, ...fields });
    runInSlices(createSteps(), { signal }).then(
      (value) => publishOutcome({ value }),
      (error) => publishOutcome({ error }),
    );
    return () => abortController.abort();
  }, [createSteps, renderStep]);

  const result = renderStep.done ? renderStep : outcome?.createSteps === createSteps && outcome;
  const value = result ? result.value : previousValueRef.current;
  useEffect(() => {
    previousValueRef.current = value;
  }, [value]);

  if (result && result.error) {
    throw result.error;
  }
  return { value, isPending: !result };
}
