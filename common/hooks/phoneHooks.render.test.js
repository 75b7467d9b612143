import { act, renderHook } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { createEmitter } from '../emitter';
import { mapInSteps } from '../steps';
import useBackButton from './useBackButton';
import useFocusedInputScrolling from './useFocusedInputScrolling';
import useForegroundStore from './useForegroundStore';
import useNow from './useNow';
import useSlicedMemo from './useSlicedMemo';

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

/** Opens the keyboard on a 100-point input at `inputTop`, in a viewport 300 points high. */
function openKeyboard({ inputTop }) {
  const scrollTo = jest.fn();
  const scrollProps = renderHook(useFocusedInputScrolling).result.current;
  scrollProps.ref.current = { scrollTo, getInnerViewRef: () => ({}) };
  scrollProps.onLayout({ nativeEvent: { layout: { height: 300 } } });
  jest.replaceProperty(TextInput, 'State', {
    currentlyFocusedInput: () => ({
      measureLayout: (contentView, onSuccess) => onSuccess(0, inputTop, 320, 100),
    }),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

test('useNow updates only in the foreground', () => {
  const { result } = renderHook(() => useNow({ intervalMs: 1000 }));
  act(() => jest.advanceTimersByTime(1000));
  setAppState('background');
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe(1000);
  setAppState('active');
  expect(result.current).toBe(61_000);
});

test('useForegroundStore renders a change made in the background only on return', () => {
  const { subscribe, emit } = createEmitter();
  let state = 'first';
  const { result } = renderHook(() => useForegroundStore({ subscribe, getState: () => state }));
  setAppState('background');
  state = 'second';
  act(() => emit());
  expect(result.current).toBe('first');
  setAppState('active');
  expect(result.current).toBe('second');
});

test('useBackButton keeps its position among the listeners when it re-renders', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderHook(() => useBackButton({ onPress() {} })).rerender();
  platform.restore();
  expect(addListener).toHaveBeenCalledTimes(1);
});

test('an input that the keyboard hides is scrolled into view', () => {
  expect(openKeyboard({ inputTop: 500 })).toHaveBeenCalledWith({ y: 324 });
});

test('an input that stays visible is not scrolled', () => {
  expect(openKeyboard({ inputTop: 100 })).not.toHaveBeenCalled();
});

describe('useSlicedMemo', () => {
  const createCountOptions = (itemCount) => ({
    *createSteps() {
      return (yield* mapInSteps(Array(itemCount), String)).length;
    },
  });
  const renderCount = (itemCount) =>
    renderHook(useSlicedMemo, { initialProps: createCountOptions(itemCount) });
  const finishSlices = () => act(() => jest.runAllTimersAsync());

  test('returns short work from the first render', () => {
    expect(renderCount(300).result.current).toEqual({ value: 300, isPending: false });
  });

  test('keeps the previous value until long work finishes', async () => {
    const { result, rerender } = renderCount(300);
    rerender(createCountOptions(9000));
    expect(result.current).toEqual({ value: 300, isPending: true });
    await finishSlices();
    expect(result.current).toEqual({ value: 9000, isPending: false });
  });

  test('discards long work that newer work has replaced', async () => {
    const { result, rerender } = renderCount(9000);
    rerender(createCountOptions(300));
    await finishSlices();
    expect(result.current.value).toBe(300);
  });
});
