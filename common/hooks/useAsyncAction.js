import { useRef, useState } from 'react';
import { CancelledError } from '../async';
import { getUserMessage } from '../errors';
import useFeedback from './useFeedback';
import useRuntime from './useRuntime';

/**
 * Wraps an action that can fail. `run` never rejects. A failure is shown in a toast or, with
 * `showsErrorInline`, returned as `errorMessage`. Unless `allowsOverlap`, `run` ignores calls made
 * while it is busy, such as a double tap.
 */
export default function useAsyncAction({
  action,
  showsErrorInline = false,
  allowsOverlap = false,
}) {
  const { reportError } = useRuntime();
  const { showToast } = useFeedback();
  const pendingCountRef = useRef(0);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function showError(error) {
    reportError(error);
    if (showsErrorInline) {
      setErrorMessage(getUserMessage(error));
    } else {
      showToast({ message: getUserMessage(error), isError: true });
    }
  }

  async function run(...actionArguments) {
    if (pendingCountRef.current > 0 && !allowsOverlap) {
      return;
    }
    pendingCountRef.current += 1;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        showError(error);
      }
    } finally {
      pendingCountRef.current -= 1;
      setIsBusy(pendingCountRef.current > 0);
    }
  }

  return { run, isBusy, errorMessage };
}
