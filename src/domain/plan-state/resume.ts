import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';
import type { PlanWorkout } from '../schema';
import type { PlanRecords } from './records';
import { getPlanWorkoutStatus } from './status';

/** In date order. A session that was done on `freezeDate`, before the lapse, is not frozen. */
function listFrozenDays(planWorkouts: PlanWorkout[], freezeDate: LocalDate): PlanWorkout[] {
    return planWorkouts
        .filter(
            ({ date, status }) => date > freezeDate || (date === freezeDate && status !== 'done'),
        )
        .sort((first, second) => first.date.localeCompare(second.date));
}

/**
 * Leaves no session from `freezeDate` on missed on `resumeDate`. A race plan keeps its dates and
 * skips the overdue sessions. Any other plan moves forward by the fewest whole weeks. Returns the
 * changed records, or `null` if no session is overdue.
 */
export function resumePlan(
    { plan, planWorkouts }: PlanRecords,
    freezeDate: LocalDate,
    resumeDate: LocalDate,
): PlanRecords | null {
    const frozenDays = listFrozenDays(planWorkouts, freezeDate);
    const overdueDays = frozenDays.filter(
        (day) => getPlanWorkoutStatus(day, resumeDate, null) === 'missed',
    );
    if (overdueDays.length === 0) return null;

    if (plan.hasRaceDate) {
        return {
            plan: { ...plan, resumeDate },
            planWorkouts: overdueDays.map((day) => ({ ...day, status: 'skipped' })),
        };
    }

    const weekCount = Math.ceil(countDaysBetween(overdueDays[0].date, resumeDate) / DAYS_PER_WEEK);
    const dayCount = weekCount * DAYS_PER_WEEK;
    return {
        // The goal date is derived from startDate.
        plan: { ...plan, startDate: addDays(plan.startDate, dayCount) },
        planWorkouts: frozenDays.map((day) => ({ ...day, date: addDays(day.date, dayCount) })),
    };
}
