import { useEffect, useState } from 'react';
import { getUserMessage } from '../../common/errors';
import useRuntime from '../../common/hooks/useRuntime';

/**
 * Runs the memoised `load(signal)` whenever it or `reloadKey` changes, and cancels the previous
 * run. `value` stays at the last result while the next one loads.
 */
export default function useLoadedValue({ load, reloadKey }) {
  const { reportError } = useRuntime();
  const [result, setResult] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      (value) => signal.aborted || setResult({ load, reloadKey, value }),
      (error) => {
        if (!signal.aborted) {
          reportError(error);
          setResult({ load, reloadKey, errorMessage: getUserMessage(error) });
        }
      },
    );
    return () => controller.abort();
  }, [load, reloadKey, reportError]);

  return {
    value: result.value ?? null,
    errorMessage: result.errorMessage ?? null,
    isLoading: result.load !== load || result.reloadKey !== reloadKey,
  };
}
