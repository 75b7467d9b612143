import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { findNativeFaults } from './findNativeFaults';
import { findScreen, loadEntryPoint, mountApp, runPendingWork } from './launchApp';
import { getSamplePoints, SCREEN_PARAMS, storeSampleLog } from './sampleLog';

const ALL_SCREENS_TIMEOUT_MS = 300_000;
const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
};

const toLocation = ({ lat, lon, t }) => ({
  coords: { latitude: lat, longitude: lon, accuracy: 5 },
  timestamp: t,
});

/** Maps and charts draw nothing until they have a size. */
async function layOutViews() {
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout(LAYOUT_EVENT)));
  await runPendingWork();
}

function captureLoggedMessages() {
  const messages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      messages.push(values.map((value) => value?.stack ?? value).join(' '));
    });
  }
  return messages;
}

/** Defines the tests that the production entry point must pass with any settings. */
export function defineAppTests({ extra, unreachableScreenNames }) {
  const loggedMessages = captureLoggedMessages();
  // Outside any hook, so that transforming the whole app does not count towards a timeout.
  const app = loadEntryPoint(extra);

  const collectFaults = () => [
    ...loggedMessages.splice(0),
    ...[screen.toJSON()].flat().flatMap((node) => findNativeFaults(node)),
    ...screen.queryAllByText(/^That .* is not here$/).map(() => 'Its record was not found.'),
  ];

  async function collectScreenFaults(navigation, screenName) {
    await act(async () =>
      navigation.reset({ routes: [{ name: screenName, params: SCREEN_PARAMS }] }),
    );
    await layOutViews();
    const mountFaults = findScreen(app.runtime, screenName) ? [] : ['It is not mounted.'];
    return [...mountFaults, ...collectFaults()].map((fault) => `${screenName}: ${fault}`);
  }

  beforeAll(runPendingWork);

  test('a first launch opens onboarding with no error', async () => {
    await mountApp(app, 'Onboarding');
    expect(collectFaults()).toEqual([]);
  });

  describe('with a log', () => {
    beforeAll(async () => {
      await storeSampleLog(app.runtime);
      await runPendingWork();
    });
    afterAll(() => app.runtime.services.recorder.discard());

    test(
      'every registered screen renders',
      async () => {
        let navigation = await mountApp(app, 'Lists');
        const faults = [];
        const screenNames = app.runtime.screens.map(({ name }) => name);
        for (const name of screenNames.filter((other) => !unreachableScreenNames.includes(other))) {
          faults.push(...(await collectScreenFaults(navigation, name)));
          // After an error the boundary has unmounted the navigator.
          if (!findScreen(app.runtime, name)) {
            navigation = await mountApp(app, 'Lists');
          }
        }
        expect(faults).toEqual([]);
      },
      ALL_SCREENS_TIMEOUT_MS,
    );

    test('a link that launches the app opens its screen', async () => {
      Linking.getInitialURL.mockResolvedValueOnce(`fellmark://hills/${SCREEN_PARAMS.hillId}`);
      const navigation = await mountApp(app, 'HillDetail');
      expect(navigation.getState().routes.map(({ name }) => name)).toEqual(['Lists', 'HillDetail']);
    });

    test('a walk is recorded through the location task while the phone is locked', async () => {
      const { recorder } = app.runtime.services;
      const navigation = await mountApp(app, 'Lists');
      await collectScreenFaults(navigation, 'Record');
      await fireEventAsync.press(screen.getByRole('button', { name: /^Start/ }));

      AppState.currentState = 'background';
      const locations = getSamplePoints(Date.now()).map(toLocation);
      jest.setSystemTime(locations.at(-1).timestamp);
      await act(() => app.runLocationTask({ data: { locations } }));
      AppState.currentState = 'active';

      expect(await collectScreenFaults(navigation, 'Record')).toEqual([]);
      expect(recorder.getState().summits).toMatchObject([{ hillId: SCREEN_PARAMS.hillId }]);
    });
  });

  return { app, collectScreenFaults };
}
