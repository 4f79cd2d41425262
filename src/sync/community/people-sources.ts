import { z } from 'zod';

import {
    type FollowFilter,
    watchBlockedUsers,
    watchFollow,
    watchFollows,
    watchNotifications,
    watchUserProfile,
} from '@/api';
import {
    type BlockedUser,
    followSchema,
    type Notification,
    notificationSchema,
    type Profile,
    profileSchema,
} from '@/domain/schema';

import type { RemoteSource } from './remote-source';
import type { PendingWrite } from './writes';

export const PEOPLE_PAGE_SIZE = 20;
export const NOTIFICATION_PAGE_SIZE = 50;
export const FOLLOW_LISTS = [
    'followers',
    'following',
    'incomingRequests',
    'outgoingRequests',
] as const;

const optionalProfileSchema = profileSchema.nullable();
const followStateSchema = followSchema
    .pick({ status: true })
    .extend({ requestId: z.string().nullable() })
    .nullable();

const peoplePageSchema = z.object({
    members: z.array(z.object({ userId: z.string(), requestId: z.string().nullable() })),
    /** The number of members after this page. */
    remainingCount: z.int().nonnegative(),
});

export type FollowList = (typeof FOLLOW_LISTS)[number];
export type PeopleList = FollowList | 'blocked';
export type FollowState = z.infer<typeof followStateSchema>;
type PeoplePage = z.infer<typeof peoplePageSchema>;
type WriteType = PendingWrite['type'];

const FILTERS_BY_LIST: Record<FollowList, FollowFilter> = {
    followers: { direction: 'incoming', status: 'accepted' },
    following: { direction: 'outgoing', status: 'accepted' },
    incomingRequests: { direction: 'incoming', status: 'pending' },
    outgoingRequests: { direction: 'outgoing', status: 'pending' },
};

const WRITE_TYPES_BY_LIST: Record<PeopleList, { addedBy?: WriteType; removedBy: WriteType[] }> = {
    followers: { addedBy: 'acceptFollowRequest', removedBy: ['removeFollower', 'blockUser'] },
    following: { removedBy: ['removeFollow', 'blockUser'] },
    incomingRequests: { removedBy: ['acceptFollowRequest', 'declineFollowRequest', 'blockUser'] },
    outgoingRequests: { addedBy: 'requestFollow', removedBy: ['removeFollow', 'blockUser'] },
    blocked: { addedBy: 'blockUser', removedBy: ['unblockUser'] },
};

function applyWriteToList(list: PeopleList, page: PeoplePage, write: PendingWrite): PeoplePage {
    if (!('userId' in write)) return page;
    const { addedBy, removedBy } = WRITE_TYPES_BY_LIST[list];
    const { type, userId } = write;
    const isMember = page.members.some((member) => member.userId === userId);

    if (isMember && removedBy.includes(type)) {
        return { ...page, members: page.members.filter((member) => member.userId !== userId) };
    }
    if (!isMember && type === addedBy) {
        const requestId = 'requestId' in write ? write.requestId : null;
        return { ...page, members: [{ userId, requestId }, ...page.members] };
    }
    return page;
}

export function getProfileSource(userId: string): RemoteSource<Profile | null> {
    return {
        key: `users/${userId}`,
        schema: optionalProfileSchema,
        watchValue: (api, observer) => watchUserProfile(api, userId, observer),
    };
}

/** The account's follow of `userId`. */
export function getOutgoingFollowSource(userId: string): RemoteSource<FollowState> {
    return {
        key: `follows/outgoing/${userId}`,
        schema: followStateSchema,
        watchValue: (api, observer) => watchFollow(api, 'outgoing', userId, observer),
        applyWrite(follow, write) {
            if (!('userId' in write) || write.userId !== userId) return follow;
            switch (write.type) {
                case 'requestFollow':
                    return follow ?? { status: 'pending', requestId: write.requestId };
                case 'removeFollow':
                case 'blockUser':
                    return null;
                default:
                    return follow;
            }
        },
    };
}

/** The follow of the account by `userId`. */
export function getIncomingFollowSource(userId: string): RemoteSource<FollowState> {
    return {
        key: `follows/incoming/${userId}`,
        schema: followStateSchema,
        watchValue: (api, observer) => watchFollow(api, 'incoming', userId, observer),
        applyWrite(follow, write) {
            if (!follow || !('userId' in write) || write.userId !== userId) return follow;
            switch (write.type) {
                case 'acceptFollowRequest':
                    return { ...follow, status: 'accepted' };
                case 'declineFollowRequest':
                    return follow.status === 'pending' ? null : follow;
                case 'removeFollower':
                case 'blockUser':
                    return null;
                default:
                    return follow;
            }
        },
    };
}

export function getFollowListSource(list: FollowList, pageCount: number): RemoteSource<PeoplePage> {
    const filter = FILTERS_BY_LIST[list];
    return {
        key: `people/${list}/${pageCount}`,
        schema: peoplePageSchema,
        watchValue: (api, { onValue, onError }) =>
            watchFollows(api, filter, pageCount * PEOPLE_PAGE_SIZE, {
                onValue({ follows, remainingCount }) {
                    const members = follows.map(({ followerId, followeeId, requestId }) => ({
                        userId: filter.direction === 'incoming' ? followerId : followeeId,
                        requestId,
                    }));
                    onValue({ members, remainingCount });
                },
                onError,
            }),
        applyWrite: (page, write) => applyWriteToList(list, page, write),
    };
}

export function toBlockedPage(blockedUsers: BlockedUser[]): PeoplePage {
    const members = blockedUsers.map(({ userId }) => ({ userId, requestId: null }));
    return { members, remainingCount: 0 };
}

/** The whole list, because it filters comments and search results. */
export const blockedUsersSource: RemoteSource<PeoplePage> = {
    key: 'people/blocked',
    schema: peoplePageSchema,
    isAlwaysStored: true,
    watchValue: (api, { onValue, onError }) =>
        watchBlockedUsers(api, {
            onValue: (blockedUsers) => onValue(toBlockedPage(blockedUsers)),
            onError,
        }),
    applyWrite: (page, write) => applyWriteToList('blocked', page, write),
};

function applyWriteToNotifications(
    notifications: Notification[],
    write: PendingWrite,
): Notification[] {
    switch (write.type) {
        case 'markNotificationsRead':
            return notifications.map((notification) =>
                notification.createdAt <= write.maxCreatedAt
                    ? { ...notification, isRead: true }
                    : notification,
            );
        case 'acceptFollowRequest':
        case 'declineFollowRequest':
            return notifications.filter(
                ({ type, actorId }) => type !== 'followRequest' || actorId !== write.userId,
            );
        case 'blockUser':
            return notifications.filter(({ actorId }) => actorId !== write.userId);
        default:
            return notifications;
    }
}

const notificationsSchema = z.array(notificationSchema);

function createNotificationsSource(maxCount: number): RemoteSource<Notification[]> {
    return {
        key: `notifications/${maxCount}`,
        schema: notificationsSchema,
        watchValue: (api, observer) => watchNotifications(api, maxCount, observer),
        applyWrite: applyWriteToNotifications,
    };
}

/** One extra item shows whether another page exists. */
export function getNotificationsSource(pageCount: number): RemoteSource<Notification[]> {
    return createNotificationsSource(pageCount * NOTIFICATION_PAGE_SIZE + 1);
}

export const newestNotificationSource = createNotificationsSource(1);
