import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Entitlement, StravaConnection } from '@/domain/schema';

import { getDeletionMarkerRef } from '../account-deletion/marker';
import { addDocumentMetadata } from '../document-metadata';
import type { StravaGrant } from './api/oauth';

const FREE_ENTITLEMENT: Entitlement = { isSubscriber: false, subscriptionExpiresAt: null };

export function getTokensRef(firestore: Firestore, userId: string): DocumentReference {
    return firestore.doc(`stravaTokens/${userId}`);
}

export async function findLinkedUserIds(
    firestore: Firestore,
    athleteId: number,
): Promise<string[]> {
    const query = firestore.collection('stravaTokens').where('athleteId', '==', athleteId);
    const { docs } = await query.select().get();
    return docs.map(({ id }) => id);
}

/** Also reads, so call it before any other write of `transaction`. */
async function writeConnection(
    firestore: Firestore,
    transaction: Transaction,
    userId: string,
    connection: StravaConnection,
): Promise<void> {
    const [account, deletionMarker] = await transaction.getAll(
        firestore.doc(`accounts/${userId}`),
        getDeletionMarkerRef(firestore, userId),
    );
    if (deletionMarker.exists) return;
    const fields = { ...FREE_ENTITLEMENT, ...account.data(), ...connection, userId };
    transaction.set(account.ref, addDocumentMetadata(fields));
}

/** With `refreshToken`, does nothing if a new authorization has replaced that token. */
export function unlinkAthlete(
    firestore: Firestore,
    userId: string,
    { stravaRevoked, refreshToken }: { stravaRevoked: boolean; refreshToken?: string },
): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const tokens = await transaction.get(getTokensRef(firestore, userId));
        if (refreshToken && tokens.get('refreshToken') !== refreshToken) return;
        const connection = { stravaLinked: false, stravaRevoked };
        await writeConnection(firestore, transaction, userId, connection);
        transaction.delete(tokens.ref);
    });
}

/** An athlete has one valid refresh token, so another account with that athlete is unlinked. */
export async function linkAthlete(
    firestore: Firestore,
    userId: string,
    grant: StravaGrant,
): Promise<void> {
    const linkedUserIds = await findLinkedUserIds(firestore, grant.athleteId);
    for (const otherUserId of linkedUserIds.filter((id) => id !== userId)) {
        await unlinkAthlete(firestore, otherUserId, { stravaRevoked: true });
    }

    await firestore.runTransaction(async (transaction) => {
        const connection = { stravaLinked: true, stravaRevoked: false };
        await writeConnection(firestore, transaction, userId, connection);
        transaction.set(getTokensRef(firestore, userId), addDocumentMetadata(grant));
    });
}
