import type { Plan, PlanWorkout } from '@/domain/schema';

import type { AccountContext } from '../account-context';
import { readPlanRecords } from './read-plan-records';

/** `createPlanRecords` appends it to the plan's id. */
const DAY_INDEX_SUFFIX = /_\d+$/;

interface PlanWorkoutRecords {
    plan: Plan;
    planWorkout: PlanWorkout;
}

/** Also finds the days of ended plans. */
export function getPlanWorkout(
    account: AccountContext,
    planWorkoutId: string,
): PlanWorkoutRecords | null {
    const records = readPlanRecords(account, planWorkoutId.replace(DAY_INDEX_SUFFIX, ''));
    const planWorkout = records?.planWorkouts.find(({ id }) => id === planWorkoutId);
    return records && planWorkout ? { plan: records.plan, planWorkout } : null;
}
