import { useIsFocused } from '@react-navigation/native';
import useIsAppActive from '../../common/hooks/useIsAppActive';

/** True while this screen is on top and the app is in the foreground. */
export default function useIsScreenActive() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
