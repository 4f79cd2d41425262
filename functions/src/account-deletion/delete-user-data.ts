import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { BATCH_SIZE, deleteDocuments } from '../batches';
import { getWorkoutRef } from '../community/references';
import { getStateRef } from '../strava/authorization';
import { releasePurchases } from '../subscriptions/release-purchases';

const CONCURRENT_WORKOUT_COUNT = 20;

async function deleteInPages(
    query: Query,
    pageSize: number,
    deletePage: (documents: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
    let documentCount: number;
    do {
        const { docs } = await query.select().limit(pageSize).get();
        await deletePage(docs);
        documentCount = docs.length;
    } while (documentCount === pageSize);
}

function deleteQueryResults(query: Query): Promise<void> {
    return deleteInPages(query, BATCH_SIZE, (documents) =>
        deleteDocuments(query.firestore, documents),
    );
}

/**
 * `record` is a workout or its tombstone. It is deleted last, because only its `userId` lets a
 * retry find the subcollections.
 */
async function deleteWorkoutRecord(record: QueryDocumentSnapshot): Promise<void> {
    const { firestore } = record.ref;
    for (const collection of await getWorkoutRef(firestore, record.id).listCollections()) {
        await deleteQueryResults(collection);
    }
    await record.ref.delete();
}

/**
 * Leaves `userId` in no document except the Strava tokens. Each source is removed before the
 * documents that a trigger or a store notification derives from it, so a late event recreates
 * nothing. The triggers of comments and reactions correct the counts.
 */
export async function deleteUserData(firestore: Firestore, userId: string): Promise<void> {
    const deleteMatches = (query: Query, fieldPath: string): Promise<void> =>
        deleteQueryResults(query.where(fieldPath, '==', userId));
    const profileRef = firestore.doc(`users/${userId}`);

    await profileRef.delete();
    await deleteMatches(firestore.collection('follows'), 'followeeId');
    await deleteMatches(firestore.collection('follows'), 'followerId');
    await deleteMatches(firestore.collectionGroup('comments'), 'userId');
    await deleteMatches(firestore.collectionGroup('reactions'), 'userId');
    await releasePurchases(firestore, userId);
    for (const collectionId of ['workouts', 'deletedWorkouts']) {
        await deleteInPages(
            firestore.collection(collectionId).where('userId', '==', userId),
            CONCURRENT_WORKOUT_COUNT,
            (records) => Promise.all(records.map(deleteWorkoutRecord)),
        );
    }

    await deleteMatches(firestore.collectionGroup('feed'), 'authorId');
    await deleteMatches(firestore.collectionGroup('notifications'), 'actorId');
    await deleteMatches(firestore.collectionGroup('blockedUsers'), 'userId');
    await deleteMatches(firestore.collection('contentReports'), 'reporterId');
    await deleteMatches(firestore.collection('contentReports'), 'target.userId');
    await firestore.recursiveDelete(profileRef);
    await firestore.doc(`settings/${userId}`).delete();
    await firestore.doc(`accounts/${userId}`).delete();
    await getStateRef(firestore, userId).delete();
}
