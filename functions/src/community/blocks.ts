import { HttpsError } from 'firebase-functions/https';

import type { BlockedUser, CallableRequest } from '@/domain/schema';

import { getDeletionMarkerRef } from '../account-deletion/marker';
import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { deleteInteractions } from './interactions';
import { getBlockedUsersRef, getFollowRef } from './references';

/** A repeated call keeps the block and completes an interrupted deletion of interactions. */
export async function blockUser(
    dependencies: FunctionDependencies,
    blockerId: string,
    { userId }: CallableRequest<'blockUser'>,
): Promise<void> {
    const { firestore, getNowMs } = dependencies;
    if (userId === blockerId) {
        throw new HttpsError('invalid-argument', `userId ${userId} must not be the caller's id`);
    }

    await firestore.runTransaction(async (transaction) => {
        const [block, deletionMarker] = await transaction.getAll(
            getBlockedUsersRef(firestore, blockerId).doc(userId),
            getDeletionMarkerRef(firestore, userId),
        );
        transaction.delete(getFollowRef(firestore, blockerId, userId));
        transaction.delete(getFollowRef(firestore, userId, blockerId));
        if (block.exists || deletionMarker.exists) return;
        const blockedUser: BlockedUser = { userId, createdAt: getNowMs() };
        transaction.create(block.ref, addDocumentMetadata(blockedUser));
    });
    await deleteInteractions(dependencies, userId, blockerId);
}

/** Permits new follow requests. It restores nothing that `blockUser` deleted. */
export async function unblockUser(
    { firestore }: FunctionDependencies,
    blockerId: string,
    { userId }: CallableRequest<'unblockUser'>,
): Promise<void> {
    await getBlockedUsersRef(firestore, blockerId).doc(userId).delete();
}
