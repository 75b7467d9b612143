import { configureStore } from '@reduxjs/toolkit';
import { groupBy } from '../common/arrays';
import { createEmitter } from '../common/emitter';
import { UserFacingError } from '../common/errors';
import { createDatabase } from '../common/storage/database';
import { accountPreferences, devicePreferences } from '../common/storage/preferences';
import features from './features';
import startupSlice, { startApp } from './startupSlice';

/**
 * What a file in shell/features registers. Every key is optional.
 * @typedef {object} Feature
 * @property {object[]} collections
 * @property {object[]} slices Redux Toolkit slices
 * @property {(runtime: object) => object} createServices runs before the database opens
 * @property {(runtime: object) => ?Promise} start runs after it opens; the first screen waits for it
 * @property {{ name: string, component: Function, title: string, path?: string, options?: object }[]} screens
 * @property {{ name: string, order: number, component: Function }[]} slots
 */

const collectFromFeatures = (key) => features.flatMap((feature) => feature[key] ?? []);

/** Builds everything that lives outside React. Entry points call this at module level. */
export default function createRuntime({ drivers, config }) {
  const errors = createEmitter();
  const slices = [startupSlice, ...collectFromFeatures('slices')];
  const slotEntries = collectFromFeatures('slots').sort((a, b) => a.order - b.order);

  const runtime = {
    drivers,
    config,
    database: createDatabase({ files: drivers.files }),
    collections: [accountPreferences, devicePreferences, ...collectFromFeatures('collections')],
    screens: collectFromFeatures('screens'),
    slots: groupBy(slotEntries, (entry) => entry.name),
    services: {},
    subscribeToErrors: errors.subscribe,
    /** Reports an unexpected error. A UserFacingError is expected, so it is left out. */
    reportError(error) {
      if (!(error instanceof UserFacingError)) {
        console.error(error);
        errors.emit(error);
      }
    },
  };

  runtime.store = configureStore({
    reducer: Object.fromEntries(slices.map((slice) => [slice.reducerPath, slice.reducer])),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: runtime } }),
  });

  /** Resolves once the database is open and every feature has started. */
  runtime.ready = new Promise((resolve) => {
    const unsubscribe = runtime.store.subscribe(() => {
      if (runtime.store.getState().startup.isReady) {
        unsubscribe();
        resolve();
      }
    });
  });

  features.forEach((feature) => Object.assign(runtime.services, feature.createServices?.(runtime)));
  runtime.store.dispatch(startApp());
  return runtime;
}
