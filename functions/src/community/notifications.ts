import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, Notification } from '@/domain/schema';

import { BATCH_SIZE, deleteDocuments } from '../batches';
import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { getNotificationsRef } from './references';

/** The fields that describe the cause, for each type of notification. */
export type NotificationCause<Variant = Notification> = Variant extends Notification
    ? Omit<Variant, 'id' | 'isRead' | 'createdAt'>
    : never;

/** Deletes `notification` if `cause` is `null`. An unchanged `cause` keeps `isRead` and `createdAt`. */
export function syncNotification(
    { getNowMs }: FunctionDependencies,
    transaction: Transaction,
    notification: DocumentSnapshot,
    cause: NotificationCause | null,
): void {
    const { id, ref } = notification;
    if (!cause) {
        if (notification.exists) transaction.delete(ref);
        return;
    }
    if (Object.entries(cause).every(([key, value]) => notification.get(key) === value)) return;
    transaction.set(
        ref,
        addDocumentMetadata({ ...cause, id, isRead: false, createdAt: getNowMs() }),
    );
}

export async function deleteWorkoutNotifications(
    { firestore }: FunctionDependencies,
    ownerId: string,
    workoutId: string,
): Promise<void> {
    const notifications = await getNotificationsRef(firestore, ownerId)
        .where('workoutId', '==', workoutId)
        .select()
        .get();
    await deleteDocuments(firestore, notifications.docs);
}

export async function markNotificationsRead(
    { firestore }: FunctionDependencies,
    userId: string,
    { maxCreatedAt }: CallableRequest<'markNotificationsRead'>,
): Promise<void> {
    const unreadQuery = getNotificationsRef(firestore, userId)
        .where('isRead', '==', false)
        .where('createdAt', '<=', maxCreatedAt)
        .limit(BATCH_SIZE);

    let notificationCount: number;
    do {
        notificationCount = await firestore.runTransaction(async (transaction) => {
            const notifications = await transaction.get(unreadQuery);
            for (const { ref } of notifications.docs) {
                transaction.update(ref, addDocumentMetadata({ isRead: true }));
            }
            return notifications.size;
        });
    } while (notificationCount === BATCH_SIZE);
}
