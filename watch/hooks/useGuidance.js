import useForegroundStore from '../../common/hooks/useForegroundStore';
import useRuntime from '../../common/hooks/useRuntime';

/** Null unless back-track is on. */
export default function useGuidance() {
  const { subscribe, getGuidance } = useRuntime().services.backTrackGuide;
  return useForegroundStore({ subscribe, getState: getGuidance });
}
