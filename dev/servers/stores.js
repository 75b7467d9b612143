import { createErrorResponse, serveRoutes } from '../backend/serveRoutes';
import appStoreApi from './account/appStoreApi';
import playApi from './account/playApi';
import { STORES_PORT } from './account/ports';
import {
  APPLICATION_ID,
  applyEvent,
  createSubscription,
  findActiveSubscription,
  findNewestSubscription,
  getOffer,
} from './account/subscriptions';

// The server APIs of the App Store and Google Play. The /device routes stand in for the phone's
// store app, and /device/event for whatever later happens to a subscription.

const STORE_APIS = { apple: appStoreApi, google: playApi };

async function triggerEvent({ storeAccountId, event }, { functionsUrl }) {
  const subscription = findNewestSubscription(storeAccountId);
  if (!subscription) {
    return createErrorResponse(404, { error: 'This store account has no subscription.' });
  }
  applyEvent(subscription, event);
  const { callbackName, createNotification } = STORE_APIS[subscription.store];
  const { status } = await fetch(`${functionsUrl}/accountCallback/${callbackName}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(await createNotification(subscription, event)),
  });
  return status === 200
    ? Response.json(subscription)
    : createErrorResponse(502, { error: `The notification got status=${status}.` });
}

export default {
  port: STORES_PORT,

  getSettings: ({ url }) => ({
    APPLICATION_ID,
    ...appStoreApi.getSettings(url),
    ...playApi.getSettings(url),
  }),

  start(context) {
    const routes = [
      ...appStoreApi.routes,
      ...playApi.routes,
      ['POST', '/device/offer', ({ body }) => Response.json(getOffer(body))],
      [
        'POST',
        '/device/subscription',
        ({ body }) => Response.json(findActiveSubscription(body.storeAccountId)),
      ],
      [
        'POST',
        '/device/purchase',
        ({ body }) =>
          Response.json(findActiveSubscription(body.storeAccountId) ?? createSubscription(body)),
      ],
      ['POST', '/device/event', ({ body }) => triggerEvent(body, context)],
    ];
    return serveRoutes(routes, context);
  },
};
