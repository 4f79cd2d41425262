import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getFollowId } from '@/domain/community';

export function getFollowRef(
    firestore: Firestore,
    followerId: string,
    followeeId: string,
): DocumentReference {
    return firestore.doc(`follows/${getFollowId(followerId, followeeId)}`);
}

export function getWorkoutRef(firestore: Firestore, workoutId: string): DocumentReference {
    return firestore.doc(`workouts/${workoutId}`);
}

export function getFeedRef(firestore: Firestore, userId: string): CollectionReference {
    return firestore.collection(`users/${userId}/feed`);
}

export function getNotificationsRef(firestore: Firestore, userId: string): CollectionReference {
    return firestore.collection(`users/${userId}/notifications`);
}

export function getBlockedUsersRef(firestore: Firestore, userId: string): CollectionReference {
    return firestore.collection(`users/${userId}/blockedUsers`);
}
