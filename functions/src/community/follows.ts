import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import { type Follow, followSchema } from '@/domain/schema';

import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { isAccepted } from './access';
import { syncFollowerFeed } from './feed';
import { syncNotification } from './notifications';
import { getFollowRef, getNotificationsRef } from './references';

type FollowerRequest = Pick<Follow, 'followerId' | 'requestId'>;

/** Does nothing unless the stored follow has `requestId` and `status`. */
function changeMatchingFollow(
    { firestore }: FunctionDependencies,
    { followerId, followeeId, requestId, status }: Omit<Follow, 'createdAt'>,
    action: 'accept' | 'delete',
): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const follow = await transaction.get(getFollowRef(firestore, followerId, followeeId));
        if (follow.get('requestId') !== requestId || follow.get('status') !== status) return;
        if (action === 'delete') transaction.delete(follow.ref);
        else transaction.update(follow.ref, addDocumentMetadata({ status: 'accepted' }));
    });
}

export function acceptFollowRequest(
    dependencies: FunctionDependencies,
    followeeId: string,
    request: FollowerRequest,
): Promise<void> {
    const follow = { ...request, followeeId, status: 'pending' } as const;
    return changeMatchingFollow(dependencies, follow, 'accept');
}

export function declineFollowRequest(
    dependencies: FunctionDependencies,
    followeeId: string,
    request: FollowerRequest,
): Promise<void> {
    const follow = { ...request, followeeId, status: 'pending' } as const;
    return changeMatchingFollow(dependencies, follow, 'delete');
}

export function removeFollower(
    dependencies: FunctionDependencies,
    followeeId: string,
    request: FollowerRequest,
): Promise<void> {
    const follow = { ...request, followeeId, status: 'accepted' } as const;
    return changeMatchingFollow(dependencies, follow, 'delete');
}

function syncFollowNotifications(
    dependencies: FunctionDependencies,
    followerId: string,
    followeeId: string,
): Promise<void> {
    const { firestore } = dependencies;
    return firestore.runTransaction(async (transaction) => {
        const [follow, requestNotification, acceptanceNotification] = await transaction.getAll(
            getFollowRef(firestore, followerId, followeeId),
            getNotificationsRef(firestore, followeeId).doc(`followRequest:${followerId}`),
            getNotificationsRef(firestore, followerId).doc(`followAccepted:${followeeId}`),
        );
        const requestId = follow.get('requestId');
        const isPending = follow.get('status') === 'pending';
        syncNotification(
            dependencies,
            transaction,
            requestNotification,
            isPending ? { type: 'followRequest', actorId: followerId, requestId } : null,
        );
        syncNotification(
            dependencies,
            transaction,
            acceptanceNotification,
            isAccepted(follow) ? { type: 'followAccepted', actorId: followeeId, requestId } : null,
        );
    });
}

export async function handleFollowWrite(
    dependencies: FunctionDependencies,
    { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
    const { data: follow } = followSchema.safeParse(after.data() ?? before.data());
    if (!follow) return;

    if (isAccepted(before) !== isAccepted(after)) {
        await syncFollowerFeed(dependencies.firestore, follow.followerId, follow.followeeId);
    }
    await syncFollowNotifications(dependencies, follow.followerId, follow.followeeId);
}
