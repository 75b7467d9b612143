import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { sleep } from '../common/async';
import createBackgroundTaskDriver from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const driver = createBackgroundTaskDriver();
const [taskName, runTask] = defineTask.mock.lastCall;

test('the task ends only after its handler has resolved', async () => {
  const onResolved = jest.fn();
  driver.setHandler(() => sleep(0).then(onResolved));
  await runTask();
  expect(onResolved).toHaveBeenCalled();
});

test('setRegistered(true) registers the task with a 15-minute interval', async () => {
  await driver.setRegistered(true);
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('setRegistered(false) unregisters the task', async () => {
  await driver.setRegistered(false);
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
