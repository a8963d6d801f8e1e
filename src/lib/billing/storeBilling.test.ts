import { createApiClient } from '@/lib/api/client';
import { buildProUser, buildUser } from '@/testing/factories';
import { buildTransaction, createFakeStoreModule } from '@/testing/fakeStoreModule';
import { mockApi } from '@/testing/mockApi';

import { createStoreBilling } from './storeBilling';

const PRO_ENTITLEMENT = buildProUser().entitlement;
const FREE_ENTITLEMENT = buildUser().entitlement;

function createBilling() {
  const store = createFakeStoreModule();
  const account = { accountId: 'account-1', client: createApiClient('') };
  return { store, billing: createStoreBilling(store, account) };
}

function getSubmittedBodies() {
  return mockApi.history.post.map((request) => JSON.parse(request.data));
}

describe('getProducts', () => {
  test('omits a plan that the store does not sell', async () => {
    const { store, billing } = createBilling();
    store.getProducts.mockResolvedValue([
      { id: 'app.morrow.pro.monthly', price: 700, displayPrice: '¥700' },
    ]);

    expect(await billing.getProducts()).toEqual([
      { planId: 'monthly', price: 700, displayPrice: '¥700' },
    ]);
  });

  test('rejects if the store sells no plan', async () => {
    const { store, billing } = createBilling();
    store.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('none of the product IDs');
  });
});

describe('purchase', () => {
  test('names the account as the buyer', async () => {
    const { store, billing } = createBilling();

    await billing.purchase('monthly');

    expect(store.purchase).toHaveBeenCalledWith('app.morrow.pro.monthly', 'account-1');
  });

  test('returns the entitlement that the server granted', async () => {
    mockApi.onPost('/purchases').reply(200, PRO_ENTITLEMENT);

    const result = await createBilling().billing.purchase('annual');

    expect(result).toEqual({ status: 'unlocked', entitlement: PRO_ENTITLEMENT });
  });

  test('finishes the transaction after the server answers, not before', async () => {
    const { store, billing } = createBilling();
    let finishedCountDuringRequest;
    mockApi.onPost('/purchases').reply(() => {
      finishedCountDuringRequest = store.finishTransaction.mock.calls.length;
      return [200, PRO_ENTITLEMENT];
    });

    await billing.purchase('annual');

    expect(finishedCountDuringRequest).toBe(0);
    expect(store.finishTransaction).toHaveBeenCalledWith('transaction-1');
  });

  test.each([401, 422, 429, 503])(
    'leaves the transaction unfinished after a %i',
    async (status) => {
      const { store, billing } = createBilling();
      mockApi.onPost('/purchases').reply(status);

      expect(await billing.purchase('annual')).toEqual({ status: 'unverified' });
      expect(store.finishTransaction).not.toHaveBeenCalled();
    },
  );

  test('leaves the transaction unfinished without a connection', async () => {
    const { store, billing } = createBilling();
    mockApi.onPost('/purchases').networkError();

    await billing.purchase('annual');

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test('finishes a transaction that the server stored for another account', async () => {
    const { store, billing } = createBilling();
    mockApi.onPost('/purchases').reply(409, { code: 'purchase_owned_by_other_account' });

    expect(await billing.purchase('annual')).toEqual({ status: 'ownedByOtherAccount' });
    expect(store.finishTransaction).toHaveBeenCalled();
  });

  test('unlocks even if the store fails to finish the transaction', async () => {
    const { store, billing } = createBilling();
    store.finishTransaction.mockRejectedValue(new Error('StoreKit failed'));
    mockApi.onPost('/purchases').reply(200, PRO_ENTITLEMENT);

    expect((await billing.purchase('annual')).status).toBe('unlocked');
  });

  test('does not unlock if the server grants nothing', async () => {
    mockApi.onPost('/purchases').reply(200, FREE_ENTITLEMENT);

    expect(await createBilling().billing.purchase('annual')).toEqual({ status: 'failed' });
  });

  test('submits a pending Google purchase, so that the server tracks it', async () => {
    const { store, billing } = createBilling();
    const transactions = [buildTransaction({ store: 'play_store' })];
    store.purchase.mockResolvedValue({ status: 'pending', transactions });
    mockApi.onPost('/purchases').reply(200, FREE_ENTITLEMENT);

    expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
    expect(getSubmittedBodies()).toMatchObject([{ store: 'play_store', isRestore: false }]);
  });
});

describe('restore', () => {
  test('submits every owned transaction as a restore', async () => {
    const { store, billing } = createBilling();
    const transactions = [buildTransaction({ receipt: 'a' }), buildTransaction({ receipt: 'b' })];
    store.restore.mockResolvedValue({ status: 'completed', transactions });
    mockApi.onPost('/purchases').reply(200, PRO_ENTITLEMENT);

    await billing.restore();

    expect(getSubmittedBodies()).toMatchObject([
      { receipt: 'a', isRestore: true },
      { receipt: 'b', isRestore: true },
    ]);
  });

  test('finds nothing in an expired purchase', async () => {
    const { store, billing } = createBilling();
    store.restore.mockResolvedValue({ status: 'completed', transactions: [buildTransaction()] });
    mockApi.onPost('/purchases').reply(200, FREE_ENTITLEMENT);

    expect(await billing.restore()).toEqual({ status: 'nothingToRestore' });
  });

  test('reports an unreachable server as a failure, not as nothing to restore', async () => {
    const { store, billing } = createBilling();
    store.restore.mockResolvedValue({ status: 'completed', transactions: [buildTransaction()] });
    mockApi.onPost('/purchases').networkError();

    expect(await billing.restore()).toEqual({ status: 'restoreFailed' });
  });

  test('reports a dismissed password prompt', async () => {
    const { store, billing } = createBilling();
    store.restore.mockResolvedValue({ status: 'cancelled', transactions: [] });

    expect(await billing.restore()).toEqual({ status: 'restoreCancelled' });
  });
});

describe('replayTransactions', () => {
  test('continues after a rejected transaction', async () => {
    const { store, billing } = createBilling();
    store.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction({ id: 'rejected' }),
      buildTransaction({ id: 'accepted' }),
    ]);
    mockApi.onPost('/purchases').replyOnce(422).onPost('/purchases').reply(200, PRO_ENTITLEMENT);

    await billing.replayTransactions();

    expect(store.finishTransaction.mock.calls).toEqual([['accepted']]);
  });

  test('never moves a purchase from another account', async () => {
    const { store, billing } = createBilling();
    store.getUnfinishedTransactions.mockResolvedValue([buildTransaction()]);

    await billing.replayTransactions();

    expect(getSubmittedBodies()).toMatchObject([{ isRestore: false }]);
  });
});
