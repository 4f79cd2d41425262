// A request only sets `stravaStatus` to `pending`. The workout trigger, which is retried until it
// succeeds, enqueues the task, so each pending workout has one task.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CallableRequest } from '@/domain/schema';

import { getWorkoutRef } from '../community/references';
import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { getTokensRef } from './connection';

/** False if `workout` is absent. */
export function isUploadPending(workout: DocumentSnapshot): boolean {
    return workout.get('stravaStatus') === 'pending';
}

/** Does nothing for a workout that is pending, done or deleted. */
export function uploadToStrava(
    { firestore }: FunctionDependencies,
    userId: string,
    { workoutId }: CallableRequest<'uploadToStrava'>,
): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const [workout, tombstone, tokens] = await transaction.getAll(
            getWorkoutRef(firestore, workoutId),
            firestore.doc(`deletedWorkouts/${workoutId}`),
            getTokensRef(firestore, userId),
        );
        if (tombstone.exists) return;
        if (!workout.exists) {
            throw new HttpsError('unavailable', `workoutId ${workoutId} has not been uploaded`);
        }
        if (workout.get('userId') !== userId) {
            throw new HttpsError('permission-denied', `workoutId ${workoutId} has another owner`);
        }
        if (['pending', 'done'].includes(workout.get('stravaStatus'))) return;
        if (!tokens.exists) throw new HttpsError('failed-precondition', 'stravaLinked is false');
        transaction.update(workout.ref, addDocumentMetadata({ stravaStatus: 'pending' }));
    });
}

/** Requests the upload of a new workout if its owner is linked and has `stravaAutoSync` on. */
export async function requestAutomaticUpload(
    { firestore }: FunctionDependencies,
    ownerId: string,
    workoutId: string,
): Promise<void> {
    const settings = await firestore.doc(`settings/${ownerId}`).get();
    if (!settings.get('stravaAutoSync')) return;

    await firestore.runTransaction(async (transaction) => {
        const [workout, tokens] = await transaction.getAll(
            getWorkoutRef(firestore, workoutId),
            getTokensRef(firestore, ownerId),
        );
        if (tokens.exists && workout.get('stravaStatus') === 'none') {
            transaction.update(workout.ref, addDocumentMetadata({ stravaStatus: 'pending' }));
        }
    });
}

/** `workout` is the version in which `stravaStatus` became `pending`. */
export function enqueueUpload(
    { enqueueTask }: FunctionDependencies,
    workout: DocumentSnapshot,
): Promise<void> {
    return enqueueTask(
        {
            type: 'uploadToStrava',
            userId: workout.get('userId'),
            workoutId: workout.id,
            uploadId: null,
            pollCount: 0,
            failureCount: 0,
        },
        { deduplicationKey: `${workout.id}:${workout.get('updatedAt').valueOf()}` },
    );
}
