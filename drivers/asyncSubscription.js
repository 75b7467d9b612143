/**
 * `startSubscription(callback)` resolves to an Expo subscription. Returns a function that
 * unsubscribes `listener` at once, even before that has resolved.
 */
export function subscribeListener(startSubscription, listener) {
  let isSubscribed = true;
  const subscribing = startSubscription((event) => isSubscribed && listener(event)).catch(
    console.warn,
  );
  return () => {
    isSubscribed = false;
    subscribing.then((subscription) => subscription?.remove());
  };
}
