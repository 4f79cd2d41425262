import type { DocumentData, DocumentReference } from 'firebase/firestore';

import type { AccountApi } from './account-api';
import { addSchemaVersion, addUpdatedAt } from './documents';

/** Does nothing if the document exists. */
export function createDocument(
    api: AccountApi,
    reference: DocumentReference,
    fields: DocumentData,
): Promise<void> {
    return api.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(reference);
        if (!snapshot.exists()) transaction.set(reference, addSchemaVersion(addUpdatedAt(fields)));
    });
}

export function deleteDocument(api: AccountApi, reference: DocumentReference): Promise<void> {
    return api.runTransaction(async (transaction) => {
        transaction.delete(reference);
    });
}

/** Does nothing unless the document's `fieldName` is `expectedValue`. */
export function deleteMatchingDocument(
    api: AccountApi,
    reference: DocumentReference,
    fieldName: string,
    expectedValue: string,
    timeoutMs?: number,
): Promise<void> {
    return api.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(reference);
        if (snapshot.get(fieldName) === expectedValue) transaction.delete(reference);
    }, timeoutMs);
}
