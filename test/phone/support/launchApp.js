import { act, renderAsync, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { AppRegistry } from 'react-native';
import { PLACES_FILE_NAME } from '../../../map/services/packManifest';
import { FAIRFIELD_ID, getSummitPoint } from '../../support/walkTracks';
import { mockNativeModules } from './mockNativeModules';

const SETTLING_DURATION_MS = 1000;

export const runPendingWork = () => act(() => jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS));

/** Jest has no `require.context`, so every bundled map file is one minimal archive. */
function mockMapAssets() {
  const archive = new File(Paths.cache, 'resources.zip');
  const { uri } = archive;
  archive.write(zipSync({ [PLACES_FILE_NAME]: strToU8('[]') }));
  const context = (key) => (key.endsWith('.json') ? { version: 'test' } : uri);
  jest.doMock('../../../drivers/bundledMapContext', () =>
    Object.assign(context, { keys: () => [] }),
  );
  jest
    .spyOn(require('expo-asset').Asset.prototype, 'downloadAsync')
    .mockImplementation(async function downloadAsync() {
      return Object.assign(this, { localUri: uri, downloaded: true });
    });
}

/** Evaluates the production index.js with `extra` as its settings, and mounts nothing. */
export function loadEntryPoint(extra) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  mockNativeModules({ position: getSummitPoint(FAIRFIELD_ID) });
  const constants = jest.requireActual('expo-constants');
  jest.doMock('expo-constants', () => ({
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig: { scheme: 'fellmark', extra } },
  }));
  mockMapAssets();

  const defineTask = jest.spyOn(require('expo-task-manager'), 'defineTask');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const { default: createRuntime } = jest.requireActual('../../../shell/createRuntime');
  const createRuntimeSpy = jest.fn(createRuntime);
  jest.doMock('../../../shell/createRuntime', () => createRuntimeSpy);
  require('../../../index');

  const [, getRootComponent] = registerComponent.mock.lastCall;
  const runtime = createRuntimeSpy.mock.results[0].value;
  const [, runLocationTask] = defineTask.mock.calls.find(([name]) => name === 'fellmark-recording');
  return { runtime, runLocationTask, RootComponent: getRootComponent() };
}

/** Mounts the app, and resolves to the `navigation` of the stack that shows `rootScreenName`. */
export async function mountApp({ runtime, RootComponent }, rootScreenName) {
  await renderAsync(<RootComponent />);
  await runPendingWork();
  return findScreen(runtime, rootScreenName).props.navigation;
}

export function findScreen(runtime, screenName) {
  const { component } = runtime.screens.find(({ name }) => name === screenName);
  return screen.UNSAFE_queryByType(component);
}
