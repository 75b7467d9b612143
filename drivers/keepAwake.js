import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

export default {
  /** Keeps the screen on until the returned function is called. Locks are independent. */
  acquireLock() {
    lockCount += 1;
    const tag = `fellmark-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
    };
  },
};
