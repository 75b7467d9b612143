import { createSerialQueue, createTimeSlicer } from '../../../common/async';
import { createEmitter } from '../../../common/emitter';
import { createStorageError } from '../../../common/errors';
import { FORECAST_FORMAT_VERSION } from './forecast';

const DIRECTORY = `forecasts/v${FORECAST_FORMAT_VERSION}`;
const FILE_NAME_PATTERN = /^(\d+)\.(\d+)\.json$/;

const getPath = ({ hillId, fetchedAt }) => `${DIRECTORY}/${hillId}.${fetchedAt}.json`;

async function listEntriesNewestFirst(files) {
  return (await files.list(DIRECTORY))
    .map((name) => FILE_NAME_PATTERN.exec(name))
    .filter(Boolean)
    .map(([, hillId, fetchedAt]) => ({ hillId, fetchedAt: Number(fetchedAt) }))
    .sort((a, b) => b.fetchedAt - a.fetchedAt);
}

async function runInTimeSlices(items, handleItem) {
  const timeSlicer = createTimeSlicer();
  for (const item of items) {
    await handleItem(item);
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
}

/**
 * The phone's forecasts, one file for each hill, read on demand. They stay out of the database,
 * whose whole log is read at start-up. A file is removed only after its replacement is written.
 */
export function createForecastCache({ files, onError, maxHillCount = 600 }) {
  const emitter = createEmitter();
  const enqueue = createSerialQueue();
  let forecastsByHillId = new Map();

  function publishForecasts(forecasts) {
    if (forecasts.length > 0) {
      forecastsByHillId = new Map(forecastsByHillId);
      forecasts.forEach((forecast) => forecastsByHillId.set(forecast.hillId, forecast));
      emitter.emit();
    }
  }

  async function readFiles(isRequested) {
    const found = new Map();
    const entries = (await listEntriesNewestFirst(files)).filter(
      ({ hillId }) => isRequested(hillId) && !forecastsByHillId.has(hillId),
    );
    await runInTimeSlices(entries, async (entry) => {
      try {
        if (!found.has(entry.hillId)) {
          found.set(entry.hillId, JSON.parse(await files.readText(getPath(entry))));
        }
      } catch (error) {
        onError(error);
      }
    });
    publishForecasts([...found.values()]);
    return forecastsByHillId;
  }

  async function writeFiles(forecasts) {
    const previousEntries = await listEntriesNewestFirst(files);
    await runInTimeSlices(forecasts, (forecast) =>
      files.write(getPath(forecast), JSON.stringify(forecast)),
    );
    const newPaths = new Map(forecasts.map((forecast) => [forecast.hillId, getPath(forecast)]));
    const otherPaths = previousEntries.filter(({ hillId }) => !newPaths.has(hillId)).map(getPath);
    const retainedPaths = new Set([...newPaths.values(), ...otherPaths].slice(0, maxHillCount));
    const obsoletePaths = previousEntries.map(getPath).filter((path) => !retainedPaths.has(path));
    await runInTimeSlices(obsoletePaths, (path) => files.remove(path));
  }

  return {
    subscribe: emitter.subscribe,
    /** The forecasts read so far, by hill id. The map is replaced on each change. */
    getLoaded: () => forecastsByHillId,
    /** Reads these hills' files if necessary, and resolves to the map of `getLoaded`. */
    async load(hillIds) {
      const missingIds = new Set(hillIds.filter((hillId) => !forecastsByHillId.has(hillId)));
      return missingIds.size === 0
        ? forecastsByHillId
        : enqueue(() => readFiles((hillId) => missingIds.has(hillId)));
    },
    loadAll: () => enqueue(() => readFiles(() => true)),
    /** The forecasts are shown even if they cannot be written. */
    async store(forecasts) {
      publishForecasts(forecasts);
      try {
        await enqueue(() => writeFiles(forecasts));
      } catch (error) {
        throw createStorageError(error);
      }
    },
  };
}
