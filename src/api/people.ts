import {
    collection,
    doc,
    type DocumentReference,
    FieldPath,
    getCountFromServer,
    getDocsFromServer,
    limit,
    orderBy,
    type Query,
    query,
    where,
} from 'firebase/firestore';
import type { z } from 'zod';

import { getFollowId } from '@/domain/community';
import {
    type BlockedUser,
    blockedUserSchema,
    type Follow,
    followSchema,
    MAX_PROFILE_QUERY_LIMIT,
    type Notification,
    notificationSchema,
    type Profile,
    profileSchema,
    recordIdSchema,
} from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { parseDocument, parseDocuments } from './documents';
import { type ValueObserver, watchOptionalDocument, watchQuery } from './watch-value';
import { createDocument, deleteDocument } from './write-document';

const searchResultSchema = profileSchema.extend({ id: recordIdSchema });

/** `incoming`: the other user follows the account. `outgoing`: the account follows the other user. */
export type FollowDirection = 'incoming' | 'outgoing';

export interface FollowFilter {
    direction: FollowDirection;
    status: Follow['status'];
}

function getFollowRef(
    api: AccountApi,
    direction: FollowDirection,
    userId: string,
): DocumentReference {
    const followId =
        direction === 'incoming'
            ? getFollowId(userId, api.userId)
            : getFollowId(api.userId, userId);
    return doc(api.firestore, 'follows', followId);
}

export async function searchProfiles(
    api: AccountApi,
    terms: string[],
): Promise<z.infer<typeof searchResultSchema>[]> {
    const searchQuery = query(
        collection(api.firestore, 'users'),
        ...terms.map((term) => where(new FieldPath('searchKeys', term), '==', true)),
        limit(MAX_PROFILE_QUERY_LIMIT),
    );
    return parseDocuments(
        await api.sendRequest(() => getDocsFromServer(searchQuery)),
        searchResultSchema,
    );
}

export function watchUserProfile(
    api: AccountApi,
    userId: string,
    observer: ValueObserver<Profile | null>,
): Unsubscribe {
    return watchOptionalDocument(doc(api.firestore, 'users', userId), profileSchema, observer);
}

export function watchFollow(
    api: AccountApi,
    direction: FollowDirection,
    userId: string,
    observer: ValueObserver<Follow | null>,
): Unsubscribe {
    return watchOptionalDocument(getFollowRef(api, direction, userId), followSchema, observer);
}

/** Reports the newest `maxCount` follows. `remainingCount` is counted only when those change. */
export function watchFollows(
    api: AccountApi,
    { direction, status }: FollowFilter,
    maxCount: number,
    { onValue, onError }: ValueObserver<{ follows: Follow[]; remainingCount: number }>,
): Unsubscribe {
    const orderedQuery = query(
        collection(api.firestore, 'follows'),
        where(direction === 'incoming' ? 'followeeId' : 'followerId', '==', api.userId),
        where('status', '==', status),
        orderBy('createdAt', 'desc'),
    );
    let latestFollows: Follow[] | null = null;

    async function reportFollows(follows: Follow[]): Promise<void> {
        latestFollows = follows;
        if (follows.length < maxCount) return onValue({ follows, remainingCount: 0 });
        try {
            const snapshot = await api.sendRequest(() => getCountFromServer(orderedQuery));
            const remainingCount = Math.max(0, snapshot.data().count - maxCount);
            if (follows === latestFollows) onValue({ follows, remainingCount });
        } catch (error) {
            if (follows === latestFollows) onError(error);
        }
    }

    const unwatchQuery = watchQuery(query(orderedQuery, limit(maxCount)), followSchema, {
        onValue: (follows) => void reportFollows(follows),
        onError,
    });
    return () => {
        latestFollows = null;
        unwatchQuery();
    };
}

export async function downloadIncomingFollow(
    api: AccountApi,
    userId: string,
): Promise<Follow | null> {
    const reference = getFollowRef(api, 'incoming', userId);
    const snapshot = await api.runTransaction((transaction) => transaction.get(reference));
    return parseDocument(snapshot, followSchema);
}

export function createFollowRequest(
    api: AccountApi,
    request: Pick<Follow, 'followeeId' | 'requestId' | 'createdAt'>,
): Promise<void> {
    const follow: Follow = { ...request, followerId: api.userId, status: 'pending' };
    return createDocument(api, getFollowRef(api, 'outgoing', request.followeeId), follow);
}

export function deleteOutgoingFollow(api: AccountApi, userId: string): Promise<void> {
    return deleteDocument(api, getFollowRef(api, 'outgoing', userId));
}

function getBlockedUsersQuery(api: AccountApi): Query {
    const blockedUsers = collection(api.firestore, 'users', api.userId, 'blockedUsers');
    return query(blockedUsers, orderBy('createdAt', 'desc'));
}

export function watchBlockedUsers(
    api: AccountApi,
    observer: ValueObserver<BlockedUser[]>,
): Unsubscribe {
    return watchQuery(getBlockedUsersQuery(api), blockedUserSchema, observer);
}

export async function downloadBlockedUsers(api: AccountApi): Promise<BlockedUser[]> {
    const snapshot = await api.sendRequest(() => getDocsFromServer(getBlockedUsersQuery(api)));
    return parseDocuments(snapshot, blockedUserSchema);
}

/** Newest first. */
export function watchNotifications(
    api: AccountApi,
    maxCount: number,
    observer: ValueObserver<Notification[]>,
): Unsubscribe {
    const notifications = collection(api.firestore, 'users', api.userId, 'notifications');
    return watchQuery(
        query(notifications, orderBy('createdAt', 'desc'), limit(maxCount)),
        notificationSchema,
        observer,
    );
}
