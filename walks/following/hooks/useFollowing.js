import useForegroundStore from '../../../common/hooks/useForegroundStore';
import useRuntime from '../../../common/hooks/useRuntime';

/** The FollowingState. */
export default function useFollowing() {
  return useForegroundStore(useRuntime().services.following);
}
