import { type DocumentReference, onSnapshot, type Query } from 'firebase/firestore';
import type { z } from 'zod';

import type { Unsubscribe } from '@/services/subscription';

import { toApiError } from './api-error';
import { parseDocument, parseDocuments } from './documents';

export interface ValueObserver<Value> {
    /** Receives each state that the server confirms. */
    onValue(value: Value): void;
    /** Receives an `ApiError`. The caller must unsubscribe. */
    onError(error: unknown): void;
}

/** Reports `null` for an absent or invalid document. */
export function watchOptionalDocument<Value>(
    reference: DocumentReference,
    schema: z.ZodType<Value>,
    observer: ValueObserver<Value | null>,
): Unsubscribe {
    return onSnapshot(
        reference,
        { includeMetadataChanges: true },
        (snapshot) => {
            if (snapshot.metadata.fromCache) return;
            observer.onValue(snapshot.exists() ? parseDocument(snapshot, schema) : null);
        },
        (error) => observer.onError(toApiError(error)),
    );
}

/** Reports the valid documents of `documentQuery`. */
export function watchQuery<Value>(
    documentQuery: Query,
    schema: z.ZodType<Value>,
    observer: ValueObserver<Value[]>,
): Unsubscribe {
    return onSnapshot(
        documentQuery,
        { includeMetadataChanges: true },
        (snapshot) => {
            if (!snapshot.metadata.fromCache) observer.onValue(parseDocuments(snapshot, schema));
        },
        (error) => observer.onError(toApiError(error)),
    );
}
