import type { Purchase } from './purchase';
import type { StoreTransaction } from './store-transaction';

type Ownership = Pick<Purchase, 'userId' | 'isReserved' | 'isPayerDeleted'>;

interface Claimants {
    /** The account of the transaction's `appAccountToken`. `null` if it is absent or unknown. */
    payerId: string | null;
    /** `null` for a notification. */
    callerId: string | null;
}

function isLatestPeriod(purchase: Purchase, storeTransaction: StoreTransaction): boolean {
    return Object.entries(purchase.periodsByTransactionId).every(
        ([transactionId, { startedAt }]) =>
            transactionId === storeTransaction.transactionId ||
            startedAt <= storeTransaction.purchaseDate,
    );
}

/**
 * A purchase belongs to the account that paid for its latest period. Without a usable token it
 * keeps its owner, or goes to the first caller.
 */
export function resolveOwnership(
    purchase: Purchase,
    storeTransaction: StoreTransaction,
    { payerId, callerId }: Claimants,
): Ownership {
    const { userId, isReserved, isPayerDeleted } = purchase;
    if (!isLatestPeriod(purchase, storeTransaction)) {
        return { userId: isReserved ? null : (userId ?? callerId), isReserved, isPayerDeleted };
    }
    if (payerId) return { userId: payerId, isReserved: false, isPayerDeleted: false };
    if (storeTransaction.appAccountToken && !isPayerDeleted) {
        return { userId: null, isReserved: true, isPayerDeleted };
    }
    return { userId: userId ?? callerId, isReserved: false, isPayerDeleted };
}
