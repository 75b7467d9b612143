export function createEmitter() {
  const listeners = new Set();
  return {
    /** @returns {() => void} a function that removes the listener */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
