import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Entitlement } from '@/domain/schema';

import { createDocument } from '../create-document';
import type { FunctionDependencies } from '../dependencies';
import { PlanRepository } from '../plans/plan-repository';
import { resumeActivePlan } from '../plans/resume-active-plan';
import { readEntitlement, writeEntitlement } from './entitlement';
import { computeExpiryMs, mergePeriod, type Purchase, purchaseSchema } from './purchase';
import type { StoreTransaction } from './store-transaction';

/** Derives the entitlement from `purchase`, which is not stored yet, and the user's others. */
async function updateEntitlement(
    { firestore, getNowMs }: FunctionDependencies,
    transaction: Transaction,
    { originalTransactionId, transactionId }: StoreTransaction,
    purchase: Purchase & { userId: string },
): Promise<Entitlement> {
    const { userId } = purchase;
    const previousEntitlement = await readEntitlement(firestore, transaction, userId);
    const storedPurchases = await transaction.get(
        firestore.collection('purchases').where('userId', '==', userId),
    );
    const otherPurchases = storedPurchases.docs
        .filter(({ id }) => id !== originalTransactionId)
        .map((snapshot) => purchaseSchema.parse(snapshot.data()));

    const nowMs = getNowMs();
    const expiresAt = computeExpiryMs([purchase, ...otherPurchases]);
    await resumeActivePlan(new PlanRepository(firestore, transaction, userId), {
        previousEntitlement,
        startedAt: purchase.periodsByTransactionId[transactionId].startedAt,
        expiresAt,
        nowMs,
    });

    const entitlement = { isSubscriber: nowMs < expiresAt, subscriptionExpiresAt: expiresAt };
    writeEntitlement(firestore, transaction, userId, entitlement);
    return entitlement;
}

/**
 * Merges `storeTransaction` into its purchase, which belongs to the first `callerId` to present it.
 * `callerId` is `null` for a notification. Resolves to the entitlement of the owner, if any.
 */
export function recordPurchase(
    dependencies: FunctionDependencies,
    storeTransaction: StoreTransaction,
    callerId: string | null,
): Promise<Entitlement | null> {
    const { firestore } = dependencies;
    const { originalTransactionId, transactionId } = storeTransaction;
    const purchaseRef = firestore.collection('purchases').doc(originalTransactionId);

    return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(purchaseRef);
        const stored = snapshot.exists ? purchaseSchema.parse(snapshot.data()) : null;
        const userId = stored?.userId ?? callerId;
        if (callerId !== null && callerId !== userId) {
            throw new HttpsError(
                'already-exists',
                `originalTransactionId ${originalTransactionId} belongs to another account`,
            );
        }

        const period = mergePeriod(stored?.periodsByTransactionId[transactionId], storeTransaction);
        const periodsByTransactionId = {
            ...stored?.periodsByTransactionId,
            [transactionId]: period,
        };
        const entitlement = userId
            ? await updateEntitlement(dependencies, transaction, storeTransaction, {
                  userId,
                  periodsByTransactionId,
              })
            : null;
        transaction.set(purchaseRef, createDocument({ userId, periodsByTransactionId }));
        return entitlement;
    });
}
