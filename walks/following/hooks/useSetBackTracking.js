import { useNavigation } from '@react-navigation/native';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';

/** Returns `setBackTracking(isOn)`, which then shows the Record screen. */
export default function useSetBackTracking() {
  const navigation = useNavigation();
  const { following } = useRuntime().services;
  return useAsyncAction({
    async action(isOn) {
      await following.setBackTracking(isOn);
      navigation.navigate('Record', undefined, { pop: true });
    },
  }).run;
}
