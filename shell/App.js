import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import FeedbackProvider from '../common/components/FeedbackProvider';
import { RuntimeContext } from '../common/hooks/useRuntime';
import { colors } from '../common/theme';
import ErrorBoundary from './ErrorBoundary';
import ErrorScreen from './ErrorScreen';
import RootNavigator from './navigation/RootNavigator';
import { startApp } from './startupSlice';

function StartupGate({ children }) {
  const dispatch = useDispatch();
  const { isReady, errorMessage } = useSelector((state) => state.startup);
  if (errorMessage) {
    return (
      <ErrorScreen
        title="Your log did not open"
        message={errorMessage}
        onRetry={() => dispatch(startApp())}
      />
    );
  }
  return isReady ? children : null;
}

function useSplashScreen({ store }) {
  const hasStartupEnded = useSyncExternalStore(store.subscribe, () => {
    const { isReady, errorMessage } = store.getState().startup;
    return isReady || errorMessage !== null;
  });
  useEffect(() => {
    if (hasStartupEnded) {
      hideSplashScreen();
    }
  }, [hasStartupEnded]);
}

export default function App({ runtime }) {
  // Above the error boundary, so that the splash screen never covers an error screen.
  useSplashScreen({ store: runtime.store });
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ErrorBoundary onError={runtime.reportError}>
          <RuntimeContext value={runtime}>
            <Provider store={runtime.store}>
              <FeedbackProvider>
                <BottomSheetModalProvider>
                  <StartupGate>
                    <RootNavigator />
                  </StartupGate>
                </BottomSheetModalProvider>
              </FeedbackProvider>
            </Provider>
          </RuntimeContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
