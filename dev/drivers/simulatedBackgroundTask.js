/** Stands in for drivers/backgroundTask.js. `runTask` takes the role of the system's scheduler. */
export function createSimulatedBackgroundTask() {
  let handler = null;
  let isRegistered = false;
  return {
    setHandler(newHandler) {
      handler = newHandler;
    },
    async setRegistered(newValue) {
      isRegistered = newValue;
    },
    isRegistered: () => isRegistered,
    async runTask() {
      if (!isRegistered) {
        throw new Error('The background task is not registered, because no ending is unsent.');
      }
      await handler();
    },
  };
}
