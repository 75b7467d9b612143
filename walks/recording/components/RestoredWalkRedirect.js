import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useRuntime from '../../../common/hooks/useRuntime';
import { openRecordScreen } from '../openRecordScreen';

/** Opens an interrupted walk at launch, unless a link asked for another screen. */
export default function RestoredWalkRedirect() {
  const navigation = useNavigation();
  const { recorder } = useRuntime().services;
  useEffect(() => {
    if (recorder.getState().isRestored && navigation.getCurrentRoute()?.name === 'Lists') {
      openRecordScreen(navigation);
    }
  }, [navigation, recorder]);
  return null;
}
