import { randomUUID } from 'expo-crypto';

import type { Session } from '@/lib/auth/sessionStore';
import type { Billing } from '@/lib/billing/billing';
import { getProductId } from '@/lib/billing/products';
import { createStoreBilling } from '@/lib/billing/storeBilling';
import type {
  StoreBillingModule,
  StoreResult,
  StoreTransaction,
} from '@/lib/billing/storeBillingModule';

import { readRecords, updateRecords } from './billing/fakeStoreRecords';
import { askForOutcome } from './billing/FakeStoreSheet';

const EXPIRY_DELAY_MS = 15_000;
const APPROVAL_DELAY_MS = 5000;

const PRODUCTS = [
  { id: getProductId('monthly'), price: 4.99, displayPrice: '$4.99' },
  { id: getProductId('annual'), price: 29.99, displayPrice: '$29.99' },
  { id: getProductId('lifetime'), price: 79.99, displayPrice: '$79.99' },
];

const listeners = new Set<(transaction: StoreTransaction) => void>();

/** The dev server's FakePurchaseVerifier reads the receipt. */
async function sellProduct(
  productId: string,
  accountId: string,
  expiresAt?: Date,
): Promise<StoreTransaction> {
  const id = randomUUID();
  const receipt = JSON.stringify({ transactionId: id, accountId, expiresAt });
  const transaction: StoreTransaction = { id, store: 'app_store', productId, receipt };
  await updateRecords(({ owned, unfinished }) => ({
    owned: [...owned, transaction],
    unfinished: [...unfinished, transaction],
  }));
  return transaction;
}

async function approvePurchase(productId: string, accountId: string): Promise<void> {
  const transaction = await sellProduct(productId, accountId);
  listeners.forEach((listener) => listener(transaction));
}

async function purchase(productId: string, accountId: string): Promise<StoreResult> {
  switch (await askForOutcome(productId)) {
    case 'succeed':
      return { status: 'completed', transactions: [await sellProduct(productId, accountId)] };
    case 'expire': {
      const expiresAt = new Date(Date.now() + EXPIRY_DELAY_MS);
      const transaction = await sellProduct(productId, accountId, expiresAt);
      return { status: 'completed', transactions: [transaction] };
    }
    case 'approveLater':
      setTimeout(() => approvePurchase(productId, accountId), APPROVAL_DELAY_MS);
      return { status: 'pending', transactions: [] };
    case 'stayPending':
      return { status: 'pending', transactions: [] };
    case 'cancel':
      return { status: 'cancelled', transactions: [] };
    case 'fail':
      throw new Error('The fake store declined the payment.');
    case 'becomeUnavailable':
      await updateRecords(() => ({ failsNextPriceRequest: true }));
      throw new Error('The fake store is unavailable.');
  }
}

const fakeStoreModule: StoreBillingModule = {
  async getProducts() {
    if ((await readRecords()).failsNextPriceRequest) {
      await updateRecords(() => ({ failsNextPriceRequest: false }));
      throw new Error('The fake store is unavailable.');
    }
    return PRODUCTS;
  },
  purchase,
  restore: async () => ({ status: 'completed', transactions: (await readRecords()).owned }),
  getUnfinishedTransactions: async () => (await readRecords()).unfinished,
  finishTransaction: (transactionId) =>
    updateRecords(({ unfinished }) => ({
      unfinished: unfinished.filter(({ id }) => id !== transactionId),
    })),
  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** The production `Billing` over a fake store, so only the native module is replaced. */
export function createFakeBilling(session: Session): Billing {
  return createStoreBilling(fakeStoreModule, session);
}
