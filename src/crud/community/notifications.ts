import { communityWriteOperation } from '@/sync';
import {
    getNotificationsSource,
    newestNotificationSource,
    NOTIFICATION_PAGE_SIZE,
} from '@/sync/community';

import type { AccountContext } from '../account-context';
import { createLiveQuery, type LiveQuery, type QueryResult } from './live-query';
import { selectPerson } from './select-person';
import { collectKnownItems, SourceReader } from './source-reader';
import type { CommunityNotification } from './types';

function selectNotifications(reader: SourceReader): QueryResult<CommunityNotification[]> {
    const notifications = reader.readPages(getNotificationsSource);
    if (!notifications) return { value: undefined };

    const maxCount = reader.pageCount * NOTIFICATION_PAGE_SIZE;
    const items = notifications.slice(0, maxCount).map((notification) => {
        const { id, type, actorId, createdAt, isRead } = notification;
        const actor = selectPerson(reader, actorId);
        const workoutId = 'workoutId' in notification ? notification.workoutId : null;
        return actor && { id, type, actor, workoutId, createdAt, isRead };
    });
    return { value: collectKnownItems(items), hasMore: notifications.length > maxCount };
}

/** Newest first. */
export function createNotificationsQuery(
    account: AccountContext,
): LiveQuery<CommunityNotification[]> {
    return createLiveQuery(account, selectNotifications, 'notifications');
}

/** Notifications are marked read up to a time, so the newest one is unread if any is. */
function selectHasUnread(reader: SourceReader): QueryResult<boolean> {
    return { value: reader.readValue(newestNotificationSource)?.some(({ isRead }) => !isRead) };
}

export function createUnreadQuery(account: AccountContext): LiveQuery<boolean> {
    return createLiveQuery(account, selectHasUnread, 'unread');
}

/** Marks the notifications that this device has received. Later ones stay unread. */
export function markNotificationsRead(account: AccountContext): void {
    const reader = new SourceReader(account);
    const unreadTimes = [getNotificationsSource(1), newestNotificationSource]
        .flatMap((source) => reader.peekValue(source) ?? [])
        .filter(({ isRead }) => !isRead)
        .map(({ createdAt }) => createdAt);
    if (unreadTimes.length === 0) return;

    account.outbox.enqueueEntry(communityWriteOperation, {
        type: 'markNotificationsRead',
        maxCreatedAt: Math.max(...unreadTimes),
    });
}
