import { countDaysBetween, DAYS_PER_WEEK, getWeekday, type LocalDate } from '../dates';
import { estimateSession } from '../plan';
import { canSwapDays, getPlanWorkoutStatus } from '../plan-state';
import type { Plan, PlanWorkout, PlanWorkoutStatus } from '../schema';

export interface ScheduleDay extends PlanWorkout {
    /** `status`, or `missed` if the day has passed. */
    currentStatus: PlanWorkoutStatus;
}

/** A plan as the athlete sees it on `today`. */
export interface PlanSchedule {
    plan: Plan;
    today: LocalDate;
    /** In date order. */
    days: ScheduleDay[];
    currentWeek: number;
    weekCount: number;
    isFrozen: boolean;
    /** The first scheduled session from `today` on; `null` if none remains. */
    nextSession: ScheduleDay | null;
    /** No session remains, and the last week has begun. */
    isComplete: boolean;
    isGoalDone: boolean;
}

export function createPlanSchedule(
    { plan, planWorkouts }: { plan: Plan; planWorkouts: PlanWorkout[] },
    today: LocalDate,
    freezeDate: LocalDate | null,
): PlanSchedule {
    const days = planWorkouts.map((day) => ({
        ...day,
        currentStatus: getPlanWorkoutStatus(day, today, freezeDate),
    }));
    const weekCount = days[days.length - 1].week;
    const remainingDays = days.filter(({ date }) => date >= (freezeDate ?? today));
    const currentWeek = remainingDays.at(0)?.week ?? weekCount;
    const nextSession =
        remainingDays.find(({ kind, status }) => kind !== 'rest' && status === 'scheduled') ?? null;

    return {
        plan,
        today,
        days,
        currentWeek,
        weekCount,
        isFrozen: freezeDate !== null,
        isGoalDone: days.some(
            ({ week, kind, status }) => week === weekCount && kind === 'long' && status === 'done',
        ),
        nextSession,
        isComplete: nextSession === null && currentWeek === weekCount,
    };
}

/** The session that can be started now. */
export function getStartableSession({
    nextSession,
    today,
    isFrozen,
}: PlanSchedule): ScheduleDay | null {
    return !isFrozen && nextSession?.date === today ? nextSession : null;
}

export function listWeekDays({ days }: PlanSchedule, week: number): ScheduleDay[] {
    return days.filter((day) => day.week === week);
}

/** The days from today on to which the session on `day` can move. */
export function listSwapTargets(schedule: PlanSchedule, day: ScheduleDay): ScheduleDay[] {
    const { plan, isFrozen, today } = schedule;
    if (isFrozen || day.status === 'skipped') return [];

    return listWeekDays(schedule, day.week).filter(
        (target) =>
            canSwapDays(day, target, today) &&
            target.date >= today &&
            getWeekday(target.date) !== plan.restDay &&
            // A renewal can split a week, and its two parts are then more than a week apart.
            countDaysBetween(day.date, target.date) < DAYS_PER_WEEK &&
            // The target takes the date of `day`, and a session must not move into the past.
            (day.date >= today || target.kind === 'rest'),
    );
}

export function computePlannedDistanceM(days: ScheduleDay[]): number {
    return estimateSession(days.flatMap(({ segments }) => segments)).distanceM;
}
