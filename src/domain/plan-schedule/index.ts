import type { LocalDate } from '../dates';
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
    isComplete: boolean;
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
        nextSession,
        isComplete: freezeDate === null && nextSession === null && currentWeek === weekCount,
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
    const { isFrozen, today } = schedule;
    if (isFrozen) return [];
    return listWeekDays(schedule, day.week).filter(
        (target) => target.id !== day.id && target.date >= today && canSwapDays(day, target, today),
    );
}

export function computePlannedDistanceM(days: ScheduleDay[]): number {
    return estimateSession(days.flatMap(({ segments }) => segments)).distanceM;
}
