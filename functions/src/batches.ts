import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

/** Bounds the size of a commit and the duration of its locks. */
export const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
    return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
        items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
    );
}

export async function deleteDocuments(
    firestore: Firestore,
    documents: DocumentSnapshot[],
): Promise<void> {
    for (const documentBatch of splitIntoBatches(documents)) {
        const writeBatch = firestore.batch();
        for (const { ref } of documentBatch) writeBatch.delete(ref);
        await writeBatch.commit();
    }
}
