import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { RuntimeContext } from '../common/hooks/useRuntime';
import WatchErrorBoundary from './components/WatchErrorBoundary';
import WatchNavigator from './WatchNavigator';

// Black pixels are unlit on a watch's screen.
const BACKGROUND_COLOR = '#000000';

export default function WatchApp({ runtime }) {
  return (
    <View style={styles.root}>
      <WatchErrorBoundary>
        <RuntimeContext value={runtime}>
          <Suspense>
            <WatchNavigator />
          </Suspense>
        </RuntimeContext>
      </WatchErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: BACKGROUND_COLOR },
});
