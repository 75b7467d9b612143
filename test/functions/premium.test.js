import { getAccountToken } from '../../account/services/accountToken';
import { hasPremium } from '../../account/services/permissions';
import { STORES_PORT } from '../../dev/servers/account/ports';
import {
  createSignedOutCloud,
  createTestUser,
  FUNCTIONS_URL,
  getServerUrl,
} from './support/backend';

const postJson = (url, body) =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

async function callStore(action, body) {
  const response = await postJson(`${getServerUrl(STORES_PORT)}/device/${action}`, body);
  expect(response.status).toBe(200);
  return response.json();
}

const redeemReceipt = ({ cloud }, receipt) =>
  cloud.call('account', { operation: 'redeemReceipt', receipt });
const readEntitlement = ({ cloud, uid }) => cloud.getDocument(`entitlements/${uid}`);
const triggerEvent = ({ uid }, event) => callStore('event', { storeAccountId: uid, event });

async function createBuyer(order) {
  const user = await createTestUser();
  const receipt = await callStore('purchase', {
    storeAccountId: user.uid,
    accountToken: getAccountToken(user.uid),
    ...order,
  });
  return { ...user, receipt };
}

async function createSubscriber(store) {
  const buyer = await createBuyer({ store });
  await redeemReceipt(buyer, buyer.receipt);
  return buyer;
}

describe.each(['apple', 'google'])('%s', (store) => {
  test('a first purchase grants a trial', async () => {
    const subscriber = await createSubscriber(store);
    const { expiresAt } = subscriber.receipt;
    expect(await readEntitlement(subscriber)).toEqual({
      premium: true,
      expiresAt,
      trialEndsAt: expiresAt,
      willRenew: true,
      store,
    });
  });

  test.each([
    ['renew', { trialEndsAt: null, willRenew: true }],
    ['cancel', { willRenew: false }],
    ['failPayment', {}],
  ])(
    'after %s, Premium lasts until the date that the store gives',
    async (event, expectedFields) => {
      const subscriber = await createSubscriber(store);
      const { expiresAt } = await triggerEvent(subscriber, event);
      expect(await readEntitlement(subscriber)).toMatchObject({
        premium: true,
        expiresAt,
        ...expectedFields,
      });
    },
  );

  test.each(['expire', 'refund'])('after %s, Premium ends', async (event) => {
    const subscriber = await createSubscriber(store);
    await triggerEvent(subscriber, event);
    expect(await readEntitlement(subscriber)).toMatchObject({ premium: false });
  });

  test('a receipt that the store does not know is refused', async () => {
    await expect(redeemReceipt(await createTestUser(), { store, purchaseId: '1' })).rejects.toThrow(
      'does not recognise',
    );
  });

  test('a receipt for another product is refused', async () => {
    const buyer = await createBuyer({ store, productId: 'other' });
    await expect(redeemReceipt(buyer, buyer.receipt)).rejects.toThrow('does not recognise');
  });

  test('another account cannot redeem the receipt first', async () => {
    const { receipt } = await createBuyer({ store });
    await expect(redeemReceipt(await createTestUser(), receipt)).rejects.toThrow(
      'another Fellmark account',
    );
  });
});

test('a purchase that names no account stays with the first to redeem it', async () => {
  const buyer = await createBuyer({ store: 'google', accountToken: undefined });
  await redeemReceipt(buyer, buyer.receipt);
  await expect(redeemReceipt(await createTestUser(), buyer.receipt)).rejects.toThrow(
    'another Fellmark account',
  );
});

test('a refunded receipt does not restore Premium', async () => {
  const subscriber = await createSubscriber('apple');
  await triggerEvent(subscriber, 'refund');
  expect(hasPremium(await redeemReceipt(subscriber, subscriber.receipt))).toBe(false);
});

test('a subscription can be restored to a new account once its own is deleted', async () => {
  const subscriber = await createSubscriber('apple');
  await subscriber.cloud.call('deleteAccount');
  expect(hasPremium(await redeemReceipt(await createTestUser(), subscriber.receipt))).toBe(true);
});

test('a Google Play purchase is acknowledged', async () => {
  const { uid } = await createSubscriber('google');
  expect(await callStore('subscription', { storeAccountId: uid })).toMatchObject({
    isAcknowledged: true,
  });
});

test('a signed-out caller cannot redeem a receipt', async () => {
  const redemption = redeemReceipt(
    { cloud: createSignedOutCloud() },
    { store: 'apple', purchaseId: '1' },
  );
  await expect(redemption).rejects.toThrow('Sign in');
});

test.each(['app-store', 'play-store'])(
  'a malformed %s notification is a bad request',
  async (name) => {
    expect((await postJson(`${FUNCTIONS_URL}/accountCallback/${name}`, {})).status).toBe(400);
  },
);
