import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { SCHEMA_VERSION } from '@/domain/schema';

import type { FunctionDependencies } from '../dependencies';
import { PlanRepository } from '../plans/plan-repository';
import { unlinkWorkout } from '../plans/workout-links';

/**
 * Replaces a workout with a tombstone. An absent workout gets one too, because its upload can
 * still be in flight. A repeated call keeps the tombstone and completes an interrupted deletion.
 */
export async function deleteWorkout(
    { firestore }: FunctionDependencies,
    userId: string,
    workoutId: string,
): Promise<void> {
    const workoutRef = firestore.collection('workouts').doc(workoutId);
    const tombstoneRef = firestore.collection('deletedWorkouts').doc(workoutId);

    await firestore.runTransaction(async (transaction) => {
        const [workout, tombstone] = await transaction.getAll(workoutRef, tombstoneRef);
        const hasOtherOwner = [workout, tombstone].some(
            (snapshot) => snapshot.exists && snapshot.get('userId') !== userId,
        );
        if (hasOtherOwner) {
            throw new HttpsError('permission-denied', `workoutId ${workoutId} has another owner`);
        }

        await unlinkWorkout(new PlanRepository(firestore, transaction, userId), workoutId);
        transaction.delete(workoutRef);
        transaction.delete(firestore.doc(`users/${userId}/coachNotes/${workoutId}`));
        if (tombstone.exists) return;
        transaction.create(tombstoneRef, {
            schemaVersion: SCHEMA_VERSION,
            userId,
            deletedAt: FieldValue.serverTimestamp(),
        });
    });

    await firestore.recursiveDelete(workoutRef);
}
