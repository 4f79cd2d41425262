import { type WorkoutPatch, workoutPatchSchema } from '@/domain/schema';
import { storeWorkouts } from '@/storage/workouts';
import { updateWorkoutOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { pickChangedFields } from '../pick-changed-fields';
import { getWorkout } from './get-workout';

/** Does nothing if the workout is absent, because another device can delete it during an edit. */
export function updateWorkout(
    account: AccountContext,
    workoutId: string,
    patch: WorkoutPatch,
): void {
    const workout = getWorkout(account, workoutId);
    if (!workout) return;
    const changedFields = pickChangedFields(workout, workoutPatchSchema.parse(patch));
    if (!changedFields) return;

    account.outbox.enqueueEntry(updateWorkoutOperation, { workoutId, patch: changedFields });
    storeWorkouts(account.storage, [{ ...workout, ...changedFields }]);
}
