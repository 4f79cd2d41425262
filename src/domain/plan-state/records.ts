import { getLocalDate } from '../dates';
import { generatePlanWorkouts, PLAN_TEMPLATES } from '../plan';
import type { Plan, PlanInput, PlanWorkout } from '../schema';

export interface PlanRecords {
    plan: Plan;
    planWorkouts: PlanWorkout[];
}

interface PlanRecordOptions {
    planId: string;
    userId: string;
    input: PlanInput;
    utcOffsetMin: number;
    nowMs: number;
}

/**
 * Sessions before the local date of `nowMs` are skipped, so that they do not count as missed.
 * Throws a RangeError that names the invalid parameter of `input`.
 */
export function createPlanRecords(options: PlanRecordOptions): PlanRecords {
    const { planId, userId, input, utcOffsetMin, nowMs } = options;
    const today = getLocalDate(nowMs, utcOffsetMin);

    const planWorkouts = generatePlanWorkouts(input).map((day, dayIndex): PlanWorkout => ({
        ...day,
        id: `${planId}_${String(dayIndex).padStart(3, '0')}`,
        userId,
        planId,
        status: day.kind !== 'rest' && day.date < today ? 'skipped' : 'scheduled',
        workoutId: null,
    }));
    const plan: Plan = {
        ...input,
        id: planId,
        userId,
        sport: PLAN_TEMPLATES[input.templateKey].sport,
        status: 'active',
        utcOffsetMin,
        createdAt: nowMs,
    };
    return { plan, planWorkouts };
}
