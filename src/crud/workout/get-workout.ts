import type { Workout } from '@/domain/schema';
import { workoutFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';

/** Throws `StoredValueError` for an unreadable workout, which is not the same as a missing one. */
export function getWorkout({ storage }: AccountContext, workoutId: string): Workout | null {
    return storage.readValue(workoutFormat, workoutId);
}
