import { removeDuplicates, splitIntoChunks } from '../../../common/arrays';
import { UserFacingError } from '../../../common/errors';
import { MAX_HILLS_PER_REQUEST, needsRefresh } from './forecast';

const BASE_TIMEOUT_MS = 25_000;
// Each hill adds 8 kB to the reply, which a weak signal must have time to carry.
const TIMEOUT_MS_PER_HILL = 500;
const PROBLEM_MESSAGES = {
  busy: 'The weather service is busy.',
  timeout: 'The weather service took too long to answer.',
  unavailable: 'The weather service is not answering.',
};

/** Fills `cache` from the getForecasts function. */
export function createForecastClient({ cloud, cache, getNow = Date.now }) {
  const requestsByHillId = new Map();

  function isNewerThanCached({ hillId, fetchedAt }) {
    const cached = cache.getLoaded().get(hillId);
    return !cached || fetchedAt > cached.fetchedAt || cached.fetchedAt > getNow();
  }

  async function fetchForecasts(hillIds) {
    if (!cloud) {
      throw new UserFacingError('This version of Fellmark has no forecasts.');
    }
    const timeoutMs = BASE_TIMEOUT_MS + hillIds.length * TIMEOUT_MS_PER_HILL;
    const reply = await cloud.call('getForecasts', { hillIds }, { timeoutMs });
    // Moving fetchedAt onto the phone's clock keeps ages right when that clock is wrong.
    const clockOffsetMs = getNow() - reply.serverTime;
    await cache.store(
      reply.forecasts
        .map((forecast) => ({ ...forecast, fetchedAt: forecast.fetchedAt + clockOffsetMs }))
        .filter(isNewerThanCached),
    );
    if (reply.problem) {
      throw new UserFacingError(PROBLEM_MESSAGES[reply.problem], { code: reply.problem });
    }
  }

  function startRequest(hillIds) {
    const request = fetchForecasts(hillIds).finally(() =>
      hillIds.forEach((hillId) => requestsByHillId.delete(hillId)),
    );
    hillIds.forEach((hillId) => requestsByHillId.set(hillId, request));
  }

  return {
    /** Loads cached forecasts, then fetches those that are due. A rejection leaves them loaded. */
    async refresh(hillIds) {
      const cached = await cache.load(hillIds);
      const dueIds = removeDuplicates(hillIds).filter((id) =>
        needsRefresh(cached.get(id), getNow()),
      );
      const unrequestedIds = dueIds.filter((hillId) => !requestsByHillId.has(hillId));
      splitIntoChunks(unrequestedIds, MAX_HILLS_PER_REQUEST).forEach(startRequest);
      await Promise.all(dueIds.map((hillId) => requestsByHillId.get(hillId)));
    },
  };
}
