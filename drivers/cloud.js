import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { CloudError } from '../common/cloudError';
import { REGION } from '../common/cloudRegion';
import { toCloudError } from './firebase/errors';
import { buildQuery, decodeDocument, decodeDocuments, encodeValue } from './firebase/values';

const DEFAULT_TIMEOUT_MS = 45_000;

function commitWrites(store, writes) {
  const batch = lite.writeBatch(store);
  for (const { path, data, merge = false } of writes) {
    if (data) {
      batch.set(lite.doc(store, path), encodeValue(lite, data), { merge });
    } else {
      batch.delete(lite.doc(store, path));
    }
  }
  return batch.commit();
}

// With no connection the SDK reports its empty cache as a snapshot, which must not pass as data.
function watchServer(target, onSnapshot, onError) {
  return realtime.onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) {
        onSnapshot(snapshot);
      }
    },
    (error) => onError?.(toCloudError(error)),
  );
}

/**
 * Firestore and the callable functions, in plain values: bytes are Uint8Array and times are Date.
 * Every request rejects with a CloudError. Reads and writes use Firestore Lite, in which each is one
 * HTTP request; the full SDK, which would hold an offline write in memory, serves only listeners.
 * @param {object} options
 * @param {import('firebase/app').FirebaseApp} options.app
 * @param {object} options.network the network driver
 * @param {string} [options.functionsUrl]
 */
export default function createCloudDriver({
  app,
  network,
  functionsUrl = `https://${REGION}-${app.options.projectId}.cloudfunctions.net`,
}) {
  const getLiteStore = () => lite.getFirestore(app);
  const getRealtimeStore = () => realtime.getFirestore(app);
  const getFunctionUrl = (name) => `${functionsUrl}/${name}`;

  async function runRequest({ timeoutMs = DEFAULT_TIMEOUT_MS } = {}, sendRequest) {
    if (!network.isOnline()) {
      throw new CloudError('offline');
    }
    let timer;
    const timeout = new Promise((resolve, reject) => {
      timer = setTimeout(
        () => reject(new CloudError('offline', { code: 'deadline-exceeded' })),
        timeoutMs,
      );
    });
    try {
      return await Promise.race([sendRequest(timeoutMs), timeout]);
    } catch (error) {
      throw toCloudError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    SERVER_TIME: lite.serverTimestamp(),
    getFunctionUrl,

    getDocument: (path, options) =>
      runRequest(options, async () =>
        decodeDocument(lite, await lite.getDoc(lite.doc(getLiteStore(), path))),
      ),

    /** `query` is `{ path, where, orderBy, startAfter, limit }`. Resolves to `[{ id, data }]`. */
    queryDocuments: (query, options) =>
      runRequest(options, async () =>
        decodeDocuments(lite, await lite.getDocs(buildQuery(lite, getLiteStore(), query))),
      ),

    countDocuments: (query, options) =>
      runRequest(options, async () => {
        const snapshot = await lite.getCount(buildQuery(lite, getLiteStore(), query));
        return snapshot.data().count;
      }),

    /** Applies `[{ path, data, merge }]` atomically. Null `data` deletes the document. */
    commit: (writes, options) => runRequest(options, () => commitWrites(getLiteStore(), writes)),

    call: (name, data, options) =>
      runRequest(options, async (timeout) => {
        const callFunction = httpsCallableFromURL(getFunctions(app), getFunctionUrl(name), {
          timeout,
        });
        return (await callFunction(data)).data;
      }),

    watchDocument: (path, onData, onError) =>
      watchServer(
        realtime.doc(getRealtimeStore(), path),
        (snapshot) => onData(decodeDocument(realtime, snapshot)),
        onError,
      ),

    watchQuery: (query, onDocuments, onError) =>
      watchServer(
        buildQuery(realtime, getRealtimeStore(), query),
        (snapshot) => onDocuments(decodeDocuments(realtime, snapshot)),
        onError,
      ),
  };
}
