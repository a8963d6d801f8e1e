import { getErrorCode } from '@/lib/api/errors';
import { getMe, submitPurchase } from '@/lib/api/generated';
import type { Entitlement, Plan } from '@/lib/api/generated';
import type { Session } from '@/lib/auth/sessionStore';

import type { Billing, BillingResult, Product } from './billing';
import { getProductId, PLAN_IDS } from './products';
import type { StoreBillingModule, StoreTransaction } from './storeBillingModule';

type Submission =
  | { status: 'accepted'; entitlement: Entitlement }
  | { status: 'ownedByOtherAccount' | 'unverified' };

type BillingAccount = Pick<Session, 'accountId' | 'client'>;

function hasStatus(submissions: Submission[], status: Submission['status']): boolean {
  return submissions.some((submission) => submission.status === status);
}

/** The last accepted submission holds the Entitlement that results from all of them. */
function findProEntitlement(submissions: Submission[]): Entitlement | null {
  const accepted = submissions.filter((submission) => submission.status === 'accepted');
  const entitlement = accepted.at(-1)?.entitlement;
  return entitlement?.isPro ? entitlement : null;
}

export function createStoreBilling(
  storeModule: StoreBillingModule,
  { accountId, client }: BillingAccount,
): Billing {
  async function sendTransaction(
    { store, productId, receipt }: StoreTransaction,
    isRestore: boolean,
  ): Promise<Submission> {
    try {
      const body = { store, productId, receipt, isRestore };
      return { status: 'accepted', entitlement: (await submitPurchase({ client, body })).data };
    } catch (error) {
      const hasOtherOwner = getErrorCode(error) === 'purchase_owned_by_other_account';
      return { status: hasOtherOwner ? 'ownedByOtherAccount' : 'unverified' };
    }
  }

  /** Finishes a transaction only once the server has stored it, for this account or another. */
  async function submitTransactions(
    transactions: StoreTransaction[],
    isRestore = false,
  ): Promise<Submission[]> {
    const submissions: Submission[] = [];
    for (const transaction of transactions) {
      const submission = await sendTransaction(transaction, isRestore);
      submissions.push(submission);
      if (submission.status !== 'unverified') {
        // After a failure the transaction is replayed, and a repeated submission is harmless.
        await storeModule.finishTransaction(transaction.id).catch(() => undefined);
      }
    }
    return submissions;
  }

  async function getProducts(): Promise<Product[]> {
    const storeProducts = await storeModule.getProducts(PLAN_IDS.map(getProductId));
    const products = PLAN_IDS.flatMap((planId) =>
      storeProducts
        .filter(({ id }) => id === getProductId(planId))
        .map(({ price, displayPrice }) => ({ planId, price, displayPrice })),
    );
    if (products.length === 0) {
      throw new Error('The store returned none of the product IDs.');
    }
    return products;
  }

  async function purchase(planId: Plan): Promise<BillingResult> {
    const result = await storeModule.purchase(getProductId(planId), accountId).catch(() => null);
    if (!result) {
      return { status: 'failed' };
    }
    const submissions = await submitTransactions(result.transactions);
    const entitlement = findProEntitlement(submissions);
    if (entitlement) {
      return { status: 'unlocked', entitlement };
    }
    if (result.status !== 'completed') {
      return { status: result.status };
    }
    if (hasStatus(submissions, 'ownedByOtherAccount')) {
      return { status: 'ownedByOtherAccount' };
    }
    // StoreKit may answer with an old unfinished transaction, which is accepted but has expired.
    return { status: hasStatus(submissions, 'unverified') ? 'unverified' : 'failed' };
  }

  async function restore(): Promise<BillingResult> {
    const result = await storeModule.restore().catch(() => null);
    if (!result) {
      return { status: 'restoreFailed' };
    }
    if (result.status === 'cancelled') {
      return { status: 'restoreCancelled' };
    }
    const submissions = await submitTransactions(result.transactions, true);
    const entitlement = findProEntitlement(submissions);
    if (entitlement) {
      return { status: 'unlocked', entitlement };
    }
    if (hasStatus(submissions, 'unverified')) {
      return { status: 'restoreFailed' };
    }
    return { status: result.status === 'pending' ? 'pending' : 'nothingToRestore' };
  }

  async function getEntitlement(): Promise<Entitlement> {
    return (await getMe({ client })).data.entitlement;
  }

  async function replayTransactions(): Promise<boolean> {
    const transactions = await storeModule.getUnfinishedTransactions();
    return hasStatus(await submitTransactions(transactions), 'accepted');
  }

  function watchTransactions(onAccepted: () => void): () => void {
    const subscription = storeModule.addListener('onTransaction', async (transaction) => {
      if (hasStatus(await submitTransactions([transaction]), 'accepted')) {
        onAccepted();
      }
    });
    return () => subscription.remove();
  }

  return { getProducts, purchase, restore, getEntitlement, replayTransactions, watchTransactions };
}
