import type { Entitlement, Plan } from '@/lib/api/generated';

export interface Product {
  planId: Plan;
  price: number;
  displayPrice: string;
}

export type BillingProblem =
  | 'cancelled'
  | 'failed'
  | 'pending'
  // The store has the payment and the server has not confirmed it; the app submits it again.
  | 'unverified'
  | 'ownedByOtherAccount'
  | 'nothingToRestore'
  | 'restoreCancelled'
  | 'restoreFailed';

export type BillingResult =
  { status: 'unlocked'; entitlement: Entitlement } | { status: BillingProblem };

/** Purchases of one signed-in account. Only the server grants Pro. */
export interface Billing {
  /** Rejects if the store is unavailable or sells none of the plans. */
  getProducts(): Promise<Product[]>;
  purchase(planId: Plan): Promise<BillingResult>;
  /** Moves what the store account owns to this account. */
  restore(): Promise<BillingResult>;
  getEntitlement(): Promise<Entitlement>;
  /** Submits the store's unfinished transactions; returns true if the server accepted any. */
  replayTransactions(): Promise<boolean>;
  /** Submits transactions as the store reports them, until the returned function is called. */
  watchTransactions(onAccepted: () => void): () => void;
}
