import { useEffect } from 'react';
import useIsAppActive from '../../common/hooks/useIsAppActive';
import useRuntime from '../../common/hooks/useRuntime';
import useSyncState from './useSyncState';
import useWakeLock from './useWakeLock';

// The link reports no reachability, so the watch polls while it is on screen between walks.
const POLL_INTERVAL_MS = 20_000;
const RECONNECT_INTERVAL_MS = 5000;

export default function useAutoSync({ isRecording }) {
  const { phoneSync } = useRuntime().services;
  const { isSyncing, sentFraction, result } = useSyncState();
  const isPolling = useIsAppActive() && !isRecording;
  const intervalMs = result === 'unreachable' ? RECONNECT_INTERVAL_MS : POLL_INTERVAL_MS;

  // Timers stop with the screen, and a transfer needs them for its retries.
  useWakeLock({ isEnabled: sentFraction !== null });

  useEffect(() => {
    if (isPolling || isRecording) {
      phoneSync.requestSync();
    }
  }, [phoneSync, isPolling, isRecording]);

  useEffect(() => {
    if (!isPolling || isSyncing) {
      return undefined;
    }
    const timer = setInterval(phoneSync.requestSync, intervalMs);
    return () => clearInterval(timer);
  }, [phoneSync, isPolling, isSyncing, intervalMs]);
}
