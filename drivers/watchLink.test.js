import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createSimulatedWatchLink } from '../dev/drivers/simulatedWatchLink';
import createWatchLinkDriver from './watchLink';

const TEXT = JSON.stringify({ t: 1_600_000_000_000, name: 'Sgùrr "A"' });

const nativeModule = { sendMessage: jest.fn() };
NativeModules.WearConnectivity = nativeModule;

afterEach(() => jest.restoreAllMocks());

// Each returns a driver whose peer, when in range, echoes every message.
function createNativeLink({ isInRange }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeModule.sendMessage.mockImplementation((message, onSent, onError) => {
    if (isInRange) {
      DeviceEventEmitter.emit(message.event, message);
      onSent('message sent');
    } else {
      onError('No connected nodes found.');
    }
  });
  return createWatchLinkDriver();
}

function createStandInLink({ isInRange }) {
  const channel = { postMessage: (data) => channel.onmessage({ data }) };
  return createSimulatedWatchLink({ channel, isInRange: () => isInRange });
}

describe.each([
  ['react-native-wear-connectivity', createNativeLink],
  ['stand-in', createStandInLink],
])('%s', (_, createLink) => {
  test('delivers text unchanged until the listener unsubscribes', async () => {
    const link = createLink({ isInRange: true });
    const listener = jest.fn();
    const unsubscribe = link.subscribe(listener);
    await link.send(TEXT);
    unsubscribe();
    await link.send(TEXT);
    expect(listener.mock.calls).toEqual([[TEXT]]);
  });

  test('rejects with an Error when the peer is out of range', async () => {
    await expect(createLink({ isInRange: false }).send(TEXT)).rejects.toBeInstanceOf(Error);
  });
});

test('there is no driver on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(createWatchLinkDriver()).toBeNull();
});
