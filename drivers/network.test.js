import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import createNetworkDriver from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({})),
}));

const emitNetworkState = (state) => addNetworkStateListener.mock.lastCall[0](state);

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('the state %j gives isOnline=%s', (state, expected) => {
  const network = createNetworkDriver();
  emitNetworkState(state);
  expect(network.isOnline()).toBe(expected);
});

test('a listener is called once for each change', () => {
  const listener = jest.fn();
  createNetworkDriver().subscribe(listener);
  [false, false, true].forEach((isConnected) => emitNetworkState({ isConnected }));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a change that was missed in the background is read on return', async () => {
  const network = createNetworkDriver();
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  await AppState.addEventListener.mock.lastCall[1]('active');
  expect(network.isOnline()).toBe(false);
});
