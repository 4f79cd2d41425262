import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { computeSha256 } from '../sha256';

/** The id is a digest so that the marker does not retain `userId`. The rules compute the same id. */
export function getDeletionMarkerRef(firestore: Firestore, userId: string): DocumentReference {
    return firestore.doc(`deletedUsers/${computeSha256(userId)}`);
}

export async function isDeletedUser(firestore: Firestore, userId: string): Promise<boolean> {
    const marker = await getDeletionMarkerRef(firestore, userId).get();
    return marker.exists;
}
