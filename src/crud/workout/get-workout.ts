import type { Workout } from '@/domain/schema';
import { workoutFormat } from '@/storage/formats';
import { resetCursor } from '@/sync/cursors';

import type { AccountContext } from '../account-context';

/** Throws `StoredValueError` for an unreadable workout, which is not the same as a missing one. */
export function getWorkout({ storage }: AccountContext, workoutId: string): Workout | null {
    return storage.readValue(workoutFormat, workoutId);
}

/** Returns `null` for an unreadable workout, which the listener's next start downloads again. */
export function getReadableWorkout({ storage }: AccountContext, workoutId: string): Workout | null {
    const workout = storage.tryReadValue(workoutFormat, workoutId);
    if (!workout && storage.hasValue(workoutFormat, workoutId)) resetCursor(storage, 'workouts');
    return workout;
}
