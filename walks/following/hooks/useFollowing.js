import { useSyncExternalStore } from 'react';
import useIsAppActive from '../../../common/hooks/useIsAppActive';
import useRuntime from '../../../common/hooks/useRuntime';

const skipSubscription = () => () => {};

/** The FollowingState. Nothing re-renders while the app is in the background. */
export default function useFollowing() {
  const { subscribe, getState } = useRuntime().services.following;
  return useSyncExternalStore(useIsAppActive() ? subscribe : skipSubscription, getState);
}
