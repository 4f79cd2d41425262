import type { StoreTransaction } from '@/services/billing';
import type { Unsubscribe } from '@/services/listeners';

import { verifyTransactionOperation } from './operations/subscription';
import type { SyncContext } from './sync-context';

/** Does nothing if `transaction` is already in the outbox, or if the session has closed. */
export function enqueueTransaction({ outbox }: SyncContext, transaction: StoreTransaction): void {
    if (!outbox.isOpen) return;
    // A refund has the id of its purchase, so ids do not identify a duplicate.
    const isEnqueued = outbox
        .listPayloads(verifyTransactionOperation)
        .some(({ signedTransaction }) => signedTransaction === transaction.signedTransaction);
    if (!isEnqueued) outbox.enqueueEntry(verifyTransactionOperation, transaction);
}

/**
 * Enqueues the store's unfinished transactions and each later one. A failure loses nothing,
 * because the store lists the transaction again in the next session.
 */
export function syncStoreTransactions(context: SyncContext): Unsubscribe {
    const { billing } = context.services;

    function handleTransaction(transaction: StoreTransaction): void {
        try {
            enqueueTransaction(context, transaction);
        } catch (error) {
            console.warn(`enqueueTransaction failed for transaction ${transaction.id}`, error);
        }
    }

    const unwatchTransactions = billing.onEntitlementChange(handleTransaction);
    billing
        .listUnfinishedTransactions()
        .then((transactions) => transactions.forEach(handleTransaction))
        .catch((error: unknown) => console.warn('listUnfinishedTransactions failed', error));

    return unwatchTransactions;
}
