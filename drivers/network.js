import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createEmitter } from '../common/emitter';

/** `isOnline` is a hint: a weak signal can read as online, so requests still need timeouts. */
export default function createNetworkDriver() {
  const emitter = createEmitter();
  let isOnline = true;

  function applyState({ isConnected, isInternetReachable }) {
    const isNowOnline = isConnected !== false && isInternetReachable !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      emitter.emit(isOnline);
    }
  }

  const refreshState = () => getNetworkStateAsync().then(applyState, console.warn);
  addNetworkStateListener(applyState);
  AppState.addEventListener('change', refreshState);
  refreshState();

  return { isOnline: () => isOnline, refreshState, subscribe: emitter.subscribe };
}
