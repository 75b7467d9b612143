import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fellmark-sending';
// The shortest interval that expo-background-task supports.
const MIN_INTERVAL_MINUTES = 15;

/**
 * A task that the system repeats while it is registered, with the app in the background and a
 * network available. Create it at module level, because the system may launch the app to run it.
 */
export default function createBackgroundTaskDriver() {
  let handler = null;
  defineTask(TASK_NAME, async () => {
    await handler();
    return BackgroundTaskResult.Success;
  });

  return {
    setHandler(newHandler) {
      handler = newHandler;
    },
    /** Idempotent. The registration persists across restarts. */
    setRegistered: (isRegistered) =>
      isRegistered
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
