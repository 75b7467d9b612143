import { CloudError } from '../../common/cloudError';

export const SERVER_TIME = Symbol('serverTime');

function resolveServerTimes(data, time) {
  const resolve = (value) => (value === SERVER_TIME ? time : value);
  return Object.fromEntries(Object.entries(data).map(([name, value]) => [name, resolve(value)]));
}

const compareCursors = ([firstTime, firstId], [secondTime, secondId]) =>
  firstTime - secondTime || firstId.localeCompare(secondId);
const getCursor = ({ id, data }) => [data.syncedAt, id];

/**
 * The part of Firestore and of the rules that the sync engine relies on, in memory.
 * test/functions/sync.test.js runs the engine against the emulators.
 */
export function createMemoryServer() {
  const documents = new Map();
  let commitCount = 0;

  function isStale({ path, data, merge }) {
    const stored = documents.get(path);
    if (!stored) {
      // The rules refuse part of a manifest.
      return Boolean(merge) && path.includes('/blobs/');
    }
    return Boolean(stored.revision) && data.revision !== stored.revision + 1;
  }

  function applyWrite({ path, data, merge }, time) {
    if (!data) {
      documents.delete(path);
      return;
    }
    const previous = merge ? documents.get(path) : null;
    const stored = { ...previous, ...resolveServerTimes(data, time) };
    if (data.collectionTimes) {
      const times = resolveServerTimes(data.collectionTimes, time);
      stored.collectionTimes = { ...previous?.collectionTimes, ...times };
    }
    documents.set(path, stored);
  }

  function queryDocuments({ path, where = [], startAfter, limit }) {
    return [...documents]
      .filter(([documentPath]) => documentPath.startsWith(`${path}/`))
      .map(([documentPath, data]) => ({ id: documentPath.slice(path.length + 1), data }))
      .filter(({ data }) => where.every(([field, , values]) => values.includes(data[field])))
      .filter((entry) => !startAfter || compareCursors(getCursor(entry), startAfter) > 0)
      .sort((first, second) => compareCursors(getCursor(first), getCursor(second)))
      .slice(0, limit);
  }

  return {
    documents,
    queryDocuments,
    getDocument: (path) => documents.get(path) ?? null,
    countDocuments: (query) => queryDocuments(query).length,
    call: () => null,
    commit(writes) {
      if (writes.some(isStale)) {
        throw new CloudError('refused');
      }
      commitCount += 1;
      writes.forEach((write) => applyWrite(write, new Date(commitCount)));
    },
  };
}

/**
 * A cloud driver over `server`. Replace `intercept(request, respond)` to inject faults; `request`
 * is `{ method, argument }`.
 */
export function createMemoryCloud(server) {
  const cloud = { SERVER_TIME, intercept: (request, respond) => respond(), listeners: [] };
  for (const method of ['getDocument', 'queryDocuments', 'countDocuments', 'commit', 'call']) {
    cloud[method] = async (argument, data) =>
      cloud.intercept({ method, argument, data }, () => server[method](argument, data));
  }
  cloud.watchDocument = (path, onData, onError) => {
    cloud.listeners.push({ onData, onError });
    return () => {};
  };
  return cloud;
}
