import { callTestApi, expect } from './fixtures';

/** Resolves to `{ uid, email, password }`. */
export const signInFreshAccount = (page, options = {}) => callTestApi(page, 'signInFresh', options);

export const signInAccount = (page, { email, password }) =>
  callTestApi(page, 'signInWithPassword', { email, password });

/** Buys from the stand-in store, and has the server check the receipt. */
export async function makePremium(page) {
  expect(await callTestApi(page, 'buyPremium')).toBe(true);
}

/** Has the stand-in store refund the purchase, and waits until the phone's entitlement updates. */
export async function endPremium(page) {
  await callTestApi(page, 'endPremium');
  await expect
    .poll(() => callTestApi(page, 'listRecords', 'entitlementCache'))
    .toMatchObject([{ premium: false }]);
}
