import type { Workout } from '@/domain/schema';
import { workoutFormat } from '@/storage/formats';
import { readMonths, readSummaries } from '@/storage/workout-index';

import type { AccountContext } from '../account-context';

/** Newest first, without unreadable workouts. Reads only the months that it needs for `count`. */
export function listLatestWorkouts({ storage }: AccountContext, count: number): Workout[] {
    const workouts: Workout[] = [];
    for (const month of readMonths(storage)) {
        for (const { id } of readSummaries(storage, [month])) {
            if (workouts.length >= count) return workouts;
            const workout = storage.tryReadValue(workoutFormat, id);
            if (workout) workouts.push(workout);
        }
    }
    return workouts;
}
