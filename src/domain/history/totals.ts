import { z } from 'zod';

import type { WorkoutSummary } from '../schema';

export const totalsSchema = z.object({
    distanceM: z.number(),
    movingSec: z.number(),
    workoutCount: z.number(),
});

export type Totals = z.infer<typeof totalsSchema>;

export const EMPTY_TOTALS: Totals = { distanceM: 0, movingSec: 0, workoutCount: 0 };

export function computeTotals(
    workouts: WorkoutSummary[],
    initialTotals: Totals = EMPTY_TOTALS,
): Totals {
    let { distanceM, movingSec } = initialTotals;
    for (const workout of workouts) {
        distanceM += workout.distanceM;
        // A workout without GPS has no moving time, so its duration counts.
        movingSec += workout.movingSec || workout.durationSec;
    }
    return { distanceM, movingSec, workoutCount: initialTotals.workoutCount + workouts.length };
}
