import type { Firestore } from 'firebase-admin/firestore';

import { addDocumentMetadata } from '../document-metadata';
import { getAppAccountTokenRef } from './app-account-token';
import { type Purchase, purchaseSchema, queryPurchases } from './purchase';

/** Keeps only the refunded periods, so that a receipt signed before a refund stays void. */
function anonymizePurchase({ periodsByTransactionId }: Purchase): Purchase {
    const refundedPeriods = Object.entries(periodsByTransactionId).filter(
        ([, { revokedAt }]) => revokedAt !== null,
    );
    return { userId: null, periodsByTransactionId: Object.fromEntries(refundedPeriods) };
}

/**
 * Unlinks the purchases of a deleted account, which another account can then restore. The token is
 * deleted in the same transaction, because it would link them again.
 */
export function releasePurchases(firestore: Firestore, userId: string): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const { docs } = await transaction.get(queryPurchases(firestore, userId));
        for (const snapshot of docs) {
            const purchase = anonymizePurchase(purchaseSchema.parse(snapshot.data()));
            transaction.set(snapshot.ref, addDocumentMetadata(purchase));
        }
        transaction.delete(getAppAccountTokenRef(firestore, userId));
    });
}
