import type { Unsubscribe } from '../listeners';

export interface Offer {
    /** The store's product id. */
    id: string;
    period: 'year' | 'month';
    /** The price of one period, in the currency and format of the user's storefront. */
    displayPrice: string;
}

/** One purchase, renewal or refund. */
export interface StoreTransaction {
    id: string;
    /** The store's signed record, which only the server verifies. */
    signedTransaction: string;
}

/** `pending`: the purchase awaits approval, and `onEntitlementChange` reports it if approved. */
export type PurchaseResult =
    { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' | 'cancelled' };

/** Each asynchronous method rejects if the store fails. */
export interface BillingService {
    /** Longest period first. Empty if this device cannot buy a subscription. */
    getOffers(): Promise<Offer[]>;
    /** The store signs `appAccountToken` into the transaction and its renewals. */
    purchase(offerId: string, appAccountToken: string): Promise<PurchaseResult>;
    /** The store account's active subscriptions. It can show the store's sign-in prompt. */
    restore(): Promise<StoreTransaction[]>;
    /** Reports the transactions that occur outside `purchase`. */
    onEntitlementChange(listener: (transaction: StoreTransaction) => void): Unsubscribe;
    /** The store keeps a transaction, also across launches, until `finishTransaction`. */
    listUnfinishedTransactions(): Promise<StoreTransaction[]>;
    /** Idempotent. Call it only after the server has stored the transaction. */
    finishTransaction(transactionId: string): Promise<void>;
}
