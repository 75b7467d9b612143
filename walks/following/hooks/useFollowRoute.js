import { useNavigation } from '@react-navigation/native';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';

/** Returns `followRoute({ routeId, isReversed, ghost })`, which then shows the Record screen. */
export default function useFollowRoute() {
  const navigation = useNavigation();
  const { following } = useRuntime().services;
  return useAsyncAction({
    async action(selection) {
      await following.selectRoute(selection);
      navigation.navigate('Record', undefined, { pop: true });
    },
  }).run;
}
