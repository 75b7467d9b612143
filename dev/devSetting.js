import { useSyncExternalStore } from 'react';
import { createEmitter } from '../common/emitter';

/** An observable control panel value. In a browser it outlasts a reload. */
export function createDevSetting(name, defaultValue) {
  const key = `fellmark.dev.${name}`;
  const emitter = createEmitter();
  let value = JSON.parse(globalThis.localStorage?.getItem(key) ?? 'null') ?? defaultValue;
  return {
    subscribe: emitter.subscribe,
    get: () => value,
    set(newValue) {
      value = newValue;
      globalThis.localStorage?.setItem(key, JSON.stringify(newValue));
      emitter.emit(newValue);
    },
  };
}

export function useDevSetting({ setting }) {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
