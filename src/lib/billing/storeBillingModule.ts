import type { Store } from '@/lib/api/generated';

export interface StoreProduct {
  id: string;
  price: number;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  id: string;
  store: Store;
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
}

export interface StoreResult {
  status: 'completed' | 'pending' | 'cancelled';
  /** Google has a transaction for a pending purchase; Apple does not. */
  transactions: StoreTransaction[];
}

/** The native module in modules/store-billing. A function rejects if the store fails. */
export interface StoreBillingModule {
  /** Omits the IDs that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** The store records `accountId`, a UUID, as the buyer. */
  purchase(productId: string, accountId: string): Promise<StoreResult>;
  /** Lists what the store account owns. It may ask for a password, so call it only on a tap. */
  restore(): Promise<StoreResult>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports a transaction that no `purchase` call returns, such as an approval or a renewal. */
  addListener(
    event: 'onTransaction',
    listener: (transaction: StoreTransaction) => void,
  ): { remove(): void };
}
