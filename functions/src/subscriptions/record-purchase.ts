import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Entitlement } from '@/domain/schema';

import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { PlanRepository } from '../plans/plan-repository';
import { resumeActivePlan } from '../plans/resume-active-plan';
import { findPayerId } from './app-account-token';
import { createEntitlement, readEntitlement, writeEntitlement } from './entitlement';
import {
    addPeriod,
    computeExpiryMs,
    EMPTY_PURCHASE,
    isLatestPeriod,
    type Purchase,
    purchaseSchema,
    queryPurchases,
} from './purchase';
import type { StoreTransaction } from './store-transaction';

interface UserEntitlement {
    userId: string;
    entitlement: Entitlement;
}

async function readOtherPurchases(
    firestore: Firestore,
    transaction: Transaction,
    userId: string,
    originalTransactionId: string,
): Promise<Purchase[]> {
    const { docs } = await transaction.get(queryPurchases(firestore, userId));
    return docs
        .filter(({ id }) => id !== originalTransactionId)
        .map((snapshot) => purchaseSchema.parse(snapshot.data()));
}

/** The purchase grants `userId` nothing from the start of the period that another account paid. */
async function computeFormerOwnerEntitlement(
    { firestore, getNowMs }: FunctionDependencies,
    transaction: Transaction,
    userId: string,
    { originalTransactionId, purchaseDate }: StoreTransaction,
): Promise<UserEntitlement> {
    const stored = await readEntitlement(firestore, transaction, userId);
    const others = await readOtherPurchases(firestore, transaction, userId, originalTransactionId);
    const accessEndMs = Math.min(stored?.subscriptionExpiresAt ?? Infinity, purchaseDate);
    const expiresAt = Math.max(accessEndMs, computeExpiryMs(others));
    return { userId, entitlement: createEntitlement(expiresAt, getNowMs()) };
}

/** Derives the entitlement from `purchase`, which is not stored yet, and the owner's others. */
async function updateOwnerEntitlement(
    { firestore, getNowMs }: FunctionDependencies,
    transaction: Transaction,
    userId: string,
    { originalTransactionId, transactionId }: StoreTransaction,
    purchase: Purchase,
): Promise<UserEntitlement> {
    const previousEntitlement = await readEntitlement(firestore, transaction, userId);
    const others = await readOtherPurchases(firestore, transaction, userId, originalTransactionId);

    const nowMs = getNowMs();
    const expiresAt = computeExpiryMs([purchase, ...others]);
    await resumeActivePlan(new PlanRepository(firestore, transaction, userId), {
        previousEntitlement,
        startedAt: purchase.periodsByTransactionId[transactionId].startedAt,
        expiresAt,
        nowMs,
    });

    const entitlement = createEntitlement(expiresAt, nowMs);
    writeEntitlement(firestore, transaction, userId, entitlement);
    return { userId, entitlement };
}

/**
 * Merges `storeTransaction` into its purchase and updates the entitlements that depend on it.
 * The owner is the payer of the latest period, or else the stored owner, or else the caller.
 * `callerId` is `null` for a notification. Resolves to the entitlement of the owner, if any.
 */
export function recordPurchase(
    dependencies: FunctionDependencies,
    storeTransaction: StoreTransaction,
    callerId: string | null,
): Promise<UserEntitlement | null> {
    const { firestore } = dependencies;
    const { originalTransactionId, appAccountToken } = storeTransaction;
    const purchaseRef = firestore.collection('purchases').doc(originalTransactionId);

    return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(purchaseRef);
        const stored = snapshot.exists ? purchaseSchema.parse(snapshot.data()) : EMPTY_PURCHASE;
        const payerId =
            appAccountToken && isLatestPeriod(stored, storeTransaction)
                ? await findPayerId(firestore, transaction, appAccountToken)
                : null;
        const purchase: Purchase = {
            ...addPeriod(stored, storeTransaction),
            userId: payerId ?? stored.userId ?? callerId,
        };

        // Every read of a transaction must precede its first write.
        const formerOwner =
            stored.userId && stored.userId !== purchase.userId
                ? await computeFormerOwnerEntitlement(
                      dependencies,
                      transaction,
                      stored.userId,
                      storeTransaction,
                  )
                : null;
        const owner = purchase.userId
            ? await updateOwnerEntitlement(
                  dependencies,
                  transaction,
                  purchase.userId,
                  storeTransaction,
                  purchase,
              )
            : null;
        if (formerOwner) {
            writeEntitlement(firestore, transaction, formerOwner.userId, formerOwner.entitlement);
        }
        transaction.set(purchaseRef, addDocumentMetadata(purchase));
        return owner;
    });
}
