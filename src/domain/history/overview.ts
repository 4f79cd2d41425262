import { z } from 'zod';

import { getMonth } from '../dates';
import { type WorkoutSummary, workoutSummarySchema, type WorkoutType } from '../schema';
import { listPersonalBests } from './personal-bests';
import { computeTotals, EMPTY_TOTALS, totalsSchema } from './totals';

/** The aggregates of all workouts of one type. */
export const historyOverviewSchema = z.object({
    totals: totalsSchema,
    /** The workouts that hold a personal best. */
    bestWorkouts: z.array(workoutSummarySchema),
    /** The months that have a workout, newest first. */
    months: z.array(z.string()),
});

export type HistoryOverview = z.infer<typeof historyOverviewSchema>;

export const EMPTY_OVERVIEW: HistoryOverview = {
    totals: EMPTY_TOTALS,
    bestWorkouts: [],
    months: [],
};

/** Adds the workouts of `type`. `overview` must not already include them. */
export function extendOverview(
    overview: HistoryOverview,
    allWorkouts: WorkoutSummary[],
    type: WorkoutType,
): HistoryOverview {
    const workouts = allWorkouts.filter((workout) => workout.type === type);
    const personalBests = listPersonalBests([...overview.bestWorkouts, ...workouts], type);
    const months = [...overview.months, ...workouts.map(({ localDate }) => getMonth(localDate))];
    return {
        totals: computeTotals(workouts, overview.totals),
        bestWorkouts: [...new Set(personalBests.map(({ workout }) => workout))],
        months: [...new Set(months)].sort().reverse(),
    };
}
