import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';
import type { PlanRecords } from './records';
import { getPlanWorkoutStatus } from './status';

/**
 * Moves the days from `freezeDate` on forward by the fewest whole weeks that leave none of them
 * missed on `resumeDate`. Returns the changed records, or `null` if nothing has to move.
 */
export function resumePlan(
    { plan, planWorkouts }: PlanRecords,
    freezeDate: LocalDate,
    resumeDate: LocalDate,
): PlanRecords | null {
    // A session that was done on freezeDate, before the lapse, keeps the date of its workout.
    const remainingDays = planWorkouts
        .filter(
            ({ date, status }) => date > freezeDate || (date === freezeDate && status !== 'done'),
        )
        .sort((first, second) => first.date.localeCompare(second.date));
    const firstOverdueDay = remainingDays.find(
        (day) => getPlanWorkoutStatus(day, resumeDate, null) === 'missed',
    );
    if (!firstOverdueDay) return null;

    const weekCount = Math.ceil(countDaysBetween(firstOverdueDay.date, resumeDate) / DAYS_PER_WEEK);
    const dayCount = weekCount * DAYS_PER_WEEK;
    return {
        // The goal date is derived from startDate.
        plan: { ...plan, startDate: addDays(plan.startDate, dayCount) },
        planWorkouts: remainingDays.map((day) => ({ ...day, date: addDays(day.date, dayCount) })),
    };
}
