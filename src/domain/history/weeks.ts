import { addDays, DAYS_PER_WEEK, getWeekStartDate, type LocalDate } from '../dates';
import type { WorkoutSummary } from '../schema';

export interface Totals {
    distanceM: number;
    movingSec: number;
    workoutCount: number;
}

export interface TrainingWeek {
    startDate: LocalDate;
    workouts: WorkoutSummary[];
}

export function computeTotals(workouts: WorkoutSummary[]): Totals {
    return {
        distanceM: workouts.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
        // A workout without GPS has no moving time, so its duration counts.
        movingSec: workouts.reduce(
            (sumSec, { movingSec, durationSec }) => sumSec + (movingSec || durationSec),
            0,
        ),
        workoutCount: workouts.length,
    };
}

/** The weeks that have a workout, newest first. Each keeps the order of `workouts`. */
export function groupIntoWeeks(workouts: WorkoutSummary[], firstWeekday: number): TrainingWeek[] {
    const weeks = new Map<LocalDate, TrainingWeek>();
    for (const workout of workouts) {
        const startDate = getWeekStartDate(workout.localDate, firstWeekday);
        const week = weeks.get(startDate) ?? { startDate, workouts: [] };
        week.workouts.push(workout);
        weeks.set(startDate, week);
    }
    return [...weeks.values()].sort((a, b) => (a.startDate < b.startDate ? 1 : -1));
}

/** The `weekCount` weeks up to `lastStartDate`, oldest first, including those without workouts. */
export function listRecentWeeks(
    weeks: TrainingWeek[],
    lastStartDate: LocalDate,
    weekCount: number,
): TrainingWeek[] {
    return Array.from({ length: weekCount }, (_, index) => {
        const startDate = addDays(lastStartDate, (index + 1 - weekCount) * DAYS_PER_WEEK);
        return weeks.find((week) => week.startDate === startDate) ?? { startDate, workouts: [] };
    });
}
