import {
    type DocumentReference,
    type DocumentSnapshot,
    onSnapshot,
    type Query,
    type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Unsubscribe } from '@/services/listeners';

import { toApiError } from './api-error';
import { parseDocument, parseDocuments } from './documents';

export interface ValueObserver<Value> {
    /** Receives each state that the server confirms. */
    onValue(value: Value): void;
    /** Receives an `ApiError`, also if `onValue` throws. The caller must unsubscribe. */
    onError(error: unknown): void;
}

/** Without it, the SDK reports nothing when the server confirms a cached state. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot>({
    onValue,
    onError,
}: ValueObserver<Snapshot>): { next(snapshot: Snapshot): void; error(error: unknown): void } {
    return {
        next(snapshot) {
            // Without a connection, the SDK reports any document as absent from its empty cache.
            if (snapshot.metadata.fromCache) return;
            try {
                onValue(snapshot);
            } catch (error) {
                onError(toApiError(error));
            }
        },
        error: (error) => onError(toApiError(error)),
    };
}

export function watchDocumentSnapshots(
    reference: DocumentReference,
    observer: ValueObserver<DocumentSnapshot>,
): Unsubscribe {
    return onSnapshot(reference, LISTEN_OPTIONS, createSnapshotObserver(observer));
}

/** Reports `null` for an absent or invalid document. */
export function watchOptionalDocument<Value>(
    reference: DocumentReference,
    schema: z.ZodType<Value>,
    { onValue, onError }: ValueObserver<Value | null>,
): Unsubscribe {
    return watchDocumentSnapshots(reference, {
        onValue: (snapshot) => onValue(parseDocument(snapshot, schema)),
        onError,
    });
}

/** Reports the valid documents of `documentQuery`. */
export function watchQuery<Value>(
    documentQuery: Query,
    schema: z.ZodType<Value>,
    { onValue, onError }: ValueObserver<Value[]>,
): Unsubscribe {
    const observer = createSnapshotObserver<QuerySnapshot>({
        onValue: (snapshot) => onValue(parseDocuments(snapshot, schema)),
        onError,
    });
    return onSnapshot(documentQuery, LISTEN_OPTIONS, observer);
}
