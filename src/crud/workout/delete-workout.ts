import { removeWorkout } from '@/storage/workouts';
import { deleteWorkoutOperation } from '@/sync';

import type { AccountContext } from '../account-context';

export function deleteWorkout({ storage, outbox }: AccountContext, workoutId: string): void {
    outbox.enqueueEntry(deleteWorkoutOperation, { workoutId });
    removeWorkout(storage, workoutId);
}
