import { useState } from 'react';
import useRuntime from '../../common/hooks/useRuntime';
import { getWatchMessage } from '../services/statusText';

/**
 * The walk's commands, and the `dialog` that they open: null, or `{ type, ...props }` with a type of
 * 'message', 'finish' or 'summary'.
 */
export default function useWalkActions() {
  const { drivers, services, reportError } = useRuntime();
  const { haptics, location } = drivers;
  const { recorder } = services;
  const [dialog, setDialog] = useState(null);

  function showError(error) {
    reportError(error);
    haptics.signalWarning();
    const onOpenSettings = error.code === 'location-denied' ? location.openSettings : null;
    setDialog({ type: 'message', message: getWatchMessage(error), onOpenSettings });
  }

  async function saveWalk() {
    const recording = recorder.getState();
    setDialog({ type: 'finish', isSaving: true });
    if (await recorder.finish()) {
      haptics.signalSuccess();
      setDialog({ type: 'summary', recording });
    } else {
      setDialog({ type: 'message', message: 'No GPS track yet, so nothing was saved.' });
    }
  }

  return {
    dialog,
    closeDialog: () => setDialog(null),
    startWalk: () => recorder.start().then(haptics.signalSelection, showError),
    pauseWalk: () => recorder.pause().then(haptics.signalWarning, showError),
    resumeWalk: () => recorder.resume().then(haptics.signalSelection, showError),
    confirmFinish: () => setDialog({ type: 'finish' }),
    finishWalk: () => saveWalk().catch(showError),
  };
}
