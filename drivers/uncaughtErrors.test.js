import uncaughtErrors from './uncaughtErrors';

const defaultHandler = jest.fn();
const error = new Error('fatal');

beforeEach(() => {
  jest.useFakeTimers();
  defaultHandler.mockClear();
  global.ErrorUtils.setGlobalHandler(defaultHandler);
});

test('a fatal error reaches the default handler only after it is saved', async () => {
  const handleError = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  uncaughtErrors.setHandler(handleError);
  global.ErrorUtils.reportFatalError(error);
  expect(handleError).toHaveBeenCalledWith(error, { isFatal: true });
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('a save that never finishes does not keep a crashed app alive', async () => {
  uncaughtErrors.setHandler(() => new Promise(() => {}));
  global.ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(1500);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
