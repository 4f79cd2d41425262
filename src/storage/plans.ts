import type { Plan, PlanWorkout } from '@/domain/schema';

import { activePlanIdFormat, planFormat, planWorkoutsFormat } from './formats';
import type { TypedStorage } from './typed-storage';

/** In date order. Empty if they are absent or unreadable. */
export function readPlanWorkouts(storage: TypedStorage, planId: string): PlanWorkout[] {
    return storage.tryReadValue(planWorkoutsFormat, planId) ?? [];
}

/** Adds `changes` to `planWorkouts`, replacing by id. The result is in date order. */
export function mergePlanWorkouts(
    planWorkouts: PlanWorkout[],
    changes: PlanWorkout[],
): PlanWorkout[] {
    const changedIds = new Set(changes.map(({ id }) => id));
    return [...planWorkouts.filter(({ id }) => !changedIds.has(id)), ...changes].sort(
        (first, second) => Date.parse(first.date) - Date.parse(second.date),
    );
}

/** Idempotent. */
export function storePlans(storage: TypedStorage, plans: Plan[]): void {
    for (const plan of plans) {
        storage.writeValue(planFormat, plan, plan.id);
        if (plan.status === 'active') {
            storage.writeValue(activePlanIdFormat, plan.id);
        } else if (storage.tryReadValue(activePlanIdFormat) === plan.id) {
            storage.removeValue(activePlanIdFormat);
        }
    }
}

/** Idempotent. Writes the list of each affected plan once. */
export function storePlanWorkouts(storage: TypedStorage, planWorkouts: PlanWorkout[]): void {
    for (const planId of new Set(planWorkouts.map((planWorkout) => planWorkout.planId))) {
        const changes = planWorkouts.filter((planWorkout) => planWorkout.planId === planId);
        const mergedPlanWorkouts = mergePlanWorkouts(readPlanWorkouts(storage, planId), changes);
        storage.writeValue(planWorkoutsFormat, mergedPlanWorkouts, planId);
    }
}
