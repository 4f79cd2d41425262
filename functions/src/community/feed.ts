import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { FeedEntry } from '@/domain/schema';

import { splitIntoBatches } from '../batches';
import { addDocumentMetadata } from '../document-metadata';
import { isAccepted, isShared } from './access';
import { getFeedRef, getFollowRef, getWorkoutRef } from './references';

const BACKFILL_WORKOUT_COUNT = 20;

/** The feed entries of each of `followerIds` for each of `workoutIds`. */
interface FeedScope {
    authorId: string;
    followerIds: string[];
    workoutIds: string[];
}

async function syncFeedBatch(
    firestore: Firestore,
    transaction: Transaction,
    { authorId, followerIds, workoutIds }: FeedScope,
): Promise<void> {
    const follows = await transaction.getAll(
        ...followerIds.map((followerId) => getFollowRef(firestore, followerId, authorId)),
        { fieldMask: ['status'] },
    );
    const workouts = await transaction.getAll(
        ...workoutIds.map((workoutId) => getWorkoutRef(firestore, workoutId)),
        { fieldMask: ['visibility', 'startedAt'] },
    );

    for (const [index, followerId] of followerIds.entries()) {
        for (const workout of workouts) {
            const entryRef = getFeedRef(firestore, followerId).doc(workout.id);
            if (isAccepted(follows[index]) && isShared(workout)) {
                const startedAt = workout.get('startedAt');
                const entry: FeedEntry = { workoutId: workout.id, authorId, startedAt };
                transaction.set(entryRef, addDocumentMetadata(entry));
            } else {
                transaction.delete(entryRef);
            }
        }
    }
}

/**
 * Makes each entry exist exactly if its follow is accepted and its workout is shared. Both are read
 * in the transaction that writes the entry, so the order of events does not affect the result.
 */
async function syncFeedEntries(firestore: Firestore, scope: FeedScope): Promise<void> {
    for (const followerIds of splitIntoBatches(scope.followerIds)) {
        for (const workoutIds of splitIntoBatches(scope.workoutIds)) {
            await firestore.runTransaction((transaction) =>
                syncFeedBatch(firestore, transaction, { ...scope, followerIds, workoutIds }),
            );
        }
    }
}

/** Adds `workoutId` to the feed of each follower of `authorId`, or removes it if it is not shared. */
export async function fanOutWorkout(
    firestore: Firestore,
    authorId: string,
    workoutId: string,
): Promise<void> {
    const follows = await firestore
        .collection('follows')
        .where('followeeId', '==', authorId)
        .where('status', '==', 'accepted')
        .select('followerId')
        .get();
    const followerIds = follows.docs.map((follow) => follow.get('followerId'));
    await syncFeedEntries(firestore, { authorId, followerIds, workoutIds: [workoutId] });
}

/** Adds the recent shared workouts of `authorId` to a feed, or removes all if the follow has ended. */
export async function syncFollowerFeed(
    firestore: Firestore,
    followerId: string,
    authorId: string,
): Promise<void> {
    const [entries, recentWorkouts] = await Promise.all([
        getFeedRef(firestore, followerId).where('authorId', '==', authorId).select().get(),
        firestore
            .collection('workouts')
            .where('userId', '==', authorId)
            .where('visibility', '==', 'followers')
            .orderBy('startedAt', 'desc')
            .limit(BACKFILL_WORKOUT_COUNT)
            .select()
            .get(),
    ]);
    const workoutIds = [...new Set([...entries.docs, ...recentWorkouts.docs].map(({ id }) => id))];
    await syncFeedEntries(firestore, { authorId, followerIds: [followerId], workoutIds });
}
