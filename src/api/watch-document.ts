import type { DocumentReference } from 'firebase/firestore';
import type { z } from 'zod';

import type { Unsubscribe } from '@/services/listeners';

import { parseDocument } from './documents';
import { type ValueObserver, watchDocumentSnapshots } from './watch-value';

export interface DocumentObserver<Value> extends ValueObserver<Value> {
    /** The server confirmed that the document does not exist. */
    onMissing(): void;
}

/** Unlike `watchOptionalDocument`, it skips an invalid state, so a local copy is kept. */
export function watchDocument<Value>(
    reference: DocumentReference,
    schema: z.ZodType<Value>,
    observer: DocumentObserver<Value>,
): Unsubscribe {
    return watchDocumentSnapshots(reference, {
        onValue(snapshot) {
            if (!snapshot.exists()) return observer.onMissing();
            const value = parseDocument(snapshot, schema);
            if (value !== null) observer.onValue(value);
        },
        onError: observer.onError,
    });
}
