import { useCallback, useEffect, useState } from 'react';
import { getUserMessage } from '../../common/errors';
import useIsOnline from '../../common/hooks/useIsOnline';
import useRuntime from '../../common/hooks/useRuntime';

/** Runs the stable function `load` on mount, when the signal changes and on `reload`. */
export default function useOnlineQuery({ load }) {
  const { reportError } = useRuntime();
  const isOnline = useIsOnline();
  const [result, setResult] = useState({ data: null, errorMessage: null });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const setIfCurrent = (nextResult) => isCurrent && setResult(nextResult);
    setResult(({ data }) => ({ data, errorMessage: null }));
    load().then(
      (data) => setIfCurrent({ data, errorMessage: null }),
      (error) => {
        reportError(error);
        setIfCurrent({ data: null, errorMessage: getUserMessage(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isOnline, reloadCount, reportError]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return { ...result, isLoading: result.data === null && !result.errorMessage, reload };
}
