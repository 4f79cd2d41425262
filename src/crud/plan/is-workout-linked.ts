import { planFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';
import { readPlanRecords } from './read-plan-records';

/** Also searches ended plans. */
export function isWorkoutLinked(account: AccountContext, workoutId: string): boolean {
    return account.storage
        .listIds(planFormat)
        .flatMap((planId) => readPlanRecords(account, planId)?.planWorkouts ?? [])
        .some((planWorkout) => planWorkout.workoutId === workoutId);
}
