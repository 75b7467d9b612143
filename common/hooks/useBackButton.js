import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Takes over Android's back button while the component is mounted. */
export default function useBackButton({ onPress }) {
  // The newest listener wins, so subscribing again on a re-render would take Back from a dialog.
  const handlePress = useLatestCallback(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [handlePress]);
}
