import isEqual from 'fast-deep-equal';
import { createOperationCaller } from '../../../account/services/accountApi';
import { CancelledError } from '../../../common/async';
import { UserFacingError } from '../../../common/errors';
import { activityLinkCache, LINK_CACHE_ID } from './collections';

/** The phone's side of functions/activityLink. */
export function createLinkClient({ drivers, database, session, sync }) {
  const callOperation = createOperationCaller(drivers, 'activityLink');

  async function connect() {
    const { consent } = drivers;
    const { url } = await callOperation('startLink', { returnUrl: consent.getReturnUrl() });
    const { state, ticket, error } = await consent.authorize({ url });
    if (error === 'access_denied') {
      throw new CancelledError();
    }
    if (error) {
      throw new UserFacingError('Strava could not connect just now. Please try again.');
    }
    await callOperation('finishLink', { state, ticket });
  }

  function cacheLink(uid, link) {
    return database.transact((transaction) => {
      const cached = transaction.get(activityLinkCache, LINK_CACHE_ID);
      if (session.getUser()?.uid === uid && !isEqual(cached?.link, link)) {
        transaction.put(activityLinkCache, { id: LINK_CACHE_ID, link });
      }
    });
  }

  // The server reads the walker's log and preferences, so it needs this phone's changes first.
  async function callAfterSync(operation, input) {
    await sync.syncNow();
    await callOperation(operation, input);
  }

  return {
    connect,
    getAvailability: () => callOperation('getAvailability'),
    disconnect: () => callAfterSync('disconnect'),
    scanHistory: () => callAfterSync('startScan', { isCatchUp: false }),
    catchUp: () => callAfterSync('startScan', { isCatchUp: true }),
    stopScan: () => callOperation('stopScan'),
    updateDescription: (activityId) => callAfterSync('updateDescription', { activityId }),
    /** Keeps `activityLinkCache` current. Returns a function that stops listening. */
    watchLink: (uid, onError) =>
      drivers.cloud.watchDocument(
        `activityLinks/${uid}`,
        (link) => cacheLink(uid, link).catch(onError),
        onError,
      ),
  };
}
