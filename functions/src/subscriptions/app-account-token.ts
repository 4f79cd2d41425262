import { randomUUID } from 'node:crypto';

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { type AppAccountTokenRecord, appAccountTokenRecordSchema } from '@/domain/schema';

import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';

export function getAppAccountTokenRef(firestore: Firestore, userId: string): DocumentReference {
    return firestore.collection('appAccountTokens').doc(userId);
}

/** Idempotent. The token is stored before any payment, so it identifies the payer. */
export function issueAppAccountToken(
    { firestore }: FunctionDependencies,
    userId: string,
): Promise<AppAccountTokenRecord> {
    const tokenRef = getAppAccountTokenRef(firestore, userId);

    return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(tokenRef);
        if (snapshot.exists) return appAccountTokenRecordSchema.parse(snapshot.data());

        const record = { appAccountToken: randomUUID() };
        transaction.create(tokenRef, addDocumentMetadata(record));
        return record;
    });
}

/** The account to which `appAccountToken` was issued. `null` if that account is deleted. */
export async function findPayerId(
    firestore: Firestore,
    transaction: Transaction,
    appAccountToken: string,
): Promise<string | null> {
    const { docs } = await transaction.get(
        firestore
            .collection('appAccountTokens')
            .where('appAccountToken', '==', appAccountToken.toLowerCase()),
    );
    return docs.at(0)?.id ?? null;
}
