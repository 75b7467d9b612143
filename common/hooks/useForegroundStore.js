import { useSyncExternalStore } from 'react';
import useIsAppActive from './useIsAppActive';

const skipSubscription = () => () => {};

/** For state that changes all through a walk: nothing re-renders while the app is in the background. */
export default function useForegroundStore({ subscribe, getState }) {
  return useSyncExternalStore(useIsAppActive() ? subscribe : skipSubscription, getState);
}
