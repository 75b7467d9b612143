import useRuntime from '../../common/hooks/useRuntime';
import useLoadedValue from './useLoadedValue';

/** The walker's time over the standard time, or null until they have recorded five walks. */
export default function usePaceFactor() {
  return useLoadedValue({ load: useRuntime().services.pace.getPaceFactor }).value;
}
