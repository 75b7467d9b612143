import { useSyncExternalStore } from 'react';
import useIsAppActive from '../../../common/hooks/useIsAppActive';
import useRuntime from '../../../common/hooks/useRuntime';

const skipSubscription = () => () => {};

/** The recorder's state. Nothing re-renders while the app is in the background. */
export default function useRecording() {
  const { recorder } = useRuntime().services;
  const isAppActive = useIsAppActive();
  return useSyncExternalStore(
    isAppActive ? recorder.subscribe : skipSubscription,
    recorder.getState,
  );
}
