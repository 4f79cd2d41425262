import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { StoreTransaction } from './store-transaction';

/** The state of one store transaction. Times are epoch milliseconds. */
const billingPeriodSchema = z.object({
    startedAt: z.number(),
    expiresAt: z.number(),
    graceExpiresAt: z.number().nullable(),
    revokedAt: z.number().nullable(),
    signedAt: z.number(),
});

export const purchaseSchema = z.object({
    /** The owner. `null` until a token or a caller names one, and after the owner's deletion. */
    userId: z.string().nullable(),
    periodsByTransactionId: z.record(z.string(), billingPeriodSchema),
});

type BillingPeriod = z.infer<typeof billingPeriodSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;

export const EMPTY_PURCHASE: Purchase = { userId: null, periodsByTransactionId: {} };

export function queryPurchases(firestore: Firestore, userId: string): Query {
    return firestore.collection('purchases').where('userId', '==', userId);
}

function createPeriod(transaction: StoreTransaction): BillingPeriod {
    return {
        startedAt: transaction.purchaseDate,
        expiresAt: transaction.expiresDate,
        graceExpiresAt: transaction.gracePeriodExpiresDate ?? null,
        revokedAt: transaction.revocationDate ?? null,
        signedAt: transaction.signedDate,
    };
}

/** The version signed last applies, whatever the order of arrival. A revocation wins a tie. */
function mergePeriod(
    stored: BillingPeriod | undefined,
    transaction: StoreTransaction,
): BillingPeriod {
    const received = createPeriod(transaction);
    if (!stored) return received;

    const isStale =
        received.signedAt < stored.signedAt ||
        (received.signedAt === stored.signedAt && stored.revokedAt !== null);
    const [older, newer] = isStale ? [received, stored] : [stored, received];
    const isRefundReversed = older.revokedAt !== null && newer.revokedAt === null;
    return {
        ...newer,
        startedAt: isRefundReversed ? newer.signedAt : newer.startedAt,
        // A transaction from a device has no renewal info, so it cannot end a grace period.
        graceExpiresAt: newer.graceExpiresAt ?? older.graceExpiresAt,
    };
}

export function addPeriod(purchase: Purchase, transaction: StoreTransaction): Purchase {
    const periods = purchase.periodsByTransactionId;
    const period = mergePeriod(periods[transaction.transactionId], transaction);
    return {
        ...purchase,
        periodsByTransactionId: { ...periods, [transaction.transactionId]: period },
    };
}

/** True unless another period of `purchase` starts after that of `transaction`. */
export function isLatestPeriod(purchase: Purchase, transaction: StoreTransaction): boolean {
    return Object.entries(purchase.periodsByTransactionId).every(
        ([transactionId, { startedAt }]) =>
            transactionId === transaction.transactionId || startedAt <= transaction.purchaseDate,
    );
}

function getAccessEndMs({ expiresAt, graceExpiresAt, revokedAt }: BillingPeriod): number {
    return Math.min(Math.max(expiresAt, graceExpiresAt ?? expiresAt), revokedAt ?? Infinity);
}

/** The latest end of access among the periods of `purchases`. `-Infinity` if there is none. */
export function computeExpiryMs(purchases: Purchase[]): number {
    const periods = purchases.flatMap((purchase) => Object.values(purchase.periodsByTransactionId));
    return Math.max(...periods.map(getAccessEndMs));
}
