import { addDays, DAYS_PER_WEEK, getWeekStartDate, type LocalDate } from '../dates';
import type { WorkoutSummary } from '../schema';

export interface TrainingWeek {
    startDate: LocalDate;
    workouts: WorkoutSummary[];
}

/** The weeks that have a workout, newest first. Each keeps the order of `workouts`. */
export function groupIntoWeeks(workouts: WorkoutSummary[], firstWeekday: number): TrainingWeek[] {
    const weeks = new Map<LocalDate, TrainingWeek>();
    let startDate: LocalDate = '';
    let endDate: LocalDate = '';
    for (const workout of workouts) {
        // Date arithmetic is the main cost, and consecutive workouts usually share a week.
        if (workout.localDate < startDate || workout.localDate > endDate) {
            startDate = getWeekStartDate(workout.localDate, firstWeekday);
            endDate = addDays(startDate, DAYS_PER_WEEK - 1);
        }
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
