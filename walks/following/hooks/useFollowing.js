import { useDatabaseValue } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import useRecording from '../../recording/hooks/useRecording';

/** The FollowingState, which derives from both the recording and the stored route. */
export default function useFollowing() {
  const { following } = useRuntime().services;
  useRecording();
  return useDatabaseValue(following.getState);
}
