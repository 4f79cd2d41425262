import { type DocumentReference, type DocumentSnapshot, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import type { Unsubscribe } from '@/services/subscription';

import { parseDocument } from './documents';

export interface DocumentObserver<Value> {
    onValue(value: Value): void;
    /** The server confirmed that the document does not exist. */
    onMissing(): void;
    /** The listener failed, or another callback threw. The caller must unsubscribe. */
    onError(error: unknown): void;
}

/** Reports each valid state of a document that the server confirms. */
export function watchDocument<Value>(
    reference: DocumentReference,
    schema: z.ZodType<Value>,
    observer: DocumentObserver<Value>,
): Unsubscribe {
    function handleSnapshot(snapshot: DocumentSnapshot): void {
        // Without a connection, the SDK reports any document as absent from its empty cache.
        if (snapshot.metadata.fromCache) return;
        try {
            if (!snapshot.exists()) return observer.onMissing();
            const value = parseDocument(snapshot, schema);
            if (value !== null) observer.onValue(value);
        } catch (error) {
            observer.onError(error);
        }
    }

    return onSnapshot(
        reference,
        { includeMetadataChanges: true },
        handleSnapshot,
        observer.onError,
    );
}
