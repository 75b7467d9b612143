import useForegroundStore from '../../../common/hooks/useForegroundStore';
import useRuntime from '../../../common/hooks/useRuntime';

/** The recorder's state. */
export default function useRecording() {
  return useForegroundStore(useRuntime().services.recorder);
}
