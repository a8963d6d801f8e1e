import type { StoreBillingModule, StoreTransaction } from '@/lib/billing/storeBillingModule';

export function buildTransaction(overrides: Partial<StoreTransaction> = {}): StoreTransaction {
  return {
    id: 'transaction-1',
    store: 'app_store',
    productId: 'app.morrow.pro.annual',
    receipt: 'signed-transaction',
    ...overrides,
  };
}

/** A store that sells the three plans, completes each purchase and owns nothing. */
export function createFakeStoreModule() {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  const storeModule: StoreBillingModule = {
    getProducts: jest.fn(async () => [
      { id: 'app.morrow.pro.lifetime', price: 79.99, displayPrice: '79,99 €' },
      { id: 'app.morrow.pro.monthly', price: 4.99, displayPrice: '4,99 €' },
      { id: 'app.morrow.pro.annual', price: 29.99, displayPrice: '29,99 €' },
    ]),
    purchase: jest.fn(async (productId) => ({
      status: 'completed',
      transactions: [buildTransaction({ productId })],
    })),
    restore: jest.fn(async () => ({ status: 'completed', transactions: [] })),
    getUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => undefined),
    addListener: (_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return {
    ...jest.mocked(storeModule),
    emitTransaction: async (transaction: StoreTransaction) => {
      await Promise.all([...listeners].map((listener) => listener(transaction)));
    },
  };
}
