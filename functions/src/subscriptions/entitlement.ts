import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getEntitlementStatus } from '@/domain/plan-state';
import { type Entitlement, entitlementSchema } from '@/domain/schema';

import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';

export function createEntitlement(expiresAt: number, nowMs: number): Entitlement {
    return { isSubscriber: nowMs < expiresAt, subscriptionExpiresAt: expiresAt };
}

export async function readEntitlement(
    firestore: Firestore,
    transaction: Transaction,
    userId: string,
): Promise<Entitlement | null> {
    const account = await transaction.get(firestore.collection('accounts').doc(userId));
    return entitlementSchema.safeParse(account.data()).data ?? null;
}

export function writeEntitlement(
    firestore: Firestore,
    transaction: Transaction,
    userId: string,
    entitlement: Entitlement,
): void {
    const accountRef = firestore.collection('accounts').doc(userId);
    transaction.set(accountRef, addDocumentMetadata({ ...entitlement, userId }), { merge: true });
}

export async function assertSubscriber(
    { firestore, getNowMs }: FunctionDependencies,
    transaction: Transaction,
    userId: string,
): Promise<void> {
    const entitlement = await readEntitlement(firestore, transaction, userId);
    const status = getEntitlementStatus(entitlement, getNowMs());
    if (status !== 'active') {
        throw new HttpsError('permission-denied', `entitlement must be active, but is ${status}`);
    }
}
