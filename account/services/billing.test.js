import { CloudError } from '../../common/cloudError';
import { createEmitter } from '../../common/emitter';
import { createDatabase } from '../../common/storage/database';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { getAccountToken } from './accountToken';
import { createBilling } from './billing';
import { watchEntitlement } from './watchEntitlement';

const ENTITLEMENT = { premium: true, expiresAt: Date.parse('2100-01-01') };

/** A signed-in phone whose store account holds a subscription bought by `buyerUid`. */
async function createPhone({ buyerUid = 'walker-a' } = {}) {
  const receipt = { store: 'apple', purchaseId: '1', accountToken: getAccountToken(buyerUid) };
  const store = { purchase: async () => receipt, getEntitlement: async () => receipt };
  const cloud = { call: jest.fn().mockResolvedValue(ENTITLEMENT), watchDocument: jest.fn() };
  const network = { isOnline: () => true, subscribe: createEmitter().subscribe };
  const session = {
    getUser: jest.fn(() => ({ uid: 'walker-a' })),
    subscribe: createEmitter().subscribe,
  };
  const database = await createDatabase({ files: createMemoryFiles() }).open();
  const billing = createBilling({ drivers: { billing: store, cloud, network }, database, session });
  watchEntitlement({ cloud, network, database, session, billing });
  const [[, receiveEntitlement]] = cloud.watchDocument.mock.calls;
  return { billing, cloud, session, receiveEntitlement };
}

test('a purchase that the server has not confirmed grants nothing', async () => {
  const { billing, cloud } = await createPhone();
  cloud.call.mockRejectedValue(new CloudError('offline'));
  await expect(billing.purchase()).rejects.toThrow('could not confirm it yet');
  expect(billing.getEntitlement()).toBeNull();
});

test('a purchase that the server missed is redeemed at the next connection', async () => {
  const { billing, receiveEntitlement } = await createPhone();
  await receiveEntitlement(null);
  expect(billing.getEntitlement()).toMatchObject(ENTITLEMENT);
});

test('a purchase by another account on this phone is not redeemed', async () => {
  const { cloud, receiveEntitlement } = await createPhone({ buyerUid: 'walker-b' });
  await receiveEntitlement(null);
  expect(cloud.call).not.toHaveBeenCalled();
});

test('an answer that arrives after sign-out is not cached', async () => {
  const { billing, cloud, session } = await createPhone();
  cloud.call.mockImplementation(async () => {
    session.getUser.mockReturnValue(null);
    return ENTITLEMENT;
  });
  await billing.purchase();
  expect(billing.getEntitlement()).toBeNull();
});
