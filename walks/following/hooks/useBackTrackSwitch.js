import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';
import useRecording from '../../recording/hooks/useRecording';

export default function useBackTrackSwitch() {
  const { following } = useRuntime().services;
  const { metadata, pointCount } = useRecording();
  const { run: setIsOn } = useAsyncAction({ action: following.setBackTracking });
  return { isAvailable: pointCount > 1, isOn: Boolean(metadata.isBackTracking), setIsOn };
}
